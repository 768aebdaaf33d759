import type { LibraryEntry } from '@/lib/api/schema.gen';
import { formatPercent } from '@/lib/format/numbers';
import { formatChapterTitle } from '@/lib/format/reading';

/** The last-read chapter's title and, once the work is started, the percent of that chapter. */
export function describeProgress({ progress, progressChapter }: LibraryEntry): {
  chapter: string;
  percent?: string;
} {
  if (!progress) return { chapter: 'Not started' };
  // The chapter that held the position has been unpublished or deleted.
  if (!progressChapter) return { chapter: 'In progress' };
  return {
    chapter: formatChapterTitle(progressChapter.title, progressChapter.number),
    percent: formatPercent(progress.offsetPct),
  };
}

/** What a screen reader says for an entry. */
export function describeEntry(entry: LibraryEntry, isDownloaded = false): string {
  const { chapter, percent } = describeProgress(entry);
  return [
    entry.work?.title,
    entry.work && `by ${entry.work.author.displayName}`,
    chapter,
    percent,
    entry.newChapterCount > 0 && `${entry.newChapterCount} new`,
    isDownloaded && 'downloaded',
  ]
    .filter(Boolean)
    .join(', ');
}
