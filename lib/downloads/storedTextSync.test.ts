import { onlineManager, QueryClient } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { createDownloadFixture } from '@/test/downloads';
import { createProblem } from '@/test/fakeApi';

import { startStoredTextSync } from './storedTextSync';

let stopSync: () => void;

async function createDownloadedSerial() {
  const fixture = createDownloadFixture(2);
  await fixture.downloads.downloadWork(fixture.serial.getWork());
  const queryClient = new QueryClient();
  function startSync() {
    stopSync = startStoredTextSync({
      api: fixture.api.client,
      queryClient,
      downloads: fixture.downloads,
    });
  }
  return { ...fixture, queryClient, startSync };
}

afterEach(() => stopSync());

describe('startStoredTextSync', () => {
  it('fetches the new chapter of a downloaded serial on reconnection', async () => {
    const { serial, readBody, startSync } = await createDownloadedSerial();
    onlineManager.setOnline(false);
    startSync();
    serial.publishChapter('A new chapter.');

    onlineManager.setOnline(true);

    await waitFor(async () => expect(await readBody(3)).toBe('A new chapter.'));
  });

  it.each(['not_found', 'age_restricted'] as const)(
    'deletes the text of a work refused with %s',
    async (code) => {
      const { api, readBody, startSync } = await createDownloadedSerial();
      api.on('get', '/works/{id}', () => {
        throw createProblem(code);
      });

      startSync();

      await waitFor(async () => expect(await readBody(1)).toBeUndefined());
    },
  );

  it('keeps the text when the server fails', async () => {
    const { api, queryClient, readBody, startSync } = await createDownloadedSerial();
    api.on('get', '/works/{id}', () => {
      throw createProblem('internal_error');
    });

    startSync();

    await waitFor(() =>
      expect(queryClient.getQueryCache().getAll()[0]?.state.status).toBe('error'),
    );
    expect(await readBody(1)).toBe('Text 1.');
  });
});
