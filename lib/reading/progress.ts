import type { TextPosition } from './position';

export type ReadingProgress = TextPosition & {
  chapterId: string;
  /** The chapter's sort index, which locates its neighbours after it is unpublished or deleted. */
  chapterIndex: number;
  updatedAt: string;
};

/** Carries the chapter's label, so the Library can show it without the chapter list. */
export type LocalProgress = ReadingProgress & { chapterTitle: string; chapterNumber: number };

type Timestamped = { updatedAt: string };

/** The newest `updatedAt` wins. A tie is this device's own write, returned by the server. */
export function selectNewestProgress<Local extends Timestamped, Server extends Timestamped>(
  local: Local | null | undefined,
  server: Server | null | undefined,
): Local | Server | null {
  if (!local || !server) return local ?? server ?? null;
  return Date.parse(server.updatedAt) > Date.parse(local.updatedAt) ? server : local;
}

/** Returns `time`, or the first millisecond after `previous` when that is later. */
export function createProgressTimestamp(previous: Timestamped | null, time = Date.now()): string {
  const earliestTime = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(time, earliestTime)).toISOString();
}
