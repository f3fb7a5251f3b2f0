import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { AppProviders } from './AppProviders';
import { EmptyState } from './components/Common';
import type { Runtime } from './controllers/runtime/Runtime';
import { RootNavigator } from './navigation/RootNavigator';

const FONT_SOURCES = {
  Figtree_400Regular,
  Figtree_600SemiBold,
  Figtree_700Bold,
  Figtree_800ExtraBold,
};

void SplashScreen.preventAutoHideAsync();

export function App({ runtime }: { runtime: Runtime }) {
  const [startupStatus, setStartupStatus] = useState<'fulfilled' | 'rejected' | null>(null);

  useEffect(() => {
    // A font that fails to load falls back to the system font.
    const tasks = [runtime.waitUntilReady(), loadAsync(FONT_SOURCES), Ionicons.loadFont()] as const;
    void Promise.allSettled(tasks).then(([startup]) => {
      setStartupStatus(startup.status);
      SplashScreen.hide();
    });
  }, [runtime]);

  if (startupStatus === null) return null;
  return (
    <AppProviders runtime={runtime}>
      <StatusBar style="auto" />
      {startupStatus === 'fulfilled' ? (
        <RootNavigator />
      ) : (
        <EmptyState
          icon="bandage"
          title={runtime.i18n.t('crash.title')}
          message={runtime.i18n.t('crash.startupMessage')}
        />
      )}
    </AppProviders>
  );
}
