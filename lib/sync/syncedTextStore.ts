import { eq, inArray, lt, sql } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import type { OwnChapter } from '@/lib/api/schema.gen';
import { syncedTexts } from '@/lib/storage/authoringSchema';
import type { Database } from '@/lib/storage/database';
import { splitIntoChunks } from '@/lib/storage/splitIntoChunks';

export type SyncedText = typeof syncedTexts.$inferSelect;
export type SyncedTextStore = ReturnType<typeof createSyncedTextStore>;

export function toSyncedText({ id, revision, updatedAt, title, body }: OwnChapter): SyncedText {
  return { chapterId: id, revision, updatedAt, title, body };
}

/** Working copies that the server holds. Only their revisions are kept in memory. */
export function createSyncedTextStore(database: Database) {
  const revisionsById = new Map<string, number>();
  const store = createStore(() => ({ changeCount: 0 }));

  const getRevision = (chapterId: string) => revisionsById.get(chapterId) ?? 0;

  async function load() {
    const rows = await database
      .select({ chapterId: syncedTexts.chapterId, revision: syncedTexts.revision })
      .from(syncedTexts);
    for (const { chapterId, revision } of rows) revisionsById.set(chapterId, revision);
  }

  async function readText(chapterId: string): Promise<SyncedText | undefined> {
    return database.select().from(syncedTexts).where(eq(syncedTexts.chapterId, chapterId)).get();
  }

  /** Never replaces a text with an older one, whatever order the responses arrive in. */
  async function writeTexts(texts: SyncedText[]) {
    const newerTexts = texts.filter(({ chapterId, revision }) => revision > getRevision(chapterId));
    for (const rows of splitIntoChunks(newerTexts)) {
      await database
        .insert(syncedTexts)
        .values(rows)
        .onConflictDoUpdate({
          target: syncedTexts.chapterId,
          set: {
            revision: sql`excluded.revision`,
            updatedAt: sql`excluded.updated_at`,
            title: sql`excluded.title`,
            body: sql`excluded.body`,
          },
          setWhere: lt(syncedTexts.revision, sql`excluded.revision`),
        });
      for (const { chapterId, revision } of rows) {
        revisionsById.set(chapterId, Math.max(revision, getRevision(chapterId)));
      }
      store.setState(({ changeCount }) => ({ changeCount: changeCount + 1 }));
    }
  }

  async function removeTexts(chapterIds: string[]) {
    for (const ids of splitIntoChunks(chapterIds)) {
      for (const id of ids) revisionsById.delete(id);
      await database.delete(syncedTexts).where(inArray(syncedTexts.chapterId, ids));
    }
  }

  return { store, load, getRevision, readText, writeTexts, removeTexts };
}
