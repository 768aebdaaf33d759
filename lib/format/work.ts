import type { WorkSummary } from '@/lib/api/schema.gen';
import { COMPLETION_LABELS } from '@/lib/labels/work';

import { formatAverageRating } from './numbers';

/** What a screen reader says for a work's card or row. */
export function describeWork(work: WorkSummary): string {
  const average = formatAverageRating(work);
  const rating = work.ratingCount > 0 ? `rated ${average} out of 5` : average;
  const completion = COMPLETION_LABELS[work.completion];
  return `${work.title}, by ${work.author.displayName}, ${rating}, ${completion}`;
}
