/** Collects cleanup functions. One that is added after `runCleanups` runs immediately. */
export function createCleanupList() {
  const cleanups: (() => void)[] = [];
  let hasRun = false;
  return {
    addCleanup: (cleanup: () => void): void => {
      if (hasRun) cleanup();
      else cleanups.push(cleanup);
    },
    runCleanups: (): void => {
      hasRun = true;
      for (const cleanup of cleanups.splice(0)) cleanup();
    },
  };
}
