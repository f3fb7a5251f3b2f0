import { OWNED_COLLECTIONS } from '@vieira/core';
import type { Feature } from '../runtime/Runtime';
import { pullUser, uploadUserSettingsOperation } from '../session/userSettings';
import { watchOrphanedRecords } from './deleteOrphanedRecords';
import { pullRecords } from './pullRecords';
import { uploadRecordOperation } from './uploadRecord';

export const syncFeature: Feature = {
  operations: [uploadRecordOperation, uploadUserSettingsOperation],

  async startSession(session) {
    const { runtime, queue } = session;
    session.addCleanup(runtime.deviceStore.subscribe(() => void queue.flushOperationsNow()));
    watchOrphanedRecords(session);
    pullUser(session);
    await Promise.all(OWNED_COLLECTIONS.map((collection) => pullRecords(session, collection)));
  },
};
