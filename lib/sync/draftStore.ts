import { eq } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { AccountStorage } from '@/lib/storage/accountStorage';
import { oversizedDrafts } from '@/lib/storage/authoringSchema';
import type { Database } from '@/lib/storage/database';
import type { Draft, DraftSummary } from '@/lib/sync/types';

const KEY_PREFIX = 'draft/';
// Android stores a larger AsyncStorage value without complaint, and then cannot read it back.
const MAX_VALUE_BYTES = 1_900_000;
// A JSON escape, the longest encoding of one UTF-16 code unit.
const MAX_BYTES_PER_CODE_UNIT = 6;
const OVERSIZED_MARKER = 'oversized';

export type DraftStore = ReturnType<typeof createDraftStore>;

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

  function updateSummaries(update: (summariesById: Map<string, DraftSummary>) => void) {
    const summariesById = new Map(store.getState().summariesById);
    update(summariesById);
    store.setState({ summariesById });
  }

  async function readDraft(chapterId: string): Promise<Draft | null> {
    const value = await storage.read<Draft | typeof OVERSIZED_MARKER>(KEY_PREFIX + chapterId);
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

  async function storeValue(draft: Draft) {
    const { chapterId } = draft;
    if (!isOversized(draft)) return storage.write(KEY_PREFIX + chapterId, draft);

    const json = JSON.stringify(draft);
    await database
      .insert(oversizedDrafts)
      .values({ chapterId, json })
      .onConflictDoUpdate({ target: oversizedDrafts.chapterId, set: { json } });
    oversizedIds.add(chapterId);
    await storage.write(KEY_PREFIX + chapterId, OVERSIZED_MARKER);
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
      await Promise.all(drafts.map(({ chapterId }) => storage.remove(KEY_PREFIX + chapterId)));
      throw error;
    }
    updateSummaries((summaries) => {
      for (const draft of drafts) summaries.set(draft.chapterId, toSummary(draft));
    });
  }

  async function removeDraft(chapterId: string) {
    await storage.remove(KEY_PREFIX + chapterId);
    updateSummaries((summaries) => summaries.delete(chapterId));
    if (oversizedIds.delete(chapterId)) {
      await database.delete(oversizedDrafts).where(eq(oversizedDrafts.chapterId, chapterId));
    }
  }

  async function load() {
    const summariesById = new Map<string, DraftSummary>();
    // One at a time, so that only one body is in memory.
    for (const key of await storage.listKeys(KEY_PREFIX)) {
      const draft = await readDraft(key.slice(KEY_PREFIX.length));
      if (draft) summariesById.set(draft.chapterId, toSummary(draft));
    }
    store.setState({ summariesById });
  }

  return {
    store,
    load,
    readDraft,
    writeDraft,
    addDrafts,
    removeDraft,
    getSummary: (chapterId: string) => store.getState().summariesById.get(chapterId),
    getSummaries: () => [...store.getState().summariesById.values()],
  };
}
