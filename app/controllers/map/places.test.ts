import type { Coordinates, Walk } from '@vieira/core';
import { MADRID, SARRIA } from '../../../dev/landmarks';
import { createTestServices } from '../../../test/utils/createTestServices';
import { addWalk, startSession } from '../../../test/utils/startRuntime';
import { addPlace } from './places';

async function addPlaceWithWalk(status: Walk['status'], coordinates: Coordinates) {
  const session = await startSession(createTestServices());
  const { walk } = await addWalk(session, { status });
  await addPlace(
    session,
    { id: 'place', coordinates },
    { name: 'Fountain', type: 'water', note: '' },
  );
  return { walk, place: session.records.places.getRecord('place') };
}

it.each(['active', 'paused'] as const)(
  'attaches a place near the route to the %s walk',
  async (status) => {
    const { walk, place } = await addPlaceWithWalk(status, SARRIA);
    expect(place?.walkId).toBe(walk.id);
  },
);

it('keeps a place far from the route private', async () => {
  const { place } = await addPlaceWithWalk('active', MADRID);
  expect(place?.walkId).toBeNull();
});

it.each(['planned', 'finished'] as const)(
  'keeps a place private when the walk is %s',
  async (status) => {
    const { place } = await addPlaceWithWalk(status, SARRIA);
    expect(place?.walkId).toBeNull();
  },
);
