import { MAP_COLORS } from '@vieira/core';
import { declareCssVariables } from '../../web/baseCss';
import { SPLIT_LAYOUT_QUERY } from './pageCss';

/** Markers grow as the SVG shrinks, so that they keep about the same size on screen. */
export const MARKER_SCALES = { compact: 1.9, wide: 1.1 };

export const MAP_CSS = `
.map {
  ${declareCssVariables(MAP_COLORS)}
  --land: #dde8c8; --grid: rgb(74 84 69 / 16%);
  container-type: inline-size; position: relative; overflow: hidden; height: max(min(80vw, 420px), 48vw);
  background: radial-gradient(var(--grid) 1px, transparent 1.5px) 0 0 / 18px 18px var(--land);
}
.map > svg { position: absolute; inset: 0; width: 100%; height: 100%; }
.map-overlay { --scale: ${MARKER_SCALES.compact}; }
.label-wide { display: none; }
@container (min-width: 480px) { .map-overlay { --scale: 1.45; } }
@container (min-width: 680px) {
  .map-overlay { --scale: ${MARKER_SCALES.wide}; }
  .label-compact { display: none; }
  .label-wide { display: inline; }
}
@container (min-width: 880px) { .map-overlay { --scale: 0.92; } }
@container (min-width: 1200px) { .map-overlay { --scale: 0.7; } }

.line { fill: none; stroke-linecap: round; stroke-linejoin: round; stroke-width: calc(var(--width) * var(--scale)); }
.line.remaining { --width: 3px; stroke: var(--remaining); }
.line.walked { --width: 4.5px; stroke: var(--walked); }
.line .casing { stroke: var(--casing); stroke-width: calc((var(--width) + 3px) * var(--scale)); }
.marker { transform: scale(var(--scale)); }
.small-markers :is(.stop, .place) { transform: scale(calc(var(--scale) * 0.58)); }
.stop { fill: var(--casing); stroke: #17141c; stroke-width: 2.5; }
.village { fill: var(--casing); stroke: #17141c; }
.place { transform: scale(calc(var(--scale) * 0.8)); fill: var(--remaining); stroke: var(--casing); stroke-width: 1.5; stroke-linejoin: round; }
.place .glyph { fill: none; stroke-width: 2.6; stroke-linecap: round; }
.walker { fill: var(--position); stroke: var(--casing); stroke-width: 3; }
.halo { stroke: none; opacity: 0.28; }
.marker text {
  fill: var(--text); stroke: var(--surface); stroke-width: 3.5; stroke-linejoin: round; paint-order: stroke;
  font-size: 12px; font-weight: 700; text-anchor: middle; dominant-baseline: central;
}
@media (prefers-reduced-motion: no-preference) { .walking .halo { animation: pulse 2.4s ease-out infinite; } }
@keyframes pulse { from { transform: scale(0.4); opacity: 0.6; } to { transform: scale(1.5); opacity: 0; } }

.map-controls { position: absolute; inset: 8px 12px auto; display: flex; align-items: center; justify-content: space-between; }
.map-controls .brand, .map-controls a span {
  display: flex; align-items: center; min-height: 36px; padding: 0 14px; border-radius: 18px;
  background: var(--surface); box-shadow: var(--floating-shadow); font-size: 0.875rem; font-weight: 700;
}
.map-controls .brand { padding-left: 4px; }
.map-controls .brand svg { width: 28px; height: 28px; border-radius: 50%; }
.map-controls a { padding: 4px 0; text-decoration: none; }
.attribution {
  position: absolute; right: 8px; bottom: 28px; padding: 0 8px; border-radius: 8px;
  background: var(--surface); font-size: 0.6875rem;
}
.attribution a { color: var(--text-muted); text-decoration: none; }

@media (prefers-color-scheme: dark) {
  .map { --land: #232c23; --grid: rgb(194 203 187 / 12%); }
  .line { --casing: var(--land); --remaining: #b9abe3; --walked: var(--primary-text); }
  .map-tiles { filter: brightness(0.3) contrast(1.15) saturate(1.2) hue-rotate(18deg); }
}
@media ${SPLIT_LAYOUT_QUERY} {
  .map { position: sticky; top: 16px; order: 1; height: calc(100vh - 32px); margin: 16px 16px 16px 0; border-radius: 24px; }
  .map-controls { inset: 12px 16px auto; }
  .attribution { right: 16px; bottom: 8px; }
}
`;
