import { randomUUID } from 'node:crypto';

import type { Analytics } from '@/lib/api/schema.gen';

/** A report whose days run from 1 March 2020 and have `readCounts` reads. */
export function buildAnalytics(
  readCounts: number[],
  overrides: Partial<Analytics> = {},
): Analytics {
  return {
    days: readCounts.map((readCount, index) => ({ day: `2020-03-0${index + 1}`, readCount })),
    readCount: readCounts.reduce((sum, readCount) => sum + readCount, 0),
    previousReadCount: 0,
    saveCount: 0,
    ratingSum: 0,
    ratingCount: 0,
    ratingHistogram: Array.from({ length: 10 }, (_, index) => ({
      stars: (index + 1) / 2,
      ratingCount: 0,
    })),
    chapters: [],
    ...overrides,
  };
}

export function buildChapterReads(title: string, readCount: number) {
  return { chapterId: randomUUID(), title, readCount };
}
