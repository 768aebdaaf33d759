import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type { WorkPatch } from '@/lib/api/schema.gen';
import { buildLocalWork } from '@/lib/sync/localWork';
import type { LocalWork } from '@/lib/sync/types';
import type { WriteQueue } from '@/lib/sync/writeQueue';
import type { WriteOf } from '@/lib/sync/writes';

export type BlankWork = ReturnType<typeof createBlankWork>;

/** A new work exists only in memory until its first change, so leaving it creates nothing. */
export function createBlankWork(queue: WriteQueue) {
  const store = createStore<{ work: LocalWork | null }>(() => ({ work: null }));
  let creation: WriteOf<'createWork'> | null = null;

  /** Returns the work's id, which is reused for as long as the work is blank. */
  function startWork(metadata: WorkPatch) {
    const workId = creation?.workId ?? randomUUID();
    creation = { kind: 'createWork', workId, metadata, at: new Date().toISOString() };
    const work = buildLocalWork({ workId, syncedWork: null, writes: [creation], drafts: [] });
    store.setState({ work });
    return workId;
  }

  /** Queues the creation if `workId` is the blank work. A concurrent duplicate is idempotent. */
  async function persistWork(workId: string) {
    if (creation?.workId !== workId) return;
    await queue.enqueue(creation);
    creation = null;
    store.setState({ work: null });
  }

  return { store, startWork, persistWork };
}
