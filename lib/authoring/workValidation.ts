import type { OwnWork } from '@/lib/api/schema.gen';
import { formatNumber } from '@/lib/format/numbers';
import { countCodePoints } from '@/lib/text/unicode';

const MAX_WORK_TITLE_LENGTH = 120;
export const MAX_WORK_SUMMARY_LENGTH = 2_000;

type WorkFields = Pick<OwnWork, 'title' | 'summary' | 'category' | 'language' | 'contentRating'>;
type WorkErrors = Partial<Record<keyof WorkFields, string>>;

function describeLimit(fieldName: string, maxLength: number) {
  return `Keep the ${fieldName} to ${formatNumber(maxLength)} characters.`;
}

export function getTitleLengthError(title: string) {
  const isTooLong = countCodePoints(title.trim()) > MAX_WORK_TITLE_LENGTH;
  return isTooLong ? describeLimit('title', MAX_WORK_TITLE_LENGTH) : undefined;
}

/** A draft may be incomplete; a work that is, or is about to be, published may not. */
export function validateWork(work: WorkFields, mustBeComplete: boolean): WorkErrors {
  const errors: WorkErrors = {};
  const titleError = getTitleLengthError(work.title);
  if (titleError) errors.title = titleError;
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
