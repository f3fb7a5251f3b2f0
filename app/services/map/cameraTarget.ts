import type { Bounds } from '@vieira/core';

import type { MapCamera } from './MapView';

export const CAMERA_DURATION_MS = 600;
export const NO_INSETS = { top: 0, bottom: 0 };

/** Room around fitted bounds for a pin above a point and a label below it. */
const FIT_MARGIN = { top: 48, bottom: 56, side: 48 };
/** About 500 m. Fitting the bounds of a single point would zoom in without limit. */
const MIN_SPAN_DEGREES = 0.005;

export type CameraTarget = MapCamera & {
  padding: { top: number; right: number; bottom: number; left: number };
};

function expandToMinimumSpan([west, south, east, north]: Bounds): Bounds {
  const lonMargin = Math.max(0, MIN_SPAN_DEGREES - (east - west)) / 2;
  const latMargin = Math.max(0, MIN_SPAN_DEGREES - (north - south)) / 2;
  return [west - lonMargin, south - latMargin, east + lonMargin, north + latMargin];
}

export function getCameraTarget(camera: MapCamera, insets = NO_INSETS): CameraTarget {
  if ('center' in camera) return { ...camera, padding: { ...insets, left: 0, right: 0 } };
  return {
    bounds: expandToMinimumSpan(camera.bounds),
    padding: {
      top: insets.top + FIT_MARGIN.top,
      bottom: insets.bottom + FIT_MARGIN.bottom,
      left: FIT_MARGIN.side,
      right: FIT_MARGIN.side,
    },
  };
}
