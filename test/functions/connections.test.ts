import {
  CONNECT_TOKEN_LIFETIME_MS,
  connectionSchema,
  hasUnreadMessage,
  type Person,
} from '@vieira/core';
import { seedConnection } from '../../dev/seed/seedConnections';
import { seedAccount } from '../../dev/seed/seedRecords';
import { seedPost } from '../../dev/seed/seedTrail';
import { announceMessage } from '../../functions/src/connections/conversationState';
import { createConnectionFunctions } from '../../functions/src/connections/createConnectionFunctions';
import { eraseConnectionData } from '../../functions/src/connections/eraseConnectionData';
import { eraseTrailData } from '../../functions/src/trail/eraseTrailData';
import { listReports, resolveReport } from '../../scripts/moderation/resolveReport';
import { callFunction, createIsolatedServices } from '../utils/functionsHarness';
import { seedBlock, seedEveryTrailCollection } from '../utils/trailFixtures';

let services: ReturnType<typeof createIsolatedServices>;
let functions: ReturnType<typeof createConnectionFunctions>;
let anna: Person;
let bruno: Person;

beforeEach(async () => {
  services = createIsolatedServices();
  functions = createConnectionFunctions(services);
  services.mailer.sendMail = jest.fn(() => Promise.resolve());
  anna = await seedAccount(services);
  bruno = await seedAccount(services, { displayName: 'Bruno' });
});

async function listDocuments(collection: string) {
  return (await services.firestore.collection(collection).get()).docs.map((snapshot) =>
    snapshot.data(),
  );
}

const seedConversation = () =>
  seedConnection(services, [anna, bruno], [{ sender: bruno, text: 'Hola', ageMinutes: 1 }]);

describe('connect tokens', () => {
  let token: string;
  const redeemAs = ({ userId }: Person) =>
    callFunction(functions.redeemConnectToken, userId, { token });
  const expectRefusal = (person: Person, reason: string) =>
    expect(redeemAs(person)).rejects.toMatchObject({ details: { reason } });

  beforeEach(async () => {
    ({ token } = await callFunction(functions.createConnectToken, anna.userId, {}));
  });

  it('connects the scanner to the owner', async () => {
    await redeemAs(bruno);
    expect(await listDocuments('connections')).toMatchObject([
      { memberIds: [anna.userId, bruno.userId] },
    ]);
  });

  it('refuses a self-scan', () => expectRefusal(anna, 'selfScan'));

  it('refuses a pair that connected in the other direction', async () => {
    await seedConnection(services, [bruno, anna]);
    await expectRefusal(bruno, 'alreadyConnected');
  });

  it('refuses a used token', async () => {
    await redeemAs(await seedAccount(services));
    await expectRefusal(bruno, 'tokenUsed');
  });

  it('refuses a token after 10 minutes', async () => {
    services.clock.advanceTime(CONNECT_TOKEN_LIFETIME_MS);
    await expectRefusal(bruno, 'tokenExpired');
  });

  it('refuses a blocked scanner', async () => {
    await seedBlock(services, anna.userId, bruno.userId);
    await expectRefusal(bruno, 'userUnavailable');
  });

  it('creates one connection from two simultaneous scans', async () => {
    await Promise.allSettled([bruno, await seedAccount(services)].map(redeemAs));
    expect(await listDocuments('connections')).toHaveLength(1);
  });
});

describe('conversations', () => {
  it('pushes a redelivered message to its recipient once', async () => {
    const { pairId } = await seedConversation();
    const pushToken = { provider: 'fcm', value: 'phone' } as const;
    await services.firestore.collection('pushTokens').add({ ...pushToken, ownerId: bruno.userId });
    const message = { id: 'new', pairId, senderId: anna.userId, text: 'Ciao', sentAt: Date.now() };
    await announceMessage(services, message);
    await announceMessage(services, message);
    expect(await services.pushSender.listPushes(pushToken)).toMatchObject([
      { title: 'Anna', body: 'Ciao', payload: { pairId } },
    ]);
  });

  it("keeps a message unread when the recipient's own message overtakes it", async () => {
    const { pairId } = await seedConnection(services, [anna, bruno]);
    const fields = { pairId, text: 'Hola' };
    await announceMessage(services, { ...fields, id: 'own', senderId: anna.userId, sentAt: 2 });
    await announceMessage(services, { ...fields, id: 'other', senderId: bruno.userId, sentAt: 1 });
    const connection = connectionSchema.parse((await listDocuments('connections'))[0]);
    expect(connection.lastMessage?.id).toBe('own');
    expect(hasUnreadMessage(connection, anna.userId)).toBe(true);
  });

  it('stores the read time of members only', async () => {
    const { pairId } = await seedConversation();
    for (const userId of [anna.userId, 'stranger']) {
      await callFunction(functions.markConversationRead, userId, { pairId, readUntil: 5 });
    }
    expect((await listDocuments('connections'))[0]?.readUntil).toEqual({ [anna.userId]: 5 });
  });

  it('deletes the messages on disconnection', async () => {
    await seedConversation();
    await callFunction(functions.disconnectUser, bruno.userId, { userId: anna.userId });
    expect(await listDocuments('messages')).toEqual([]);
  });
});

describe('blocks', () => {
  const setBlocked = (owner: Person, { userId }: Person, isBlocked: boolean) =>
    callFunction(functions.setUserBlocked, owner.userId, { userId, isBlocked });
  const listHiddenIds = async () =>
    (await listDocuments('users')).flatMap(({ hiddenUserIds }): unknown => hiddenUserIds);

  it('deletes the connection', async () => {
    await seedConversation();
    await setBlocked(anna, bruno, true);
    expect(await listDocuments('connections')).toEqual([]);
  });

  it('keeps a block when the unblock of an earlier one arrives late', async () => {
    await setBlocked(anna, bruno, true);
    const request = { userId: bruno.userId, isBlocked: false, blockedAt: 1 };
    await callFunction(functions.setUserBlocked, anna.userId, request);
    expect(await listHiddenIds()).toHaveLength(2);
  });

  it('hides both users until neither blocks the other', async () => {
    await setBlocked(anna, bruno, true);
    await setBlocked(bruno, anna, true);
    await setBlocked(bruno, anna, false);
    expect(await listHiddenIds()).toHaveLength(2);
    await setBlocked(anna, bruno, false);
    expect(await listHiddenIds()).toEqual([]);
  });
});

describe('reports', () => {
  const reportBruno = (postId: string | null = null) =>
    callFunction(functions.reportAbuse, anna.userId, {
      id: 'report',
      reportedUserId: bruno.userId,
      postId,
      reason: 'spam',
      details: '',
    });

  async function reportPost() {
    const post = await seedPost(services, bruno, {
      routeId: 'frances',
      kmAlong: 1,
      text: 'Buy socks',
    });
    await reportBruno(post.id);
  }

  it('copies the conversation as evidence', async () => {
    await seedConversation();
    await reportBruno();
    expect(await listReports(services)).toMatchObject([{ evidence: ['Reported: Hola'] }]);
  });

  it('copies a reported post as evidence', async () => {
    await reportPost();
    expect(await listReports(services)).toMatchObject([{ evidence: ['Post: Buy socks'] }]);
  });

  it('mails the operator once for a repeated request', async () => {
    await reportBruno();
    await reportBruno();
    expect(services.mailer.sendMail).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['dismiss', 1],
    ['remove-post', 0],
    ['suspend', 0],
  ] as const)('"%s" leaves %d posts', async (resolution, postCount) => {
    await reportPost();
    await resolveReport(services, 'report', resolution);
    expect(await listDocuments('bulletinPosts')).toHaveLength(postCount);
  });

  it('disables the account of a suspended user', async () => {
    await reportBruno();
    await resolveReport(services, 'report', 'suspend');
    expect((await services.auth.getUser(bruno.userId)).disabled).toBe(true);
  });
});

it("leaves an erased user's id in no document", async () => {
  await seedEveryTrailCollection(services, anna);
  await eraseTrailData(services, anna.userId);
  await eraseConnectionData(services, anna.userId);
  const collections = await services.firestore.listCollections();
  const documents = await Promise.all(collections.map(({ id }) => listDocuments(id)));
  expect(JSON.stringify(documents)).not.toContain(anna.userId);
});
