import type { ChapterSummary, WorkDetail } from '@/lib/api/schema.gen';
import { formatChapterTitle } from '@/lib/format/reading';

/** A chapter together with its neighbours in the work. */
export type ChapterContext = {
  work: WorkDetail;
  chapter: ChapterSummary;
  /** 1-based among the published chapters. */
  chapterNumber: number;
  displayTitle: string;
  previousChapter: ChapterSummary | undefined;
  nextChapter: ChapterSummary | undefined;
};

/** The fields that name the chapter in a stored position. */
export function getChapterLabel({ chapter, chapterNumber }: ChapterContext) {
  return {
    chapterId: chapter.id,
    chapterIndex: chapter.index,
    chapterTitle: chapter.title,
    chapterNumber,
  };
}

/** Returns null when `chapterId` is not a published chapter of `work`. */
export function findChapterContext(work: WorkDetail, chapterId: string): ChapterContext | null {
  const index = work.chapters.findIndex(({ id }) => id === chapterId);
  const chapter = work.chapters[index];
  if (!chapter) return null;
  return {
    work,
    chapter,
    chapterNumber: index + 1,
    displayTitle: formatChapterTitle(chapter.title, index + 1),
    previousChapter: work.chapters[index - 1],
    nextChapter: work.chapters[index + 1],
  };
}
