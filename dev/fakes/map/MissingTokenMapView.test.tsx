import { renderAsync, screen } from '@testing-library/react-native';
import type { Coordinates } from '@vieira/core';

import { MissingTokenMapView } from './MissingTokenMapView';

const COORDINATES: Coordinates[] = [
  [-7.4, 42.7],
  [-7.7, 42.9],
];

it.each([0, 1, 2])(
  'renders the notice and finite values for a line of %i points',
  async (pointCount) => {
    await renderAsync(
      <MissingTokenMapView
        accessibilityLabel="Map"
        camera={{ center: [-7.5, 42.8], zoom: 10 }}
        lines={[{ id: 'route', style: 'walked', coordinates: COORDINATES.slice(0, pointCount) }]}
      />,
    );
    expect(screen.getByText(/EXPO_PUBLIC_MAPBOX_TOKEN is not set/)).toBeOnTheScreen();
    expect(JSON.stringify(screen.toJSON())).not.toMatch(/NaN|Infinity/);
  },
);
