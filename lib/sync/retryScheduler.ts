import { getRetryAfterMs } from '@/lib/sync/failures';
import { createKeyedMutex } from '@/lib/sync/keyedMutex';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

type Options = {
  /** False while offline or signed out. Requests made meanwhile are dropped. */
  canRun(): boolean;
  runTask(key: string): Promise<void>;
};

/** Runs one background task per key, and repeats a failed one with exponential backoff. */
export function createRetryScheduler({ canRun, runTask }: Options) {
  const mutex = createKeyedMutex();
  const waitingKeys = new Set<string>();
  const failureCounts = new Map<string, number>();
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>();

  function cancelRetry(key: string) {
    clearTimeout(retryTimers.get(key));
    retryTimers.delete(key);
  }

  function scheduleRetry(key: string, error: unknown) {
    const failureCount = failureCounts.get(key) ?? 0;
    failureCounts.set(key, failureCount + 1);
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    // Jitter keeps devices from retrying in step after an outage.
    const delayMs = Math.max(backoffMs * (0.5 + Math.random() / 2), getRetryAfterMs(error));
    const timer = setTimeout(() => {
      retryTimers.delete(key);
      requestRun(key);
    }, delayMs);
    retryTimers.set(key, timer);
  }

  /** Runs the task regardless of its backoff, and rejects with its error. */
  function runNow(key: string) {
    return mutex.runExclusive(key, async () => {
      waitingKeys.delete(key);
      cancelRetry(key);
      try {
        await runTask(key);
        failureCounts.delete(key);
      } catch (error) {
        if (canRun()) scheduleRetry(key, error);
        throw error;
      }
    });
  }

  /** Runs the task in the background, unless a run or a retry is already waiting. */
  function requestRun(key: string) {
    if (!canRun() || waitingKeys.has(key) || retryTimers.has(key)) return;
    waitingKeys.add(key);
    // runNow has scheduled the retry, and no caller waits for the error.
    runNow(key).catch(() => {});
  }

  function resetBackoff() {
    for (const key of [...retryTimers.keys()]) cancelRetry(key);
    failureCounts.clear();
  }

  return { runNow, requestRun, resetBackoff };
}
