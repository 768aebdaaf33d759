import { eq, inArray, sql } from 'drizzle-orm';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import type { OwnChapterSummary, OwnWorkDetail } from '@/lib/api/schema.gen';
import { ownChapters, ownWorks } from '@/lib/storage/authoringSchema';
import type { Database } from '@/lib/storage/database';
import { splitIntoChunks } from '@/lib/storage/splitIntoChunks';

export type SyncedWorkStore = ReturnType<typeof createSyncedWorkStore>;

/** The author's works as the server last reported them, without chapter bodies. */
export function createSyncedWorkStore(database: Database) {
  const store = createStore(() => ({ worksById: new Map<string, OwnWorkDetail>() }));

  const getWork = (workId: string) => store.getState().worksById.get(workId) ?? null;

  async function load() {
    const workRows = await database.select().from(ownWorks);
    const chapterRows = await database.select().from(ownChapters);
    const worksById = new Map<string, OwnWorkDetail>(
      workRows.map(({ id, work }) => [id, { ...work, chapters: [] }]),
    );
    chapterRows.sort((first, second) => first.summary.index - second.summary.index);
    for (const { workId, summary } of chapterRows) worksById.get(workId)?.chapters.push(summary);
    store.setState({ worksById });
  }

  /** Writes only the rows that differ, so one edit costs the same in a work of any length. */
  function buildChapterQueries(workId: string, chapters: OwnChapterSummary[]) {
    const storedChapters = getWork(workId)?.chapters ?? [];
    const storedById = new Map(storedChapters.map((chapter) => [chapter.id, chapter]));
    const keptIds = new Set(chapters.map(({ id }) => id));
    const removedIds = [...storedById.keys()].filter((id) => !keptIds.has(id));
    const changedRows = chapters
      .filter((summary) => !shallow(summary, storedById.get(summary.id)))
      .map((summary) => ({ id: summary.id, workId, summary }));

    return [
      ...splitIntoChunks(removedIds).map((ids) =>
        database.delete(ownChapters).where(inArray(ownChapters.id, ids)),
      ),
      ...splitIntoChunks(changedRows).map((rows) =>
        database
          .insert(ownChapters)
          .values(rows)
          .onConflictDoUpdate({ target: ownChapters.id, set: { summary: sql`excluded.summary` } }),
      ),
    ];
  }

  function buildWorkQuery({ chapters: _chapters, ...work }: OwnWorkDetail) {
    return database
      .insert(ownWorks)
      .values({ id: work.id, work })
      .onConflictDoUpdate({ target: ownWorks.id, set: { work } });
  }

  /** Stores the work, or removes it when `work` is null. The caller holds the work's mutex. */
  async function replaceWork(workId: string, work: OwnWorkDetail | null) {
    await database.batch([
      work ? buildWorkQuery(work) : database.delete(ownWorks).where(eq(ownWorks.id, workId)),
      ...buildChapterQueries(workId, work?.chapters ?? []),
    ]);
    const worksById = new Map(store.getState().worksById);
    if (work) worksById.set(workId, work);
    else worksById.delete(workId);
    store.setState({ worksById });
  }

  return {
    store,
    load,
    getWork,
    getWorkIds: () => [...store.getState().worksById.keys()],
    replaceWork,
  };
}
