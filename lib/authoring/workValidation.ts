import type { OwnWork } from '@/lib/api/schema.gen';
import { formatNumber } from '@/lib/format/numbers';
import { countCodePoints } from '@/lib/text/unicode';

export const MAX_WORK_TITLE_LENGTH = 120;
export const MAX_WORK_SUMMARY_LENGTH = 2_000;

type WorkFields = Pick<OwnWork, 'title' | 'summary' | 'category' | 'language' | 'contentRating'>;
export type WorkErrors = Partial<Record<keyof WorkFields, string>>;

function describeLimit(fieldName: string, maxLength: number) {
  return `Keep the ${fieldName} to ${formatNumber(maxLength)} characters.`;
}

/** A draft may be incomplete; a work that is, or is about to be, published may not. */
export function validateWork(work: WorkFields, mustBeComplete: boolean): WorkErrors {
  const errors: WorkErrors = {};
  if (countCodePoints(work.title.trim()) > MAX_WORK_TITLE_LENGTH) {
    errors.title = describeLimit('title', MAX_WORK_TITLE_LENGTH);
  }
  if (countCodePoints(work.summary.trim()) > MAX_WORK_SUMMARY_LENGTH) {
    errors.summary = describeLimit('summary', MAX_WORK_SUMMARY_LENGTH);
  }
  if (!mustBeComplete) return errors;

  if (work.title.trim() === '') errors.title = 'Give your work a title.';
  if (!work.category) errors.category = 'Choose a category.';
  if (!work.language) errors.language = 'Choose a language.';
  if (!work.contentRating) errors.contentRating = 'Choose a content rating.';
  return errors;
}
