import { CATALOG_ROUTE_IDS, LANGUAGES, sliceLine, type Route } from '@vieira/core';
import { compact, sortBy, sumBy, uniq } from 'es-toolkit';
import { catalog } from './index';

function requireRoute(routeId: string): Route {
  const route = catalog.getRoute(routeId);
  if (!route) throw new Error(`routeId "${routeId}" is not in the catalog`);
  return route;
}

describe('catalog', () => {
  it('lists the ten routes', () => {
    expect(catalog.listRoutes().map(({ id }) => id)).toEqual(CATALOG_ROUTE_IDS);
  });

  it('has 209 stages', () => {
    expect(sumBy(catalog.listRoutes(), ({ stageCount }) => stageCount)).toBe(209);
  });

  it('sells only the Le Puy route', () => {
    expect(catalog.listRoutes().filter(({ productId }) => productId !== null)).toMatchObject([
      { id: 'le-puy', productId: 'route.le_puy' },
    ]);
  });

  it.each(['OpenStreetMap', 'FEAACS', 'GeoNames'])('credits %s', (publisher) => {
    expect(catalog.listAttributions().join('\n')).toContain(publisher);
  });

  it('measures the Francés at 766 km', () => {
    expect(requireRoute('frances').totalKm).toBeCloseTo(766, 0);
  });

  it('states the figures of the Pyrenees crossing', () => {
    expect(requireRoute('frances').stages[0]).toMatchObject({ km: 24.09, ascentM: 1370 });
  });

  it('warns of the winter closure on the Pyrenees crossing', () => {
    expect(requireRoute('frances').stages[0]?.warnings[0]?.kind).toBe('closure');
  });

  it('has a gap in the line of each Norte stage with a ferry warning', () => {
    const { line, stages } = requireRoute('norte');

    const gapCounts = stages
      .filter(({ warnings }) => warnings.some(({ kind }) => kind === 'ferry'))
      .map(({ startKm, endKm }) => sliceLine(line, startKm, endKm).map(([, , km]) => km))
      .map((kmValues) => kmValues.length - uniq(kmValues).length);

    expect(gapCounts).toEqual([1, 1]);
  });
});

describe.each(CATALOG_ROUTE_IDS)('route %s', (routeId) => {
  const route = requireRoute(routeId);
  const { guide, line, stages } = route;

  it('agrees with its summary', () => {
    const { guide, line, stages, villages, hostels, amenities, ...summary } = route;

    expect(catalog.listRoutes()).toContainEqual({
      ...summary,
      stageCount: stages.length,
      hostelCount: hostels.length,
    });
  });

  it('starts each stage where the previous stage ends', () => {
    const starts = stages.map(({ startName, startKm }) => [startName, startKm]);
    const ends = stages.map(({ endName, endKm }) => [endName, endKm]);

    expect(starts.slice(1)).toEqual(ends.slice(0, -1));
  });

  it('has stage distances that add up to totalKm', () => {
    expect(sumBy(stages, ({ km }) => km)).toBeCloseTo(route.totalKm);
  });

  it('has a line from km 0 to totalKm', () => {
    expect(line[0]?.[2]).toBe(0);
    expect(line.at(-1)?.[2]).toBeCloseTo(route.totalKm, 1);
  });

  it('has at least 8 points to draw each stage', () => {
    const pointCounts = stages.map(({ startKm, endKm }) => sliceLine(line, startKm, endKm).length);

    expect(Math.min(...pointCounts)).toBeGreaterThanOrEqual(8);
  });

  it('lists each stage end as a village', () => {
    expect(route.villages.map(({ name }) => name)).toEqual(
      expect.arrayContaining(stages.map(({ endName }) => endName)),
    );
  });

  it.each(['villages', 'hostels', 'amenities'] as const)('sorts %s by kmAlong', (listName) => {
    const points: { kmAlong: number }[] = route[listName];

    expect(points).toEqual(sortBy(points, ['kmAlong']));
  });

  it('translates the guide and every stage note into four languages', () => {
    const guideTexts = [
      guide?.character,
      guide?.difficulty.text,
      guide?.season,
      guide?.gettingThere,
    ];
    const notes = compact([guide?.sparseNote, ...stages.map(({ sparseNote }) => sparseNote)]);
    const warningTexts = stages.flatMap(({ warnings }) => warnings.map(({ text }) => text));

    for (const text of [...guideTexts, ...notes, ...warningTexts]) {
      expect(uniq(compact(LANGUAGES.map((language) => text?.[language])))).toHaveLength(4);
    }
  });
});
