import { createCatalog } from './createCatalog';

const SERIALIZED_CATALOG = {
  summariesJson: '[{"id":"frances"},{"id":"norte"}]',
  attributionsJson: '[]',
  routeJsonById: new Map([
    ['frances', '{"id":"frances"}'],
    ['norte', '{"id":"norte"}'],
  ]),
};

afterEach(() => jest.restoreAllMocks());

describe('createCatalog', () => {
  it('parses only the summaries to list the routes', () => {
    const parse = jest.spyOn(JSON, 'parse');

    createCatalog(SERIALIZED_CATALOG).listRoutes();

    expect(parse.mock.calls).toEqual([[SERIALIZED_CATALOG.summariesJson]]);
  });

  it('parses only the requested route', () => {
    const parse = jest.spyOn(JSON, 'parse');

    createCatalog(SERIALIZED_CATALOG).getRoute('norte');

    expect(parse.mock.calls).toEqual([['{"id":"norte"}']]);
  });

  it('returns the same route object on every call', () => {
    const catalog = createCatalog(SERIALIZED_CATALOG);

    expect(catalog.getRoute('norte')).toBe(catalog.getRoute('norte'));
  });

  it('returns the same list of summaries on every call', () => {
    const catalog = createCatalog(SERIALIZED_CATALOG);

    expect(catalog.listRoutes()).toBe(catalog.listRoutes());
  });

  it.each(['madrid', 'constructor', ''])('returns null for the unknown id "%s"', (routeId) => {
    expect(createCatalog(SERIALIZED_CATALOG).getRoute(routeId)).toBeNull();
  });
});
