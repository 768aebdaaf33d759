import type { LibraryEntry, LibraryView, WorkDetail } from '@/lib/api/schema.gen';
import { matchesQuery } from '@/lib/matchesQuery';
import { selectNewestProgress } from '@/lib/reading/progress';
import type { ReadingRecord } from '@/lib/reading/readingRecord';
import type { WriteOf } from '@/lib/sync/writes';

export type LibraryFilter = { view: LibraryView; query: string };

/** What this device knows and the server's list may not show yet. */
export type LocalLibraryState = {
  pendingWrites: readonly (WriteOf<'setSaved'> | WriteOf<'recordRead'>)[];
  readingByWork: Record<string, Pick<ReadingRecord, 'progress' | 'openedAt'> | undefined>;
  getCachedWork: (workId: string) => WorkDetail | undefined;
};

// Later than every real timestamp.
const LATEST_TIMESTAMP = '9999-12-31T00:00:00Z';

function isLater(first: string, second: string): boolean {
  return Date.parse(first) > Date.parse(second);
}

function createEntry(work: WorkDetail, lastOpenedAt: string): LibraryEntry {
  const { progress, isSaved } = work.viewer;
  const chapterIndex = work.chapters.findIndex(({ id }) => id === progress?.chapterId);
  const chapter = work.chapters[chapterIndex];
  return {
    workId: work.id,
    availability: 'available',
    work,
    isSaved,
    lastOpenedAt,
    newChapterCount: 0,
    progress,
    progressChapter: chapter ? { title: chapter.title, number: chapterIndex + 1 } : null,
  };
}

/** Entries for works that were saved or first opened while their write is still queued. */
function createPendingEntries(
  listedEntries: readonly LibraryEntry[],
  view: LibraryView,
  { pendingWrites, getCachedWork }: LocalLibraryState,
): LibraryEntry[] {
  const listedIds = new Set(listedEntries.map(({ workId }) => workId));
  const entriesByWork = new Map<string, LibraryEntry>();
  for (const write of pendingWrites) {
    const addsToView = write.kind === (view === 'recent' ? 'recordRead' : 'setSaved');
    const work = addsToView && !listedIds.has(write.workId) && getCachedWork(write.workId);
    if (!work) continue;
    // The server will stamp a save with the time that it arrives.
    const lastOpenedAt = write.kind === 'recordRead' ? write.readAt : LATEST_TIMESTAMP;
    entriesByWork.set(work.id, createEntry(work, lastOpenedAt));
  }
  return [...entriesByWork.values()].reverse();
}

function applyLocalState(entry: LibraryEntry, local: LocalLibraryState): LibraryEntry {
  const merged = { ...entry };
  for (const write of local.pendingWrites) {
    if (write.kind === 'setSaved' && write.workId === entry.workId) merged.isSaved = write.isSaved;
  }

  const record = local.readingByWork[entry.workId];
  if (!record || !entry.work) return merged;

  const { openedAt, progress } = record;
  if (isLater(openedAt, entry.lastOpenedAt)) merged.lastOpenedAt = openedAt;
  if (isLater(openedAt, entry.work.lastChapterPublishedAt)) merged.newChapterCount = 0;
  if (progress && selectNewestProgress(progress, entry.progress) === progress) {
    merged.progress = { ...progress, anchorText: progress.anchorText ?? '' };
    merged.progressChapter = { title: progress.chapterTitle, number: progress.chapterNumber };
  }
  return merged;
}

function matchesFilter(entry: LibraryEntry, { view, query }: LibraryFilter): boolean {
  if (view !== 'recent' && !entry.isSaved) return false;
  if (view === 'new_chapters' && entry.newChapterCount === 0) return false;
  if (query.trim() === '') return true;
  return (
    entry.work !== null && matchesQuery([entry.work.title, entry.work.author.displayName], query)
  );
}

/** The rows to show: the server's entries with `local` applied, filtered, last opened first. */
export function buildLibraryEntries(
  serverEntries: readonly LibraryEntry[],
  filter: LibraryFilter,
  local: LocalLibraryState,
): LibraryEntry[] {
  return [...createPendingEntries(serverEntries, filter.view, local), ...serverEntries]
    .map((entry) => applyLocalState(entry, local))
    .filter((entry) => matchesFilter(entry, filter))
    .sort((first, second) => Date.parse(second.lastOpenedAt) - Date.parse(first.lastOpenedAt));
}

/** The most recently opened entry that has been started and has text left to read. */
export function findContinueEntry(entries: readonly LibraryEntry[]): LibraryEntry | undefined {
  return entries.find(({ work, progress, progressChapter }) => {
    if (!work || !progress) return false;
    return progress.offsetPct < 100 || progressChapter?.number !== work.chapterCount;
  });
}
