import type { OwnChapterSummary, OwnWork } from '@/lib/api/schema.gen';

export type ChapterText = { title: string; body: string };

export type SyncStatus = 'synced' | 'saved_locally' | 'conflict';

export type ChapterLocation = { workId: string; chapterId: string };

/** Why a stored draft cannot sync. Only the ids of an `unreadable` draft are known. */
export type DraftProblem =
  'chapter_missing' | 'body_too_long' | 'title_too_long' | 'refused' | 'unreadable';

/** Text that the server has not acknowledged. A draft exists only for as long as it is dirty. */
export type Draft = DraftSummary & { body: string };

export type DraftSummary = {
  chapterId: string;
  workId: string;
  title: string;
  /** The server revision that this text was written on top of; 0 for a new chapter. */
  baseRevision: number;
  /** Identifies this exact text and baseRevision. */
  mutationId: string;
  /** Orders new chapters until the server has given them an index. */
  creationOrder: number;
  savedAt: string;
  wordCount: number;
  hasConflict: boolean;
  problem: DraftProblem | null;
};

export type LocalChapter = OwnChapterSummary & {
  workId: string;
  syncStatus: SyncStatus;
  problem: DraftProblem | null;
  /** The working copy has changed since the chapter was published. */
  isEdited: boolean;
  /** The working copy has changed since the chapter was scheduled. */
  isScheduleOutdated: boolean;
};

/** A work as the server last reported it, with this device's unsynced changes applied. */
export type LocalWork = OwnWork & { chapters: LocalChapter[]; syncStatus: SyncStatus };
