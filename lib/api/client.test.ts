import { createFakeApi, createProblem, FAKE_API_URL } from '@/test/fakeApi';

import { createApiClient, DEFAULT_TIMEOUT_MS, LONG_TIMEOUT_MS } from './client';
import { ApiError } from './errors';

function createUnresponsiveClient() {
  return createApiClient({
    baseUrl: FAKE_API_URL,
    fetch: (request) =>
      new Promise((_resolve, reject) => {
        request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  });
}

afterEach(() => jest.useRealTimers());

it('sends the current token as a bearer header', async () => {
  const fetch = jest.fn(async (_request: Request) => new Response(null, { status: 204 }));
  const api = createApiClient({ baseUrl: FAKE_API_URL, getToken: () => 'abc', fetch });

  await api.delete('/auth/session');

  expect(fetch.mock.calls[0]?.[0].headers.get('Authorization')).toBe('Bearer abc');
});

it('rejects with the status and code of a problem', async () => {
  const api = createFakeApi();
  api.on('get', '/me', () => {
    throw createProblem('onboarding_required');
  });

  const request = api.client.get('/me');

  await expect(request).rejects.toMatchObject({
    kind: 'response',
    status: 403,
    code: 'onboarding_required',
  });
});

it('reads Retry-After from an error page that is not a problem', async () => {
  const api = createFakeApi();
  api.on(
    'get',
    '/me',
    () => new Response('<h1>Busy</h1>', { status: 503, headers: { 'Retry-After': '7' } }),
  );

  const request = api.client.get('/me');

  await expect(request).rejects.toMatchObject({ status: 503, code: null, retryAfterSeconds: 7 });
});

it('reports an unreachable server as a network error', async () => {
  const api = createFakeApi();
  api.setReachable(false);

  await expect(api.client.get('/me')).rejects.toMatchObject({ kind: 'network' });
});

it.each([
  [undefined, DEFAULT_TIMEOUT_MS],
  [LONG_TIMEOUT_MS, LONG_TIMEOUT_MS],
])('with timeoutMs %s, times out after %i ms', async (timeoutMs, expectedDelayMs) => {
  jest.useFakeTimers();
  const onError = jest.fn();
  createUnresponsiveClient().get('/me', { timeoutMs }).catch(onError);

  await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

it('does not report the caller’s own abort as an ApiError', async () => {
  jest.useFakeTimers();
  const controller = new AbortController();
  const request = createUnresponsiveClient().get('/me', { signal: controller.signal });
  await jest.advanceTimersByTimeAsync(1);

  controller.abort();

  await expect(request).rejects.not.toBeInstanceOf(ApiError);
});

it.each([
  ['unauthenticated', 1],
  ['invalid_credentials', 0],
] as const)(
  'after a 401 with code %s, calls onUnauthenticated %i times',
  async (code, expectedCount) => {
    const fakeApi = createFakeApi();
    fakeApi.on('get', '/me', () => {
      throw createProblem(code);
    });
    const onUnauthenticated = jest.fn();
    const api = createApiClient({ baseUrl: FAKE_API_URL, fetch: fakeApi.fetch, onUnauthenticated });

    await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

    expect(onUnauthenticated).toHaveBeenCalledTimes(expectedCount);
  },
);
