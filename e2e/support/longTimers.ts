import type { Page } from '@playwright/test';

/** Shorter than a toast and the request timeout, and longer than any transition or debounce. */
const LONG_DELAY_MS = 3_000;
const SUSPEND_EVENT = 'e2e:suspendLongTimers';

/** Runs in the page before the app. */
function wrapSetTimeout({ longDelayMs, eventType }: { longDelayMs: number; eventType: string }) {
  const nativeSetTimeout = window.setTimeout;
  let isSuspended = false;
  addEventListener(eventType, () => (isSuspended = true));

  function setSuspendableTimeout(
    callback: (...args: unknown[]) => void,
    delayMs = 0,
    ...args: unknown[]
  ) {
    return nativeSetTimeout(() => {
      if (!isSuspended || delayMs < longDelayMs) callback(...args);
    }, delayMs);
  }
  Object.assign(window, { setTimeout: setSuspendableTimeout });
}

/**
 * Call it before the app opens. After the returned function is called, long timers no longer fire,
 * so a toast or a loading state lasts however slow the machine is.
 */
export async function installTimerSuspension(page: Page): Promise<() => Promise<void>> {
  await page.addInitScript(wrapSetTimeout, {
    longDelayMs: LONG_DELAY_MS,
    eventType: SUSPEND_EVENT,
  });
  return () => page.evaluate((type) => void dispatchEvent(new Event(type)), SUSPEND_EVENT);
}
