import type { LocalChapter, LocalWork } from '@/lib/sync/types';

/** Returns why the chapter cannot be released, or null when it can. */
export function getReleaseBlocker(chapter: LocalChapter): string | null {
  if (chapter.syncStatus === 'conflict') return 'Resolve its conflict first';
  if (chapter.problem) return 'Can’t sync; open it to see why';
  return chapter.wordCount === 0 ? 'No text yet' : null;
}

/**
 * A complete work releases every chapter with text, and an ongoing one its first. Chapters that
 * are already published go live with the work and are not offered again.
 */
export function getPreselectedChapterIds({ chapters, completion }: LocalWork): string[] {
  const releasableIds = chapters
    .filter((chapter) => !chapter.published && !getReleaseBlocker(chapter))
    .map(({ id }) => id);
  if (completion === 'complete') return releasableIds;
  return chapters.some(({ published }) => published) ? [] : releasableIds.slice(0, 1);
}
