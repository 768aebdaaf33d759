import { createApiClient, LONG_TIMEOUT_MS } from '@/lib/api/client';
import { uploadCover } from '@/lib/cover/uploadCover';
import { FAKE_API_URL } from '@/test/fakeApi';

const file = new Blob(['jpeg']);

/** Installs an XMLHttpRequest that answers with `response`, or never without one. */
function arrangeUpload(response?: { status: number; json: unknown }) {
  const xhr = {
    status: response?.status,
    responseText: JSON.stringify(response?.json),
    upload: {},
    open: jest.fn(),
    setRequestHeader: jest.fn(),
    onload: () => {},
    onabort: () => {},
    send: () => response && xhr.onload(),
    abort: () => xhr.onabort(),
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
  const onUnauthenticated = jest.fn();
  const api = createApiClient({ baseUrl: FAKE_API_URL, onUnauthenticated });
  return { api, onUnauthenticated };
}

afterEach(() => jest.useRealTimers());

it('resolves with the coverKey', async () => {
  const { api } = arrangeUpload({ status: 200, json: { coverKey: 'key' } });

  expect(await uploadCover(api, file, jest.fn())).toEqual({ coverKey: 'key' });
});

it('ends the session on a 401', async () => {
  const { api, onUnauthenticated } = arrangeUpload({
    status: 401,
    json: { code: 'unauthenticated' },
  });

  await expect(uploadCover(api, file, jest.fn())).rejects.toMatchObject({ status: 401 });

  expect(onUnauthenticated).toHaveBeenCalledTimes(1);
});

it('times out when the server does not answer', async () => {
  jest.useFakeTimers();
  const { api } = arrangeUpload();
  const outcome = uploadCover(api, file, jest.fn()).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(LONG_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ kind: 'timeout' });
});
