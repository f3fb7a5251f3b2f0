import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildCustomRoute, getDefaultSection, type Coordinates } from '@vieira/core';
import { MADRID, SARRIA } from '../../dev/landmarks';
import { createTestServices } from '../../test/utils/createTestServices';
import { createDrawnRoute, getCatalogStage } from '../../test/utils/guideFixtures';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { pressButton } from '../../test/utils/screenActions';
import { addWalk, startRuntime, startSession } from '../../test/utils/startRuntime';
import { startWalker } from '../../test/utils/startWalker';
import { addPlace } from '../controllers/map/places';
import { queueRegion } from '../controllers/offlineMaps/regions';
import { planWalk, startRecording } from '../controllers/walk/walkLifecycle';

/** The Francés with one fountain and no hostels, whatever content the catalog was built from. */
function createMapServices() {
  const services = createTestServices();
  const fountain = {
    type: 'water',
    name: null,
    lon: SARRIA[0],
    lat: SARRIA[1],
    kmAlong: 655,
  } as const;
  const route = { ...getCatalogStage('frances', 1).route, hostels: [], amenities: [fountain] };
  const getRoute = (routeId: string) =>
    routeId === route.id ? route : services.catalog.getRoute(routeId);
  return { ...services, catalog: { ...services.catalog, getRoute } };
}

async function openMapAsGuest() {
  const services = createMapServices();
  await renderWithProviders(await startRuntime(services), 'Tabs', { screen: 'Map' });
  return services;
}

async function openMapDuringWalk(params?: { placeId: string }) {
  const services = createMapServices();
  services.connectivity.setOnline(false);
  const session = await startSession(services);
  await addWalk(session);
  await addPlace(
    session,
    { id: 'porch', coordinates: SARRIA },
    { name: 'Chapel porch', type: 'shelter', note: '' },
  );
  await renderWithProviders(session.runtime, 'Tabs', { screen: 'Map', params });
  return { services, places: session.records.places };
}

function longPressMap(coordinates: Coordinates): void {
  fireEvent(screen.getByTestId('map'), 'longPress', coordinates);
}

it('does not ask for the location while browsing', async () => {
  const { location } = await openMapAsGuest();
  expect(await location.getAccess()).toBe('undetermined');
});

it('opens a sheet for a fountain', async () => {
  await openMapAsGuest();
  await pressButton(/^water pin/);
  expect(screen.getByText('Drinking water')).toBeOnTheScreen();
});

it('keeps a locked route off the map', async () => {
  await openMapAsGuest();
  await pressButton(/^Change route/);
  await userEvent.press(screen.getByText('Locked'));
  expect(screen.getByTestId('map', { includeHiddenElements: true })).toHaveProp(
    'accessibilityLabel',
    'Map of Camino Francés',
  );
});

it('asks before downloading on mobile data', async () => {
  const { connectivity } = await openMapAsGuest();
  act(() => connectivity.store.setState({ isMetered: true }));
  await pressButton('Download maps');
  await pressButton('Wait for Wi-Fi');
  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
});

it('plays a haptic on a long press', async () => {
  const { device } = await openMapAsGuest();
  longPressMap(SARRIA);
  expect(device.haptics).toEqual(['impact']);
});

it.each([
  [SARRIA, /seen by its followers/],
  [MADRID, /Only you/],
])('says who will see a place at %j', async (coordinates, expectedText) => {
  await openMapDuringWalk();
  longPressMap(coordinates);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('requires a name for a place', async () => {
  await openMapDuringWalk();
  longPressMap(SARRIA);
  await pressButton('Save place');
  expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
});

it('keeps the draft when the disk is full', async () => {
  const { services } = await openMapDuringWalk();
  longPressMap(SARRIA);
  await userEvent.paste(screen.getByLabelText('Name'), 'Fountain');
  services.storage.capacityBytes = 0;
  await pressButton('Save place');
  expect(screen.getByText(/Could not save/, { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fountain');
});

it('shows an offline edit as pending', async () => {
  await openMapDuringWalk({ placeId: 'porch' });
  await pressButton('Edit');
  await userEvent.paste(screen.getByLabelText('Note'), 'Dry bench');
  await pressButton('Save place');
  expect(screen.getByText('Dry bench')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
});

it('returns to the map when the open place is deleted elsewhere', async () => {
  const { places } = await openMapDuringWalk({ placeId: 'porch' });
  await act(() => places.deleteRecords(['porch']));
  expect(screen.getByRole('button', { name: /^Change route/ })).toBeOnTheScreen();
});

describe('Add place here', () => {
  it("saves a place at the phone's position", async () => {
    const { services, places } = await openMapDuringWalk();
    services.location.setAccess('granted');
    services.location.setPosition(MADRID);
    await pressButton('Add place here');
    await userEvent.paste(screen.getByLabelText('Name'), 'Fountain');
    await pressButton('Save place');
    expect(places.listRecords()).toContainEqual(
      expect.objectContaining({ name: 'Fountain', lon: MADRID[0], lat: MADRID[1] }),
    );
  });

  it('explains that location is denied', async () => {
    const { services } = await openMapDuringWalk();
    services.location.setAccess('denied');
    await pressButton('Add place here');
    expect(screen.getByText('Location is not allowed')).toBeOnTheScreen();
  });
});

it('renders the fixes of the background on the return to the foreground', async () => {
  const { services, session, walkDistance } = await startWalker(0.1, createMapServices());
  await renderWithProviders(session.runtime, 'Tabs', { screen: 'Map' });
  const getMapPosition = (): unknown => screen.getByTestId('map').props.position;
  const firstPosition = getMapPosition();
  act(() => services.device.setForeground(false));
  await act(() => walkDistance(0.1));
  expect(getMapPosition()).toEqual(firstPosition);
  await act(() => Promise.resolve().then(() => services.device.setForeground(true)));
  expect(getMapPosition()).not.toEqual(firstPosition);
});

it("lists the current walk's archived route in the picker", async () => {
  const session = await startSession(createMapServices());
  const customRoute = { ...createDrawnRoute(session.userId), isArchived: true };
  const route = buildCustomRoute(customRoute);
  await session.records.routes.createRecord(customRoute);
  await startRecording(session, await planWalk(session, route, getDefaultSection(route)));
  await renderWithProviders(session.runtime, 'Tabs', { screen: 'Map' });
  await pressButton(/^Change route/);
  expect(screen.getByRole('radio', { name: /^Samos detour/ })).toBeOnTheScreen();
});

it('downloads a region again after its route was edited', async () => {
  const { runtime, records, userId } = await startSession(createMapServices());
  const editedRoute = createDrawnRoute(userId);
  const originalRoute = { ...getCatalogStage('ingles', 1).route, id: editedRoute.id };
  await queueRegion(runtime, originalRoute, {
    firstStageOrder: 1,
    lastStageOrder: 1,
    allowsMobileData: false,
  });
  await records.routes.createRecord(editedRoute);
  await renderWithProviders(runtime, 'OfflineDownloads');
  await pressButton('Update maps');
  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});
