import { escape } from 'es-toolkit';
import type { GpxPoint } from './gpx';

export interface GpxTrack {
  name: string;
  segments: readonly (readonly GpxPoint[])[];
}

export interface GpxWaypoint extends GpxPoint {
  name: string;
}

export interface GpxExport {
  name: string;
  tracks: readonly GpxTrack[];
  waypoints: readonly GpxWaypoint[];
}

const COORDINATE_DECIMALS = 7;
const ELEVATION_DECIMALS = 1;
/** The complement of the `Char` production of XML 1.0. It includes unpaired surrogates. */
const FORBIDDEN_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function formatName(name: string): string {
  return `<name>${escape(name.replace(FORBIDDEN_CHARACTERS, ''))}</name>`;
}

function formatPositionAttributes({ lon, lat }: GpxPoint): string {
  return `lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}"`;
}

function formatPointChildren({ elevationM, timestamp }: GpxPoint): string {
  const elevation =
    elevationM === null ? '' : `<ele>${elevationM.toFixed(ELEVATION_DECIMALS)}</ele>`;
  const time = timestamp === null ? '' : `<time>${new Date(timestamp).toISOString()}</time>`;
  return elevation + time;
}

function formatWaypoint(waypoint: GpxWaypoint): string {
  const children = formatPointChildren(waypoint) + formatName(waypoint.name);
  return `<wpt ${formatPositionAttributes(waypoint)}>${children}</wpt>`;
}

function formatTrackPoint(point: GpxPoint): string {
  return `<trkpt ${formatPositionAttributes(point)}>${formatPointChildren(point)}</trkpt>`;
}

function formatSegment(points: readonly GpxPoint[]): string {
  return ['<trkseg>', ...points.map(formatTrackPoint), '</trkseg>'].join('\n');
}

function formatTrack({ name, segments }: GpxTrack): string {
  return ['<trk>', formatName(name), ...segments.map(formatSegment), '</trk>'].join('\n');
}

/** Returns a GPX 1.1 document, to be written as UTF-8. */
export function formatGpx({ name, tracks, waypoints }: GpxExport): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Vieira" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${formatName(name)}</metadata>`,
    ...waypoints.map(formatWaypoint),
    ...tracks.map(formatTrack),
    '</gpx>\n',
  ].join('\n');
}
