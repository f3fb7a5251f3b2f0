import { limitImageSize, stripJpegMetadata } from './jpeg';

const START = [0xff, 0xd8];
const EXIF = [0xff, 0xe1, 0, 4, 1, 2];
const COLOR_PROFILE = [0xff, 0xe2, 0, 3, 7];
const SCAN = [0xff, 0xda, 0, 2, 9, 0xff, 0xd9];

it('removes EXIF and keeps the colour profile', () => {
  const jpeg = Uint8Array.of(...START, ...EXIF, ...COLOR_PROFILE, ...SCAN);
  expect([...stripJpegMetadata(jpeg)]).toEqual([...START, ...COLOR_PROFILE, ...SCAN]);
});

it.each([
  ['an empty file', []],
  ['a PNG', [0x89, 0x50, 0x4e, 0x47]],
  ['a truncated header', [...START, ...EXIF.slice(0, 5)]],
])('rejects %s', (_name, bytes) => {
  expect(() => stripJpegMetadata(Uint8Array.from(bytes))).toThrow();
});

it('keeps at least one pixel of a very narrow image', () => {
  expect(limitImageSize({ width: 20_000, height: 2 }, 480)).toEqual({ width: 480, height: 1 });
});
