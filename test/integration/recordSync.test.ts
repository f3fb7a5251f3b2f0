import { getAdminClients } from '../../dev/adminClients';
import { seedAccount, type TestAccount } from '../../dev/seed/seedRecords';
import { addWalk } from '../utils/startRuntime';
import { startEmulatorSession } from '../utils/startEmulatorSession';
import { waitUntil } from '../utils/waitUntil';

const admin = getAdminClients();
let account: TestAccount;

beforeEach(async () => {
  account = await seedAccount(admin);
});

async function fetchDocument(path: string) {
  return (await admin.firestore.doc(path).get()).data();
}

it('restores walks and stage logs on a new phone', async () => {
  const { session } = await startEmulatorSession(account);
  const { walk } = await addWalk(session);
  await session.queue.flushOperations();

  const { records } = (await startEmulatorSession(account)).session;
  await waitUntil(() => records.stageLogs.listRecords().length === 2);
  await waitUntil(() => records.walks.getRecord(walk.id) !== null);
  expect(records.walks.getRecord(walk.id)).toEqual(session.records.walks.getRecord(walk.id));
});

it("pauses another phone's active walk instead of losing it", async () => {
  const firstPhone = await startEmulatorSession(account);
  const secondPhone = await startEmulatorSession(account);
  const { walk: firstWalk } = await addWalk(firstPhone.session);
  await firstPhone.session.queue.flushOperations();

  const { walk: secondWalk } = await addWalk(secondPhone.session, { routeId: 'ingles' });
  await secondPhone.session.queue.flushOperations();

  expect(await fetchDocument(`walks/${firstWalk.id}`)).toMatchObject({ status: 'paused' });
  expect(await fetchDocument(`walks/${secondWalk.id}`)).toMatchObject({ status: 'active' });
});

it('does not revive a walk that another phone deleted', async () => {
  const { session, services } = await startEmulatorSession(account);
  const { walk } = await addWalk(session);
  await session.queue.flushOperations();
  services.connectivity.setOnline(false);
  await session.records.walks.updateRecord(walk.id, { status: 'paused' });
  await services.recordBackend.deleteRecord('walks', walk.id, account.userId);

  services.connectivity.setOnline(true);
  await waitUntil(() => session.records.stageLogs.listRecords().length === 0);
  await waitUntil(() => session.queue.store.getState().operations.size === 0);

  expect(await fetchDocument(`walks/${walk.id}`)).toMatchObject({ deleted: true });
});

it('uploads a stage that was recorded after another phone finished its walk', async () => {
  const { session, services } = await startEmulatorSession(account);
  const { walk, stageLogs } = await addWalk(session, { walkedStageCount: 1 });
  await session.queue.flushOperations();
  services.connectivity.setOnline(false);
  await admin.firestore.doc(`walks/${walk.id}`).update({ status: 'finished' });
  await session.records.walks.updateRecord(walk.id, { status: 'paused' });
  const id = services.createId();
  for (const stageLog of stageLogs)
    await session.records.stageLogs.createRecord({ ...stageLog, id });

  services.connectivity.setOnline(true);
  await session.queue.flushOperations();

  expect(await fetchDocument(`stageLogs/${id}`)).toMatchObject({ walkId: walk.id });
});
