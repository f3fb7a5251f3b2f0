import type { CircleLayerStyle, LineLayerStyle, SymbolLayerStyle } from '@rnmapbox/maps';
import { DARK_COLORS, LIGHT_COLORS, MAP_COLORS, type ColorTokens } from '@vieira/core';

import { RANKED_PIN_KINDS } from './pinStyles';

type Expression = Exclude<LineLayerStyle['lineWidth'], number | undefined>;

interface Layer<Type, Style> {
  id: string;
  type: Type;
  filter?: Expression;
  layout?: Style;
  paint?: Style;
}

export type OverlayLayer =
  | Layer<'line', LineLayerStyle>
  | Layer<'circle', CircleLayerStyle>
  | Layer<'symbol', SymbolLayerStyle>;

export type MapTheme = 'light' | 'dark';

/** What the app draws over the basemap, from bottom to top. */
export const OVERLAY_SOURCE_IDS = [
  'lines',
  'markers',
  'pins',
  'position',
  'highlightedPins',
] as const;
export type OverlaySourceId = (typeof OVERLAY_SOURCE_IDS)[number];

export const CLUSTER_RADIUS = 40;
export const CLUSTER_MAX_ZOOM = 16;

const RANK: Expression = ['get', 'rank'];
/** Gives a cluster the lowest `rank` of its pins. */
export const CLUSTER_PROPERTIES = { rank: [['min', ['accumulated'], RANK], RANK] };

/** The Outdoors style uses this font stack, so offline packs hold its glyphs. */
const FONT_STACK = ['DIN Pro Bold', 'Arial Unicode MS Bold'];
const TEXT_SIZE = 12;
/** Below this level only the first, last and highlighted markers are labelled. */
export const ALL_LABELS_MIN_ZOOM = 6;
const FULL_RING_MIN_ZOOM = 8;

const LABEL: Expression = ['get', 'label'];
const IS_WALKED: Expression = ['get', 'isWalked'];
const IS_HIGHLIGHTED: Expression = ['get', 'isHighlighted'];
const IS_PROMINENT: Expression = ['get', 'isProminent'];
const IS_CLUSTER: Expression = ['has', 'point_count'];

const LINE_LAYOUT: LineLayerStyle = {
  lineCap: 'round',
  lineJoin: 'round',
  lineSortKey: ['case', IS_WALKED, 1, 0],
};

const LINE_LAYERS: OverlayLayer[] = [
  {
    id: 'overlay-line-casing',
    type: 'line',
    layout: LINE_LAYOUT,
    paint: { lineColor: MAP_COLORS.casing, lineWidth: ['case', IS_WALKED, 8, 6.5] },
  },
  {
    id: 'overlay-line',
    type: 'line',
    layout: LINE_LAYOUT,
    paint: {
      lineColor: ['case', IS_WALKED, MAP_COLORS.walked, MAP_COLORS.remaining],
      lineWidth: ['case', IS_WALKED, 5, 3.5],
    },
  },
];

const KIND_STOPS = RANKED_PIN_KINDS.flatMap((kind, index) => [index, kind]);

const PIN_LAYOUT: SymbolLayerStyle = {
  iconImage: ['step', ['%', RANK, RANKED_PIN_KINDS.length], 'other', ...KIND_STOPS],
  iconAnchor: 'bottom',
  iconAllowOverlap: true,
};

const PIN_COUNT: Expression = ['get', 'point_count'];
/** `x` and `y` are in points from the tip of the pin. */
const BADGE = { x: 13, y: -36, textSize: 10 };

const PIN_LAYERS: OverlayLayer[] = [
  { id: 'overlay-pin', type: 'symbol', layout: PIN_LAYOUT },
  {
    id: 'overlay-cluster-badge',
    type: 'circle',
    filter: IS_CLUSTER,
    paint: {
      circleRadius: ['step', PIN_COUNT, 7.5, 10, 8.5, 100, 11],
      circleColor: MAP_COLORS.casing,
      circleStrokeWidth: 1,
      circleStrokeColor: LIGHT_COLORS.text,
      circleStrokeOpacity: 0.2,
      circleTranslate: [BADGE.x, BADGE.y],
      circleTranslateAnchor: 'viewport',
    },
  },
  {
    id: 'overlay-cluster-count',
    type: 'symbol',
    filter: IS_CLUSTER,
    layout: {
      textField: ['to-string', ['get', 'point_count_abbreviated']],
      textFont: FONT_STACK,
      textSize: BADGE.textSize,
      textOffset: [BADGE.x / BADGE.textSize, BADGE.y / BADGE.textSize],
      textAllowOverlap: true,
    },
    paint: { textColor: LIGHT_COLORS.text },
  },
];

const HIGHLIGHTED_PIN_LAYERS: OverlayLayer[] = [
  { id: 'overlay-highlighted-pin', type: 'symbol', layout: { ...PIN_LAYOUT, iconSize: 1.35 } },
];

const POSITION_LAYERS: OverlayLayer[] = [
  {
    id: 'overlay-position-halo',
    type: 'circle',
    paint: { circleRadius: 21, circleColor: MAP_COLORS.position, circleOpacity: 0.24 },
  },
  {
    id: 'overlay-position',
    type: 'circle',
    paint: {
      circleRadius: 7.5,
      circleColor: MAP_COLORS.position,
      circleStrokeWidth: 3,
      circleStrokeColor: MAP_COLORS.casing,
    },
  },
];

/**
 * At low zoom the rings of 30 stages would hide the line. Labelled rings disappear with their
 * labels, and the others, such as waypoints, shrink.
 */
function scaleRingByZoom(size: number): Expression {
  const overviewSize: Expression = ['case', IS_PROMINENT, size, ['==', LABEL, ''], size / 2, 0];
  const regionalSize: Expression = ['case', IS_PROMINENT, size, size * 0.7];
  return [
    'step',
    ['zoom'],
    overviewSize,
    ALL_LABELS_MIN_ZOOM,
    regionalSize,
    FULL_RING_MIN_ZOOM,
    size,
  ];
}

function createMarkerLayers(colors: ColorTokens): OverlayLayer[] {
  return [
    {
      id: 'overlay-marker',
      type: 'circle',
      layout: { circleSortKey: ['case', IS_PROMINENT, 1, 0] },
      paint: {
        circleRadius: scaleRingByZoom(4),
        circleColor: MAP_COLORS.casing,
        circleStrokeWidth: scaleRingByZoom(2.75),
        circleStrokeColor: LIGHT_COLORS.text,
      },
    },
    {
      id: 'overlay-highlighted-marker',
      type: 'circle',
      filter: ['==', IS_HIGHLIGHTED, true],
      paint: {
        circleRadius: 7,
        circleColor: MAP_COLORS.walked,
        circleStrokeWidth: 3,
        circleStrokeColor: MAP_COLORS.casing,
      },
    },
    {
      id: 'overlay-marker-label',
      type: 'symbol',
      layout: {
        symbolSortKey: ['case', IS_PROMINENT, 0, 1],
        textField: [
          'step',
          ['zoom'],
          ['case', IS_PROMINENT, LABEL, ''],
          ALL_LABELS_MIN_ZOOM,
          LABEL,
        ],
        textFont: FONT_STACK,
        textSize: TEXT_SIZE,
        textMaxWidth: 7,
        textAnchor: 'top',
        textOffset: [0, 1],
      },
      paint: { textColor: colors.text, textHaloColor: colors.surface, textHaloWidth: 1.5 },
    },
  ];
}

function createOverlayLayers(colors: ColorTokens): Record<OverlaySourceId, OverlayLayer[]> {
  return {
    lines: LINE_LAYERS,
    markers: createMarkerLayers(colors),
    pins: PIN_LAYERS,
    position: POSITION_LAYERS,
    highlightedPins: HIGHLIGHTED_PIN_LAYERS,
  };
}

export const OVERLAY_LAYERS = {
  light: createOverlayLayers(LIGHT_COLORS),
  dark: createOverlayLayers(DARK_COLORS),
};
