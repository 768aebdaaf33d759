import { createDownloadFixture } from '@/test/downloads';
import { createProblem } from '@/test/fakeApi';

describe('downloadWork', () => {
  it('stores every chapter through the paged route and reports progress', async () => {
    const { api, serial, downloads, getDownloadedCount, readBody } = createDownloadFixture(5);
    const reportedCounts = new Set<number | undefined>();
    downloads.store.subscribe(() => reportedCounts.add(getDownloadedCount()));

    await downloads.downloadWork(serial.getWork());

    expect([...reportedCounts].filter(Boolean)).toEqual([2, 4, 5]);
    expect(await readBody(5)).toBe('Text 5.');
    expect(api.getRequests('get', '/chapters/{id}')).toEqual([]);
  });

  it('keeps the finished chapters after a failure and requests only the rest', async () => {
    const { api, serial, downloads, getDownloadedCount } = createDownloadFixture(4);
    api.on('get', '/works/{id}/chapters', ({ query }) => {
      if (query.page) throw createProblem('internal_error');
      return { items: [1, 2, 3].map(serial.getChapter), nextPage: '3' };
    });
    await expect(downloads.downloadWork(serial.getWork())).rejects.toMatchObject({ status: 500 });

    await downloads.downloadWork(serial.getWork());

    expect(getDownloadedCount()).toBe(4);
    expect(api.getRequests('get', '/chapters/{id}')).toHaveLength(1);
  });
});

describe('downloadChapter', () => {
  it('downloads a cached chapter without a connection', async () => {
    const { api, serial, loader, downloads, getDownloadedCount } = createDownloadFixture(3);
    await loader.loadChapter(serial.getChapter(2).id);
    api.setReachable(false);

    await downloads.downloadChapter(serial.getWork(), serial.getChapter(2).id);

    expect(getDownloadedCount()).toBe(1);
  });
});

describe.each([
  { action: 'cancelDownload', expectedDownloads: [{ chapterCount: 2, isWholeWork: false }] },
  { action: 'removeWork', expectedDownloads: [] },
] as const)('$action', ({ action, expectedDownloads }) => {
  it('stops a running download without an error', async () => {
    const { api, serial, downloads } = createDownloadFixture(6);
    let interruption: Promise<void> | undefined;
    api.on('get', '/works/{id}/chapters', () => {
      interruption = downloads[action](serial.workId);
      return { items: [1, 2].map(serial.getChapter), nextPage: '2' };
    });

    await downloads.downloadWork(serial.getWork());
    await interruption;

    expect(downloads.store.getState().downloads).toMatchObject(expectedDownloads);
    expect(downloads.store.getState().pendingIdsByWork[serial.workId]?.size).toBe(0);
    expect(api.getRequests('get', '/works/{id}/chapters')).toHaveLength(1);
  });
});

describe('reconcileWork', () => {
  it('downloads the new chapter of a downloaded serial', async () => {
    const { serial, downloads, readBody } = createDownloadFixture(2);
    await downloads.downloadWork(serial.getWork());
    serial.publishChapter('A new chapter.');

    await downloads.reconcileWork(serial.getWork());

    expect(await readBody(3)).toBe('A new chapter.');
  });

  it('updates an edited download and adds no other chapter', async () => {
    const { serial, downloads, readBody, getDownloadedCount } = createDownloadFixture(2);
    await downloads.downloadChapter(serial.getWork(), serial.getChapter(1).id);
    serial.editChapter(1, 'Edited.');

    await downloads.reconcileWork(serial.getWork());

    expect(await readBody(1)).toBe('Edited.');
    expect(getDownloadedCount()).toBe(1);
  });

  it('deletes the text of an unpublished chapter', async () => {
    const { serial, storage, downloads } = createDownloadFixture(2);
    await downloads.downloadWork(serial.getWork());
    const { id } = serial.getChapter(2);
    serial.unpublishChapter(2);

    await downloads.reconcileWork(serial.getWork());

    expect(await storage.readChapter(id)).toBeNull();
  });

  it('does not download a chapter again that the user removed', async () => {
    const { serial, downloads, readBody } = createDownloadFixture(2);
    await downloads.downloadWork(serial.getWork());
    await downloads.removeChapter(serial.workId, serial.getChapter(1).id);

    await downloads.reconcileWork(serial.getWork());

    expect(await readBody(1)).toBeUndefined();
  });

  it('stores nothing for a work without stored text', async () => {
    const { serial, storage, downloads } = createDownloadFixture(2);

    await downloads.reconcileWork(serial.getWork());

    expect(await storage.readWork(serial.workId)).toBeNull();
  });
});
