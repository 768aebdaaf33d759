import type { TextPosition } from './position';

export type ReadingProgress = TextPosition & {
  chapterId: string;
  /** The chapter's sort index, which locates its neighbours after it is unpublished or deleted. */
  chapterIndex: number;
  updatedAt: string;
  /** Set if the position comes from entering the Reader: the time of the last known move. */
  movedAt?: string;
};

/** Carries the chapter's label, so the Library can show it without the chapter list. */
export type LocalProgress = ReadingProgress & { chapterTitle: string; chapterNumber: number };

type Timestamped = Pick<ReadingProgress, 'updatedAt' | 'movedAt'>;

/** Returns the time of the reader's last move, or the epoch for a work without progress. */
export function getMoveTimestamp(progress: Timestamped | null): string {
  return progress ? (progress.movedAt ?? progress.updatedAt) : new Date(0).toISOString();
}

/**
 * The newest move wins, and then the newest `updatedAt`. A tie is this device's own write,
 * returned by the server.
 */
export function selectNewestProgress<Local extends Timestamped, Server extends Timestamped>(
  local: Local | null | undefined,
  server: Server | null | undefined,
): Local | Server | null {
  if (!local || !server) return local ?? server ?? null;
  const moveDifference = Date.parse(getMoveTimestamp(server)) - Date.parse(getMoveTimestamp(local));
  const updateDifference = Date.parse(server.updatedAt) - Date.parse(local.updatedAt);
  return (moveDifference || updateDifference) > 0 ? server : local;
}

/** Returns the current time, or a time after `previous` when this device's clock is behind it. */
export function createProgressTimestamp(previous: Timestamped | null): string {
  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}
