import { MEDIA_COLLECTIONS } from '@vieira/core';
import fc from 'fast-check';
import { getMediaLoader } from '../../app/controllers/photos/mediaLoader';
import { saveStamp } from '../../app/controllers/photos/stamps';
import { createTestServices } from './createTestServices';
import { createUnreliablePhone, type UnreliablePhone } from './createUnreliablePhone';
import { flushPromises } from './flushPromises';
import { addLibraryPhoto } from './photoFixtures';
import { addWalk } from './startRuntime';

const ACTION_WEIGHTS = {
  addPhoto: 8,
  deletePhoto: 8,
  viewPhoto: 3,
  addStamp: 3,
  editStamp: 3,
  deleteStamp: 2,
  deleteWalk: 1,
  toggleOnline: 4,
  scheduleKill: 6,
  holdRequest: 6,
  deliverRequests: 3,
};
type Action = keyof typeof ACTION_WEIGHTS;

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Action),
      weight,
    })),
  ),
  phoneIndex: fc.constantFrom(0, 1),
  /** Selects a record, or the number of writes before a fault. */
  operand: fc.nat(11),
  isTimedOut: fc.boolean(),
  /** How far the step's work gets before the next step starts. */
  microtaskCount: fc.oneof(fc.nat(60), fc.nat(1000)),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

/** Two phones of one account, with one walk and one server. */
async function createScenario() {
  const services = createTestServices();
  let now = Date.parse('2027-05-11T12:00:00Z');
  services.clock.getTime = () => now++;
  const { clock, mediaStore, recordBackend } = services;
  const phones = [
    await createUnreliablePhone(services),
    await createUnreliablePhone({ ...createTestServices(), clock, mediaStore, recordBackend }),
  ] as const;
  const { walk } = await addWalk(phones[0].session, { routeId: 'ingles', status: 'planned' });
  await flushPromises();
  return {
    phones,
    mediaStore,
    walkId: walk.id,
    listServerIds: () => MEDIA_COLLECTIONS.flatMap(recordBackend.listRecords).map(({ id }) => id),
    addedPhotoIds: [] as string[],
    requestedDeletionIds: [] as string[],
    confirmedDeletionIds: [] as string[],
  };
}
export type Scenario = Awaited<ReturnType<typeof createScenario>>;

function startStep(scenario: Scenario, { action, phoneIndex, operand, isTimedOut }: Step): void {
  const { walkId } = scenario;
  const phone = scenario.phones[phoneIndex];
  const { session, faults, services } = phone;
  const { records } = session;

  function selectId(collection: 'photos' | 'stamps' | 'walks'): string | undefined {
    const candidates = records[collection].listRecords();
    return candidates[operand % candidates.length]?.id;
  }

  async function deleteRecord(collection: 'photos' | 'stamps' | 'walks'): Promise<void> {
    const id = selectId(collection);
    if (!id) return;
    scenario.requestedDeletionIds.push(id);
    await records[collection].deleteRecords([id]);
    scenario.confirmedDeletionIds.push(id);
  }

  const details = { place: `Village ${operand}`, date: '2027-05-11' };
  const hasWalk = records.walks.getRecord(walkId) !== null;
  const actions: Record<Action, () => unknown> = {
    addPhoto: async () =>
      hasWalk && scenario.addedPhotoIds.push(await addLibraryPhoto(session, walkId)),
    deletePhoto: () => deleteRecord('photos'),
    viewPhoto: () =>
      getMediaLoader(session)
        .loadUri({ collection: 'photos', recordId: selectId('photos') ?? '', variant: 'image' })
        .catch(() => null),
    addStamp: () => hasWalk && saveStamp(session, { walkId, details, photoUri: 'stamp.jpg' }),
    editStamp: () => saveStamp(session, { walkId, details, stampId: selectId('stamps') ?? '' }),
    deleteStamp: () => deleteRecord('stamps'),
    deleteWalk: () => deleteRecord('walks'),
    toggleOnline: () =>
      services.connectivity.setOnline(!services.connectivity.store.getState().isOnline),
    scheduleKill: () => Object.assign(faults.writeLimit, { remainingCount: operand }),
    holdRequest: () => Object.assign(faults, { requestCountBeforeHold: operand % 6, isTimedOut }),
    deliverRequests: () => phone.deliverHeldRequests(),
  };
  actions[action]();
}

/** Ends all faults and lets both phones sync. Held requests arrive last, the hardest ordering. */
async function settlePhones(phones: readonly UnreliablePhone[]): Promise<void> {
  await flushPromises();
  for (const phone of phones) {
    await phone.relaunchIfKilled();
    phone.faults.writeLimit.remainingCount = Infinity;
    phone.faults.requestCountBeforeHold = Infinity;
    phone.services.connectivity.setOnline(true);
    await flushPromises();
  }
  for (const phone of phones) phone.deliverHeldRequests();
  await flushPromises();
}

/** Runs overlapping `steps` on two phones and returns the state after both have synced. */
export async function runPhotoScenario(steps: readonly Step[]): Promise<Scenario> {
  const scenario = await createScenario();
  for (const step of steps) {
    await scenario.phones[step.phoneIndex].relaunchIfKilled();
    startStep(scenario, step);
    for (let count = 0; count < step.microtaskCount; count++) await Promise.resolve();
  }
  await settlePhones(scenario.phones);
  for (const phone of scenario.phones) phone.killApp();
  return scenario;
}
