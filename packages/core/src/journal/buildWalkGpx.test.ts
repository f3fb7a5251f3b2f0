import { createPlace, createStageLog } from '../../../../test/utils/journalFixtures';
import { parseGpx } from '../customRoutes';
import { encodeTrack } from '../tracking/trackEncoding';
import { buildWalkGpx } from './buildWalkGpx';

const trackWithPause = encodeTrack(
  [true, false, true, false].map((isSegmentStart, index) => ({
    lon: -7 - index / 100,
    lat: 42,
    altitudeM: 400,
    accuracyM: 5,
    timestamp: index * 1000,
    isSegmentStart,
  })),
);

it('writes a segment for each continuously walked section', () => {
  const stageLogs = [createStageLog(1, { track: trackWithPause })];
  const { segments } = parseGpx(Buffer.from(buildWalkGpx('Camino', { stageLogs, places: [] })));
  expect(segments.map((points) => points.map(({ lon }) => lon))).toEqual([
    [-7, -7.01],
    [-7.02, -7.03],
  ]);
});

it('writes the stages in walking order', () => {
  const stageLogs = [
    createStageLog(2, { endName: 'Second' }),
    createStageLog(1, { endName: 'First' }),
  ];
  expect(buildWalkGpx('Camino', { stageLogs, places: [] })).toMatch(/First.*Second/s);
});

it('writes a waypoint for each place and overnight stop', () => {
  const gpx = buildWalkGpx('Camino', { stageLogs: [createStageLog(1)], places: [createPlace(1)] });
  expect(gpx.match(/<wpt /g)).toHaveLength(2);
});

it('omits a stage without a track', () => {
  const stageLogs = [createStageLog(1, { track: '' })];
  expect(buildWalkGpx('Camino', { stageLogs, places: [] })).not.toContain('<trk>');
});
