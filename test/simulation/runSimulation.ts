import { DAY_MS, getDefaultSection } from '@vieira/core';
import {
  fetchOlderMessages,
  loadHistory,
} from '../../app/controllers/connections/messageHistories';
import { issueFollowLink } from '../../app/controllers/followers/invites';
import { deleteWalk } from '../../app/controllers/journal/deleteWalk';
import type { Session } from '../../app/controllers/session/Session';
import { getRestoreStore } from '../../app/controllers/sync/pullRecords';
import { chooseTrailVisibility } from '../../app/controllers/trail/trailVisibility';
import { requestLocationAccess } from '../../app/controllers/walk/locationAccess';
import { planWalk } from '../../app/controllers/walk/walkLifecycle';
import { getAdminClients } from '../../dev/adminClients';
import { seedConnection } from '../../dev/seed/seedConnections';
import { seedAccount, type TestAccount } from '../../dev/seed/seedRecords';
import { getFrancesRoute } from '../utils/francesRoute';
import { startEmulatorSession } from '../utils/startEmulatorSession';
import { waitUntil } from '../utils/waitUntil';
import { createItemModel } from './createItemModel';
import { createRandom } from './createRandom';
import { createUnreliableNetwork } from './createUnreliableNetwork';
import { applyRandomEvent, flushQueue } from './events';
import { launchKillableApp } from './launchKillableApp';
import type { Simulation } from './Simulation';
import { fetchServerSnapshot, getPhoneRecords } from './snapshots';
import { USER_ACTIONS } from './userActions';
import { walkStage } from './walkStage';

/** The walk lies in the past, because the rules refuse presence that is dated in the future. */
const START_AGE_MS = 50 * DAY_MS;

const admin = getAdminClients();
const route = getFrancesRoute();

/** Signs in, plans two walks and shares one, without faults. The app is then closed. */
async function preparePhone(account: TestAccount, firstStageId: string | undefined) {
  const { services, session } = await startEmulatorSession(account);
  services.clock.advanceTime(-START_AGE_MS);
  await requestLocationAccess(session.runtime, 'tracking');
  await chooseTrailVisibility(session, true);
  const section = getDefaultSection(route, firstStageId);
  const walkId = await planWalk(session, route, section);
  const discardedWalkId = await planWalk(session, route, section);
  const link = await issueFollowLink(session, { id: services.createId(), walkId, label: 'Mum' });
  session.runtime.stopRuntime();
  return { services, walkId, discardedWalkId, followUrl: link.url };
}

/** Must run before any other item exists, because it expects every item to be deleted. */
async function fillAndDeleteWalk(simulation: Simulation): Promise<void> {
  const { app, model, walkId } = simulation;
  for (const addItem of [USER_ACTIONS.addPhoto, USER_ACTIONS.addStamp, USER_ACTIONS.addEntry]) {
    await addItem(simulation);
    await applyRandomEvent(simulation);
  }
  await app.repeatUntilAcknowledged((session) => deleteWalk(session, walkId));
  for (const { kind, key } of model.listItems()) model.recordChange(kind, key, null, true);
}

function listOperations({ queue }: Session) {
  return [...queue.store.getState().operations.values()];
}

/** Ends all faults and syncs. Held requests arrive last, when they can overwrite the most. */
async function completeSync(simulation: Simulation): Promise<Session> {
  const { app, network, services } = simulation;
  network.hasFaults = false;
  services.connectivity.setOnline(true);
  // A new process does not wait for the hung requests of the previous one.
  app.killProcess();
  await flushQueue(simulation);
  await network.deliverHeldRequests();
  return app.getSession();
}

async function restoreOnNewPhone(account: TestAccount) {
  const { session } = await startEmulatorSession(account);
  await waitUntil(() => getRestoreStore(session).getState().pendingCollections.length === 0);
  return getPhoneRecords(session);
}

/** Pages back until `session` has `messageCount` messages. Returns their texts, oldest first. */
async function readConversation(session: Session, pairId: string, messageCount: number) {
  await waitUntil(async () => {
    const { messages, hasOlderMessages } = await loadHistory(session, pairId);
    if (hasOlderMessages) await fetchOlderMessages(session, pairId);
    return messages.length >= messageCount;
  });
  return (await loadHistory(session, pairId)).messages.map(({ text }) => text);
}

/**
 * Walks the last `stageCount` stages of the Francés and returns the final state. `seed` fixes the
 * sequence of actions and faults. Their interleaving with the emulators' responses varies.
 */
export async function runSimulation(seed: string, stageCount: number) {
  const stages = route.stages.slice(-stageCount);
  const walker = await seedAccount(admin);
  const recipient = await seedAccount(admin, { displayName: 'Bruno' });
  const { pairId } = await seedConnection(admin, [walker, recipient]);
  const { session: recipientSession } = await startEmulatorSession(recipient);
  const { services, walkId, discardedWalkId, followUrl } = await preparePhone(
    walker,
    stages[0]?.id,
  );

  const network = createUnreliableNetwork(createRandom(`${seed}/network`), services.connectivity);
  const app = launchKillableApp(services, network.sendRequest);
  const model = createItemModel();
  const simulation = { services, app, network, model, random: createRandom(seed), walkId, pairId };
  try {
    await fillAndDeleteWalk({ ...simulation, walkId: discardedWalkId });
    const generatedStageKms: number[] = [];
    for (const stage of stages) generatedStageKms.push(await walkStage(simulation, route, stage));
    const session = await completeSync(simulation);

    const server = await fetchServerSnapshot(admin.firestore, walker.userId);
    const messageCount = server.items.filter(({ kind }) => kind === 'messages').length;
    return {
      userId: walker.userId,
      model,
      generatedStageKms,
      killCount: app.getKillCount(),
      deliveries: network.deliveries,
      server,
      restoredRecords: await restoreOnNewPhone(walker),
      receivedTexts: await readConversation(recipientSession, pairId, messageCount),
      followPageHtml: await (await fetch(followUrl)).text(),
      phoneRecords: getPhoneRecords(session),
      phoneFilePaths: [...services.fileStore.files.keys()],
      queuedOperations: listOperations(session),
    };
  } finally {
    app.stopApp();
  }
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;
