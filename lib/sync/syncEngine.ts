import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import type { ApiClient } from '@/lib/api/client';
import { createAccountStorage } from '@/lib/storage/accountStorage';
import { openAccountDatabase } from '@/lib/storage/database';
import { createBlankWork } from '@/lib/sync/blankWork';
import { createDraftPusher } from '@/lib/sync/draftPusher';
import { createDraftSessions } from '@/lib/sync/draftSessions';
import { createDraftStore } from '@/lib/sync/draftStore';
import { createKeyedMutex } from '@/lib/sync/keyedMutex';
import { createLocalWorksStore } from '@/lib/sync/localWorksStore';
import { createLocalWorksSubscription } from '@/lib/sync/localWorksSubscription';
import { createPublishing } from '@/lib/sync/publishing';
import { createRetryScheduler } from '@/lib/sync/retryScheduler';
import { createSyncApi } from '@/lib/sync/syncApi';
import type { SyncContext } from '@/lib/sync/syncContext';
import { createSyncedTextStore } from '@/lib/sync/syncedTextStore';
import { createSyncedWorkStore } from '@/lib/sync/syncedWorkStore';
import type { ChapterLocation } from '@/lib/sync/types';
import { createWorkActions } from '@/lib/sync/workActions';
import { createWorkPuller } from '@/lib/sync/workPuller';
import { createWriteQueue } from '@/lib/sync/writeQueue';
import { createWriteSender } from '@/lib/sync/writeSender';
import { isAuthoringWrite, type Write } from '@/lib/sync/writes';

const PULL_TASK_KEY = 'pull';

type SyncEngineOptions = {
  accountId: string;
  api: ApiClient;
  onWriteDeferred(write: Write): void;
  /** A draft synced into a chapter that another device has moved to the trash. */
  onSavedToTrash(): void;
  onPublicationChanged(workId: string): void;
};

export type SyncEngineState = {
  /** The device's data has been read. */
  isLoaded: boolean;
  /** The list of works has been pulled at least once since the engine was created. */
  hasPulled: boolean;
  /** Why the last load or pull failed. */
  error: unknown;
};

export type SyncEngine = ReturnType<typeof createSyncEngine>;

/** One account's local-first data. It sends nothing until `resume` is called. */
export function createSyncEngine(options: SyncEngineOptions) {
  const storage = createAccountStorage(options.accountId);
  const { database, deleteDatabase } = openAccountDatabase(options.accountId);
  const store = createStore<SyncEngineState>(() => ({
    isLoaded: false,
    hasPulled: false,
    error: null,
  }));
  const loadMutex = new Mutex();
  let isActive = false;
  const canSend = () => isActive;

  const drafts = createDraftStore(storage, database);
  const syncedWorks = createSyncedWorkStore(database);
  const syncedTexts = createSyncedTextStore(database);
  const context: SyncContext = {
    api: createSyncApi(options.api),
    database,
    drafts,
    syncedWorks,
    syncedTexts,
    workMutex: createKeyedMutex(),
    chapterMutex: createKeyedMutex(),
    pushedChapterIds: new Set(),
    canSend,
    onSavedToTrash: options.onSavedToTrash,
  };

  const puller = createWorkPuller(context);
  const pusher = createDraftPusher(context, {
    isAwaitingCreation,
    onAcknowledged: ({ chapterId, baseRevision }, revision): void =>
      sessions.getBuffer(chapterId)?.advanceBaseRevision(baseRevision, revision),
  });
  const sendWrite = createWriteSender(context, pusher, puller);
  const queue = createWriteQueue({
    storage,
    canSend,
    sendWrite: (write) => load().then(() => sendWrite(write)),
    onDeferred: options.onWriteDeferred,
  });
  const localWorks = createLocalWorksStore({ syncedWorks, drafts, queue });
  const { requestPush } = pusher;
  const blankWork = createBlankWork(queue);
  const works = createWorkActions(context, { queue, localWorks, blankWork, load, requestPush });
  const sessions = createDraftSessions(context, {
    requestPush,
    pullChapterText: puller.pullChapterText,
    moveDraftToNewChapter: works.moveDraftToNewChapter,
  });
  const publishing = createPublishing(context, {
    queue,
    pusher,
    puller,
    sessions,
    load,
    requestPull,
    onChanged: options.onPublicationChanged,
  });
  const pullScheduler = createRetryScheduler({ canRun: canSend, runTask: pull });

  queue.onSettled(({ write }) => {
    if (write.kind === 'createWork') requestPush(write.workId);
    if (isAuthoringWrite(write)) requestPull();
  });

  function isAwaitingCreation(workId: string): boolean {
    const isCreation = (write: Write) => write.kind === 'createWork' && write.workId === workId;
    return !syncedWorks.getWork(workId) && queue.getPendingWrites().some(isCreation);
  }

  function recordError(error: unknown): never {
    store.setState({ error });
    throw error;
  }

  function load(): Promise<void> {
    return loadMutex.runExclusive(async () => {
      if (store.getState().isLoaded) return;
      const stores = [drafts, syncedWorks, syncedTexts, queue];
      await Promise.all(stores.map((part) => part.load())).catch(recordError);
      store.setState({ isLoaded: true, error: null });
      requestSend();
    });
  }

  async function pull() {
    await load();
    await puller.pullWorks().catch(recordError);
    store.setState({ hasPulled: true, error: null });
    await puller.pullTexts();
  }

  function requestPull() {
    pullScheduler.requestRun(PULL_TASK_KEY);
  }

  function requestSend() {
    if (!store.getState().isLoaded) return;
    queue.requestSendAll();
    pusher.requestPushAll();
  }

  function cancelRetries() {
    for (const part of [queue, pusher, pullScheduler]) part.resetBackoff();
  }

  /** Stops sending, while offline or signed out. Local changes are still stored. */
  function pause() {
    isActive = false;
    cancelRetries();
  }

  /** Sends what is waiting, without regard to backoff, and pulls. */
  function resume() {
    isActive = true;
    cancelRetries();
    requestSend();
    requestPull();
  }

  /** Deletes all of the account's data from the device, unsynced drafts included. */
  async function wipe() {
    pause();
    sessions.discardAll();
    await storage.clear();
    await deleteDatabase();
  }

  /** For sign-out. Keeps everything unless the server is known to have all of it. */
  async function wipeIfSynced() {
    try {
      await load();
      await sessions.saveAll();
    } catch {
      return;
    }
    const writeCount = queue.getPendingWrites().length + queue.getSkippedCount();
    if (drafts.getSummaries().length + writeCount === 0) await wipe();
  }

  return {
    store,
    storage,
    database,
    queue,
    drafts,
    syncedTexts,
    localWorks,
    subscribeToLocalWorks: createLocalWorksSubscription({ localWorks, drafts, pusher, queue }),
    blankWork,
    works,
    publishing,
    load,
    pause,
    resume,
    wipe,
    wipeIfSynced,
    requestPull,
    pullNow: () => pullScheduler.runNow(PULL_TASK_KEY),
    openSession: (chapter: ChapterLocation) => load().then(() => sessions.openSession(chapter)),
    saveOpenSessions: sessions.saveAll,
  };
}
