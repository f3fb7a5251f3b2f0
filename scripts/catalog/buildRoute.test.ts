import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buildRoute } from './buildRoute';
import {
  createListing,
  createPackLine,
  createStage,
  writeFixture,
  type FixtureFiles,
} from './testFixture';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'vieira-catalog-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function buildWithPack(overrides?: FixtureFiles) {
  return buildRoute('test', writeFixture(directory, overrides));
}

function buildWithoutPack(overrides?: FixtureFiles) {
  return buildRoute('test', { ...writeFixture(directory, overrides), packDirectory: null });
}

function buildPackHostels(...listings: object[]) {
  return buildWithPack({ 'pack/routes/test/hostels.json': listings }).hostels;
}

describe('without a pack', () => {
  it('joins the waypoints into an approximate line', () => {
    const { line, lineAccuracy } = buildWithoutPack();

    expect(lineAccuracy).toBe('approximate');
    expect(line.map(([, , kmAlong]) => kmAlong)).toEqual([0, 5, 10, 20]);
  });

  it('lists the named waypoints as villages', () => {
    expect(buildWithoutPack().villages.map(({ name }) => name)).toEqual(['Alba', 'Burgo', 'Cabo']);
  });

  it('lists the amenities of the villages', () => {
    expect(buildWithoutPack().amenities).toMatchObject([{ type: 'water', kmAlong: 20 }]);
  });

  it('numbers and measures the stages', () => {
    expect(buildWithoutPack().stages).toMatchObject([
      { id: 'test-1', order: 1, startKm: 0, endKm: 10, km: 10 },
      { id: 'test-2', order: 2, startKm: 10, endKm: 20, km: 10 },
    ]);
  });

  it('rejects waypoints whose kmAlong decreases', () => {
    const stages = [createStage('Alba', 'Burgo', 10), createStage('Burgo', 'Cabo', 9)];

    expect(() => buildWithoutPack({ 'content/test/stages.json': stages })).toThrow(
      /stages\.json.*\[1\]\.waypoints\[0\]/s,
    );
  });
});

describe('with a pack', () => {
  it('marks the line as surveyed', () => {
    expect(buildWithPack().lineAccuracy).toBe('surveyed');
  });

  it('has the same stages as without a pack', () => {
    expect(buildWithPack().stages).toEqual(buildWithoutPack().stages);
  });

  it('reduces a ferry to two points with equal kmAlong', () => {
    const { line } = buildWithPack();

    expect(line.map(([, , kmAlong]) => kmAlong)).toEqual([0, 5, 11, 12, 12, 13, 20]);
  });

  it('subtracts the ferry from the kmAlong of everything after it', () => {
    expect(buildWithPack()).toMatchObject({
      villages: [{ kmAlong: 20 }],
      hostels: [{ kmAlong: 3 }, { kmAlong: 20 }],
      amenities: [{ kmAlong: 1 }, { kmAlong: 13 }],
    });
  });

  it('keeps only the water and food services', () => {
    expect(buildWithPack().amenities.map(({ type }) => type)).toEqual(['water', 'food']);
  });

  it('rejects a line whose length differs from the stages', () => {
    const overrides = { 'pack/routes/test/line.geojson': createPackLine([0, 30]) };

    expect(() => buildWithPack(overrides)).toThrow(/line\.geojson.*measures 28 km.*is 20/);
  });

  it('names a missing file', () => {
    const inputs = writeFixture(directory);
    rmSync(path.join(inputs.packDirectory, 'routes/test/services.json'));

    expect(() => buildRoute('test', inputs)).toThrow(/Cannot read .*services\.json/);
  });
});

describe('hostels', () => {
  it.each([
    [0, 'Alba', 'test-1'],
    [10.5, null, 'test-1'],
    [11.8, 'Burgo', 'test-1'],
    [11.8, 'Ponte', 'test-2'],
    [22, 'Cabo', 'test-2'],
  ])('assigns a hostel at km %d in %s to stage %s', (packKm, locality, expected) => {
    const [hostel] = buildPackHostels(createListing('a', packKm, { locality }));

    expect(hostel?.stageId).toBe(expected);
  });

  it('ignores hyphens when matching a locality to the end town', () => {
    const { hostels } = buildWithoutPack({
      'content/test/stages.json': [
        createStage('Alba', 'Castro Urdiales', 10),
        createStage('Castro Urdiales', 'Cabo', 20),
      ],
      'content/test/hostels.json': [createListing('a', 12, { locality: 'Castro-Urdiales' })],
    });

    expect(hostels[0]?.stageId).toBe('test-1');
  });

  it.each([
    ['https://example.org/albergue', 'https://example.org/albergue'],
    ['http://example.org', 'http://example.org/'],
    [' www.example.org ', 'https://www.example.org/'],
    ['mailto:info@example.org', null],
    ['javascript:void(0)', null],
    ['ask at the bar', null],
    ['', null],
    [null, null],
  ])('normalises the web address %j to %j', (web, expected) => {
    const [hostel] = buildPackHostels(createListing('a', 1, { web }));

    expect(hostel?.web).toBe(expected);
  });

  it('leaves unlisted values null', () => {
    expect(buildPackHostels(createListing('a', 1))).toMatchObject([
      { kind: null, beds: null, priceEur: null, openFrom: null, phone: null, checkedOn: null },
    ]);
  });

  it.each([
    ['beds', -1],
    ['lat', 91],
    ['kind', 'hotel'],
    ['openFrom', '02-30'],
    ['checkedOn', '26/12/2026'],
  ])('names the file and the field when %s is %j', (field, value) => {
    expect(() => buildPackHostels(createListing('a', 1, { [field]: value }))).toThrow(
      new RegExp(`hostels\\.json.*\\[0\\]\\.${field}`, 's'),
    );
  });

  it('rejects a duplicate id', () => {
    expect(() => buildPackHostels(createListing('a', 1), createListing('a', 2))).toThrow(
      'Duplicate id "a"',
    );
  });
});
