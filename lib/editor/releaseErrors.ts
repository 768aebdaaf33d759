import { getErrorMessage } from '@/lib/api/errorMessage';
import { getFieldErrorCode } from '@/lib/api/errors';

export const PAST_TIME_MESSAGE = 'Choose a time in the future.';

const CAUSE_MESSAGES: Record<string, string> = {
  chapter_empty: 'A chapter needs some text before it can go out.',
  schedule_in_past: PAST_TIME_MESSAGE,
};

/** Returns user text for a failure to publish or schedule a chapter. */
export function getReleaseErrorMessage(error: unknown): string {
  return CAUSE_MESSAGES[getFieldErrorCode(error) ?? ''] ?? getErrorMessage(error);
}
