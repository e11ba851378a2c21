const IMMEDIATE_RESTART_LIMIT = 3;
const RESTART_DELAY_MS = 5000;

export interface RestartScheduler {
  /** Call when the watcher fails. */
  schedule: () => void;
  /** Call when the watcher delivers a fix or stops. Cancels a pending restart. */
  reset: () => void;
}

/**
 * The first restarts are immediate, because Android fires no timer in the background. Later ones
 * are delayed, so that a persistent failure does not become a busy loop.
 */
export function createRestartScheduler(restart: () => void): RestartScheduler {
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    schedule() {
      clearTimeout(timer);
      failureCount += 1;
      if (failureCount <= IMMEDIATE_RESTART_LIMIT) {
        restart();
      } else {
        timer = setTimeout(restart, RESTART_DELAY_MS);
      }
    },
    reset() {
      clearTimeout(timer);
      failureCount = 0;
    },
  };
}
