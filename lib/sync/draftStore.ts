import { eq } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { AccountStorage } from '@/lib/storage/accountStorage';
import { oversizedDrafts } from '@/lib/storage/authoringSchema';
import type { Database } from '@/lib/storage/database';
import { SyncError } from '@/lib/sync/syncError';
import type { ChapterLocation, Draft, DraftSummary } from '@/lib/sync/types';

const KEY_PREFIX = 'draft/';
// Android stores a larger AsyncStorage value without complaint, and then cannot read it back.
const MAX_VALUE_BYTES = 1_900_000;
// A JSON escape, the longest encoding of one UTF-16 code unit.
const MAX_BYTES_PER_CODE_UNIT = 6;
const OVERSIZED_MARKER = 'oversized';

export type DraftStore = ReturnType<typeof createDraftStore>;

/** The key holds both ids, so that a draft whose value is unreadable can still be listed. */
function formatKey({ workId, chapterId }: ChapterLocation) {
  return `${KEY_PREFIX}${workId}/${chapterId}`;
}

function parseKey(key: string): ChapterLocation {
  const [workId = '', chapterId = ''] = key.slice(KEY_PREFIX.length).split('/');
  return { workId, chapterId };
}

function createUnreadableSummary({ workId, chapterId }: ChapterLocation): DraftSummary {
  return {
    workId,
    chapterId,
    title: '',
    baseRevision: 0,
    mutationId: '',
    creationOrder: 0,
    savedAt: new Date(0).toISOString(),
    wordCount: 0,
    hasConflict: false,
    problem: 'unreadable',
  };
}

function toSummary({ body: _body, ...summary }: Draft): DraftSummary {
  return summary;
}

function isOversized(draft: Draft) {
  const codeUnitCount = draft.body.length + draft.title.length;
  if (codeUnitCount * MAX_BYTES_PER_CODE_UNIT < MAX_VALUE_BYTES) return false;
  return new TextEncoder().encode(JSON.stringify(draft)).length > MAX_VALUE_BYTES;
}

/** Drafts in AsyncStorage, one key each. Only their summaries are kept in memory. */
export function createDraftStore(storage: AccountStorage, database: Database) {
  const store = createStore(() => ({ summariesById: new Map<string, DraftSummary>() }));
  const oversizedIds = new Set<string>();

  const getSummary = (chapterId: string) => store.getState().summariesById.get(chapterId);
  const getSummaries = () => [...store.getState().summariesById.values()];

  function updateSummaries(update: (summariesById: Map<string, DraftSummary>) => void) {
    const summariesById = new Map(store.getState().summariesById);
    update(summariesById);
    store.setState({ summariesById });
  }

  async function readValue(location: ChapterLocation): Promise<Draft | null> {
    const { chapterId } = location;
    const value = await storage.read<Draft | typeof OVERSIZED_MARKER>(formatKey(location));
    if (value !== OVERSIZED_MARKER) return value;

    const row = await database
      .select()
      .from(oversizedDrafts)
      .where(eq(oversizedDrafts.chapterId, chapterId))
      .get();
    if (!row) throw new Error(`No oversized_drafts row exists for chapterId ${chapterId}.`);
    oversizedIds.add(chapterId);
    return JSON.parse(row.json) as Draft;
  }

  async function readDraft(chapterId: string) {
    const summary = getSummary(chapterId);
    if (summary?.problem === 'unreadable') throw new SyncError('unreadable');
    return summary ? readValue(summary) : null;
  }

  function readSummary(location: ChapterLocation) {
    return readValue(location).then(
      (draft) => draft && toSummary(draft),
      () => createUnreadableSummary(location),
    );
  }

  async function storeValue(draft: Draft) {
    const { chapterId } = draft;
    if (!isOversized(draft)) return storage.write(formatKey(draft), draft);

    const json = JSON.stringify(draft);
    await database
      .insert(oversizedDrafts)
      .values({ chapterId, json })
      .onConflictDoUpdate({ target: oversizedDrafts.chapterId, set: { json } });
    oversizedIds.add(chapterId);
    await storage.write(formatKey(draft), OVERSIZED_MARKER);
  }

  async function writeDraft(draft: Draft) {
    await storeValue(draft);
    updateSummaries((summaries) => summaries.set(draft.chapterId, toSummary(draft)));
  }

  /** Stores the drafts of new chapters: all of them or, when a write fails, none. */
  async function addDrafts(drafts: Draft[]) {
    try {
      for (const draft of drafts) await storeValue(draft);
    } catch (error) {
      await Promise.all(drafts.map((draft) => storage.remove(formatKey(draft))));
      throw error;
    }
    updateSummaries((summaries) => {
      for (const draft of drafts) summaries.set(draft.chapterId, toSummary(draft));
    });
  }

  async function removeDraft(chapterId: string) {
    const summary = getSummary(chapterId);
    if (!summary) return;
    await storage.remove(formatKey(summary));
    updateSummaries((summaries) => summaries.delete(chapterId));
    if (oversizedIds.delete(chapterId)) {
      await database.delete(oversizedDrafts).where(eq(oversizedDrafts.chapterId, chapterId));
    }
  }

  async function load() {
    const summariesById = new Map<string, DraftSummary>();
    // One at a time, so that only one body is in memory.
    for (const key of await storage.listKeys(KEY_PREFIX)) {
      const summary = await readSummary(parseKey(key));
      if (summary) summariesById.set(summary.chapterId, summary);
    }
    store.setState({ summariesById });
  }

  /** Reads the unreadable drafts of `workId` again, since the failure may have been transient. */
  async function reloadUnreadable(workId: string) {
    for (const previous of getSummaries()) {
      if (previous.workId !== workId || previous.problem !== 'unreadable') continue;
      const summary = await readSummary(previous);
      if (summary && getSummary(previous.chapterId) === previous) {
        updateSummaries((summaries) => summaries.set(summary.chapterId, summary));
      }
    }
  }

  return {
    store,
    load,
    reloadUnreadable,
    readDraft,
    writeDraft,
    addDrafts,
    removeDraft,
    getSummary,
    getSummaries,
  };
}
