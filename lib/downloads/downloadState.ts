import { createStore } from 'zustand/vanilla';

import type { DownloadedWork } from './chapterStorage';

type IdsByWork = Record<string, ReadonlySet<string> | undefined>;

type DownloadState = {
  /** Null until first loaded. */
  downloads: DownloadedWork[] | null;
  /** Loaded for a work when a screen or a download first needs it. */
  downloadedIdsByWork: IdsByWork;
  pendingIdsByWork: IdsByWork;
};

export function createDownloadStore() {
  return createStore<DownloadState>(() => ({
    downloads: null,
    downloadedIdsByWork: {},
    pendingIdsByWork: {},
  }));
}

export function addIds(idsByWork: IdsByWork, workId: string, chapterIds: string[]): IdsByWork {
  return { ...idsByWork, [workId]: new Set([...(idsByWork[workId] ?? []), ...chapterIds]) };
}

export function removeIds(idsByWork: IdsByWork, workId: string, chapterIds: string[]): IdsByWork {
  const remainingIds = new Set(idsByWork[workId]);
  chapterIds.forEach((chapterId) => remainingIds.delete(chapterId));
  return { ...idsByWork, [workId]: remainingIds };
}
