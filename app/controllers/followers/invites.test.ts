import { AppError, issueFollowLinkCallable } from '@vieira/core';
import { noop } from 'es-toolkit';
import { createTestServices } from '../../../test/utils/createTestServices';
import { flushPromises } from '../../../test/utils/flushPromises';
import { buildIssuedInvite } from '../../../test/utils/recordBuilders';
import { addWalk, startSession } from '../../../test/utils/startRuntime';
import { uploadRecordOperation } from '../sync/uploadRecord';
import { issueFollowLink } from './invites';

it('waits for the upload of the walk but not for bulk uploads', async () => {
  const services = createTestServices();
  const { recordBackend, functionClient } = services;
  const session = await startSession(services);
  const writeRecord = jest.spyOn(recordBackend, 'writeRecord');
  writeRecord.mockRejectedValue(new AppError('timeout', 'No response'));
  const { walk } = await addWalk(session, { status: 'planned' });
  await session.records.places.deleteRecords(['place']);
  await flushPromises();
  writeRecord.mockRestore();
  jest.spyOn(recordBackend, 'deleteRecord').mockReturnValue(new Promise(noop));
  await uploadRecordOperation.enqueue(session, {
    key: 'stalledUpload',
    payload: { collection: 'places', id: 'place' },
    priority: 'bulk',
  });
  functionClient.setHandler(issueFollowLinkCallable, (request) => ({
    url: 'https://vieira.example/follow/token',
    invite: buildIssuedInvite(session.userId, request),
  }));
  expect(recordBackend.listRecords('walks')).toEqual([]);

  await issueFollowLink(session, { id: 'invite', walkId: walk.id, label: 'Mum' });

  expect([...session.queue.store.getState().operations.keys()]).toEqual(['stalledUpload']);
});
