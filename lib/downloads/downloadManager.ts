import type { ChapterSummary, WorkDetail } from '@/lib/api/schema.gen';
import { createKeyedMutex } from '@/lib/sync/keyedMutex';

import type { ChapterApi } from './chapterApi';
import type { ChapterStorage } from './chapterStorage';
import { addIds, createDownloadStore, removeIds } from './downloadState';
import { fetchChapterBatches } from './fetchChapterBatches';

export type DownloadManager = ReturnType<typeof createDownloadManager>;

const getIds = (chapters: { id: string }[]) => chapters.map(({ id }) => id);

/** Runs one operation at a time per work, so that a removal never races with a download's writes. */
export function createDownloadManager(storage: ChapterStorage, api: ChapterApi) {
  const store = createDownloadStore();
  const mutex = createKeyedMutex();
  const controllersByWork = new Map<string, AbortController>();

  async function loadDownloads() {
    store.setState({ downloads: await storage.listDownloads() });
  }

  async function loadWork(workId: string) {
    const chapters = await storage.listChapters(workId);
    const downloadedIds = new Set(getIds(chapters.filter(({ isDownloaded }) => isDownloaded)));
    store.setState((state) => ({
      downloadedIdsByWork: { ...state.downloadedIdsByWork, [workId]: downloadedIds },
    }));
  }

  const reloadState = (workId: string) => Promise.all([loadWork(workId), loadDownloads()]);

  /** Resolves without an error when `abortTransfers` interrupts `transfer`. */
  function runTransfer(workId: string, transfer: (signal: AbortSignal) => Promise<void>) {
    const controller = controllersByWork.get(workId) ?? new AbortController();
    controllersByWork.set(workId, controller);
    return mutex.runExclusive(workId, async () => {
      try {
        if (!controller.signal.aborted) await transfer(controller.signal);
      } catch (error) {
        if (!controller.signal.aborted) throw error;
      }
    });
  }

  function abortTransfers(workId: string) {
    controllersByWork.get(workId)?.abort();
    controllersByWork.delete(workId);
  }

  function changeAfterAbort(workId: string, change: () => Promise<void>) {
    abortTransfers(workId);
    return mutex.runExclusive(workId, async () => {
      await change();
      await reloadState(workId);
    });
  }

  async function markPendingDuring(
    workId: string,
    chapterIds: string[],
    download: () => Promise<void>,
  ) {
    store.setState((state) => ({
      pendingIdsByWork: addIds(state.pendingIdsByWork, workId, chapterIds),
    }));
    try {
      await download();
    } finally {
      store.setState((state) => ({
        pendingIdsByWork: removeIds(state.pendingIdsByWork, workId, chapterIds),
      }));
    }
  }

  /** Downloads `chapters`, and requests only those whose current text is not on the device. */
  async function transferChapters(
    work: WorkDetail,
    chapters: ChapterSummary[],
    signal: AbortSignal,
  ) {
    const storedById = new Map(
      (await storage.listChapters(work.id)).map((chapter) => [chapter.id, chapter]),
    );
    const isCurrent = ({ id, contentHash }: ChapterSummary) =>
      storedById.get(id)?.contentHash === contentHash;
    await storage.markDownloaded(
      getIds(chapters.filter(isCurrent)).filter((id) => !storedById.get(id)?.isDownloaded),
    );
    await reloadState(work.id);

    const chapterIds = getIds(chapters.filter((chapter) => !isCurrent(chapter)));
    if (chapterIds.length === 0) return;
    await markPendingDuring(work.id, chapterIds, () =>
      fetchChapterBatches({ api, work, chapterIds, signal }, async (batch) => {
        await storage.storeDownloads(batch);
        store.setState((state) => ({
          downloadedIdsByWork: addIds(state.downloadedIdsByWork, work.id, getIds(batch)),
        }));
      }).finally(loadDownloads),
    );
  }

  function startDownload(work: WorkDetail, chapters: ChapterSummary[], isWholeWork: boolean) {
    return markPendingDuring(work.id, getIds(chapters), () =>
      runTransfer(work.id, async (signal) => {
        await storage.storeWork(work);
        if (isWholeWork) await storage.setWholeWork(work.id, true);
        await transferChapters(work, chapters, signal);
      }),
    );
  }

  return {
    store,
    loadDownloads,
    loadWork,
    downloadWork: (work: WorkDetail) => startDownload(work, work.chapters, true),
    downloadChapter: (work: WorkDetail, chapterId: string) =>
      startDownload(
        work,
        work.chapters.filter(({ id }) => id === chapterId),
        false,
      ),

    /** Keeps the chapters that have arrived. */
    cancelDownload: (workId: string) =>
      changeAfterAbort(workId, () => storage.setWholeWork(workId, false)),

    /** Deletes all of the work's text, downloaded or cached. */
    removeWork: (workId: string) => changeAfterAbort(workId, () => storage.deleteWork(workId)),

    /** Also ends the automatic downloads, which would fetch the chapter again. */
    removeChapter: (workId: string, chapterId: string) =>
      changeAfterAbort(workId, async () => {
        await storage.setWholeWork(workId, false);
        await storage.deleteChapters([chapterId]);
      }),

    /**
     * Applies a fresh server response to a work with stored text: deletes unpublished chapters,
     * updates edited downloads and, for a whole-work download, fetches new chapters.
     */
    reconcileWork: (work: WorkDetail) =>
      runTransfer(work.id, async (signal) => {
        const storedChapters = await storage.listChapters(work.id);
        const isWholeWork = await storage.isWholeWork(work.id);
        if (storedChapters.length === 0 && !isWholeWork) return;

        await storage.storeWork(work);
        const publishedIds = new Set(getIds(work.chapters));
        await storage.deleteChapters(getIds(storedChapters).filter((id) => !publishedIds.has(id)));
        const downloadedIds = new Set(
          getIds(storedChapters.filter(({ isDownloaded }) => isDownloaded)),
        );
        const chapters = work.chapters.filter(({ id }) => isWholeWork || downloadedIds.has(id));
        await transferChapters(work, chapters, signal);
      }),

    abortAllTransfers: () => [...controllersByWork.keys()].forEach(abortTransfers),
  };
}
