import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { ALL_LABELS_MIN_ZOOM, type MapTheme } from '../../../app/services/map/overlayLayers';
import { LABEL_FONTS, VILLAGE_MIN_ZOOM } from '../../basemap/basemapManifest';
import { OFFLINE_MASK_ID } from './offlineMask';

export const SETTLEMENT_LAYER_ID = 'settlements';
export const SETTLEMENT_DOT_ID = 'settlementDot';
const DETAIL_MIN_ZOOM = 7;

export const BASEMAP_COLORS = {
  light: {
    land: '#d5e3bb',
    water: '#b2d7e8',
    waterEdge: '#8bbfd9',
    road: '#fffaf0',
    border: '#8f839c',
    label: '#4a5445',
    halo: 'rgba(247, 250, 238, 0.85)',
    mask: '#e9e7e2',
  },
  dark: {
    land: '#2b3629',
    water: '#14222f',
    waterEdge: '#2c4c63',
    road: '#666a5c',
    border: '#8f879c',
    label: '#c2cbbb',
    halo: 'rgba(22, 28, 22, 0.85)',
    mask: '#232127',
  },
};
type BasemapColors = (typeof BASEMAP_COLORS)[MapTheme];

const TERRAIN_PAINT = {
  light: {},
  dark: { 'raster-brightness-max': 0.29, 'raster-contrast': 0.25, 'raster-hue-rotate': 40 },
};

/** Shows each settlement from its `minZoom`, unless a marker already carries its name. */
export function createSettlementFilter(markerLabels: string[]): ExpressionSpecification {
  return [
    'all',
    ['>=', ['zoom'], ['get', 'minZoom']],
    [
      'any',
      ['<', ['zoom'], ALL_LABELS_MIN_ZOOM],
      ['!', ['in', ['get', 'name'], ['literal', markerLabels]]],
    ],
  ];
}

function createWaterLayer(source: string, colors: BasemapColors): LayerSpecification {
  const paint = { 'fill-color': colors.water, 'fill-outline-color': colors.waterEdge };
  return { id: source, type: 'fill', source, paint };
}

function createPackLayers(colors: BasemapColors): LayerSpecification[] {
  return [
    {
      id: 'rivers',
      type: 'line',
      source: 'rivers',
      filter: ['>=', ['zoom'], ['+', 3, ['*', 1.5, ['get', 'rank']]]],
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.waterEdge,
        'line-width': ['interpolate', ['linear'], ['zoom'], 5, 0.6, 13, 2.5],
      },
    },
    createWaterLayer('lakes', colors),
    { ...createWaterLayer('sea', colors), maxzoom: DETAIL_MIN_ZOOM },
    { ...createWaterLayer('detailedSea', colors), minzoom: DETAIL_MIN_ZOOM },
    {
      id: 'roads',
      type: 'line',
      source: 'roads',
      minzoom: DETAIL_MIN_ZOOM,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.road,
        'line-opacity': 0.8,
        'line-width': ['interpolate', ['linear'], ['zoom'], DETAIL_MIN_ZOOM, 0.8, 13, 2.5],
      },
    },
  ];
}

export function createBasemapLayers(theme: MapTheme, hasPack: boolean): LayerSpecification[] {
  const colors = BASEMAP_COLORS[theme];
  return [
    {
      id: 'terrain',
      type: 'raster',
      source: 'terrain',
      paint: { ...TERRAIN_PAINT[theme], 'raster-fade-duration': 0 },
    },
    ...(hasPack ? createPackLayers(colors) : [createWaterLayer('sea', colors)]),
    {
      id: 'borders',
      type: 'line',
      source: 'borders',
      paint: { 'line-color': colors.border, 'line-width': 1, 'line-dasharray': [3, 2] },
    },
    {
      id: SETTLEMENT_LAYER_ID,
      type: 'symbol',
      source: 'settlements',
      filter: createSettlementFilter([]),
      layout: {
        'symbol-sort-key': ['get', 'minZoom'],
        'icon-image': SETTLEMENT_DOT_ID,
        'text-field': ['get', 'name'],
        'text-font': [LABEL_FONTS.basemap],
        'text-size': ['step', ['get', 'minZoom'], 12, VILLAGE_MIN_ZOOM, 11],
        'text-max-width': 8,
        'text-padding': 6,
        'text-anchor': 'top',
        'text-offset': [0, 0.55],
      },
      paint: { 'text-color': colors.label, 'text-halo-color': colors.halo, 'text-halo-width': 1.2 },
    },
    {
      id: OFFLINE_MASK_ID,
      type: 'fill',
      source: OFFLINE_MASK_ID,
      paint: { 'fill-color': colors.mask, 'fill-antialias': false },
    },
  ];
}
