import type {
  ChapterSummary,
  LibraryEntry,
  ReadingProgress,
  WorkDetail,
  WorkViewerState,
} from '@/lib/api/schema.gen';

import { buildWorkDetail } from './works';

const PUBLISHED_AT = '2025-11-02T12:00:00Z';

/** Chapter `chapterNumber` has the id `chapter-<chapterNumber>`. */
export function buildChapterSummary(
  chapterNumber: number,
  overrides: Partial<ChapterSummary> = {},
): ChapterSummary {
  return {
    id: `chapter-${chapterNumber}`,
    index: chapterNumber - 1,
    title: `Tide ${chapterNumber}`,
    wordCount: 2400,
    publishedAt: PUBLISHED_AT,
    contentHash: `hash-${chapterNumber}`,
    ...overrides,
  };
}

export function buildProgress(chapterNumber: number, offsetPct: number): ReadingProgress {
  const { id, index } = buildChapterSummary(chapterNumber);
  return { chapterId: id, chapterIndex: index, offsetPct, anchorText: '', updatedAt: PUBLISHED_AT };
}

export type SampleWorkOverrides = Partial<Omit<WorkDetail, 'viewer'>> & {
  viewer?: Partial<WorkViewerState>;
};

/** The work `work-1`, with three chapters of ten minutes each. */
export function buildSampleWork({ viewer, ...overrides }: SampleWorkOverrides = {}): WorkDetail {
  const work = buildWorkDetail({
    id: 'work-1',
    chapters: [1, 2, 3].map((chapterNumber) => buildChapterSummary(chapterNumber)),
    chapterCount: 3,
    wordCount: 7200,
    lastChapterPublishedAt: PUBLISHED_AT,
    ...overrides,
  });
  return { ...work, viewer: { ...work.viewer, ...viewer } };
}

export function buildLibraryEntry(overrides: Partial<LibraryEntry> = {}): LibraryEntry {
  const { work = buildSampleWork() } = overrides;
  return {
    workId: work?.id ?? 'unavailable-work',
    availability: work ? 'available' : 'unavailable',
    work,
    isSaved: true,
    lastOpenedAt: PUBLISHED_AT,
    newChapterCount: 0,
    progress: null,
    progressChapter: null,
    ...overrides,
  };
}
