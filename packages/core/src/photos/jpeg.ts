export interface ImageSize {
  width: number;
  height: number;
}

const MARKER_PREFIX = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
/** APP1 (EXIF, XMP), APP13 (IPTC) and COM. APP2 stays, because it holds the colour profile. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

/** Scales `size` down, never up, until its longer side is at most `maxSidePx`. */
export function limitImageSize({ width, height }: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  const scaleSide = (sidePx: number) => Math.max(1, Math.round(sidePx * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Returns a copy of `jpeg` without metadata segments. Throws if its header is malformed. */
export function stripJpegMetadata(jpeg: Uint8Array): Uint8Array {
  if (jpeg[0] !== MARKER_PREFIX || jpeg[1] !== START_OF_IMAGE) {
    throw new Error('jpeg does not begin with a start-of-image marker');
  }
  const view = new DataView(jpeg.buffer, jpeg.byteOffset, jpeg.byteLength);
  const output = new Uint8Array(jpeg.length);
  let outputLength = 0;
  function copyRange(start: number, end: number): void {
    output.set(jpeg.subarray(start, end), outputLength);
    outputLength += end - start;
  }

  let offset = 2;
  copyRange(0, offset);
  while (jpeg[offset + 1] !== START_OF_SCAN) {
    if (jpeg[offset] !== MARKER_PREFIX) throw new Error(`jpeg has no marker at offset ${offset}`);
    const segmentEnd = offset + 2 + view.getUint16(offset + 2);
    if (!METADATA_MARKERS.includes(view.getUint8(offset + 1))) copyRange(offset, segmentEnd);
    offset = segmentEnd;
  }
  copyRange(offset, jpeg.length);
  return output.slice(0, outputLength);
}
