import type { LibraryEntry, LibraryView, WorkDetail } from '@/lib/api/schema.gen';
import type { Write, WriteOf } from '@/lib/sync/writes';

/** The entry that the server would list for `work`, had it been saved or opened just now. */
export function createLibraryEntry(work: WorkDetail): LibraryEntry {
  const { chapters, nextChapterAt, viewer, ...summary } = work;
  const chapterIndex = chapters.findIndex(({ id }) => id === viewer.progress?.chapterId);
  const chapter = chapters[chapterIndex];
  return {
    workId: work.id,
    availability: 'available',
    work: summary,
    isSaved: viewer.isSaved,
    lastOpenedAt: new Date().toISOString(),
    newChapterCount: 0,
    progress: viewer.progress,
    progressChapter: chapter ? { title: chapter.title, number: chapterIndex + 1 } : null,
  };
}

export function createSaveWrite(entry: LibraryEntry): WriteOf<'setSaved'> {
  return { kind: 'setSaved', workId: entry.workId, isSaved: true, entry };
}

export function createRemovalWrite(workId: string): WriteOf<'setSaved'> {
  return { kind: 'setSaved', workId, isSaved: false };
}

export function createReadWrite(work: WorkDetail, chapterId: string): WriteOf<'recordRead'> {
  const entry = createLibraryEntry(work);
  return { kind: 'recordRead', workId: work.id, chapterId, readAt: entry.lastOpenedAt, entry };
}

function getAddedEntry(write: Write, view: LibraryView): LibraryEntry | null {
  if (view === 'recent') return write.kind === 'recordRead' ? write.entry : null;
  return write.kind === 'setSaved' && write.isSaved ? write.entry : null;
}

/** Returns the entry that `write` adds to `view`, unless `listedEntries` has its work already. */
export function findUnlistedEntry(
  listedEntries: readonly LibraryEntry[],
  write: Write,
  view: LibraryView,
): LibraryEntry | null {
  const entry = getAddedEntry(write, view);
  return entry && listedEntries.some(({ workId }) => workId === entry.workId) ? null : entry;
}

export function applySave(entry: LibraryEntry, write: Write): LibraryEntry {
  if (write.kind !== 'setSaved' || write.workId !== entry.workId) return entry;
  return { ...entry, isSaved: write.isSaved };
}
