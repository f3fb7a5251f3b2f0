import { bulletinPostSchema, DAY_MS, type ReportRequest } from '@vieira/core';
import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { consumeRateLimit } from '../common/consumeRateLimit';
import { fetchUserInTransaction } from '../common/documents';
import type { FunctionServices } from '../FunctionServices';
import type { AbuseReport } from './abuseReport';
import { getPairId, queryMessages } from './connectionDocuments';
import { parseMessage } from './conversationState';

const MAX_REPORTS_PER_DAY = 20;
const EVIDENCE_MESSAGE_COUNT = 20;

/** The server copies the evidence itself, so that a reporter cannot forge it. */
async function collectEvidence(
  firestore: Firestore,
  reporterId: string,
  { reportedUserId, postId }: ReportRequest,
): Promise<string[]> {
  if (postId !== null) {
    const snapshot = await firestore.collection('bulletinPosts').doc(postId).get();
    const post = bulletinPostSchema.safeParse(snapshot.data()).data;
    return post?.authorId === reportedUserId ? [`Post: ${post.text}`] : [];
  }
  const { docs } = await queryMessages(firestore, getPairId(reporterId, reportedUserId))
    .orderBy('sentAt', 'desc')
    .limit(EVIDENCE_MESSAGE_COUNT)
    .get();
  return docs
    .map(parseMessage)
    .reverse()
    .map(({ senderId, text }) => `${senderId === reporterId ? 'Reporter' : 'Reported'}: ${text}`);
}

/** The mail holds no text that a user wrote. */
async function notifyOperator(
  { getSetting, mailer }: FunctionServices,
  { id, reason }: ReportRequest,
) {
  const text = `Abuse report ${id} is waiting. Review it with: npm run moderate -- PROJECT_ID list`;
  try {
    const subject = `Vieira abuse report: ${reason}`;
    await mailer.sendMail({ to: getSetting('OPERATOR_EMAIL'), subject, text, html: text });
  } catch (error) {
    logger.error(`Cannot mail abuse report ${id} to the operator`, error);
  }
}

export async function reportAbuse(
  services: FunctionServices,
  reporterId: string,
  request: ReportRequest,
): Promise<null> {
  const { clock, firestore } = services;
  const evidence = await collectEvidence(firestore, reporterId, request);
  const isNewReport = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('abuseReports').doc(request.id));
    const reportedUser = await fetchUserInTransaction(
      firestore,
      transaction,
      request.reportedUserId,
    );
    if (snapshot.exists || !reportedUser) return false;

    await consumeRateLimit(services, transaction, {
      key: `report/${reporterId}`,
      maxCount: MAX_REPORTS_PER_DAY,
      windowMs: DAY_MS,
    });
    const report: AbuseReport = {
      ...request,
      reporterId,
      reportedName: reportedUser.displayName,
      evidence,
      createdAt: clock.getTime(),
    };
    transaction.create(snapshot.ref, report);
    return true;
  });
  if (isNewReport) await notifyOperator(services, request);
  return null;
}
