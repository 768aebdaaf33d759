import { and, asc, count, eq, inArray, lte, ne, notInArray, sql } from 'drizzle-orm';

import type { Chapter, WorkDetail } from '@/lib/api/schema.gen';
import type { Database } from '@/lib/storage/database';
import { storedChapters, storedWorks } from '@/lib/storage/readingSchema';

import { isStoredWorkCurrent } from './isStoredWorkCurrent';

export type ChapterText = Pick<Chapter, 'id' | 'workId' | 'title' | 'body' | 'contentHash'>;
export type DownloadedWork = {
  workId: string;
  title: string;
  coverKey: string | null;
  isWholeWork: boolean;
  chapterCount: number;
  byteCount: number;
};
export type ChapterStorage = ReturnType<typeof createChapterStorage>;

export const CACHE_BYTE_LIMIT = 30_000_000;

const isCacheEntry = eq(storedChapters.isDownloaded, false);
const totalByteCount = sql<number>`coalesce(sum(${storedChapters.byteCount}), 0)`;

function buildUpsert(
  database: Database,
  { id, workId, title, body, contentHash }: ChapterText,
  isDownloaded: boolean,
) {
  const byteCount = new TextEncoder().encode(body).length;
  const text = { title, body, contentHash, byteCount, usedAt: Date.now() };
  return database
    .insert(storedChapters)
    .values({ id, workId, isDownloaded, ...text })
    .onConflictDoUpdate({
      target: storedChapters.id,
      set: isDownloaded ? { ...text, isDownloaded } : text,
    });
}

function buildEviction(database: Database, byteLimit: number) {
  const { id, byteCount, usedAt } = storedChapters;
  const runningByteCount = sql`sum(${byteCount}) over (order by ${usedAt} desc, rowid desc)`.as(
    'running_byte_count',
  );
  const usage = database
    .select({ id, runningByteCount })
    .from(storedChapters)
    .where(isCacheEntry)
    .as('usage');
  const retainedIds = database
    .select({ id: usage.id })
    .from(usage)
    .where(lte(usage.runningByteCount, byteLimit));
  return database.delete(storedChapters).where(and(isCacheEntry, notInArray(id, retainedIds)));
}

/** Published text on the device: downloads, and a least-recently-used cache of `cacheByteLimit` bytes. */
export function createChapterStorage(database: Database, cacheByteLimit = CACHE_BYTE_LIMIT) {
  let lastStoredWork: WorkDetail | null = null;

  async function storeWork(work: WorkDetail) {
    const { id, title, coverKey } = work;
    const newDetail = sql`excluded.detail`;
    await database
      .insert(storedWorks)
      .values({ id, title, coverKey, detail: work })
      .onConflictDoUpdate({
        target: storedWorks.id,
        set: { title, coverKey, detail: newDetail },
        setWhere: ne(storedWorks.detail, newDetail),
      });
    lastStoredWork = work;
  }

  return {
    async readChapter(chapterId: string): Promise<ChapterText | null> {
      const { id, workId, title, body, contentHash } = storedChapters;
      const [chapter] = await database
        .select({ id, workId, title, body, contentHash })
        .from(storedChapters)
        .where(eq(id, chapterId));
      return chapter ?? null;
    },

    async markChapterUsed(chapterId: string) {
      await database
        .update(storedChapters)
        .set({ usedAt: Date.now() })
        .where(eq(storedChapters.id, chapterId));
    },

    /** A downloaded chapter stays downloaded. */
    async cacheChapter(chapter: ChapterText) {
      await database.batch([
        buildUpsert(database, chapter, false),
        buildEviction(database, cacheByteLimit),
      ]);
    },

    async storeDownloads(chapters: ChapterText[]) {
      const [first, ...others] = chapters.map((chapter) => buildUpsert(database, chapter, true));
      if (first) await database.batch([first, ...others]);
    },

    async markDownloaded(chapterIds: string[]) {
      await database
        .update(storedChapters)
        .set({ isDownloaded: true })
        .where(inArray(storedChapters.id, chapterIds));
    },

    listChapters(workId: string) {
      const { id, contentHash, isDownloaded } = storedChapters;
      return database
        .select({ id, contentHash, isDownloaded })
        .from(storedChapters)
        .where(eq(storedChapters.workId, workId));
    },

    async deleteChapters(chapterIds: string[]) {
      await database.delete(storedChapters).where(inArray(storedChapters.id, chapterIds));
    },

    async readWork(workId: string): Promise<WorkDetail | null> {
      const [row] = await database
        .select({ detail: storedWorks.detail })
        .from(storedWorks)
        .where(eq(storedWorks.id, workId));
      return row ? (row.detail as WorkDetail) : null;
    },

    storeWork,

    /** Runs for each opened chapter, so it does not serialize a work that is already stored. */
    async storeOpenedWork(work: WorkDetail) {
      if (!lastStoredWork || !isStoredWorkCurrent(lastStoredWork, work)) await storeWork(work);
    },

    async isWholeWork(workId: string): Promise<boolean> {
      const [row] = await database
        .select({ isWholeWork: storedWorks.isWholeWork })
        .from(storedWorks)
        .where(eq(storedWorks.id, workId));
      return row?.isWholeWork ?? false;
    },

    async setWholeWork(workId: string, isWholeWork: boolean) {
      await database.update(storedWorks).set({ isWholeWork }).where(eq(storedWorks.id, workId));
    },

    async deleteWork(workId: string) {
      await database.batch([
        database.delete(storedChapters).where(eq(storedChapters.workId, workId)),
        database.delete(storedWorks).where(eq(storedWorks.id, workId)),
      ]);
      lastStoredWork = null;
    },

    async deleteWorksWithoutText() {
      const workIdsWithText = database
        .selectDistinct({ workId: storedChapters.workId })
        .from(storedChapters);
      await database
        .delete(storedWorks)
        .where(
          and(eq(storedWorks.isWholeWork, false), notInArray(storedWorks.id, workIdsWithText)),
        );
      lastStoredWork = null;
    },

    /** Includes a whole-work download that has no chapter yet, so that it can resume. */
    listDownloads(): Promise<DownloadedWork[]> {
      const { id, title, coverKey, isWholeWork } = storedWorks;
      const chapterCount = count(storedChapters.workId);
      return database
        .select({
          workId: id,
          title,
          coverKey,
          isWholeWork,
          chapterCount,
          byteCount: totalByteCount,
        })
        .from(storedWorks)
        .leftJoin(
          storedChapters,
          and(eq(storedChapters.workId, id), eq(storedChapters.isDownloaded, true)),
        )
        .groupBy(id)
        .having(sql`${chapterCount} > 0 or ${isWholeWork}`)
        .orderBy(asc(title));
    },

    async getCacheByteCount(): Promise<number> {
      const [row] = await database
        .select({ totalByteCount })
        .from(storedChapters)
        .where(isCacheEntry);
      return row?.totalByteCount ?? 0;
    },

    async clearCache() {
      await database.delete(storedChapters).where(isCacheEntry);
    },
  };
}
