import { FINISHED_PCT, type TextPosition } from './position';
import type { LocalProgress, ReadingProgress } from './progress';

type ChapterPosition = TextPosition & { chapterId: string };

/** What this device knows about the reading of one work. */
export type ReadingRecord = {
  progress: LocalProgress | null;
  /** False from a change of `progress` until the write queue holds it. */
  isQueued: boolean;
  openedAt: string;
  /** Newest first, so that a look at another chapter does not lose the position in this one. */
  recentPositions: ChapterPosition[];
  readChapterIds: string[];
};

export const MAX_RECENT_CHAPTER_COUNT = 30;

export function applyOpening(
  record: ReadingRecord | undefined,
  chapterId: string,
  openedAt: string,
): ReadingRecord {
  const otherIds = record?.readChapterIds.filter((id) => id !== chapterId) ?? [];
  // The server's read events hold the complete list; these cover the time until it is refetched.
  const readChapterIds = [chapterId, ...otherIds].slice(0, MAX_RECENT_CHAPTER_COUNT);
  return {
    progress: null,
    isQueued: true,
    recentPositions: [],
    ...record,
    openedAt,
    readChapterIds,
  };
}

/** Newest first, one per chapter. `latest` may have come from another device. */
function listPositions(record: ReadingRecord | undefined, latest: ReadingProgress | null) {
  const positions = [latest, record?.progress, ...(record?.recentPositions ?? [])];
  const positionsByChapter = new Map<string, ChapterPosition>();
  for (const position of positions) {
    if (!position || positionsByChapter.has(position.chapterId)) continue;
    const { chapterId, offsetPct, anchorText } = position;
    positionsByChapter.set(chapterId, { chapterId, offsetPct, anchorText });
  }
  return [...positionsByChapter.values()];
}

/** `previous` is the progress being replaced. */
export function applyProgress(
  record: ReadingRecord,
  progress: LocalProgress,
  previous: ReadingProgress | null,
): ReadingRecord {
  const recentPositions = listPositions(record, previous)
    .filter(({ chapterId }) => chapterId !== progress.chapterId)
    .slice(0, MAX_RECENT_CHAPTER_COUNT);
  return { ...record, progress, isQueued: false, recentPositions };
}

type OpeningRequest = {
  chapterId: string;
  isLastChapter: boolean;
  progress: ReadingProgress | null;
  record: ReadingRecord | undefined;
};

/** A finished chapter opens at its top, except the last: its end says whether more is coming. */
export function findOpeningPosition({
  chapterId,
  isLastChapter,
  progress,
  record,
}: OpeningRequest): TextPosition {
  const isSavedChapter = progress?.chapterId === chapterId;
  const saved = listPositions(record, progress).find(
    (position) => position.chapterId === chapterId,
  );
  const canResume = saved && (saved.offsetPct < FINISHED_PCT || (isSavedChapter && isLastChapter));
  return canResume
    ? { offsetPct: saved.offsetPct, anchorText: saved.anchorText }
    : { offsetPct: 0 };
}
