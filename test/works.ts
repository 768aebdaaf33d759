import { randomUUID } from 'node:crypto';

import type { WorkDetail, WorkSummary } from '@/lib/api/schema.gen';

export function buildWorkSummary(overrides: Partial<WorkSummary> = {}): WorkSummary {
  return {
    id: randomUUID(),
    title: 'The Salt Cartographer',
    summary: 'Every map Ysolde draws is wrong by morning.',
    author: { id: randomUUID(), handle: 'marsh_light', displayName: 'Marsh Light' },
    category: 'fantasy',
    language: 'en',
    contentRating: 'general',
    warnings: [],
    coverKey: null,
    completion: 'ongoing',
    ratingSum: 0,
    ratingCount: 0,
    saveCount: 0,
    chapterCount: 0,
    wordCount: 0,
    firstPublishedAt: '2026-11-02T12:00:00Z',
    lastChapterPublishedAt: '2026-11-02T12:00:00Z',
    ...overrides,
  };
}

/** A work that the viewer has never opened. It has no chapters unless `overrides` lists them. */
export function buildWorkDetail(overrides: Partial<WorkDetail> = {}): WorkDetail {
  return {
    ...buildWorkSummary(),
    chapters: [],
    nextChapterAt: null,
    viewer: {
      isAuthor: false,
      isSaved: false,
      stars: null,
      progress: null,
      readChapterIds: [],
      canRate: false,
    },
    ...overrides,
  };
}
