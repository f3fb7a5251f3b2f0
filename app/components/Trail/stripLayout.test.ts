import { buildSeedPresence } from '../../../dev/seed/seedTrail';
import { layOutStrip } from './stripLayout';

/** Draws the viewer at km 100 as `V`, the stage end as `H` and other slots as their number of people. */
function drawStrip(behindKms: number[], aheadKms: number[], stageEndKm: number | null): string {
  const createPeople = (kms: number[]) =>
    kms.map((kmAlong) =>
      buildSeedPresence({ userId: 'jonas', displayName: 'Jonas' }, { routeId: 'frances', kmAlong }),
    );
  return layOutStrip({
    slotCount: 9,
    viewerKm: 100,
    stageEndKm,
    ahead: createPeople(aheadKms),
    behind: createPeople(behindKms),
  })
    .map((slot) =>
      slot.kind === 'people' ? slot.people.length : { viewer: 'V', stageEnd: 'H' }[slot.kind],
    )
    .join('');
}

it('positions people in proportion to their distance', () => {
  expect(drawStrip([99.5, 80], [102, 109], 112)).toBe('101V1001H');
});

it('groups people who would overlap', () => {
  expect(drawStrip([], [100, 100.5, 101], 112)).toBe('000V3000H');
});

it('draws people who are past the stage end after it', () => {
  expect(drawStrip([], [115, 120], 112)).toBe('000V000H2');
});

it('has no stage end at the end of the route', () => {
  expect(drawStrip([97], [100], null)).toBe('010V10000');
});
