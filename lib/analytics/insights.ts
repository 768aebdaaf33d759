import type { Analytics, ChapterReads } from '@/lib/api/schema.gen';

/** The change from the previous period in whole percent, or null when that period had no reads. */
export function getReadChangePercent({
  readCount,
  previousReadCount,
}: Pick<Analytics, 'readCount' | 'previousReadCount'>): number | null {
  if (previousReadCount === 0) return null;
  return Math.round(((readCount - previousReadCount) / previousReadCount) * 100);
}

/** The index of the chapter after which the most reads are lost, or null when reads never fall. */
export function findLargestDropIndex(chapters: Pick<ChapterReads, 'readCount'>[]): number | null {
  const drops = chapters.map(
    ({ readCount }, index) => readCount - (chapters[index + 1]?.readCount ?? readCount),
  );
  const largestDrop = Math.max(0, ...drops);
  return largestDrop > 0 ? drops.indexOf(largestDrop) : null;
}
