import { getPointAtKm, roundSharedKm, sliceLine, type LinePoint } from './routeLine';

const START: LinePoint = [0, 40, 0, 100];
const GAP_START: LinePoint = [1, 40, 10, 200];
const GAP_END: LinePoint = [2, 40, 10, 0];
const END: LinePoint = [3, 40, 20, null];
const LINE = [START, GAP_START, GAP_END, END];

describe('getPointAtKm', () => {
  it('interpolates position and elevation', () => {
    expect(getPointAtKm(LINE, 5)).toEqual([0.5, 40, 5, 150]);
  });

  it('has no elevation next to a point without one', () => {
    expect(getPointAtKm(LINE, 15)).toEqual([2.5, 40, 15, null]);
  });

  it('clamps to the ends', () => {
    expect([getPointAtKm(LINE, -1), getPointAtKm(LINE, 21)]).toEqual([START, END]);
  });

  it('returns the far side of a gap', () => {
    expect(getPointAtKm(LINE, 10)).toEqual(GAP_END);
  });
});

describe('sliceLine', () => {
  it('returns each point once for the full range', () => {
    expect(sliceLine(LINE, 0, 20)).toEqual(LINE);
  });

  it('clamps a range that exceeds the line', () => {
    expect(sliceLine(LINE, -5, 25)).toEqual(LINE);
  });

  it('keeps a gap inside the range', () => {
    expect(sliceLine(LINE, 5, 15).slice(1, -1)).toEqual([GAP_START, GAP_END]);
  });

  it('excludes a gap at the end', () => {
    expect(sliceLine(LINE, 0, 10)).toEqual([START, GAP_START]);
  });

  it('excludes a gap at the start', () => {
    expect(sliceLine(LINE, 10, 20)).toEqual([GAP_END, END]);
  });

  it('returns two points for an empty range', () => {
    expect(sliceLine(LINE, 20, 20)).toEqual([END, END]);
  });
});

describe('roundSharedKm', () => {
  it('rounds to the nearest 0.5 km', () => {
    expect([12.24, 12.25, 12.76].map(roundSharedKm)).toEqual([12, 12.5, 13]);
  });
});
