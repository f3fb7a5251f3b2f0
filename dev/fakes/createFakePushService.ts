import type { PushPayload, PushToken } from '@vieira/core';
import type { FunctionClient } from '../../app/services/functionClient/FunctionClient';
import type { PushPermission, PushService } from '../../app/services/push/PushService';
import type { KeyValueStorage } from '../../app/services/storage/KeyValueStorage';
import { listRecordedPushesCallable, type RecordedPush } from './recordedPush';

const PERMISSION_KEY = 'fakePush/permission';
const TOKEN_KEY = 'fakePush/token';

interface FakePushService extends PushService {
  /** While the permission is `undetermined`, a request grants it. */
  setPermission: (permission: PushPermission) => Promise<void>;
  /** A tap with no subscriber is held for the first one, as at a cold start. */
  emitTap: (payload: PushPayload) => void;
  /** Taps the last push that the dev functions sent to this phone. Returns null if there is none. */
  tapLatestPush: (functionClient: FunctionClient) => Promise<RecordedPush | null>;
  rotateToken: () => Promise<void>;
}

/** The permission and the token are kept in `storage`, so they survive a reload. */
export function createFakePushService({ storage }: { storage: KeyValueStorage }): FakePushService {
  const tokenListeners = new Set<() => void>();
  const tapListeners = new Set<(payload: PushPayload) => void>();
  let pendingTap: PushPayload | null = null;

  const readItem = async (key: string) => (await storage.multiGet([key]))[0]?.[1];

  async function getPermission(): Promise<PushPermission> {
    const permission = await readItem(PERMISSION_KEY);
    return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
  }

  async function createTokenValue(): Promise<string> {
    const value = `fake-${Math.random().toString(36).slice(2)}`;
    await storage.setItem(TOKEN_KEY, value);
    return value;
  }

  async function registerDevice(): Promise<PushToken> {
    const value = (await readItem(TOKEN_KEY)) ?? (await createTokenValue());
    return { provider: 'fcm', value };
  }

  function emitTap(payload: PushPayload): void {
    pendingTap = tapListeners.size === 0 ? payload : null;
    for (const listener of tapListeners) listener(payload);
  }

  return {
    getPermission,
    registerDevice,
    emitTap,
    setPermission: (permission) => storage.setItem(PERMISSION_KEY, permission),
    configureChannel: () => Promise.resolve(),
    async requestPermission() {
      if ((await getPermission()) !== 'denied') await storage.setItem(PERMISSION_KEY, 'granted');
    },
    subscribeToTokenChanges(listener) {
      tokenListeners.add(listener);
      return () => tokenListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (pendingTap) emitTap(pendingTap);
      return () => tapListeners.delete(listener);
    },
    async tapLatestPush(functionClient) {
      const token = await registerDevice();
      const push = (await functionClient.callFunction(listRecordedPushesCallable, token)).at(-1);
      if (push) emitTap(push.payload);
      return push ?? null;
    },
    async rotateToken() {
      await createTokenValue();
      for (const listener of tokenListeners) listener();
    },
  };
}
