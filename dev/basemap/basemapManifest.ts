import type { Coordinates } from '@vieira/core';

/** Each is written to `<id>.geojson`. All but `sea` and `borders` need the content pack. */
export type BasemapSourceId = 'sea' | 'borders' | 'detailedSea' | 'lakes' | 'rivers' | 'roads';

export interface Settlement {
  name: string;
  coordinates: Coordinates;
  /** The lowest zoom level that shows the label. */
  minZoom: number;
}

/** The contents of manifest.json. */
export interface BasemapManifest {
  /** Identifies the inputs of the build. */
  inputHash: string;
  sourceIds: BasemapSourceId[];
  /** `z/x/y` of each tile in relief/. Empty without the content pack. */
  reliefTileIds: string[];
  settlements: Settlement[];
}

export const VILLAGE_MIN_ZOOM = 9;

/** CSS font families, each written to `<family>.ttf`. */
export const LABEL_FONTS = { basemap: 'BasemapLabel', overlay: 'OverlayLabel' };
