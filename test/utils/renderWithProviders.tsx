import { renderAsync } from '@testing-library/react-native';
import { AppProviders } from '../../app/AppProviders';
import type { Runtime } from '../../app/controllers/runtime/Runtime';
import { RootNavigator } from '../../app/navigation/RootNavigator';
import type { StackParamList } from '../../app/navigation/types';
import { TestMapView } from './TestMapView';

// With real timers, FlashList mounts its rows outside `act`.
beforeEach(() => jest.useFakeTimers());

/** Renders the whole app with screen `name` on top of the tabs. */
export function renderWithProviders<Name extends keyof StackParamList>(
  runtime: Runtime,
  name: Name,
  params?: StackParamList[Name],
) {
  runtime.services.MapView = TestMapView;
  const routes = [...(name === 'Tabs' ? [] : [{ name: 'Tabs' }]), { name, params }];
  return renderAsync(
    <AppProviders runtime={runtime} initialState={{ routes }}>
      <RootNavigator />
    </AppProviders>,
  );
}
