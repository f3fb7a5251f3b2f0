import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createConnection } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 180_000;
const children = new Set<ChildProcess>();

export function startProcess(command: string, args: string[], options: SpawnOptions = {}) {
  // Its own process group lets `stopProcesses` signal the child and its descendants exactly once.
  const child = spawn(command, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  children.add(child);
  child.once('close', () => children.delete(child));
  return child;
}

/** Rejects when the child exits with a failure. */
export async function waitForExit(child: ChildProcess): Promise<void> {
  await once(child, 'close');
  if (child.exitCode !== 0) {
    throw new Error(`"${child.spawnargs.join(' ')}" exited with code ${String(child.exitCode)}`);
  }
}

export async function waitUntilStarted(
  child: ChildProcess,
  isStarted: () => boolean | Promise<boolean>,
  failureMessage: string,
): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await isStarted())) {
    if (!children.has(child) || Date.now() > deadline) throw new Error(failureMessage);
    await sleep(250);
  }
}

export async function isPortOpen(host: string, port: number): Promise<boolean> {
  const socket = createConnection({ host, port });
  const [connection] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return connection.status === 'fulfilled';
}

async function stopProcesses(): Promise<void> {
  await Promise.allSettled(
    [...children].map(async (child) => {
      if (child.pid !== undefined) process.kill(-child.pid, 'SIGINT');
      await once(child, 'close');
    }),
  );
}

/** Runs `main` until it ends or a signal arrives, then stops every process that it started. */
export function runScript(main: () => Promise<void>): void {
  const interruption = new Promise<number>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve(130));
  });
  const completion = main().then(
    () => 0,
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      return 1;
    },
  );
  void Promise.race([completion, interruption]).then(async (exitCode) => {
    await stopProcesses();
    process.exit(exitCode);
  });
}
