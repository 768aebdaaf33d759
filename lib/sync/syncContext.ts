import type { Database } from '@/lib/storage/database';
import type { DraftStore } from '@/lib/sync/draftStore';
import type { KeyedMutex } from '@/lib/sync/keyedMutex';
import type { SyncApi } from '@/lib/sync/syncApi';
import type { SyncedTextStore } from '@/lib/sync/syncedTextStore';
import type { SyncedWorkStore } from '@/lib/sync/syncedWorkStore';

/** What the parts of one account's sync engine share. */
export type SyncContext = {
  api: SyncApi;
  database: Database;
  drafts: DraftStore;
  syncedWorks: SyncedWorkStore;
  syncedTexts: SyncedTextStore;
  /** Held from a request about a work until its response is stored, so they apply in order. */
  workMutex: KeyedMutex;
  /** Held while a draft is read and rewritten; never across a request. Taken after workMutex. */
  chapterMutex: KeyedMutex;
  /** Chapters pushed since their work was last fetched, which may have been in the trash. */
  pushedChapterIds: Set<string>;
  canSend(): boolean;
  onSavedToTrash(): void;
};
