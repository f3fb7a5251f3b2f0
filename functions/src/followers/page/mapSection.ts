import { getCoordinates, getPointAtKm, roundSharedKm, sliceLine, type Village } from '@vieira/core';
import { range } from 'es-toolkit';
import { html } from 'hono/html';
import { renderBrand, type Markup } from '../../web/page';
import type { WalkContent } from '../fetchWalkContent';
import type { SharedPlace } from '../sharedRecords';
import { ICON_PATHS } from './icons';
import { MARKER_SCALES } from './mapCss';
import { layOutLabels, type LabelRequest } from './mapLabels';
import {
  createMapViewport,
  MAP_HEIGHT,
  MAP_WIDTH,
  type MapPoint,
  type MapViewport,
} from './mapViewport';
import type { PageView } from './pageView';

const VIEW_BOX = `0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`;
/** The detail view frames `framed` km on each side of the walker and draws `drawn` km. */
const DETAIL_RADIUS_KM = { framed: 14, drawn: 60 };
/** In the overview of a longer walk, full-size markers would hide the line. */
const SMALL_MARKER_THRESHOLD_KM = 300;
/** Labels avoid this many evenly spaced points of the line. */
const LINE_SAMPLE_COUNT = 600;

function renderMarker([x, y]: MapPoint, className: string, content: Markup): Markup {
  return html`<g transform="translate(${x} ${y})"
    ><g class="marker ${className}">${content}</g></g
  >`;
}

function renderPlacePin(viewport: MapViewport, { name, type, lon, lat }: SharedPlace): Markup {
  const pin = html`<title>${name}</title>
    <path d="M0 0l-7.5-9a11 11 0 1115 0z" />
    <path class="glyph" transform="translate(-6.6 -23.6) scale(.55)" d="${ICON_PATHS[type]}" />`;
  return renderMarker(viewport.projectPoint([lon, lat]), 'place', pin);
}

/** Renders one set of labels for each marker scale. CSS shows the set that fits the map's width. */
function renderLabels(requests: LabelRequest[], linePoints: MapPoint[]): Markup[] {
  return Object.entries(MARKER_SCALES).flatMap(([name, scale]) =>
    layOutLabels(requests, scale, linePoints).map(({ point, offset: [x, y], text }) =>
      renderMarker(point, `label-${name}`, html`<text x="${x}" y="${y}">${text}</text>`),
    ),
  );
}

function renderMarkers(viewport: MapViewport, content: WalkContent, villages: Village[]): Markup[] {
  const { walk, route, position, stages, places, status } = content;
  const projectKm = (km: number) =>
    viewport.projectPoint(getCoordinates(getPointAtKm(route.line, km)));
  const locateLabel = (text: string, km: number) => ({ text, point: projectKm(roundSharedKm(km)) });
  const sampleStepKm = (walk.endKm - walk.startKm) / LINE_SAMPLE_COUNT;
  const linePoints = range(LINE_SAMPLE_COUNT).map((index) =>
    projectKm(walk.startKm + index * sampleStepKm),
  );
  const walker = locateLabel(position.villageName, position.kmAlong);
  const stops = [
    locateLabel(walk.endName, walk.endKm),
    locateLabel(walk.startName, walk.startKm),
    ...stages.map(({ endName, endKm }) => locateLabel(endName, endKm)).reverse(),
  ];
  const villageLabels = villages.map(({ name, kmAlong }) => locateLabel(name, kmAlong));
  const walkerDot = html`<circle class="halo" r="20" /><circle r="8.5" />`;
  const isOnRoute = status !== 'notStarted' && status !== 'finished';

  return [
    ...villageLabels.map(({ point }) => renderMarker(point, 'village', html`<circle r="2.5" />`)),
    ...stops.map(({ text, point }) =>
      renderMarker(point, 'stop', html`<title>${text}</title><circle r="5" />`),
    ),
    ...places.map((place) => renderPlacePin(viewport, place)),
    ...(isOnRoute ? [renderMarker(walker.point, `walker ${status}`, walkerDot)] : []),
    ...renderLabels([walker, ...stops, ...villageLabels], linePoints),
  ];
}

function renderTiles(viewport: MapViewport, urlTemplate: string): Markup {
  const images = viewport.listTiles().map(({ zoom, column, row, origin: [x, y], size }) => {
    const url = urlTemplate
      .replace('{z}', String(zoom))
      .replace('{x}', String(column))
      .replace('{y}', String(row));
    return html`<image href="${url}" x="${x}" y="${y}" width="${size}" height="${size}" />`;
  });
  return html`<svg class="map-tiles" viewBox="${VIEW_BOX}" aria-hidden="true">${images}</svg>`;
}

function renderMapboxAttribution({ strings }: PageView): Markup {
  return html`<p class="attribution">
    <a href="https://www.mapbox.com/about/maps/">© Mapbox</a>
    <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap</a>
    <a href="https://www.mapbox.com/map-feedback/">${strings.map.improve}</a>
  </p>`;
}

export function renderMapSection(
  view: PageView,
  content: WalkContent,
  tileUrlTemplate: string | null,
): Markup {
  const { walk, route, position } = content;
  const { map } = view.strings;
  const { kmAlong } = position;
  const isDetail = view.query.map === 'detail';
  const { framed, drawn } = isDetail ? DETAIL_RADIUS_KM : { framed: Infinity, drawn: Infinity };
  const sliceWalk = (startKm: number, endKm: number) =>
    sliceLine(
      route.line,
      Math.max(startKm, Math.min(walk.startKm, kmAlong)),
      Math.min(endKm, Math.max(walk.endKm, kmAlong)),
    ).map(getCoordinates);

  const viewport = createMapViewport(sliceWalk(kmAlong - framed, kmAlong + framed));
  const renderLine = (className: string, startKm: number, endKm: number) => {
    const pathData = viewport.createPathData(sliceWalk(startKm, endKm));
    return html`<g class="line ${className}">
      <path class="casing" d="${pathData}" /><path d="${pathData}" />
    </g>`;
  };
  const villages = isDetail
    ? route.villages.filter(
        (village) =>
          Math.abs(village.kmAlong - kmAlong) <= framed &&
          village.kmAlong >= walk.startKm &&
          village.kmAlong <= walk.endKm,
      )
    : [];
  const hasSmallMarkers = !isDetail && walk.endKm - walk.startKm > SMALL_MARKER_THRESHOLD_KM;
  const isMapbox = tileUrlTemplate !== null && new URL(tileUrlTemplate).host === 'api.mapbox.com';

  return html`<div id="map" class="map" data-live>
    ${tileUrlTemplate && renderTiles(viewport, tileUrlTemplate)}
    <svg
      class="map-overlay ${hasSmallMarkers && 'small-markers'}"
      viewBox="${VIEW_BOX}"
      role="img"
      aria-label="${map.formatDescription(walk.startName, walk.endName)}"
    >
      ${renderLine('remaining', kmAlong, kmAlong + drawn)}
      ${renderLine('walked', kmAlong - drawn, kmAlong)}
      ${renderMarkers(viewport, content, villages)}
    </svg>
    <div class="map-controls">
      ${renderBrand()}
      <a href="${view.createUrl('', { map: isDetail ? undefined : 'detail' })}">
        <span>${isDetail ? map.overview : map.detail}</span>
      </a>
    </div>
    ${isMapbox && renderMapboxAttribution(view)}
  </div>`;
}
