import { randomUUID } from 'node:crypto';

import { openAccountDatabase } from '@/lib/storage/database';
import { buildWorkDetail } from '@/test/works';

import { createChapterStorage } from './chapterStorage';

const CACHE_BYTE_LIMIT = 250;
const work = buildWorkDetail();

function buildChapter(id: string, body = 'a'.repeat(100)) {
  return { id, workId: work.id, title: id, body, contentHash: `hash-${id}` };
}

async function createStorage(cachedIds: string[] = []) {
  const storage = createChapterStorage(
    openAccountDatabase(randomUUID()).database,
    CACHE_BYTE_LIMIT,
  );
  await storage.storeWork(work);
  for (const id of cachedIds) await storage.cacheChapter(buildChapter(id));
  const listIds = async () => (await storage.listChapters(work.id)).map(({ id }) => id).sort();
  return { storage, listIds };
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
