import { MAX_GPX_SIZE_BYTES, type GpxRefusalReason } from './gpx';
import { parseGpx } from './parseGpx';

const SEGMENT = '<trkseg><trkpt lat="42" lon="-1"/><trkpt lat="42" lon="-2"/></trkseg>';
const ROUTE = '<rte><name>Route</name><rtept lat="43" lon="-3"/><rtept lat="43" lon="-4"/></rte>';

function parseBody(body: string) {
  return parseGpx(Buffer.from(`<gpx>${body}</gpx>`));
}

function parseLongitudes(body: string): number[][] {
  return parseBody(body).segments.map((segment) => segment.map(({ lon }) => lon));
}

function parseFirstPoint(pointXml: string) {
  return parseBody(`<trk><trkseg>${pointXml}</trkseg>${SEGMENT}</trk>`).segments[0]?.[0];
}

function createNamedTrack(encoding: string): string {
  return `<?xml version="1.0" encoding='${encoding}'?><gpx><trk><name>España</name>${SEGMENT}</trk></gpx>`;
}

function expectRefusal(action: () => unknown, reason: GpxRefusalReason): void {
  expect(action).toThrow(expect.objectContaining({ kind: 'refused', reason }) as Error);
}

describe('segments', () => {
  it('returns the segments of every track in file order', () => {
    const secondTrack = '<trk><trkseg><trkpt lat="1" lon="5"/></trkseg></trk>';
    expect(parseLongitudes(`<trk>${SEGMENT}</trk>${secondTrack}`)).toEqual([[-1, -2], [5]]);
  });

  it('omits empty segments', () => {
    expect(parseLongitudes(`<trk><trkseg/>${SEGMENT}</trk>`)).toEqual([[-1, -2]]);
  });

  it('prefers tracks to routes', () => {
    expect(parseLongitudes(`${ROUTE}<trk>${SEGMENT}</trk>`)).toEqual([[-1, -2]]);
  });

  it('uses the routes when no track forms a line', () => {
    const track = '<trk><trkseg><trkpt lat="1" lon="1"/></trkseg></trk>';
    expect(parseLongitudes(ROUTE + track)).toEqual([[-3, -4]]);
  });

  it('inserts Garmin shaping points between their route points', () => {
    const route = `<rte>
      <rtept lat="1" lon="1"><extensions><gpxx:RoutePointExtension>
        <gpxx:rpt lat="1" lon="2"/>
        <gpxx:rpt lat="1" lon="3"><gpxx:Subclass>00</gpxx:Subclass></gpxx:rpt>
      </gpxx:RoutePointExtension></extensions></rtept>
      <rtept lat="1" lon="4"/>
    </rte>`;
    expect(parseLongitudes(route)).toEqual([[1, 2, 3, 4]]);
  });

  it('reads elements that have a namespace prefix', () => {
    const xml = `<gpx><trk>${SEGMENT}</trk></gpx>`.replace(/<\/?/g, '$&ns2:');
    expect(parseGpx(Buffer.from(xml)).segments[0]).toHaveLength(2);
  });
});

describe('points', () => {
  it('reads values that are surrounded by whitespace', () => {
    const xml =
      '<trkpt lat=" 42.5" lon="-7.5 "><ele>\r630.5</ele><time>\r2026-05-01T08:00:00+02:00</time></trkpt>';
    expect(parseFirstPoint(xml)).toEqual({
      lon: -7.5,
      lat: 42.5,
      elevationM: 630.5,
      timestamp: Date.UTC(2026, 4, 1, 6),
    });
  });

  it('reads a time without a zone as UTC', () => {
    const point = parseFirstPoint(
      '<trkpt lat="1" lon="1"><time>2026-05-01T06:00:00</time></trkpt>',
    );
    expect(point?.timestamp).toBe(Date.UTC(2026, 4, 1, 6));
  });

  it('reads an invalid time as null', () => {
    expect(
      parseFirstPoint('<trkpt lat="1" lon="1"><time>noon</time></trkpt>')?.timestamp,
    ).toBeNull();
  });

  it.each(['', 'NaN', '-32768', '1e25'])('reads the elevation "%s" as null', (text) => {
    const point = parseFirstPoint(`<trkpt lat="1" lon="1"><ele>${text}</ele></trkpt>`);
    expect(point?.elevationM).toBeNull();
  });

  it('ignores an extension element that shares the name of a GPX element', () => {
    const xml =
      '<trkpt lat="1" lon="1"><ele>5</ele><extensions><x:ele>9</x:ele></extensions></trkpt>';
    expect(parseFirstPoint(xml)?.elevationM).toBe(5);
  });
});

describe('name', () => {
  it.each([
    ['CDATA', '\n<![CDATA[Sarria <1>]]>\n', 'Sarria <1>'],
    ['entities', 'Le&#243;n &amp; Astorga', 'León & Astorga'],
    ['line breaks', 'Sarria\n   Melide', 'Sarria Melide'],
  ])('resolves %s', (_, xml, expected) => {
    expect(parseBody(`<trk><name>${xml}</name>${SEGMENT}</trk>`).name).toBe(expected);
  });

  it('is the first track name, even if that track is empty', () => {
    const tracks = `<trk><name>First</name></trk><trk><name>Second</name>${SEGMENT}</trk>`;
    expect(parseBody(ROUTE + tracks).name).toBe('First');
  });

  it.each([
    ['GPX 1.0', '<name>Title</name>'],
    ['GPX 1.1', '<metadata><author><name>Ana</name></author><name>Title</name></metadata>'],
  ])('falls back to the document name of %s', (_, header) => {
    expect(parseBody(`${header}<trk>${SEGMENT}</trk>`).name).toBe('Title');
  });

  it('is never the name of a waypoint', () => {
    const waypoint = '<wpt lat="1" lon="1"><name>Fountain</name></wpt>';
    expect(parseBody(`${waypoint}<trk>${SEGMENT}</trk>`).name).toBeNull();
  });
});

describe('encoding', () => {
  it.each([
    ['ISO-8859-1', Buffer.from(createNamedTrack('ISO-8859-1'), 'latin1')],
    ['UTF-8 with a BOM', Buffer.from(`\ufeff${createNamedTrack('UTF-8')}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${createNamedTrack('UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${createNamedTrack('UTF-16')}`, 'utf16le').swap16()],
    ['a declaration after a blank line', Buffer.from(`\n${createNamedTrack('latin1')}`, 'latin1')],
  ])('decodes %s', (_, bytes) => {
    expect(parseGpx(bytes).name).toBe('España');
  });
});

describe('refusals', () => {
  it.each<[string, GpxRefusalReason, string]>([
    ['an empty file', 'notGpx', ''],
    ['KML', 'notGpx', '<?xml version="1.0"?><kml><Document/></kml>'],
    ['FIT', 'notGpx', '\x0e\x10\x43\x08\x00\x00\x00\x00.FIT'],
    ['ZIP', 'notGpx', `PK\x03\x04<gpx><trk>${SEGMENT}</trk></gpx>`],
    ['GeoJSON', 'notGpx', '{"type":"LineString"}'],
    ['an unknown encoding', 'unsupportedEncoding', createNamedTrack('EBCDIC')],
    ['a truncated file', 'malformedXml', `<gpx><trk>${SEGMENT}`],
    ['a file of waypoints', 'noLine', '<gpx><wpt lat="1" lon="1"/><wpt lat="2" lon="2"/></gpx>'],
    ['a stationary track', 'noLine', `<gpx><trk>${SEGMENT.replace('-2', '-1')}</trk></gpx>`],
  ])('refuses %s as %s', (_, reason, content) => {
    expectRefusal(() => parseGpx(Buffer.from(content)), reason);
  });

  it.each([
    'lat="90.1" lon="0"',
    'lat="0" lon="-181"',
    'lat="42,5" lon="0"',
    'lat="" lon="0"',
    'lat="42"',
  ])('refuses the coordinates %s', (attributes) => {
    expectRefusal(() => parseFirstPoint(`<trkpt ${attributes}/>`), 'invalidCoordinates');
  });

  it('names the line and the values of invalid coordinates', () => {
    expect(() => parseFirstPoint('\n<trkpt lat="north" lon="0"/>')).toThrow('line 2: lat="north"');
  });

  it('refuses a file that is one byte over the size limit', () => {
    expectRefusal(() => parseGpx(new Uint8Array(MAX_GPX_SIZE_BYTES + 1)), 'fileTooLarge');
  });
});
