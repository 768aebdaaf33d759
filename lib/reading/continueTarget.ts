import { FINISHED_PCT } from './position';
import type { ReadingProgress } from './progress';

type OrderedChapter = { id: string; index: number };
type SavedChapter = Pick<ReadingProgress, 'chapterId' | 'chapterIndex' | 'offsetPct'>;

/** Prefers the following chapter at equal distance, so the reader does not repeat one. */
function findNearestChapter<Chapter extends OrderedChapter>(chapters: Chapter[], index: number) {
  const following = chapters.find((chapter) => chapter.index >= index);
  const preceding = chapters.findLast((chapter) => chapter.index < index);
  if (!following || !preceding) return following ?? preceding ?? null;
  return index - preceding.index < following.index - index ? preceding : following;
}

/** Returns the chapter that Read or Continue opens. `chapters` are the published ones, in order. */
export function findContinueChapter<Chapter extends OrderedChapter>(
  chapters: Chapter[],
  progress: SavedChapter | null,
): Chapter | null {
  if (!progress) return chapters[0] ?? null;
  const savedIndex = chapters.findIndex(({ id }) => id === progress.chapterId);
  const savedChapter = chapters[savedIndex];
  if (!savedChapter) return findNearestChapter(chapters, progress.chapterIndex);
  if (progress.offsetPct < FINISHED_PCT) return savedChapter;
  return chapters[savedIndex + 1] ?? savedChapter;
}

/** Returns the furthest chapter read if it lies after `continueChapter`, as it does after a look back. */
export function findFurthestChapter<Chapter extends OrderedChapter>(
  chapters: Chapter[],
  readChapterIds: ReadonlySet<string>,
  continueChapter: Chapter | null,
): Chapter | null {
  const furthest = chapters.findLast(({ id }) => readChapterIds.has(id));
  return furthest && continueChapter && furthest.index > continueChapter.index ? furthest : null;
}
