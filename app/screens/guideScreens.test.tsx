import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { catalog } from '@vieira/catalog';
import { getCoordinates, getPointAtKm, HOUR_MS } from '@vieira/core';
import { createTestServices, type TestServices } from '../../test/utils/createTestServices';
import { createDrawnRoute, getCatalogStage, serveForecasts } from '../../test/utils/guideFixtures';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { pressButton } from '../../test/utils/screenActions';
import { startRuntime, startSession } from '../../test/utils/startRuntime';
import type { StackParamList } from '../navigation/types';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function openScreen<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
) {
  await renderWithProviders(await startRuntime(services), name, params);
}

describe('Routes', () => {
  it('lists the catalog without parsing geometry', async () => {
    const getRoute = jest.fn(catalog.getRoute);
    services.catalog = { ...catalog, getRoute };
    await openScreen('Tabs');
    expect(screen.getByText('33 stages')).toBeOnTheScreen();
    expect(getRoute.mock.results.filter(({ value }) => value !== null)).toHaveLength(0);
  });

  it('lists only the custom routes that are not archived', async () => {
    const { records, runtime, userId } = await startSession(services);
    await records.routes.createRecord(createDrawnRoute(userId));
    await records.routes.createRecord({ ...createDrawnRoute(userId), isArchived: true });
    await renderWithProviders(runtime, 'Tabs');
    expect(screen.getAllByText('Samos detour')).toHaveLength(1);
  });
});

describe('Route detail', () => {
  it('offers Unlock instead of the sections of a locked route', async () => {
    await openScreen('RouteDetail', { routeId: 'le-puy' });
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Stages' })).toBeNull();
  });

  it('has a menu and no section tabs for a custom route', async () => {
    const { records, runtime, userId } = await startSession(services);
    const customRoute = createDrawnRoute(userId);
    await records.routes.createRecord(customRoute);
    await renderWithProviders(runtime, 'RouteDetail', { routeId: customRoute.id });
    expect(screen.getByRole('button', { name: 'More options' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Hostels' })).toBeNull();
  });

  async function openHostelList() {
    await openScreen('RouteDetail', { routeId: 'frances' });
    await userEvent.press(screen.getByRole('tab', { name: 'Hostels' }));
  }

  it('mounts hostels in pages of 25', async () => {
    await openHostelList();
    await userEvent.press(screen.getByText('Show more hostels'));
    expect(screen.getAllByText(/^km \d/)).toHaveLength(50);
  });

  it('finds a village beyond the first page without its accent', async () => {
    await openHostelList();
    await userEvent.paste(screen.getByLabelText('Search by name or village'), 'portomarin');
    expect(screen.getByText('Portomarín')).toBeOnTheScreen();
  });
});

describe('Stage detail', () => {
  const { route, stage } = getCatalogStage('frances', 29);
  const openStage = () => openScreen('StageDetail', { routeId: route.id, stageId: stage.id });

  async function openStageThenStayOffline(durationMs: number) {
    serveForecasts(services);
    await openStage();
    await screen.findByText('Updated just now');
    services.clock.advanceTime(durationMs);
    act(() => services.connectivity.setOnline(false));
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  it('hides a stage of a locked route', async () => {
    await openScreen('StageDetail', { routeId: 'le-puy', stageId: 'le-puy-1' });
    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  });

  it('moves to the next stage', async () => {
    await openStage();
    await pressButton('Next stage');
    expect(screen.getByText('Stage 30 of 33')).toBeOnTheScreen();
  });

  it("moves the map marker by 1 km on a screen reader's increment action", async () => {
    await openStage();
    const slider = screen.getByLabelText('Position on the elevation profile');
    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    const coordinates = getCoordinates(getPointAtKm(route.line, stage.startKm + 1));
    expect(screen.getByTestId('map')).toHaveProp(
      'markers',
      expect.arrayContaining([expect.objectContaining({ coordinates })]),
    );
  });

  it('shows the age of a cached forecast', async () => {
    await openStageThenStayOffline(2 * HOUR_MS);
    expect(screen.getByText('Updated 2 hours ago')).toBeOnTheScreen();
  });

  it('shows no forecast after 24 hours offline', async () => {
    await openStageThenStayOffline(25 * HOUR_MS);
    expect(await screen.findByText('No forecast')).toBeOnTheScreen();
  });

  it('loads the forecast on a retry after a failure', async () => {
    await openStage();
    await screen.findByText('The weather could not be loaded.');
    serveForecasts(services);
    await pressButton('Try again');
    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });
});

describe('Hostel detail', () => {
  const openSelmoHostel = () =>
    openScreen('HostelDetail', { routeId: 'frances', hostelId: 'osm-node-3072130928' });

  it('states that a missing price is not listed', async () => {
    await openSelmoHostel();
    expect(screen.getByText('Price not listed')).toBeOnTheScreen();
  });

  it.each([
    ['Call', 'tel:+34981939018'],
    [/^Website/, 'http://oalberguedeselmo.com/'],
  ])('the button %s opens %s', async (buttonName, expectedUrl) => {
    await openSelmoHostel();
    await pressButton(buttonName);
    expect(services.device.openedUrls).toEqual([expectedUrl]);
  });

  it('copies the phone number', async () => {
    await openSelmoHostel();
    await pressButton('Copy phone number');
    expect(services.device.copiedTexts).toEqual(['+34981939018']);
  });
});
