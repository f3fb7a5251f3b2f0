/** Creates a square canvas of `size` pixels. */
export function createCanvasContext(size: number): OffscreenCanvasRenderingContext2D {
  // willReadFrequently selects the CPU rasteriser, which is faster than an emulated GPU.
  const context = new OffscreenCanvas(size, size).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas.getContext("2d") returned null.');
  return context;
}
