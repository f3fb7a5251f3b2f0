import { act, screen, userEvent } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@vieira/core';
import { createTestServices } from '../../test/utils/createTestServices';
import { createRouteWithHostels, getFrancesRoute } from '../../test/utils/francesRoute';
import { createWalkLeg, generateFixes } from '../../test/utils/generateFixes';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { pressButton } from '../../test/utils/screenActions';
import { addWalk, startSession } from '../../test/utils/startRuntime';
import { startWalker } from '../../test/utils/startWalker';

async function renderRecording(distanceKm: number, route = getFrancesRoute()) {
  const services = createTestServices();
  // The test map renders every pin as a button, which slows each query by role.
  const routeWithFewPins = { ...route, hostels: route.hostels.slice(-3), amenities: [] };
  services.catalog = { ...services.catalog, getRoute: () => routeWithFewPins };
  const walker = await startWalker(distanceKm, services);
  await renderWithProviders(walker.session.runtime, 'ActiveWalk', { walkId: walker.walkId });
  return walker;
}

async function renderStartWalk() {
  const services = createTestServices();
  const { runtime, records } = await startSession(services);
  await renderWithProviders(runtime, 'StartWalk', { routeId: 'ingles' });
  return { services, listWalks: records.walks.listRecords };
}

describe('starting', () => {
  it('keeps a walk from the chosen town as planned', async () => {
    const { listWalks } = await renderStartWalk();
    await pressButton(/Start · km 0/);
    await userEvent.press(screen.getByRole('radio', { name: /Betanzos/ }));
    await pressButton('Save for later');
    expect(listWalks()).toMatchObject([{ status: 'planned', startName: 'Betanzos' }]);
  });

  it('shows the tracking disclosure although the map already has permission', async () => {
    const { services } = await renderStartWalk();
    services.location.setAccess('granted');
    await pressButton('Start now');
    expect(screen.getByText('Records with the screen off')).toBeOnTheScreen();
  });

  it('starts after a refused permission is repaired in the settings', async () => {
    const { services, listWalks } = await renderStartWalk();
    services.location.store.setState({ promptResult: 'denied' });
    await pressButton('Start now');
    await pressButton('Continue');
    await pressButton('Open settings');
    expect(listWalks()).toEqual([]);

    services.location.setAccess('granted');
    await act(() => Promise.resolve().then(() => services.device.setForeground(true)));
    expect(await screen.findByText('Recording')).toBeOnTheScreen();
  });

  it('offers a new stage while one is open on another phone', async () => {
    const session = await startSession(createTestServices());
    const { walk } = await addWalk(session);
    await session.records.walks.updateRecord(walk.id, {
      openStage: { id: 'other', date: '2027-05-11', km: 5.2 },
    });
    await renderWithProviders(session.runtime, 'ActiveWalk', { walkId: walk.id });
    expect(screen.getByText('A stage is open on another phone')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start today’s stage' })).toBeEnabled();
  });
});

describe('with another walk', () => {
  async function renderSecondStart(routeId: string, status: 'planned' | 'paused' | 'active') {
    const session = await startSession(createTestServices());
    const { walk } = await addWalk(session, {
      routeId: 'ingles',
      firstStageOrder: 1,
      walkedStageCount: 0,
      status,
    });
    await renderWithProviders(session.runtime, 'StartWalk', { routeId });
    return { getFirstWalk: () => session.records.walks.getRecord(walk.id) };
  }

  it.each(['planned', 'paused', 'active'] as const)(
    'continues the %s walk of the same route',
    async (status) => {
      await renderSecondStart('ingles', status);
      await pressButton('Continue your walk');
      expect(screen.getByLabelText('Map of today’s stage')).toBeOnTheScreen();
    },
  );

  it('offers a separate walk after saying that the follow links stay behind', async () => {
    await renderSecondStart('ingles', 'planned');
    await pressButton('Start a separate walk');
    expect(screen.getByText(/stay with your other walk/)).toBeOnTheScreen();
    await pressButton('Set up a new walk');
    expect(screen.getByRole('button', { name: 'Start now' })).toBeOnTheScreen();
  });

  it('pauses the active walk after a confirmation', async () => {
    const { getFirstWalk } = await renderSecondStart('primitivo', 'active');
    await pressButton('Start now');
    await pressButton('Pause it and start');
    await pressButton('Continue');
    expect(getFirstWalk()?.status).toBe('paused');
  });

  it('keeps the active walk when the confirmation is cancelled', async () => {
    const { getFirstWalk } = await renderSecondStart('primitivo', 'active');
    await pressButton('Start now');
    await pressButton('Cancel');
    expect(getFirstWalk()?.status).toBe('active');
  });
});

describe('recording', () => {
  it('returns from the stage guide to the same walk', async () => {
    await renderRecording(0.1);
    await pressButton('More options');
    await pressButton(/Stage guide/);
    await pressButton('Open your walk');
    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('asks to end a stage that is still open the next day', async () => {
    const { services } = await renderRecording(0.1);
    await pressButton('Pause');
    services.clock.advanceTime(DAY_MS);
    await act(() => jest.advanceTimersByTimeAsync(30 * SECOND_MS));
    expect(screen.getByText(/^Your stage of .* is still open$/)).toBeOnTheScreen();
  });

  it('advances the timer without rendering the map', async () => {
    await renderRecording(1);
    const mapProps = screen.getByTestId('map').props;
    await act(() => jest.advanceTimersByTimeAsync(30 * SECOND_MS));
    expect(screen.getByText('13:55')).toBeOnTheScreen();
    expect(screen.getByTestId('map').props === mapProps).toBe(true);
  });

  it('says "Not recording" after two minutes without a fix', async () => {
    const { services } = await renderRecording(0.1);
    services.clock.advanceTime(2 * MINUTE_MS);
    await act(() => jest.advanceTimersByTimeAsync(5 * SECOND_MS));
    expect(screen.getByText(/No usable GPS signal/)).toBeOnTheScreen();
  });

  it.each([
    ['denied', 'Location is not allowed'],
    ['approximate', 'Precise location is off'],
    ['servicesOff', 'Location is switched off'],
  ] as const)('explains %s access with a settings button', async (access, title) => {
    const { services } = await renderRecording(0);
    services.location.setAccess(access);
    await act(() => jest.advanceTimersByTimeAsync(15 * SECOND_MS));
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('warns a walker who has left a surveyed line', async () => {
    const { services } = await renderRecording(0, {
      ...getFrancesRoute(),
      lineAccuracy: 'surveyed',
    });
    await act(() =>
      services.location.replayFixes(generateFixes([createWalkLeg(800, { bearingDegrees: 180 })])),
    );
    expect(screen.getByText('You are off the route')).toBeOnTheScreen();
  });

  it('calls a hostel of the next stage from the list', async () => {
    const route = createRouteWithHostels([
      { kmAlong: 655 },
      { kmAlong: 680, name: 'Casa García', phone: '+34 982 157 842' },
    ]);
    const { services } = await renderRecording(0, route);
    await pressButton(/Next hostel/);
    await pressButton('Call Casa García');
    expect(services.device.openedUrls).toEqual(['tel:+34982157842']);
  });

  it("opens a pin's sheet", async () => {
    await renderRecording(0, createRouteWithHostels([{ kmAlong: 10, name: 'Refuge Orisson' }]));
    await pressButton(/^hostel pin/);
    expect(screen.getByText('Refuge Orisson')).toBeOnTheScreen();
  });

  it('copies the position and calls 112 offline', async () => {
    const { services } = await renderRecording(0.1);
    await act(() => Promise.resolve().then(() => services.connectivity.setOnline(false)));
    await pressButton('Emergency');
    await pressButton('Copy my position');
    await pressButton('Call 112');
    expect(services.device.copiedTexts).toEqual([
      expect.stringMatching(/^42\.7\d{4}°N, 7\.4\d{4}°W\n.* from Sarria/),
    ]);
    expect(services.device.openedUrls).toEqual(['tel:112']);
  });
});

describe('ending', () => {
  it('keeps the stage open when the overnight stop is empty', async () => {
    const { getStage } = await renderRecording(0.2);
    await pressButton('End stage');
    await userEvent.clear(screen.getByLabelText('Overnight stop'));
    await pressButton('Save stage');
    expect(screen.getByText('Please fill this in.')).toBeOnTheScreen();
    expect(getStage()).not.toBeNull();
  });

  it('says that ending at the destination finishes the walk before it does', async () => {
    const { session, walkId, getWalk } = await renderRecording(1);
    await act(() => session.records.walks.updateRecord(walkId, { endKm: 653 }));
    await pressButton('End stage');
    expect(screen.getByText(/Ending this stage finishes your walk/)).toBeOnTheScreen();
    await pressButton('Save and finish walk');
    expect(getWalk()?.status).toBe('finished');
  });

  it('saves a stage at the destination without finishing', async () => {
    const { session, walkId, getWalk } = await renderRecording(1);
    await act(() => session.records.walks.updateRecord(walkId, { endKm: 653 }));
    await pressButton('End stage');
    await pressButton('Save without finishing');
    expect(getWalk()).toMatchObject({ status: 'active', openStage: null });
  });

  it('ends the day in a typed town that the recording did not reach', async () => {
    const { getWalk, listStageLogs } = await renderRecording(0.2);
    await pressButton('End stage');
    await userEvent.paste(screen.getByLabelText('Overnight stop'), 'portomarin');
    await pressButton('Save stage');
    expect(listStageLogs()).toMatchObject([{ endName: 'Portomarín' }]);
    expect(listStageLogs()[0]?.endKm).toBeCloseTo(674, 0);
    expect(getWalk()?.progress?.kmAlong).toBe(674);
  });

  it('offers a retry when the health store is denied', async () => {
    const { services } = await renderRecording(0.2);
    services.healthStore.setAccess('denied');
    await pressButton('End stage');
    await pressButton('Save stage');
    services.healthStore.setAccess('granted');
    await pressButton('Try again');
    expect(screen.getByText('Saved to Apple Health')).toBeOnTheScreen();
  });

  it('edits the overnight stop from the summary', async () => {
    const { listStageLogs } = await renderRecording(0.2);
    await pressButton('End stage');
    await pressButton('Save stage');
    await pressButton(/Overnight stop/);
    await userEvent.paste(screen.getByLabelText('Overnight stop'), ' My tent ');
    await pressButton('Save');
    expect(listStageLogs()).toMatchObject([{ overnightPlace: 'My tent' }]);
  });

  it('finishes the walk only after a confirmation', async () => {
    const { getWalk } = await renderRecording(0);
    await pressButton('More options');
    await pressButton(/Finish walk/);
    expect(getWalk()?.status).toBe('active');
    await pressButton('Finish walk');
    expect(getWalk()?.status).toBe('finished');
  });
});
