import { parseExifCapture } from './parseExifCapture';

const TIME_TAGS = { DateTimeOriginal: '2027:05:11 00:30:00' };

it('keeps the date of the place of capture and applies its offset to the time', () => {
  expect(parseExifCapture({ ...TIME_TAGS, OffsetTimeOriginal: '+02:00' })).toMatchObject({
    date: '2027-05-11',
    takenAt: Date.parse('2027-05-10T22:30:00Z'),
  });
});

it("reads a time without an offset in the phone's time zone", () => {
  expect(parseExifCapture(TIME_TAGS)?.takenAt).toBe(new Date(2027, 4, 11, 0, 30).getTime());
});

it.each([
  ['iOS', 7.6],
  ['Android', -7.6],
])('reads a western longitude as %s reports it', (_platform, longitude) => {
  const gpsTags = { GPSLongitude: longitude, GPSLongitudeRef: 'W', GPSLatitude: 42.8 };
  expect(parseExifCapture({ ...TIME_TAGS, ...gpsTags })?.coordinates).toEqual([-7.6, 42.8]);
});

it('ignores a redacted position', () => {
  const exif = { ...TIME_TAGS, GPSLongitude: 0, GPSLatitude: 0 };
  expect(parseExifCapture(exif)?.coordinates).toBeNull();
});

it.each([null, {}, { DateTimeOriginal: '0000:00:00 00:00:00' }])('returns null for %j', (exif) => {
  expect(parseExifCapture(exif)).toBeNull();
});
