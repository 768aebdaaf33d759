import type { OwnWorkDetail } from '@/lib/api/schema.gen';
import { isNotFound } from '@/lib/sync/failures';
import type { SyncContext } from '@/lib/sync/syncContext';
import { toSyncedText } from '@/lib/sync/syncedTextStore';

// Up to this many changed chapters are fetched one by one; more are fetched in pages.
const MAX_SINGLE_FETCH_COUNT = 10;

export type WorkPuller = ReturnType<typeof createWorkPuller>;

/** Copies the author's works and their text from the server. It never touches a draft. */
export function createWorkPuller(context: SyncContext) {
  const { api, drafts, syncedTexts, syncedWorks, workMutex } = context;

  /** Also drops the text of chapters that are gone. The caller holds the work's mutex. */
  async function storeWork(workId: string, work: OwnWorkDetail | null) {
    const keptIds = new Set(work?.chapters.map(({ id }) => id));
    const removedIds = (syncedWorks.getWork(workId)?.chapters ?? [])
      .map(({ id }) => id)
      .filter((id) => !keptIds.has(id) && !drafts.getSummary(id));
    await syncedWorks.replaceWork(workId, work);
    await syncedTexts.removeTexts(removedIds);
  }

  /** Resolves with null for a work that is in the trash or purged. */
  function fetchWork(workId: string) {
    return api.getWork(workId).catch((error: unknown) => {
      if (isNotFound(error)) return null;
      throw error;
    });
  }

  /** Sends a request that answers with the whole work, and stores the answer. */
  function storeWorkFrom(workId: string, sendRequest: () => Promise<OwnWorkDetail | null>) {
    return workMutex.runExclusive(workId, async () => storeWork(workId, await sendRequest()));
  }

  /** A push succeeds in a trashed chapter too, so only the next fetch shows where it went. */
  function reportPushesToTrash(workId: string, work: OwnWorkDetail | null) {
    const keptIds = new Set(work?.chapters.map(({ id }) => id));
    for (const { id } of syncedWorks.getWork(workId)?.chapters ?? []) {
      if (context.pushedChapterIds.delete(id) && !keptIds.has(id)) context.onSavedToTrash();
    }
  }

  function refreshWork(workId: string) {
    return storeWorkFrom(workId, async () => {
      const work = await fetchWork(workId);
      reportPushesToTrash(workId, work);
      return work;
    });
  }

  async function pullChapterText(chapterId: string) {
    await syncedTexts.writeTexts([toSyncedText(await api.getChapter(chapterId))]);
  }

  async function pullStaleTexts(workId: string) {
    const staleChapters = (syncedWorks.getWork(workId)?.chapters ?? []).filter(
      ({ id, revision }) => revision > syncedTexts.getRevision(id),
    );
    if (staleChapters.length <= MAX_SINGLE_FETCH_COUNT) {
      for (const { id } of staleChapters) await pullChapterText(id);
      return;
    }
    let page: string | undefined;
    do {
      const { items, nextPage } = await api.listChapters(workId, page);
      await syncedTexts.writeTexts(items.map(toSyncedText));
      page = nextPage ?? undefined;
    } while (page);
  }

  async function listChangeTokens() {
    const changeTokensById = new Map<string, string>();
    let page: string | undefined;
    do {
      const { items, nextPage } = await api.listWorks(page);
      for (const { id, changeToken } of items) changeTokensById.set(id, changeToken);
      page = nextPage ?? undefined;
    } while (page);
    return changeTokensById;
  }

  /** A work absent from the list is fetched too, since it may have been created meanwhile. */
  async function pullWorks() {
    const changeTokensById = await listChangeTokens();
    for (const workId of new Set([...changeTokensById.keys(), ...syncedWorks.getWorkIds()])) {
      const storedToken = syncedWorks.getWork(workId)?.changeToken;
      if (storedToken !== changeTokensById.get(workId)) await refreshWork(workId);
    }
  }

  async function pullTexts() {
    for (const workId of syncedWorks.getWorkIds()) await pullStaleTexts(workId);
  }

  return {
    storeWorkFrom,
    fetchWork,
    pullChapterText,
    pullWorks,
    pullTexts,
  };
}
