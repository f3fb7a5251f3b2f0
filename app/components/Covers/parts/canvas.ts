/** The area that a scene paints. It contains the view boxes of both cover variants. */
export const CANVAS = { width: 360, top: -64, bottom: 208 };

export type Point = readonly [x: number, y: number];

/** The position of a part's origin, which is the centre of its base, and its scale. */
export type Placement = readonly [x: number, y: number, scale: number];

export function formatTransform([x, y, scale]: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}
