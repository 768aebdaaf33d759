import { createDownloadFixture } from '@/test/downloads';

describe('createChapterLoader', () => {
  it('loads an opened chapter without a connection', async () => {
    const { api, serial, loader } = createDownloadFixture(1);
    await loader.loadChapter(serial.getChapter(1).id);
    api.setReachable(false);

    await expect(loader.loadChapter(serial.getChapter(1).id)).resolves.toMatchObject({
      body: 'Text 1.',
    });
  });

  it('loads from the server when the device storage fails', async () => {
    const { serial, storage, loader } = createDownloadFixture(1);
    jest.spyOn(storage, 'readChapter').mockRejectedValue(new Error('disk I/O error'));
    jest.spyOn(storage, 'cacheChapter').mockRejectedValue(new Error('disk I/O error'));

    await expect(loader.loadChapter(serial.getChapter(1).id)).resolves.toMatchObject({
      body: 'Text 1.',
    });
  });

  it('keeps the stored text on 304', async () => {
    const { api, serial, loader } = createDownloadFixture(1);
    const stored = await loader.loadChapter(serial.getChapter(1).id);
    api.on('get', '/chapters/{id}', () => new Response(null, { status: 304 }));

    await expect(loader.refreshChapter(stored)).resolves.toBe(stored);
  });

  it('stores the edited text on 200', async () => {
    const { serial, loader, readBody } = createDownloadFixture(1);
    const stored = await loader.loadChapter(serial.getChapter(1).id);
    serial.editChapter(1, 'Edited.');

    await loader.refreshChapter(stored);

    expect(await readBody(1)).toBe('Edited.');
  });
});
