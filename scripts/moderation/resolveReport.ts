import { revokeSessions } from '../../functions/src/account/sessionRevocations';
import { abuseReportSchema, type AbuseReport } from '../../functions/src/connections/abuseReport';
import { deleteAllConnections } from '../../functions/src/connections/deleteConnection';
import type { FunctionServices } from '../../functions/src/FunctionServices';
import { eraseTrailData } from '../../functions/src/trail/eraseTrailData';

export const RESOLUTIONS = ['dismiss', 'remove-post', 'suspend'] as const;

type ModerationClients = Pick<FunctionServices, 'auth' | 'clock' | 'firestore'>;

export async function listReports({ firestore }: ModerationClients): Promise<AbuseReport[]> {
  const { docs } = await firestore.collection('abuseReports').orderBy('createdAt').get();
  return docs.map((snapshot) => abuseReportSchema.parse(snapshot.data()));
}

/** Disables sign-in and removes everything that other pilgrims see. The journal is kept. */
async function suspendUser(clients: ModerationClients, userId: string): Promise<void> {
  const { auth, firestore } = clients;
  await auth.updateUser(userId, { disabled: true });
  await revokeSessions(clients, userId);
  await firestore.collection('users').doc(userId).update({ visibleOnTrail: false });
  await eraseTrailData(clients, userId);
  await deleteAllConnections(firestore, userId);
}

/** Applies `resolution`, then deletes the report. */
export async function resolveReport(
  clients: ModerationClients,
  reportId: string,
  resolution: (typeof RESOLUTIONS)[number],
): Promise<void> {
  const { firestore } = clients;
  const snapshot = await firestore.collection('abuseReports').doc(reportId).get();
  if (!snapshot.exists) throw new Error(`No open report has id "${reportId}"`);
  const { postId, reportedUserId } = abuseReportSchema.parse(snapshot.data());

  if (resolution === 'remove-post') {
    if (postId === null) throw new Error(`Report "${reportId}" is not about a post`);
    await firestore.collection('bulletinPosts').doc(postId).delete();
  }
  if (resolution === 'suspend') await suspendUser(clients, reportedUserId);
  await snapshot.ref.delete();
}
