import { formatNumber } from './numbers';

const WORDS_PER_MINUTE = 240;
const MINUTES_PER_HOUR = 60;

/** Whole minutes needed to read `wordCount` words; at least 1. */
function getReadingMinutes(wordCount: number): number {
  return Math.max(1, Math.round(wordCount / WORDS_PER_MINUTE));
}

/** "11 min", "2 h", "2 h 40 min". */
export function formatReadingTime(wordCount: number): string {
  const totalMinutes = getReadingMinutes(wordCount);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} min`;
}

/** The title as typed, so a prologue stays a prologue. `chapterNumber` starts at 1. */
export function formatChapterTitle(title: string, chapterNumber: number): string {
  return title.trim() || `Chapter ${chapterNumber}`;
}
