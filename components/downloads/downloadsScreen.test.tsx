import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createChapterStorage } from '@/lib/downloads/chapterStorage';
import { openAccountDatabase } from '@/lib/storage/database';
import { createFakeApi } from '@/test/fakeApi';
import { renderRoute } from '@/test/render';
import { serveSerial } from '@/test/serials';
import { buildUser } from '@/test/users';

/** Opens the screen offline, with two downloaded chapters and one cached chapter of 100 bytes each. */
async function openDownloads() {
  const user = buildUser();
  const api = createFakeApi();
  const serial = serveSerial(
    api,
    ['a', 'b', 'c'].map((letter) => letter.repeat(100)),
    { title: 'Low Water' },
  );
  const storage = createChapterStorage(openAccountDatabase(user.id).database);
  await storage.storeWork(serial.getWork());
  await storage.storeDownloads([1, 2].map(serial.getChapter));
  await storage.cacheChapter(serial.getChapter(3));
  await renderRoute('/settings/downloads', { api, user, isOnline: false });
  return { storage, serial };
}

describe('Downloads', () => {
  it('lists each download with its size', async () => {
    await openDownloads();

    expect(
      await screen.findByRole('button', { name: /^Low Water, 2 chapters · \d/ }),
    ).toBeOnTheScreen();
  });

  it('removes a download after confirmation', async () => {
    const { storage, serial } = await openDownloads();

    fireEvent.press(await screen.findByRole('button', { name: 'Remove Low Water' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Remove download' }));

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen();
    expect(await storage.listChapters(serial.workId)).toEqual([]);
  });

  it('clears opened chapters and keeps the downloads', async () => {
    const { storage, serial } = await openDownloads();

    fireEvent.press(await screen.findByRole('button', { name: 'Clear recently opened chapters' }));

    await waitFor(async () =>
      expect(await storage.listChapters(serial.workId)).toMatchObject([
        { isDownloaded: true },
        { isDownloaded: true },
      ]),
    );
  });

  it('opens a download offline when the query cache lacks the work', async () => {
    await openDownloads();

    fireEvent.press(await screen.findByRole('button', { name: /^Low Water/ }));

    expect(await screen.findByText('Part 2')).toBeOnTheScreen();
  });
});
