import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { startRuntime } from '../../../test/utils/startRuntime';
import { mapRoutePreference, resolveMapRouteId, saveRouteSelection } from './routeSelection';

const AVAILABLE_ROUTE_IDS = ['frances', 'norte', 'ingles'];
const walk = { id: 'walk-1', routeId: 'ingles' };

it('shows the route of a walk that started after the selection', () => {
  expect(resolveMapRouteId({ routeId: 'norte', walkId: null }, walk, AVAILABLE_ROUTE_IDS)).toBe(
    'ingles',
  );
});

it('keeps a route that was selected during the walk', () => {
  expect(resolveMapRouteId({ routeId: 'norte', walkId: walk.id }, walk, AVAILABLE_ROUTE_IDS)).toBe(
    'norte',
  );
});

it('ignores a selected route that is locked or deleted', () => {
  expect(resolveMapRouteId({ routeId: 'le-puy', walkId: null }, null, AVAILABLE_ROUTE_IDS)).toBe(
    'frances',
  );
});

it('restores the selection after a restart', async () => {
  const services = createTestServices();
  const selection = { routeId: 'norte', walkId: null };
  saveRouteSelection(await startRuntime(services), selection);
  await flushPromises();
  expect(mapRoutePreference.getStore(await startRuntime(services)).getState()).toEqual({
    selection,
  });
});
