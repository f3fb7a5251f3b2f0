import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState, ErrorBoundary, SheetProvider, ToastHost } from './components/Common';
import type { Theme } from './constants/theme';
import type { Runtime } from './controllers/runtime/Runtime';
import { RuntimeContext } from './hooks/useRuntime';
import { useTheme } from './hooks/useTheme';

interface AppProvidersProps {
  runtime: Runtime;
  initialState?: InitialState;
  children: ReactNode;
}

function createNavigationTheme({ isDark, colors }: Theme) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

export function AppProviders({ runtime, initialState, children }: AppProvidersProps) {
  const theme = useTheme();
  const { i18n } = runtime;
  const renderCrash = (retry: () => void) => (
    <EmptyState
      icon="bandage"
      title={i18n.t('crash.title')}
      message={i18n.t('crash.message')}
      action={{ label: i18n.t('retry'), icon: 'refresh', onPress: retry }}
    />
  );

  return (
    <RuntimeContext value={runtime}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: theme.colors.background }}>
          <SafeAreaProvider>
            <ErrorBoundary renderFallback={renderCrash}>
              <NavigationContainer theme={createNavigationTheme(theme)} initialState={initialState}>
                <SheetProvider>{children}</SheetProvider>
              </NavigationContainer>
            </ErrorBoundary>
            <ToastHost />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </RuntimeContext>
  );
}
