import { HOUR_MS } from '@vieira/core';
import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { addWalk, startSession } from '../../../test/utils/startRuntime';

/** Returns two phones that share one synced walk. The second one is then offline. */
async function startTwoPhones() {
  const services = createTestServices();
  const offlineServices = { ...createTestServices(), recordBackend: services.recordBackend };
  const onlinePhone = await startSession(services);
  const offlinePhone = await startSession(offlineServices);
  const { walk, stageLogs } = await addWalk(onlinePhone, { status: 'paused' });
  await flushPromises();
  offlineServices.connectivity.setOnline(false);
  const reconnect = () => {
    offlineServices.connectivity.setOnline(true);
    return flushPromises();
  };
  return { services, onlinePhone, offlinePhone, walk, stageLogs, reconnect };
}

it('keeps the later of two conflicting edits', async () => {
  const { services, onlinePhone, offlinePhone, walk, reconnect } = await startTwoPhones();
  await offlinePhone.records.walks.updateRecord(walk.id, { endName: 'Earlier' });
  services.clock.advanceTime(HOUR_MS);
  await onlinePhone.records.walks.updateRecord(walk.id, { endName: 'Later' });
  await reconnect();
  expect(offlinePhone.records.walks.getRecord(walk.id)?.endName).toBe('Later');
});

it('lets a deletion win over a later edit', async () => {
  const { onlinePhone, offlinePhone, walk, reconnect } = await startTwoPhones();
  await onlinePhone.records.walks.deleteRecords([walk.id]);
  await offlinePhone.records.walks.updateRecord(walk.id, { endName: 'Edited' });
  await reconnect();
  expect(offlinePhone.records.walks.listRecords()).toEqual([]);
});

it('deletes what another phone added to a deleted walk', async () => {
  const { onlinePhone, offlinePhone, walk, stageLogs, reconnect } = await startTwoPhones();
  await onlinePhone.records.walks.deleteRecords([walk.id]);
  for (const stageLog of stageLogs) {
    await offlinePhone.records.stageLogs.createRecord({ ...stageLog, id: `copy-${stageLog.id}` });
  }
  await reconnect();
  expect(offlinePhone.records.stageLogs.listRecords()).toEqual([]);
  expect(offlinePhone.queue.store.getState().operations.size).toBe(0);
});

it('leaves a record unchanged when the disk is full', async () => {
  const { services, onlinePhone, walk } = await startTwoPhones();
  services.storage.capacityBytes = 0;
  const update = onlinePhone.records.walks.updateRecord(walk.id, { endName: 'Unsaved' });
  await expect(update).rejects.toMatchObject({ kind: 'storage' });
  expect(onlinePhone.records.walks.getRecord(walk.id)?.endName).toBe(walk.endName);
});
