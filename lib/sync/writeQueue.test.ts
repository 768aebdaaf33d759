import { randomUUID } from 'node:crypto';

import { ApiError } from '@/lib/api/errors';
import type { ErrorCode } from '@/lib/api/schema.gen';
import { createAccountStorage } from '@/lib/storage/accountStorage';
import { createWriteQueue } from '@/lib/sync/writeQueue';
import type { Write } from '@/lib/sync/writes';
import { advanceTime } from '@/test/syncDevice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const buildRating = (stars: number, workId = 'a'): Write => ({ kind: 'setRating', workId, stars });
const buildRename = (title: string, workId = 'a'): Write => ({
  kind: 'updateWork',
  workId,
  changes: { title },
  at: '2026-01-01T00:00:00Z',
});

function buildError(status: number, code: ErrorCode, retryAfterSeconds?: number) {
  const problem = { title: code, status, code };
  return new ApiError('response', code, { status, problem, retryAfterSeconds });
}

function createQueue({ isOnline = true, storage = createAccountStorage(randomUUID()) } = {}) {
  const sendWrite = jest.fn<Promise<void>, [Write]>(async () => {});
  const onDeferred = jest.fn();
  const queue = createWriteQueue({ storage, sendWrite, onDeferred, canSend: () => isOnline });
  return { queue, storage, sendWrite, onDeferred };
}

it('sends stored writes in order after a restart', async () => {
  const offline = createQueue({ isOnline: false });
  const writes = Array.from({ length: 12 }, (_, index) => buildRename(`Title ${index}`));
  for (const write of writes) await offline.queue.enqueue(write);
  const { queue, sendWrite } = createQueue({ storage: offline.storage });

  await queue.flush('a');

  expect(sendWrite.mock.calls.flat()).toEqual(writes);
  expect(await offline.storage.listKeys('')).toEqual([]);
});

it('replaces an earlier rating of the same work, but no metadata change', async () => {
  const { queue } = createQueue({ isOnline: false });

  for (const write of [
    buildRating(1),
    buildRating(2, 'b'),
    buildRename('One'),
    buildRename('Two'),
    buildRating(3),
  ]) {
    await queue.enqueue(write);
  }

  expect(queue.getPendingWrites()).toEqual([
    buildRating(2, 'b'),
    buildRename('One'),
    buildRename('Two'),
    buildRating(3),
  ]);
});

it('sends a write that replaced one in flight', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockImplementationOnce(() => queue.enqueue(buildRating(4)));

  await queue.enqueue(buildRating(3));
  await advanceTime();

  expect(sendWrite.mock.calls.flat()).toEqual([buildRating(3), buildRating(4)]);
});

it('lets a failing work block its own later writes and no other work', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValueOnce(buildError(500, 'internal_error'));

  for (const write of [buildRename('One'), buildRename('Two'), buildRating(3, 'b')])
    await queue.enqueue(write);
  await advanceTime();

  expect(queue.getPendingWrites()).toEqual([buildRename('One'), buildRename('Two')]);
});

it.each([
  ['a network error', new ApiError('network', 'unreachable')],
  ['429', buildError(429, 'rate_limited')],
  ['503', buildError(503, 'service_unavailable')],
  ['a proxy’s error page', new ApiError('response', 'blocked', { status: 403 })],
])('retries after %s', async (_, error) => {
  const { queue, sendWrite, onDeferred } = createQueue();
  sendWrite.mockRejectedValueOnce(error);

  await queue.enqueue(buildRating(3));
  await advanceTime(2_000);

  expect(sendWrite).toHaveBeenCalledTimes(2);
  expect(onDeferred).toHaveBeenCalledWith(buildRating(3));
});

it('backs off while the failure lasts', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValue(buildError(500, 'internal_error'));

  await queue.enqueue(buildRating(3));
  await advanceTime(60_000);

  expect(sendWrite.mock.calls.length).toBeLessThanOrEqual(6);
});

it('waits for Retry-After', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValueOnce(buildError(429, 'rate_limited', 30));

  await queue.enqueue(buildRating(3));
  await advanceTime(29_000);

  expect(sendWrite).toHaveBeenCalledTimes(1);
});

it('keeps a write after a 401', async () => {
  const { queue, sendWrite } = createQueue();
  sendWrite.mockRejectedValue(buildError(401, 'unauthenticated'));

  await queue.enqueue(buildRating(3));
  await advanceTime();

  expect(queue.getPendingWrites()).toEqual([buildRating(3)]);
});

it('drops and reports a write refused with another 4xx', async () => {
  const { queue, sendWrite } = createQueue();
  const error = buildError(403, 'rating_not_allowed');
  const listener = jest.fn();
  queue.onSettled(listener);
  sendWrite.mockRejectedValueOnce(error);

  await queue.enqueue(buildRating(3));
  await advanceTime();

  expect(listener).toHaveBeenCalledWith({ write: buildRating(3), error });
  expect(queue.getPendingWrites()).toEqual([]);
});

it('rejects a write that the device cannot store', async () => {
  const { queue, storage } = createQueue();
  jest.spyOn(storage, 'write').mockRejectedValue(new Error('disk full'));

  await expect(queue.enqueue(buildRating(3))).rejects.toThrow('disk full');

  expect(queue.getPendingWrites()).toEqual([]);
});
