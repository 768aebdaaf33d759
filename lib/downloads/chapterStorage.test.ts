import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import { createReadWrite } from '@/lib/library/libraryWrites';
import { applyViewerWrite } from '@/lib/library/pendingWrites';
import { MAX_RECENT_CHAPTER_COUNT } from '@/lib/reading/readingRecord';
import { openAccountDatabase } from '@/lib/storage/database';
import { buildWorkDetail } from '@/test/works';

import { createChapterStorage } from './chapterStorage';

const CACHE_BYTE_LIMIT = 250;
const work = buildWorkDetail();

function buildChapter(id: string, body = 'a'.repeat(100)) {
  return { id, workId: work.id, title: id, body, contentHash: `hash-${id}` };
}

async function createStorage(cachedIds: string[] = []) {
  const { database } = openAccountDatabase(randomUUID());
  const storage = createChapterStorage(database, CACHE_BYTE_LIMIT);
  await storage.storeWork(work);
  for (const id of cachedIds) await storage.cacheChapter(buildChapter(id));
  const listIds = async () => (await storage.listChapters(work.id)).map(({ id }) => id).sort();
  return { database, storage, listIds };
}

beforeEach(() => {
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (time += 1));
});
afterEach(() => jest.restoreAllMocks());

describe('createChapterStorage', () => {
  it('evicts the least recently used chapter above the byte limit', async () => {
    const { storage, listIds } = await createStorage(['first', 'second']);
    await storage.markChapterUsed('first');

    await storage.cacheChapter(buildChapter('third'));

    expect(await listIds()).toEqual(['first', 'third']);
  });

  it('never evicts a download', async () => {
    const { storage, listIds } = await createStorage();
    await storage.storeDownloads([buildChapter('download', 'a'.repeat(1000))]);

    for (const id of ['first', 'second', 'third']) await storage.cacheChapter(buildChapter(id));

    expect(await listIds()).toEqual(['download', 'second', 'third']);
  });

  it('keeps a chapter downloaded when reading refreshes its text', async () => {
    const { storage } = await createStorage();
    await storage.storeDownloads([buildChapter('first')]);

    await storage.cacheChapter(buildChapter('first', 'Edited.'));
    await storage.clearCache();

    expect(await storage.readChapter('first')).toMatchObject({ body: 'Edited.' });
  });

  it('lists a download with its size in UTF-8 bytes, without cached chapters', async () => {
    const { storage } = await createStorage(['cached']);

    await storage.storeDownloads([buildChapter('first', '雾雾'), buildChapter('second', 'fog')]);

    expect(await storage.listDownloads()).toMatchObject([
      { workId: work.id, title: work.title, chapterCount: 2, byteCount: 9 },
    ]);
  });

  it.each([
    { cachedIds: ['first'], expected: work },
    { cachedIds: [], expected: null },
  ])(
    'keeps the details of a work only while it has text: $cachedIds',
    async ({ cachedIds, expected }) => {
      const { storage } = await createStorage(cachedIds);

      await storage.deleteWorksWithoutText();

      expect(await storage.readWork(work.id)).toEqual(expected);
    },
  );
});

describe('storeOpenedWork', () => {
  it('issues no write when only a read has changed the work', async () => {
    const { database, storage } = await createStorage();
    const insert = jest.spyOn(database, 'insert');

    await storage.storeOpenedWork(applyViewerWrite(work, createReadWrite(work, 'chapter-9')));

    expect(insert).not.toHaveBeenCalled();
  });

  it('changes no row for an unchanged work after a restart', async () => {
    const { database } = await createStorage();
    const getChangeCount = () => database.get(sql`select total_changes()`);
    const expectedCount = await getChangeCount();

    await createChapterStorage(database).storeOpenedWork(work);

    expect(await getChangeCount()).toEqual(expectedCount);
  });

  it('stores the reads before the reading record drops the oldest one', async () => {
    const { storage } = await createStorage();
    const readChapterIds = Array.from({ length: MAX_RECENT_CHAPTER_COUNT }, () => randomUUID());

    await storage.storeOpenedWork({ ...work, viewer: { ...work.viewer, readChapterIds } });

    expect(await storage.readWork(work.id)).toMatchObject({ viewer: { readChapterIds } });
  });

  it('stores changed details', async () => {
    const { storage } = await createStorage();

    await storage.storeOpenedWork({ ...work, title: 'Renamed' });

    expect(await storage.readWork(work.id)).toMatchObject({ title: 'Renamed' });
  });

  it.each(['deleteWork', 'deleteWorksWithoutText'] as const)(
    'stores the work again after %s',
    async (methodName) => {
      const { storage } = await createStorage();
      await storage[methodName](work.id);

      await storage.storeOpenedWork(work);

      expect(await storage.readWork(work.id)).toEqual(work);
    },
  );
});
