import debounce from 'lodash.debounce';
import { createStore } from 'zustand/vanilla';

import type { WorkDetail } from '@/lib/api/schema.gen';
import { createReadWrite } from '@/lib/library/libraryWrites';
import type { Database } from '@/lib/storage/database';
import { readingRecords } from '@/lib/storage/readingSchema';
import type { Write } from '@/lib/sync/writes';

import {
  createProgressTimestamp,
  getMoveTimestamp,
  selectNewestProgress,
  type LocalProgress,
  type ReadingProgress,
} from './progress';
import { applyOpening, applyProgress, type ReadingRecord } from './readingRecord';

type Dependencies = {
  database: Database;
  enqueueWrite: (write: Write) => Promise<void>;
  onStorageError: (error: unknown) => void;
};

type Position = Omit<LocalProgress, 'updatedAt' | 'movedAt'>;

type RecorderState = {
  isLoaded: boolean;
  recordsByWork: Record<string, ReadingRecord | undefined>;
};

export type ProgressRecorder = ReturnType<typeof createProgressRecorder>;

export const PROGRESS_WRITE_INTERVAL_MS = 5000;

/** Holds reading records in memory, stores each change, and queues progress for the server in intervals. */
export function createProgressRecorder({ database, enqueueWrite, onStorageError }: Dependencies) {
  const store = createStore<RecorderState>(() => ({ isLoaded: false, recordsByWork: {} }));
  const getRecord = (workId: string) => store.getState().recordsByWork[workId];

  function setRecord(workId: string, record: ReadingRecord) {
    store.setState(({ recordsByWork }) => ({
      recordsByWork: { ...recordsByWork, [workId]: record },
    }));
    database
      .insert(readingRecords)
      .values({ workId, record })
      .onConflictDoUpdate({ target: readingRecords.workId, set: { record } })
      .catch(onStorageError);
  }

  async function enqueueProgress(workId: string, progress: LocalProgress) {
    const { chapterId, offsetPct, anchorText, updatedAt, movedAt } = progress;
    await enqueueWrite({
      kind: 'saveProgress',
      workId,
      chapterId,
      offsetPct,
      anchorText,
      updatedAt,
      movedAt,
    });
    const record = getRecord(workId);
    if (record?.progress === progress) setRecord(workId, { ...record, isQueued: true });
  }

  function enqueueChangedProgress() {
    for (const [workId, record] of Object.entries(store.getState().recordsByWork)) {
      if (record?.progress && !record.isQueued)
        enqueueProgress(workId, record.progress).catch(onStorageError);
    }
  }

  const scheduleEnqueue = debounce(enqueueChangedProgress, PROGRESS_WRITE_INTERVAL_MS, {
    maxWait: PROGRESS_WRITE_INTERVAL_MS,
  });

  function storePosition(
    workId: string,
    position: Position,
    serverProgress: ReadingProgress | null,
    { isMove }: { isMove: boolean },
  ) {
    const storedRecord = getRecord(workId);
    const previous = selectNewestProgress(storedRecord?.progress, serverProgress);
    const progress = {
      ...position,
      updatedAt: createProgressTimestamp(previous),
      movedAt: isMove ? undefined : getMoveTimestamp(previous),
    };
    const record = storedRecord ?? applyOpening(undefined, position.chapterId, progress.updatedAt);
    setRecord(workId, applyProgress(record, progress, previous));
    scheduleEnqueue();
  }

  return {
    store,
    getRecord,

    /** Also queues the progress that a killed app had stored but not queued. */
    async loadRecords() {
      try {
        const rows = await database.select().from(readingRecords);
        const recordsByWork = Object.fromEntries(
          rows.map((row) => [row.workId, row.record as ReadingRecord]),
        );
        store.setState({ recordsByWork });
        enqueueChangedProgress();
      } catch (error) {
        onStorageError(error);
      }
      store.setState({ isLoaded: true });
    },

    recordOpening(work: WorkDetail, chapterId: string) {
      const write = createReadWrite(work, chapterId);
      setRecord(work.id, applyOpening(getRecord(work.id), chapterId, write.readAt));
      enqueueWrite(write).catch(onStorageError);
    },

    recordProgress: (workId: string, position: Position, serverProgress: ReadingProgress | null) =>
      storePosition(workId, position, serverProgress, { isMove: true }),

    /** Records where the Reader was entered. It loses to a move that this device has not fetched. */
    recordEntry: (workId: string, position: Position, serverProgress: ReadingProgress | null) =>
      storePosition(workId, position, serverProgress, { isMove: false }),

    flushProgress: () => scheduleEnqueue.flush(),

    /** Reads the database, so the result is also valid before `loadRecords` has finished. */
    async hasUnqueuedProgress() {
      const rows = await database.select().from(readingRecords);
      return rows.some(({ record }) => !(record as ReadingRecord).isQueued);
    },
  };
}
