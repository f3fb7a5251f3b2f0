import { createGpxFile } from '../../../../test/utils/customRouteFixtures';
import { formatGpx } from './formatGpx';
import type { GpxPoint } from './gpx';
import { parseGpx } from './parseGpx';

const SARRIA: GpxPoint = { lon: -7.4141234, lat: 42.7771234, elevationM: 440.5, timestamp: 1_500 };
const MELIDE: GpxPoint = { lon: -8.014, lat: 42.914, elevationM: null, timestamp: null };

function roundTripName(name: string): string | null {
  return parseGpx(createGpxFile([[SARRIA, MELIDE]], name)).name;
}

it('writes segments that parse to the same points', () => {
  const segments = [[SARRIA, MELIDE], [MELIDE]];
  expect(parseGpx(createGpxFile(segments)).segments).toEqual(segments);
});

it.each(['</name><trkseg/>', 'Tom & "Ana" ]]> &amp;', "L'Hospitalet 🥾"])(
  'keeps the name %s as text',
  (name) => {
    expect(roundTripName(name)).toBe(name);
  },
);

it('drops characters that XML forbids', () => {
  expect(roundTripName('Lu\u0000\u001b\ud83d\uffffgo')).toBe('Lugo');
});

it('writes the children of a waypoint in schema order', () => {
  const gpx = formatGpx({ name: 'Walk', tracks: [], waypoints: [{ ...SARRIA, name: 'B&B' }] });
  expect(gpx).toContain(
    '<wpt lat="42.7771234" lon="-7.4141234"><ele>440.5</ele>' +
      '<time>1970-01-01T00:00:01.500Z</time><name>B&amp;B</name></wpt>',
  );
});

it('writes small coordinates without an exponent', () => {
  const waypoints = [{ ...MELIDE, lon: 1e-7, name: 'Meridian' }];
  expect(formatGpx({ name: 'Walk', tracks: [], waypoints })).toContain('lon="0.0000001"');
});
