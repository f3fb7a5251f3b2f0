import fc from 'fast-check';
import { findNextStageEnd, getPeopleRanges, isInKmRange, PEOPLE_LIST_NAMES } from './peopleLists';

const STAGES = [
  { endName: 'Portomarín', endKm: 122.2 },
  { endName: 'Palas de Rei', endKm: 147 },
];

function findListNames(viewerKm: number, kmAlong: number) {
  const ranges = getPeopleRanges(viewerKm, findNextStageEnd(STAGES, viewerKm));
  return PEOPLE_LIST_NAMES.flatMap((name) =>
    ranges[name].filter((range) => isInKmRange(kmAlong, range)).map(() => name),
  );
}

it.each([
  [132, 'Palas de Rei', true],
  [131.5, 'Palas de Rei', false],
  [121.5, 'Portomarín', true],
  [122, 'Palas de Rei', false],
])('at km %d the next stage end is %s, in range: %s', (viewerKm, name, isNextVillage) => {
  expect(findNextStageEnd(STAGES, viewerKm)).toMatchObject({ name, isNextVillage });
});

it('has no next stage end at the end of the route', () => {
  expect(findNextStageEnd(STAGES, 147)).toBeNull();
});

it.each([
  [84.5, []],
  [85, ['behind']],
  [110, ['ahead']],
  [121, ['ahead']],
  [121.5, ['village']],
  [123, ['village']],
  [123.5, ['ahead']],
  [135, ['ahead']],
  [135.5, []],
])('from km 110, lists a walker at km %d under %j', (kmAlong, expectedNames) => {
  expect(findListNames(110, kmAlong)).toEqual(expectedNames);
});

it('lists a walker who is behind but within 1 km of the village under the village', () => {
  expect(findListNames(146.5, 146)).toEqual(['village']);
});

it('puts every position within 25 km in exactly one list', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 200, max: 294 }),
      fc.integer({ min: -50, max: 50 }),
      (viewerStep, offsetSteps) => {
        expect(findListNames(viewerStep / 2, (viewerStep + offsetSteps) / 2)).toHaveLength(1);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});
