import { MEDIA_LIMITS, MEDIA_VARIANTS } from '@vieira/core';
import { noop } from 'es-toolkit';
import sharp from 'sharp';
import type { ImageProcessor } from '../../services/photos/ImageProcessor';
import { encodeMedia } from './encodeMedia';

/** A real JPEG encoder that writes EXIF. A higher `noiseSigma` makes the image less compressible. */
function createSharpProcessor(width: number, height: number, noiseSigma = 1): ImageProcessor {
  const noise = { type: 'gaussian', mean: 128, sigma: noiseSigma } as const;
  return {
    decodeImage: () =>
      Promise.resolve({
        width,
        height,
        releaseMemory: noop,
        encodeJpeg: (size, quality) =>
          sharp({ create: { ...size, channels: 3, background: 'grey', noise } })
            .withExif({ IFD0: { Make: 'Camera' } })
            .jpeg({ quality: Math.round(quality * 100) })
            .toBuffer(),
      }),
  };
}

it('scales the longer side down to 1,600 px', async () => {
  const { image } = await encodeMedia(createSharpProcessor(3024, 4032), 'portrait.heic');
  expect(image.size).toEqual({ width: 1200, height: 1600 });
});

it('does not enlarge a small image', async () => {
  const { image } = await encodeMedia(createSharpProcessor(300, 200), 'small.jpg');
  expect(image.size).toEqual({ width: 300, height: 200 });
});

it('keeps pure noise within the byte limits', async () => {
  const media = await encodeMedia(createSharpProcessor(2000, 2000, 90), 'noise.jpg');
  for (const variant of MEDIA_VARIANTS) {
    expect(media[variant].bytes.length).toBeLessThanOrEqual(MEDIA_LIMITS[variant].maxBytes);
  }
});

it("removes the encoder's EXIF segment and leaves a valid JPEG", async () => {
  const { image } = await encodeMedia(createSharpProcessor(300, 200), 'small.jpg');
  expect((await sharp(image.bytes).metadata()).exif).toBeUndefined();
  expect(await sharp(image.bytes).raw().toBuffer()).toHaveLength(300 * 200 * 3);
});
