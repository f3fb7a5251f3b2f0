import { SaxesParser } from 'saxes';
import { normalizeText } from '../common';
import { measureDistanceM } from '../geometry';
import { decodeXml } from './decodeXml';
import { assertGpxSize, createGpxRefusal, type GpxPoint } from './gpx';

export interface ParsedGpx {
  /** The first track or route name, otherwise the name of the document. */
  name: string | null;
  /** The non-empty track segments in file order, or the routes if no track forms a line. */
  segments: GpxPoint[][];
}

interface GpxDocument {
  name: string | null;
  tracks: ParsedGpx;
  routes: ParsedGpx;
}

/** The elements that are read, by parent. The subtree of any other element is skipped. */
const CHILD_ELEMENTS = new Map([
  ['gpx', ['trk', 'rte', 'metadata', 'name']],
  ['metadata', ['name']],
  ['trk', ['trkseg', 'name']],
  ['trkseg', ['trkpt']],
  ['trkpt', ['ele', 'time']],
  ['rte', ['rtept', 'name']],
  // Garmin stores the calculated path to the next `rtept` in this extension.
  ['rtept', ['ele', 'time', 'extensions']],
  ['extensions', ['RoutePointExtension']],
  ['RoutePointExtension', ['rpt']],
]);
const SKIPPED_ELEMENT = '#skipped';
const TIME_WITHOUT_ZONE = /T[\d:.]+$/;
/** Devices write values beyond this range, such as -32768 or 1e25, for an unknown elevation. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
const MIN_LINE_EXTENT_M = 0.1;

function removePrefix(qualifiedName: string): string {
  return qualifiedName.slice(qualifiedName.indexOf(':') + 1);
}

function parseDecimal(text = ''): number | null {
  const value = Number(text);
  return Number.isFinite(value) && text.trim() !== '' ? value : null;
}

function parseElevation(text: string): number | null {
  const elevationM = parseDecimal(text);
  if (elevationM === null) return null;
  return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : null;
}

function parseTimestamp(text: string): number | null {
  const time = text.trim();
  // GPX times are UTC, but Date.parse reads a time without a zone as local.
  const timestamp = Date.parse(TIME_WITHOUT_ZONE.test(time) ? `${time}Z` : time);
  return Number.isNaN(timestamp) ? null : timestamp;
}

function parseName(text: string): string | null {
  return normalizeText(text).replace(/\s+/g, ' ') || null;
}

function parsePoint(attributes: Record<string, string>, lineNumber: number): GpxPoint {
  const lon = parseDecimal(attributes.lon);
  const lat = parseDecimal(attributes.lat);
  if (lon === null || lat === null || Math.abs(lon) > 180 || Math.abs(lat) > 90) {
    const values = `lat="${attributes.lat ?? ''}" lon="${attributes.lon ?? ''}"`;
    throw createGpxRefusal(
      'invalidCoordinates',
      `Invalid coordinates on line ${lineNumber}: ${values}; expected decimal degrees such as 42.5`,
    );
  }
  return { lon, lat, elevationM: null, timestamp: null };
}

function readDocument(xml: string): GpxDocument {
  const parser = new SaxesParser();
  const tracks: ParsedGpx = { name: null, segments: [] };
  const routes: ParsedGpx = { name: null, segments: [] };
  const gpxDocument: GpxDocument = { name: null, tracks, routes };
  const openElements: string[] = [];
  let hasRoot = false;
  let segment: GpxPoint[] = [];
  let point: GpxPoint | null = null;
  let text = '';

  function openRoot(name: string): void {
    if (name !== 'gpx') {
      throw createGpxRefusal('notGpx', `Not a GPX file: the root element is <${name}>`);
    }
    hasRoot = true;
    openElements.push(name);
  }

  function openChild(name: string, parent: string, attributes: Record<string, string>): void {
    const element = CHILD_ELEMENTS.get(parent)?.includes(name) ? name : SKIPPED_ELEMENT;
    openElements.push(element);
    text = '';
    if (element === 'trkpt' || element === 'rtept') {
      point = parsePoint(attributes, parser.line);
      segment.push(point);
    } else if (element === 'rpt') {
      segment.push(parsePoint(attributes, parser.line));
    } else if (element === 'trkseg' || element === 'rte') {
      segment = [];
      (element === 'rte' ? routes : tracks).segments.push(segment);
    }
  }

  function closeElement(): void {
    const element = openElements.pop();
    if (element === 'ele' && point) {
      point.elevationM = parseElevation(text);
    } else if (element === 'time' && point) {
      point.timestamp = parseTimestamp(text);
    } else if (element === 'name') {
      const parent = openElements.at(-1);
      if (parent === 'trk') tracks.name ??= parseName(text);
      else if (parent === 'rte') routes.name ??= parseName(text);
      else gpxDocument.name ??= parseName(text);
    }
  }

  function appendText(chunk: string): void {
    text += chunk;
  }

  parser.on('opentag', ({ name, attributes }) => {
    const parent = openElements.at(-1);
    if (parent === undefined) openRoot(removePrefix(name));
    else openChild(removePrefix(name), parent, attributes);
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', closeElement);
  parser.on('error', ({ message }) => {
    throw hasRoot
      ? createGpxRefusal('malformedXml', `Malformed or truncated GPX file at ${message}`)
      : createGpxRefusal('notGpx', `Not a GPX file: invalid XML at ${message}`);
  });
  // Some exporters write a blank line before the XML declaration, which XML forbids.
  parser.write(xml.trimStart()).close();
  return gpxDocument;
}

/** Returns whether `segment` has at least two different positions. */
export function isLineSegment(segment: readonly GpxPoint[]): boolean {
  const [first] = segment;
  if (!first) return false;
  return segment.some(
    ({ lon, lat }) => measureDistanceM([first.lon, first.lat], [lon, lat]) >= MIN_LINE_EXTENT_M,
  );
}

/** Reads a GPX 1.0 or 1.1 file. Throws a refusal with one of `GPX_REFUSAL_REASONS`. */
export function parseGpx(bytes: Uint8Array): ParsedGpx {
  assertGpxSize(bytes.length);
  if (bytes.length === 0) throw createGpxRefusal('notGpx', 'Not a GPX file: the file is empty');
  const { name, tracks, routes } = readDocument(decodeXml(bytes));
  const source = [tracks, routes].find(({ segments }) => segments.some(isLineSegment));
  if (!source) {
    throw createGpxRefusal(
      'noLine',
      'GPX file has no line: no track or route has two different points',
    );
  }
  return {
    name: source.name ?? name ?? routes.name,
    segments: source.segments.filter((segment) => segment.length > 0),
  };
}
