import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { addDraftWaypoint, EMPTY_ROUTE_DRAFT } from '@vieira/core';
import { noop } from 'es-toolkit';
import { Children } from 'react';
import { AccessibilityInfo, View, type ViewProps } from 'react-native';
import { createTestServices, type TestServices } from '../../test/utils/createTestServices';
import {
  createGpxFile,
  createGpxPoint,
  createPosition,
  createSavedRoute,
} from '../../test/utils/customRouteFixtures';
import { renderWithProviders } from '../../test/utils/renderWithProviders';
import { pressButton } from '../../test/utils/screenActions';
import { startRuntime, startSession } from '../../test/utils/startRuntime';

let services: TestServices;

async function pressMap(...eastKms: number[]): Promise<void> {
  for (const eastKm of eastKms) {
    await fireEventAsync(screen.getByTestId('map'), 'press', createPosition(eastKm));
  }
}

function importFile(bytes: Promise<Uint8Array>): Promise<void> {
  services.documentPicker.setDocument({ sizeBytes: 1000, readBytes: () => bytes });
  return pressButton('Import a GPX file');
}

beforeEach(() => {
  services = createTestServices();
});

describe('a new route', () => {
  beforeEach(async () => {
    await renderWithProviders(await startRuntime(services), 'RouteBuilder');
    await screen.findByTestId('map');
  });

  it('shows the distance as waypoints are added', async () => {
    await pressMap(0, 3, 5);
    expect(screen.getByText('5.0 km · 1 stage')).toBeOnTheScreen();
  });

  it('moves the selected waypoint to the next tap', async () => {
    await pressMap(0, 3);
    await pressButton('marker 1');
    await pressMap(2);
    expect(screen.getByText('2.0 km · 1 stage')).toBeOnTheScreen();
  });

  it('removes the selected waypoint', async () => {
    await pressMap(0, 3, 5);
    await pressButton('marker Start');
    await pressButton('Remove point');
    expect(screen.getByText('2.0 km · 1 stage')).toBeOnTheScreen();
  });

  it('undoes the last waypoint', async () => {
    await pressMap(0, 3, 5);
    await pressButton('Undo');
    expect(screen.getByText('3.0 km · 1 stage')).toBeOnTheScreen();
  });

  it('starts a new stage after a named stage end', async () => {
    await pressMap(0, 3);
    await pressButton('End stage');
    await userEvent.paste(screen.getByLabelText('Where does it end?'), 'Samos');
    await pressButton('Done');
    await pressMap(5);
    expect(screen.getByText('Samos')).toBeOnTheScreen();
    expect(screen.getByText('Stage 2 · 2.0 km')).toBeOnTheScreen();
  });

  it('splits an imported track where it is tapped', async () => {
    await importFile(Promise.resolve(createGpxFile([[createGpxPoint(1), createGpxPoint(11)]])));
    await screen.findByText('10.0 km · 1 stage');
    await pressMap(5);
    expect(screen.getByText('Stage 1 · 4.0 km')).toBeOnTheScreen();
  });

  it('shows progress while a file is read', async () => {
    await importFile(new Promise(noop));
    expect(screen.getByText('Reading your file…')).toBeOnTheScreen();
  });

  it('announces that a file is being read', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await importFile(new Promise(noop));
    expect(announce).toHaveBeenCalledWith('Reading your file…');
  });

  it('renders no string outside a Text, which a phone rejects', () => {
    const children = screen
      .UNSAFE_getAllByType(View)
      .flatMap(({ props }: { props: ViewProps }) => Children.toArray(props.children));
    expect(children.filter((child) => typeof child === 'string')).toEqual([]);
  });

  it('names the cause of a refusal and keeps the draft', async () => {
    await pressMap(0, 3);
    await importFile(Promise.resolve(Buffer.from('<html></html>')));
    expect(await screen.findByText(/It is not a GPX file/)).toBeOnTheScreen();
    expect(screen.getByText('3.0 km · 1 stage')).toBeOnTheScreen();
  });
});

describe('a saved route', () => {
  const route = createSavedRoute(
    [createPosition(0), createPosition(3)].reduce(addDraftWaypoint, EMPTY_ROUTE_DRAFT),
  );

  beforeEach(async () => {
    const { runtime, records } = await startSession(services);
    await records.routes.createRecord(route);
    await renderWithProviders(runtime, 'RouteDetail', { routeId: route.id });
    await pressButton('More options');
  });

  it('shows its edit in Route detail', async () => {
    await pressButton(/Edit route/);
    await screen.findByText('3.0 km · 1 stage');
    await pressMap(5);
    await pressButton('Save');
    await pressButton('Save route');
    expect(await screen.findByText('Start to Stop 2')).toBeOnTheScreen();
  });

  it('leaves the route list when it is deleted', async () => {
    await pressButton('Delete route');
    await pressButton('Delete route');
    expect(await screen.findByText('Camino Francés')).toBeOnTheScreen();
    expect(screen.queryByText(route.name)).toBeNull();
  });
});
