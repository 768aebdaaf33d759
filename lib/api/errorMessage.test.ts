import { getErrorMessage } from './errorMessage';
import { ApiError, UserFacingError } from './errors';
import type { ErrorCode } from './schema.gen';

function createResponseError(code: string, retryAfterSeconds?: number) {
  const problem = {
    title: 'Problem',
    status: 400,
    code: code as ErrorCode,
    detail: 'pq: syntax error',
  };
  return new ApiError('response', 'GET /me returned status 400', { problem, retryAfterSeconds });
}

it.each([
  [
    'a network error',
    new ApiError('network', 'failed'),
    'Can’t reach Talewick. Check your connection.',
  ],
  ['a timeout', new ApiError('timeout', 'failed'), 'Talewick is taking too long to answer.'],
  ['a known code', createResponseError('age_restricted'), 'Not available for your age.'],
  [
    'an unknown code',
    createResponseError('added_later'),
    'Something went wrong. Please try again.',
  ],
  [
    'a short rate limit',
    createResponseError('rate_limited', 20),
    'Too many attempts. Try again in 1 minute.',
  ],
  [
    'a long rate limit',
    createResponseError('rate_limited', 7_300),
    'Too many attempts. Try again in 3 hours.',
  ],
  [
    'a programming error',
    new TypeError('x is undefined'),
    'Something went wrong. Please try again.',
  ],
  ['a user-facing error', new UserFacingError('Resolve the conflict.'), 'Resolve the conflict.'],
])('describes %s', (_name, error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

it('prefers the caller’s text for a code', () => {
  expect(getErrorMessage(createResponseError('not_found'), { not_found: 'No such author.' })).toBe(
    'No such author.',
  );
});
