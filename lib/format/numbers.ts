const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_MEGABYTE = 1_000_000;

const numberFormat = new Intl.NumberFormat('en-US');

/** "2,085". */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 chapter", "3 chapters". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export type RatingTotals = { ratingSum: number; ratingCount: number };

/** The average to one decimal, or "No ratings". */
export function formatAverageRating({ ratingSum, ratingCount }: RatingTotals): string {
  if (ratingCount === 0) return 'No ratings';
  // toFixed alone rounds 4.35 down, because the nearest double is below it.
  return (Math.round((ratingSum * 10) / ratingCount) / 10).toFixed(1);
}

/** "40%". Shows 100% only for a value that has reached 100. */
export function formatPercent(percent: number): string {
  return `${percent < 100 ? Math.min(Math.round(percent), 99) : Math.round(percent)}%`;
}

/** "320 KB", "2.4 MB". */
export function formatByteSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  if (kilobytes < 1_000) return `${kilobytes} KB`;
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}
