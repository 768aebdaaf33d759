import type { LibraryEntry, LibraryView } from '@/lib/api/schema.gen';
import { matchesQuery } from '@/lib/matchesQuery';
import { FINISHED_PCT } from '@/lib/reading/position';
import { selectNewestProgress } from '@/lib/reading/progress';
import type { ReadingRecord } from '@/lib/reading/readingRecord';
import type { WriteOf } from '@/lib/sync/writes';

import { applySave, findUnlistedEntry } from './libraryWrites';

export type LibraryFilter = { view: LibraryView; query: string };

/** What this device knows and the server's list may not show yet. */
export type LocalLibraryState = {
  pendingWrites: readonly (WriteOf<'setSaved'> | WriteOf<'recordRead'>)[];
  readingByWork: Record<string, Pick<ReadingRecord, 'progress' | 'openedAt'> | undefined>;
};

function isLater(first: string, second: string): boolean {
  return Date.parse(first) > Date.parse(second);
}

/** Adds the works that were saved or first opened while their write is still queued. */
function addPendingEntries(
  serverEntries: readonly LibraryEntry[],
  view: LibraryView,
  { pendingWrites }: LocalLibraryState,
): LibraryEntry[] {
  const entries = [...serverEntries];
  for (const write of pendingWrites) {
    const entry = findUnlistedEntry(entries, write, view);
    if (entry) entries.unshift(entry);
  }
  return entries;
}

function applyLocalState(entry: LibraryEntry, local: LocalLibraryState): LibraryEntry {
  const merged = { ...local.pendingWrites.reduce(applySave, entry) };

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
  return addPendingEntries(serverEntries, filter.view, local)
    .map((entry) => applyLocalState(entry, local))
    .filter((entry) => matchesFilter(entry, filter))
    .sort((first, second) => Date.parse(second.lastOpenedAt) - Date.parse(first.lastOpenedAt));
}

/** The most recently opened entry that has been started and has text left to read. */
export function findContinueEntry(entries: readonly LibraryEntry[]): LibraryEntry | undefined {
  return entries.find(({ work, progress, progressChapter }) => {
    if (!work || !progress) return false;
    return progress.offsetPct < FINISHED_PCT || progressChapter?.number !== work.chapterCount;
  });
}
