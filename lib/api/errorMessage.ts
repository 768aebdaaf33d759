import { formatCount } from '@/lib/format/numbers';

import { ApiError, isUnreachableError, UserFacingError } from './errors';
import type { ErrorCode } from './schema.gen';

type MessageOverrides = Partial<Record<ErrorCode, string>>;

const DEFAULT_MESSAGE = 'Something went wrong. Please try again.';
const NETWORK_MESSAGE = 'Can’t reach Talewick. Check your connection.';
const TIMEOUT_MESSAGE = 'Talewick is taking too long to answer.';

const MESSAGES: Record<ErrorCode, string> = {
  validation_failed: 'Some of the details weren’t accepted. Check them and try again.',
  encoding_required: 'Choose the text encoding of this file.',
  unauthenticated: 'Your session has ended. Please sign in again.',
  invalid_credentials: 'We couldn’t sign you in. Please try again.',
  onboarding_required: 'Finish setting up your profile first.',
  under_minimum_age: 'You must be 16 or older to use Talewick.',
  age_restricted: 'Not available for your age.',
  subscription_required: 'This needs Talewick Pro.',
  rating_not_allowed: 'Read a chapter before you rate this story.',
  forbidden: 'Your account isn’t allowed to do this.',
  not_found: 'No longer available.',
  revision_conflict: 'This chapter changed on another device. Check it and try again.',
  handle_taken: 'That handle is taken. Try another.',
  invalid_transition: 'This has changed since you opened it, so that’s no longer possible.',
  claim_already_open: 'You already have an open report about this story.',
  receipt_in_use: 'This purchase belongs to another Talewick account.',
  payload_too_large: 'That’s too large to send.',
  unsupported_media_type: 'Talewick can’t open this kind of file.',
  rate_limited: 'Too many attempts. Please try again later.',
  service_unavailable: 'Talewick is unavailable right now. Please try again soon.',
  internal_error: DEFAULT_MESSAGE,
};

function formatRetryDelay(seconds: number): string {
  const minutes = Math.max(1, Math.ceil(seconds / 60));
  return minutes <= 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** Turns any error into user text. `overrides` rewords the codes that a screen can explain better. */
export function getErrorMessage(error: unknown, overrides: MessageOverrides = {}): string {
  if (error instanceof UserFacingError) return error.message;
  if (!(error instanceof ApiError)) return DEFAULT_MESSAGE;
  if (error.kind === 'network') return NETWORK_MESSAGE;
  if (error.kind === 'timeout') return TIMEOUT_MESSAGE;
  if (error.code === null) return DEFAULT_MESSAGE;

  const override = overrides[error.code];
  if (override) return override;
  if (error.code === 'rate_limited' && error.retryAfterSeconds !== null) {
    return `Too many attempts. Try again in ${formatRetryDelay(error.retryAfterSeconds)}.`;
  }
  // A newer server may send a code that this build does not know.
  return MESSAGES[error.code] ?? DEFAULT_MESSAGE;
}

/** The text of a mutation's error, or null for an unreachable server, which has its own toast. */
export function getRefusalMessage(error: unknown, overrides?: MessageOverrides): string | null {
  return error && !isUnreachableError(error) ? getErrorMessage(error, overrides) : null;
}
