import { difference, intersection, noop } from 'es-toolkit';
import fc from 'fast-check';
import {
  createFakeRecordBackend,
  type FakeRecordBackend,
} from '../../../test/fakes/createFakeRecordBackend';
import { createTestServices, type TestServices } from '../../../test/utils/createTestServices';
import { createWriteLimit } from '../../../test/utils/createWriteLimit';
import { flushPromises } from '../../../test/utils/flushPromises';
import { interceptSideEffects } from '../../../test/utils/interceptSideEffects';
import { startSession } from '../../../test/utils/startRuntime';
import { addPlace } from './places';

const PROPERTY_OPTIONS = { seed: 20_270_511, numRuns: 100 };

const stepArbitrary = fc.record({
  phoneName: fc.constantFrom('first', 'second'),
  action: fc.constantFrom('add', 'edit', 'delete', 'toggleNetwork'),
  placeIndex: fc.nat(1),
  /** The app is killed after this many local writes or requests, and launched again. */
  writeCountBeforeKill: fc.option(fc.nat(5), { freq: 2 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 25, size: 'max' });

let placeCount = 0;

/** Sequential ids keep the order of stored places, and so each run, reproducible. */
function createPlaceId(): string {
  placeCount += 1;
  return `place-${placeCount}`;
}

/** Launches an app whose writes never settle once `writeLimit` is reached, as after a kill. */
async function launchApp(services: TestServices) {
  const writeLimit = createWriteLimit();
  const session = await startSession(
    interceptSideEffects(services, {
      interceptWrite: writeLimit.interceptCall,
      interceptRequest: writeLimit.interceptCall,
    }),
  );
  await flushPromises();
  return { session, writeLimit };
}

async function createPhone(recordBackend: FakeRecordBackend) {
  const services = { ...createTestServices(), recordBackend };
  const { connectivity } = services;
  let app = await launchApp(services);
  const listPlaceIds = () => app.session.records.places.listRecords().map(({ id }) => id);
  /** `added` and `deleted` hold the ids whose change was confirmed to the user. */
  const history = {
    added: new Set<string>(),
    deletionRequested: new Set<string>(),
    deleted: new Set<string>(),
  };

  async function runAction({ action, placeIndex }: Step): Promise<void> {
    const { places } = app.session.records;
    const placeId = listPlaceIds()[placeIndex];
    if (action === 'toggleNetwork') {
      connectivity.setOnline(!connectivity.store.getState().isOnline);
    } else if (action === 'add') {
      const id = createPlaceId();
      await addPlace(
        app.session,
        { id, coordinates: [-7.4, 42.8] },
        { name: id, type: 'water', note: '' },
      );
      history.added.add(id);
    } else if (action === 'edit' && placeId) {
      await places.updateRecord(placeId, { note: services.createId() });
    } else if (action === 'delete' && placeId) {
      history.deletionRequested.add(placeId);
      await places.deleteRecords([placeId]);
      history.deleted.add(placeId);
    }
  }

  async function runStep(step: Step): Promise<void> {
    app.writeLimit.remainingCount = step.writeCountBeforeKill ?? Infinity;
    await Promise.race([runAction(step), flushPromises()]);
    await flushPromises();
    if (step.writeCountBeforeKill === null) return;
    app.session.runtime.stopRuntime();
    app = await launchApp(services);
  }

  return { connectivity, history, runStep, listPlaceIds };
}

type Phone = Awaited<ReturnType<typeof createPhone>>;

/** Runs `steps` on two phones of one account, then lets both sync. */
async function runScenario(steps: Step[], checkPhone: (phone: Phone) => void = noop) {
  const server = createFakeRecordBackend();
  const phonesByName = { first: await createPhone(server), second: await createPhone(server) };
  const phones = Object.values(phonesByName);
  for (const step of steps) {
    await phonesByName[step.phoneName].runStep(step);
    phones.forEach(checkPhone);
  }
  for (const phone of phones) phone.connectivity.setOnline(true);
  await flushPromises();
  return {
    copies: [
      server.listRecords('places').map(({ id }) => id),
      ...phones.map((phone) => phone.listPlaceIds()),
    ],
    listHistory: (kind: keyof Phone['history']) =>
      phones.flatMap(({ history }) => [...history[kind]]),
  };
}

it('never brings a deleted place back', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { copies, listHistory } = await runScenario(steps, ({ history, listPlaceIds }) => {
        expect(listPlaceIds().filter((id) => history.deleted.has(id))).toEqual([]);
      });
      expect(intersection(copies.flat(), listHistory('deleted'))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  ));

it('brings every other place to the server and both phones', () =>
  fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { copies, listHistory } = await runScenario(steps);
      const expectedIds = difference(listHistory('added'), listHistory('deletionRequested'));
      for (const placeIds of copies) expect(difference(expectedIds, placeIds)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  ));
