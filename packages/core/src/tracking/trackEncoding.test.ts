import fc from 'fast-check';
import { createWalkLeg } from '../../../../test/utils/generateFixes';
import { trackLegs } from '../../../../test/utils/runTracker';
import { splitTrackSegments, type TrackPoint } from './locationFix';
import { decodeTrack, encodeTrack } from './trackEncoding';

const pointArbitrary = fc.record<TrackPoint>({
  lon: fc.integer({ min: -180e5, max: 180e5 }).map((value) => value / 1e5),
  lat: fc.integer({ min: -90e5, max: 90e5 }).map((value) => value / 1e5),
  timestamp: fc.integer({ min: 0, max: Date.UTC(2100, 0) }),
  accuracyM: fc.nat(50),
  altitudeM: fc.option(fc.integer({ min: -400, max: 9000 })),
  isSegmentStart: fc.boolean(),
});

describe('track encoding', () => {
  const { points } = trackLegs([createWalkLeg(5000)], { noiseM: 4, altitudeNoiseM: 6 });

  it('round-trips any points at the stored precision', () => {
    fc.assert(
      fc.property(fc.array(pointArbitrary), (track) => {
        expect(decodeTrack(encodeTrack(track))).toEqual(track);
      }),
      { seed: 1 },
    );
  });

  it('encodes the empty track as the empty string', () => {
    expect(encodeTrack([])).toBe('');
    expect(decodeTrack('')).toEqual([]);
  });

  it('takes at most 12 bytes a point in JSON', () => {
    expect(JSON.stringify(encodeTrack(points)).length / points.length).toBeLessThanOrEqual(12);
  });

  it('rejects a truncated track', () => {
    expect(() => decodeTrack(encodeTrack(points).slice(0, -10))).toThrow('not an encoded track');
  });
});

describe('splitTrackSegments', () => {
  it('starts a line at the first point and at each segment start', () => {
    const points = [false, false, true].map((isSegmentStart, index) => ({
      lon: index,
      lat: 42,
      timestamp: index,
      accuracyM: 5,
      altitudeM: null,
      isSegmentStart,
    }));
    const longitudes = splitTrackSegments(points).map((line) => line.map(([lon]) => lon));
    expect(longitudes).toEqual([[0, 1], [2]]);
  });
});
