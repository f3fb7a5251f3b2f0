import { issueFollowLinkCallable } from '@vieira/core';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { createUserCallable } from '../common/createCallable';
import type { FunctionServices } from '../FunctionServices';
import { createWebFunction } from '../web/createWebApp';
import { createFollowApp } from './createFollowApp';
import { issueFollowLink } from './issueFollowLink';
import { invalidateFollowerPages } from './pageVersion';

export function createFollowerFunctions(services: FunctionServices) {
  const { firestore } = services;
  return {
    follow: createWebFunction(createFollowApp(services)),
    issueFollowLink: createUserCallable(services, issueFollowLinkCallable, issueFollowLink),
    invalidatePagesOnRename: onDocumentUpdated('users/{userId}', async ({ data, params }) => {
      if (data?.before.get('displayName') === data?.after.get('displayName')) return;
      await invalidateFollowerPages(firestore, params.userId);
    }),
    invalidatePagesOnRouteEdit: onDocumentUpdated('routes/{routeId}', async ({ data }) => {
      if (data) await invalidateFollowerPages(firestore, String(data.after.get('ownerId')));
    }),
  };
}
