import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { AccountStorage } from '@/lib/storage/accountStorage';
import { isRefusal } from '@/lib/sync/failures';
import { createQueueStorage, type QueueEntry } from '@/lib/sync/queueStorage';
import { createRetryScheduler } from '@/lib/sync/retryScheduler';
import { isReplacedBy, type Write } from '@/lib/sync/writes';

type QueueState = {
  entries: QueueEntry[];
  /** Entries that cannot be sent. They stay stored until a load can use them or they are discarded. */
  skippedSequences: number[];
};

/** `error` is null when the server accepted the write. */
export type WriteOutcome = { write: Write; error: Error | null };
type SettledListener = (outcome: WriteOutcome) => unknown;

type Options = {
  storage: AccountStorage;
  canSend(): boolean;
  sendWrite(write: Write): Promise<void>;
  /** Called when a write has to wait, because the device is offline or its request failed. */
  onDeferred(write: Write): void;
};

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/** A persistent queue, ordered per work, so that one failing work blocks no other. */
export function createWriteQueue({ storage, canSend, sendWrite, onDeferred }: Options) {
  const store = createStore<QueueState>(() => ({ entries: [], skippedSequences: [] }));
  const queueStorage = createQueueStorage(storage);
  const scheduler = createRetryScheduler({ canRun: canSend, runTask: sendWorkWrites });
  const settledListeners = new Set<SettledListener>();
  const storageMutex = new Mutex();
  let isLoaded = false;
  let lastSequence = 0;

  const getEntries = () => store.getState().entries;
  const getSkippedSequences = () => store.getState().skippedSequences;

  function load() {
    return storageMutex.runExclusive(async () => {
      if (isLoaded) return;
      const stored = await queueStorage.readEntries();
      lastSequence = stored.lastSequence;
      isLoaded = true;
      store.setState({ entries: stored.entries, skippedSequences: stored.skippedSequences });
    });
  }

  async function removeEntry(entry: QueueEntry) {
    await queueStorage.removeEntry(entry.sequence);
    store.setState({ entries: getEntries().filter((other) => other !== entry) });
  }

  /** Resolves once the write is stored on the device. */
  async function enqueue(write: Write) {
    await load();
    await storageMutex.runExclusive(async () => {
      const replacedEntries = getEntries().filter((entry) => isReplacedBy(entry.write, write));
      const entry = { sequence: ++lastSequence, write };
      // Stored before the replaced entries are removed, so a crash in between loses neither.
      await queueStorage.writeEntry(entry);
      store.setState({ entries: [...getEntries(), entry] });
      await Promise.all(replacedEntries.map(removeEntry));
    });
    if (!canSend()) onDeferred(write);
    scheduler.requestRun(write.workId);
  }

  async function discardSkipped() {
    for (const sequence of getSkippedSequences()) await queueStorage.removeEntry(sequence);
    store.setState({ skippedSequences: [] });
  }

  async function sendEntry(entry: QueueEntry) {
    for (const sequence of getSkippedSequences()) {
      if (sequence < entry.sequence)
        await queueStorage.markLaterWrite(sequence, entry.write.workId);
    }
    const outcome: WriteOutcome = { write: entry.write, error: null };
    try {
      await sendWrite(entry.write);
    } catch (error) {
      if (!isRefusal(error)) {
        onDeferred(entry.write);
        throw error;
      }
      outcome.error = error;
    }
    await Promise.allSettled([...settledListeners].map(async (listener) => listener(outcome)));
    await removeEntry(entry);
  }

  async function sendWorkWrites(workId: string) {
    await load();
    const findNextEntry = () => getEntries().find((entry) => entry.write.workId === workId);
    for (let entry = findNextEntry(); entry; entry = findNextEntry()) await sendEntry(entry);
  }

  /** The write stays pending until the listener's promise settles, so overlays do not flicker. */
  function onSettled(listener: SettledListener) {
    settledListeners.add(listener);
    return () => void settledListeners.delete(listener);
  }

  /** Sends a work's writes now. Rejects if one could not be sent or was refused. */
  async function flush(workId: string) {
    const refusals: Error[] = [];
    const unsubscribe = onSettled(({ write, error }) => {
      if (error && write.workId === workId) refusals.push(error);
    });
    await scheduler.runNow(workId).finally(unsubscribe);
    if (refusals.length > 0) throw refusals[0];
  }

  return {
    store,
    load,
    enqueue,
    flush,
    onSettled,
    discardSkipped,
    getSkippedCount: () => getSkippedSequences().length,
    getPendingWrites: () => getEntries().map((entry) => entry.write),
    resetBackoff: scheduler.resetBackoff,
    requestSendAll() {
      for (const { write } of getEntries()) scheduler.requestRun(write.workId);
    },
  };
}
