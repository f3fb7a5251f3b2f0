import { asyncNoop } from 'es-toolkit';
import { createRuntime } from '../../app/controllers/runtime/createRuntime';
import type { Session } from '../../app/controllers/session/Session';
import { runWithStageLock } from '../../app/controllers/walk/openStages';
import type { Services } from '../../app/services/Services';
import { flushPromises } from '../utils/flushPromises';
import { interceptSideEffects, type Interceptor } from '../utils/interceptSideEffects';

type SessionTask = (session: Session) => Promise<unknown>;

/** After `remainingWriteCount` local writes, every write and request of the process rejects. */
function startProcess(services: Services, sendRequest: Interceptor, remainingWriteCount: number) {
  const state = { remainingWriteCount, pendingWriteCount: 0, isKilled: false };

  function assertRunning(): void {
    if (state.isKilled) throw new Error('Simulated process kill');
  }

  const runtime = createRuntime(
    interceptSideEffects(services, {
      async interceptWrite(write) {
        if (state.remainingWriteCount-- === 0) state.isKilled = true;
        assertRunning();
        state.pendingWriteCount++;
        const result = await write();
        // As on a phone, responses and listener events can arrive between two writes.
        await flushPromises();
        state.pendingWriteCount--;
        return result;
      },
      async interceptRequest(send) {
        assertRunning();
        return sendRequest(send);
      },
    }),
  );
  return { state, runtime };
}

/** Launches the app on a phone whose storage holds a session, and again after each kill. */
export function launchKillableApp(services: Services, sendRequest: Interceptor) {
  let appProcess = startProcess(services, sendRequest, Infinity);
  /** The `remainingWriteCount` of each of the next processes. */
  const laterWriteCounts: number[] = [];
  let killCount = 0;

  async function relaunchApp(): Promise<void> {
    killCount++;
    appProcess.runtime.stopRuntime();
    // The system restarts the location task of a background process. Otherwise the app must.
    if (appProcess.runtime.deviceStore.getState().isForeground)
      await services.location.stopTracking();
    appProcess = startProcess(services, sendRequest, laterWriteCounts.shift() ?? Infinity);
  }

  /** Returns the session of a running process that has completed its launch. */
  async function getSession(): Promise<Session> {
    for (;;) {
      const { runtime, state } = appProcess;
      await runtime.waitUntilReady();
      const { session } = runtime.sessionStore.getState();
      if (!session) throw new Error(`No session was restored after ${killCount} kills`);
      await runWithStageLock(session, asyncNoop);
      if (!state.isKilled) return session;
      await relaunchApp();
    }
  }

  /** Returns true if `task` was acknowledged, that is, it resolved before the process was killed. */
  async function attemptTask(task: SessionTask): Promise<boolean> {
    const session = await getSession();
    const { state } = appProcess;
    try {
      await task(session);
    } catch (error) {
      if (!state.isKilled) throw error;
    }
    return !state.isKilled;
  }

  return {
    getSession,
    attemptTask,
    async repeatUntilAcknowledged(task: SessionTask): Promise<void> {
      let isAcknowledged = false;
      while (!isAcknowledged) isAcknowledged = await attemptTask(task);
    },
    /** If a kill is already scheduled, `writeCount` counts from the launch that follows it. */
    scheduleKill(writeCount: number): void {
      const { state } = appProcess;
      if (state.remainingWriteCount === Infinity) state.remainingWriteCount = writeCount;
      else laterWriteCounts.push(writeCount);
    },
    /** Kills the process now and cancels the scheduled kills. */
    killProcess(): void {
      appProcess.state.isKilled = true;
      laterWriteCounts.length = 0;
    },
    isIdle: () => appProcess.state.pendingWriteCount === 0,
    getKillCount: () => killCount,
    stopApp: () => appProcess.runtime.stopRuntime(),
  };
}

export type KillableApp = ReturnType<typeof launchKillableApp>;
