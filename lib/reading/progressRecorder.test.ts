import { randomUUID } from 'node:crypto';

import { openAccountDatabase } from '@/lib/storage/database';
import { buildSampleWork } from '@/test/library';

import { createProgressRecorder, PROGRESS_WRITE_INTERVAL_MS } from './progressRecorder';
import { findOpeningPosition } from './readingRecord';

const WORK_ID = 'work-1';

function buildPosition(chapterNumber: number, offsetPct: number) {
  return {
    chapterId: `chapter-${chapterNumber}`,
    chapterIndex: chapterNumber,
    chapterNumber,
    chapterTitle: '',
    offsetPct,
  };
}

/** Starts the app's recorder; a second call with the same `accountId` is a restart. */
async function startRecorder(accountId = randomUUID()) {
  const enqueueWrite = jest.fn().mockResolvedValue(undefined);
  const { database } = openAccountDatabase(accountId);
  const recorder = createProgressRecorder({ database, enqueueWrite, onStorageError: jest.fn() });
  await recorder.loadRecords();
  return { recorder, enqueueWrite, accountId };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

describe('createProgressRecorder', () => {
  it('queues one write per interval during a minute of scrolling', async () => {
    const { recorder, enqueueWrite } = await startRecorder();

    for (let second = 0; second < 60; second += 1) {
      recorder.recordProgress(WORK_ID, buildPosition(3, second), null);
      jest.advanceTimersByTime(1000);
    }

    expect(enqueueWrite).toHaveBeenCalledTimes(60_000 / PROGRESS_WRITE_INTERVAL_MS);
  });

  it('reports progress as unqueued until it is in the write queue', async () => {
    const { recorder } = await startRecorder();
    recorder.recordProgress(WORK_ID, buildPosition(3, 62), null);
    expect(await recorder.hasUnqueuedProgress()).toBe(true);

    await jest.advanceTimersByTimeAsync(PROGRESS_WRITE_INTERVAL_MS);

    expect(await recorder.hasUnqueuedProgress()).toBe(false);
  });

  it('queues the latest position at once on flush', async () => {
    const { recorder, enqueueWrite } = await startRecorder();
    recorder.recordProgress(WORK_ID, buildPosition(3, 62), null);
    recorder.recordProgress(WORK_ID, buildPosition(3, 63), null);

    recorder.flushProgress();

    expect(enqueueWrite.mock.calls).toMatchObject([
      [{ kind: 'saveProgress', workId: WORK_ID, offsetPct: 63 }],
    ]);
  });

  it('restores and queues the position of a killed app', async () => {
    const killed = await startRecorder();
    killed.recorder.recordProgress(WORK_ID, buildPosition(3, 40), null);

    const { recorder, enqueueWrite } = await startRecorder(killed.accountId);

    expect(recorder.getRecord(WORK_ID)?.progress).toMatchObject(buildPosition(3, 40));
    expect(enqueueWrite.mock.calls).toMatchObject([[{ offsetPct: 40 }]]);
  });

  it('does not queue a position twice across a restart', async () => {
    const previous = await startRecorder();
    previous.recorder.recordProgress(WORK_ID, buildPosition(3, 40), null);
    await jest.advanceTimersByTimeAsync(PROGRESS_WRITE_INTERVAL_MS);

    const { enqueueWrite } = await startRecorder(previous.accountId);

    expect(enqueueWrite).not.toHaveBeenCalled();
  });

  it('queues a read, and no progress, for an opening', async () => {
    const { recorder, enqueueWrite } = await startRecorder();

    recorder.recordOpening(buildSampleWork({ id: WORK_ID }), 'chapter-3');
    jest.advanceTimersByTime(PROGRESS_WRITE_INTERVAL_MS);

    expect(enqueueWrite.mock.calls).toMatchObject([
      [{ kind: 'recordRead', chapterId: 'chapter-3' }],
    ]);
  });

  it('remembers the position from another device after a look at an earlier chapter', async () => {
    const { recorder } = await startRecorder();
    const serverProgress = { ...buildPosition(6, 55), updatedAt: new Date().toISOString() };

    recorder.recordProgress(WORK_ID, buildPosition(2, 0), serverProgress);

    const record = recorder.getRecord(WORK_ID);
    const request = {
      chapterId: 'chapter-6',
      isLastChapter: false,
      progress: record?.progress ?? null,
      record,
    };
    expect(findOpeningPosition(request).offsetPct).toBe(55);
  });

  it('remembers this device’s position after another device moves to another chapter', async () => {
    const { recorder } = await startRecorder();
    recorder.recordProgress(WORK_ID, buildPosition(6, 40), null);
    const serverProgress = { ...buildPosition(2, 10), updatedAt: '2999-01-01T00:00:00Z' };

    recorder.recordProgress(WORK_ID, buildPosition(2, 11), serverProgress);

    const record = recorder.getRecord(WORK_ID);
    const request = { chapterId: 'chapter-6', isLastChapter: false, progress: null, record };
    expect(findOpeningPosition(request).offsetPct).toBe(40);
  });
});

describe('findOpeningPosition', () => {
  const progress = { ...buildPosition(3, 100), updatedAt: '2027-01-10T10:00:00Z' };

  it.each([
    { rule: 'a finished chapter at its top', isLastChapter: false, expectedPct: 0 },
    { rule: 'the finished last chapter at its end', isLastChapter: true, expectedPct: 100 },
  ])('opens $rule', ({ isLastChapter, expectedPct }) => {
    const position = findOpeningPosition({
      chapterId: 'chapter-3',
      isLastChapter,
      progress,
      record: undefined,
    });

    expect(position.offsetPct).toBe(expectedPct);
  });
});
