import { SECOND_MS, type Coordinates, type LocationFix } from '@vieira/core';
import { chunk, noop, partition } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  LocationAccess,
  LocationService,
  TrackingHandler,
  TrackingNotification,
} from '../../app/services/location/LocationService';
import type { KeyValueStorage } from '../../app/services/storage/KeyValueStorage';
import { SARRIA } from '../landmarks';
import type { FakeClock } from './createFakeClock';
import {
  FIX_ACCURACY_M,
  FIX_INTERVAL_MS,
  generateLineFixes,
  type LineWalk,
} from './generateLineFixes';

const STORAGE_KEY = 'fakes/location';
/** Twenty minutes of generated fixes. */
const DEFAULT_BATCH_SIZE = 240;

interface FakeLocationState {
  access: LocationAccess;
  /** The user's answer to the system prompt. */
  promptResult: LocationAccess;
  /** Null without a signal. */
  position: Coordinates | null;
  /** Null unless tracking is running. */
  notification: TrackingNotification | null;
  isPlaying: boolean;
}

export interface FakeLocationService extends LocationService {
  store: StoreApi<FakeLocationState>;
  /** As on a phone, the app notices the change when it next returns to the foreground. */
  setAccess: (access: LocationAccess) => void;
  setPosition: (position: Coordinates | null) => void;
  /** Delivers one batch with its timestamps unchanged. */
  deliverFixes: (fixes: LocationFix[]) => Promise<void>;
  /** Delivers `fixes` as if they began now, advancing the clock with each batch. */
  replayFixes: (fixes: readonly LocationFix[], batchSize?: number) => Promise<void>;
  walkLine: (lineWalk: LineWalk) => Promise<void>;
  /** Delivers `fixes` on a timer, with the clock running `speedFactor` times as fast. */
  startPlayback: (fixes: readonly LocationFix[], speedFactor: number) => void;
  stopPlayback: () => void;
}

export function createFakeLocationService(dependencies: {
  clock: FakeClock;
  storage: KeyValueStorage;
}): FakeLocationService {
  const { clock, storage } = dependencies;
  const store = createStore<FakeLocationState>(() => ({
    access: 'undetermined',
    promptResult: 'granted',
    position: SARRIA,
    notification: null,
    isPlaying: false,
  }));
  let handler: TrackingHandler | null = null;
  let playbackTimer: ReturnType<typeof setInterval> | undefined;

  // The clock is restored too: after a reload, the tracker would drop fixes older than its last.
  const restoration = storage.multiGet([STORAGE_KEY]).then(([entry]) => {
    if (!entry?.[1]) return;
    const { time, ...state } = JSON.parse(entry[1]) as Partial<FakeLocationState> & {
      time: number;
    };
    store.setState(state);
    if (time > clock.getTime()) clock.setTime(time);
  });

  function saveState(changes: Partial<FakeLocationState>): void {
    store.setState(changes);
    const { access, position } = store.getState();
    const text = JSON.stringify({ access, position, time: clock.getTime() });
    // A test may have filled the storage.
    storage.setItem(STORAGE_KEY, text).catch(noop);
  }

  async function getAccess(): Promise<LocationAccess> {
    await restoration;
    return store.getState().access;
  }

  async function getCurrentFix(): Promise<LocationFix | null> {
    const access = await getAccess();
    const { position } = store.getState();
    if (access !== 'granted' || !position) return null;
    const [lon, lat] = position;
    return { lon, lat, timestamp: clock.getTime(), accuracyM: FIX_ACCURACY_M, altitudeM: null };
  }

  async function deliverFixes(fixes: LocationFix[]): Promise<void> {
    const lastFix = fixes.at(-1);
    if (!lastFix) return;
    saveState({ position: [lastFix.lon, lastFix.lat] });
    const { access, notification } = store.getState();
    if (access === 'granted' && notification) await handler?.(fixes);
  }

  function shiftToPresent(fixes: readonly LocationFix[]): LocationFix[] {
    const offsetMs = clock.getTime() + FIX_INTERVAL_MS - (fixes[0]?.timestamp ?? 0);
    return fixes.map((fix) => ({ ...fix, timestamp: fix.timestamp + offsetMs }));
  }

  async function replayFixes(fixes: readonly LocationFix[], batchSize = DEFAULT_BATCH_SIZE) {
    for (const batch of chunk(shiftToPresent(fixes), batchSize)) {
      clock.setTime(Math.max(clock.getTime(), ...batch.map((fix) => fix.timestamp)));
      await deliverFixes(batch);
    }
  }

  function stopPlayback(): void {
    clearInterval(playbackTimer);
    store.setState({ isPlaying: false });
  }

  function startPlayback(fixes: readonly LocationFix[], speedFactor: number): void {
    stopPlayback();
    store.setState({ isPlaying: true });
    let pendingFixes = shiftToPresent(fixes);
    playbackTimer = setInterval(() => {
      clock.advanceTime((speedFactor - 1) * SECOND_MS);
      const now = clock.getTime();
      const [dueFixes, laterFixes] = partition(pendingFixes, (fix) => fix.timestamp <= now);
      pendingFixes = laterFixes;
      if (laterFixes.length === 0) stopPlayback();
      void deliverFixes(dueFixes);
    }, SECOND_MS);
  }

  return {
    store,
    getAccess,
    getCurrentFix,
    getLastKnownFix: getCurrentFix,
    async requestAccess() {
      if ((await getAccess()) === 'undetermined') {
        saveState({ access: store.getState().promptResult });
      }
      return getAccess();
    },
    openLocationSettings: () => Promise.resolve(),
    setTrackingHandler(nextHandler) {
      handler = nextHandler;
    },
    async startTracking(notification) {
      const access = await getAccess();
      if (access !== 'granted') throw new Error(`Cannot start tracking: access is "${access}"`);
      store.setState({ notification });
    },
    stopTracking() {
      store.setState({ notification: null });
      return Promise.resolve();
    },
    setAccess: (access) => saveState({ access }),
    setPosition: (position) => saveState({ position }),
    deliverFixes,
    replayFixes,
    walkLine: (lineWalk) => replayFixes(generateLineFixes(lineWalk)),
    startPlayback,
    stopPlayback,
  };
}
