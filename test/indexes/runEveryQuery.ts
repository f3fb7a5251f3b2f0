import { OWNED_COLLECTIONS, UNLIMITED_PRODUCT_ID } from '@vieira/core';
import { noop } from 'es-toolkit';
import { eraseAccount } from '../../functions/src/account/eraseAccount';
import { grantSignIn } from '../../functions/src/account/grantSignIn';
import { reportAbuse } from '../../functions/src/connections/reportAbuse';
import { issueFollowLink } from '../../functions/src/followers/issueFollowLink';
import { invalidateFollowerPages } from '../../functions/src/followers/pageVersion';
import { grantEntitlement, revokeEntitlement } from '../../functions/src/purchases/entitlements';
import { recheckRecentPurchases } from '../../functions/src/purchases/verifyPurchase';
import { deleteExpiredTrailData } from '../../functions/src/trail/deleteExpiredTrailData';
import { propagateDisplayName } from '../../functions/src/trail/propagateDisplayName';
import { listReports } from '../../scripts/moderation/resolveReport';
import { createFollowHarness } from '../functions/followHarness';
import { createEmulatorServices } from '../utils/createEmulatorServices';

/** Only the queries matter, so nobody signs in and the rules deny them. */
async function runAppQueries(): Promise<void> {
  const { messageBackend, recordBackend, trailBackend, closeConnections } =
    createEmulatorServices();
  const page = { routeId: 'frances', minKm: 0, maxKm: 1, now: 0, pageSize: 1, after: null };
  const stopFunctions = [
    ...OWNED_COLLECTIONS.map((collection) =>
      recordBackend.watchRecords({ collection, ownerId: 'anna', syncedAfter: 0 }, noop, noop),
    ),
    trailBackend.watchPresence({ ...page, kmOrder: 'asc' }, noop, noop),
    trailBackend.watchPresence({ ...page, kmOrder: 'desc' }, noop, noop),
    trailBackend.watchPosts(page, noop, noop),
    messageBackend.watchBlocks('anna', noop, noop),
    messageBackend.watchConnections('anna', noop, noop),
    messageBackend.watchNewestMessages('pair', noop, noop),
  ];
  for (const stopWatching of stopFunctions) stopWatching();
  await messageBackend.fetchMessages('pair', { sentAfter: 0 }).catch(noop);
  await closeConnections();
}

async function runServerQueries(): Promise<void> {
  const { services, account, walk, sendRequest, submitMessage } = await createFollowHarness();
  const { userId, email } = account;
  await sendRequest();
  await submitMessage();
  await issueFollowLink(services, userId, { id: 'invite', walkId: walk.id, label: 'Mum' });
  await invalidateFollowerPages(services.firestore, userId);

  await propagateDisplayName(services, userId);
  await deleteExpiredTrailData(services);
  await reportAbuse(services, userId, {
    id: 'report',
    reportedUserId: 'bruno',
    postId: null,
    reason: 'spam',
    details: '',
  });
  await listReports(services);

  const binding = services.firestore.doc('purchases/binding');
  await grantEntitlement(services, binding, userId, {
    store: 'googlePlay',
    productId: UNLIMITED_PRODUCT_ID,
    token: 'token',
  });
  await revokeEntitlement(services, binding);
  await recheckRecentPurchases(services);

  await services.auth.updateUser(userId, { emailVerified: false });
  await grantSignIn(services, email);
  await eraseAccount(services, userId);
}

/** Calls the code that builds each query. `indexes.test.ts` fails if this misses one. */
export async function runEveryQuery(): Promise<void> {
  await runAppQueries();
  await runServerQueries();
}
