import { ApiError, hasErrorCode, isTransientError } from '@/lib/api/errors';

/** The server will answer the same request the same way again. After a 401 it may not. */
export function isRefusal(error: unknown): error is ApiError {
  // Without a problem code the answer came from something in between, such as a captive portal.
  const isServerAnswer = error instanceof ApiError && error.code !== null;
  return isServerAnswer && !isTransientError(error) && error.status !== 401;
}

export function isServerError(error: unknown) {
  return error instanceof ApiError && error.status >= 500;
}

export function isNotFound(error: unknown) {
  return hasErrorCode(error, 'not_found');
}

export function getConflictingChapter(error: unknown) {
  return hasErrorCode(error, 'revision_conflict') ? error.problem?.chapter : undefined;
}

export function getRetryAfterMs(error: unknown) {
  return error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
}
