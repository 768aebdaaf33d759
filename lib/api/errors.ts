import type { ErrorCode, Problem } from './schema.gen';

type ApiErrorKind = 'network' | 'timeout' | 'response';

type ApiErrorDetails = {
  status?: number;
  problem?: Problem | null;
  retryAfterSeconds?: number | null;
  cause?: unknown;
};

/** A failed request: either no response arrived (`network`, `timeout`) or its status was not 2xx. */
export class ApiError extends Error {
  readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  /** The HTTP status, or 0 without a response. */
  readonly status: number;
  /** Null when the body is not a problem document, as with a proxy's error page. */
  readonly problem: Problem | null;
  readonly code: ErrorCode | null;
  readonly retryAfterSeconds: number | null;

  constructor(kind: ApiErrorKind, message: string, details: ApiErrorDetails = {}) {
    super(message, { cause: details.cause });
    this.kind = kind;
    this.status = details.status ?? 0;
    this.problem = details.problem ?? null;
    this.code = this.problem?.code ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}

/** An error whose message is written for users, and is shown unchanged. */
export class UserFacingError extends Error {}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && error.code !== null && codes.includes(error.code);
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof ApiError && error.kind !== 'response';
}

/** Reports whether the same request may succeed later. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  return error.kind !== 'response' || error.status === 429 || error.status >= 500;
}

/** Returns the server's stable cause of a validation error, such as which limit a file passed. */
export function getFieldErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.problem?.fieldErrors?.[0]?.code : undefined;
}
