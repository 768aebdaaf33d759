import type { ReadingProgress } from '@/lib/reading/progress';

/** The chapter at which the Reader was entered, and the server's progress as it was cached then. */
export type ReaderEntry = { chapterId: string; serverProgress: ReadingProgress | null };
