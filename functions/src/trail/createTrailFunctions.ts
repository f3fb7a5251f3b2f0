import { createPostCallable, deletePostCallable } from '@vieira/core';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { createUserCallable } from '../common/createCallable';
import type { FunctionServices } from '../FunctionServices';
import { createPost } from './createPost';
import { deleteExpiredTrailData } from './deleteExpiredTrailData';
import { deletePost } from './deletePost';
import { propagateDisplayName } from './propagateDisplayName';

export function createTrailFunctions(services: FunctionServices) {
  return {
    createPost: createUserCallable(services, createPostCallable, createPost),
    deletePost: createUserCallable(services, deletePostCallable, deletePost),
    deleteExpiredTrailData: onSchedule('every 15 minutes', () => deleteExpiredTrailData(services)),
    propagateDisplayName: onDocumentUpdated(
      { document: 'users/{userId}', retry: true },
      async ({ data, params }) => {
        if (data?.before.get('displayName') === data?.after.get('displayName')) return;
        await propagateDisplayName(services, params.userId);
      },
    ),
  };
}
