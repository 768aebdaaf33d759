import type { WorkDetail } from '@/lib/api/schema.gen';
import { formatUpcomingTime } from '@/lib/format/dates';
import { formatNumber } from '@/lib/format/numbers';
import { formatReadingTime } from '@/lib/format/reading';
import { FINISHED_PCT } from '@/lib/reading/position';

import type { ChapterContext } from './chapterContext';

/** "3 of 14" */
export function formatChapterPosition({ chapterNumber, work }: ChapterContext): string {
  return `${formatNumber(chapterNumber)} of ${formatNumber(work.chapters.length)}`;
}

/** "7 min left" */
export function formatTimeLeft(wordCount: number, percent: number): string {
  if (percent >= FINISHED_PCT) return 'Finished';
  return `${formatReadingTime(wordCount * (1 - percent / FINISHED_PCT))} left`;
}

/** The text below the last published chapter. */
export function getEndingText({ completion, nextChapterAt, title, author }: WorkDetail) {
  if (nextChapterAt) {
    return {
      title: 'You’re up to date',
      message: `Next chapter: ${formatUpcomingTime(nextChapterAt)}`,
    };
  }
  if (completion === 'ongoing') {
    return {
      title: 'You’re up to date',
      message: `${author.displayName} is still writing this story.`,
    };
  }
  return { title: 'The end', message: `You finished ${title}.` };
}
