import { DAY_MS, findCurrentWalk, formatConnectCode, HOUR_MS } from '@vieira/core';
import type { Runtime } from '../../app/controllers/runtime/Runtime';
import { findRoute } from '../../app/controllers/session/findRoute';
import { signInWithPassword } from '../../app/controllers/session/passwordSignIn';
import { signOut } from '../../app/controllers/session/sessionLifecycle';
import { FAKE_BILLING_OUTCOMES } from '../../test/fakes/createFakeBilling';
import type { Simulators } from '../fakes/createSimulators';
import { generateLineFixes } from '../fakes/generateLineFixes';
import { DEMO_CONNECT_TOKEN } from '../seed/demoConnectToken';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const PLAYBACK_SPEED_FACTOR = 30;

/** Actions by label. The panel shows the message of a thrown error. */
type ControlGroup = Record<string, () => unknown>;

async function switchAccount(runtime: Runtime, email: string): Promise<void> {
  const { session } = runtime.sessionStore.getState();
  if (session) await signOut(session);
  await signInWithPassword(runtime, { email, password: TEST_PASSWORD });
}

function getLineAhead(runtime: Runtime) {
  const { session } = runtime.sessionStore.getState();
  const walk = session && findCurrentWalk(session.records.walks.listRecords());
  const route = walk?.openStage && session && findRoute(session, walk.routeId);
  if (!route) throw new Error('Start a stage first');
  const startKm = session.positionStore.getState().position?.kmAlong ?? walk.startKm;
  return { line: route.line, startKm };
}

export function listControlGroups(
  runtime: Runtime,
  { billing, clock, connectivity, healthStore, location, push, qrScanner }: Simulators,
): Record<string, ControlGroup> {
  /** Changes a system setting as a user does: away from the app, which then returns. */
  const changeSetting = (applyChange: () => unknown) => async () => {
    runtime.deviceStore.setState({ isForeground: false });
    await applyChange();
    runtime.deviceStore.setState({ isForeground: true });
  };
  const createChoices = <Value extends string>(
    values: readonly Value[],
    setValue: (value: Value) => unknown,
  ) => Object.fromEntries(values.map((value) => [value, changeSetting(() => setValue(value))]));
  const walkDistance = (distanceKm: number) => () =>
    location.walkLine({ ...getLineAhead(runtime), distanceKm });

  return {
    'Sign in as': {
      'Anna (walking)': async () => {
        await push.setPermission('granted');
        await switchAccount(runtime, TEST_LOGINS.walker.email);
      },
      'Ben (new)': () => switchAccount(runtime, TEST_LOGINS.newcomer.email),
    },
    'Walk the open stage': {
      '+1 km': walkDistance(1),
      '+5 km': walkDistance(5),
      play: () =>
        location.startPlayback(generateLineFixes(getLineAhead(runtime)), PLAYBACK_SPEED_FACTOR),
      stop: location.stopPlayback,
    },
    Connectivity: {
      'Wi-Fi': () => connectivity.store.setState({ isOnline: true, isMetered: false }),
      'mobile data': () => connectivity.store.setState({ isOnline: true, isMetered: true }),
      offline: () => connectivity.setOnline(false),
    },
    Clock: {
      '+1 hour': changeSetting(() => clock.advanceTime(HOUR_MS)),
      '+1 day': changeSetting(() => clock.advanceTime(DAY_MS)),
      reset: changeSetting(() => clock.setTime(Date.now())),
    },
    'Location permission': createChoices(
      ['granted', 'undetermined', 'denied', 'approximate', 'servicesOff'],
      location.setAccess,
    ),
    'Health permission': createChoices(['granted', 'denied'], healthStore.setAccess),
    Notifications: {
      ...createChoices(['granted', 'denied'], push.setPermission),
      'tap latest': async () => {
        const tappedPush = await push.tapLatestPush(runtime.services.functionClient);
        if (!tappedPush) throw new Error('No push yet: send a message from the follower page');
      },
    },
    'QR camera': {
      ...createChoices(['granted', 'denied'], qrScanner.setAccess),
      'scan a pilgrim': () => {
        const wasScanned = qrScanner.scanCode(formatConnectCode(DEMO_CONNECT_TOKEN));
        if (!wasScanned) throw new Error('Open Scan QR first');
      },
    },
    'Next purchase': createChoices(FAKE_BILLING_OUTCOMES, billing.setOutcome),
  };
}
