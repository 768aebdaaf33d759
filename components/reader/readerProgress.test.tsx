import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { queryKeys } from '@/lib/api/queryKeys';
import type { Chapter } from '@/lib/api/schema.gen';
import { continueReading } from '@/lib/navigation';
import { acceptSocket } from '@/test/fakeSocket';
import { pressButton } from '@/test/press';
import { createSerial, openChapter } from '@/test/readerFixtures';
import { renderRoute } from '@/test/render';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

describe('Reader progress', () => {
  it('posts a read for the opened chapter and none for the prefetched one', async () => {
    const { api, serial } = await openChapter(1);

    await waitFor(() => expect(api.getRequests('get', '/chapters/{id}')).toHaveLength(2));

    await waitFor(() =>
      expect(api.getRequests('post', '/read-events')).toMatchObject([
        { body: { chapterId: serial.getChapter(1).id } },
      ]),
    );
  });

  it('requests the work once, however many chapters are opened', async () => {
    const { api } = await openChapter(1);

    await pressButton('Next chapter');

    await waitFor(() => expect(api.getRequests('post', '/read-events')).toHaveLength(2));
    expect(api.getRequests('get', '/works/{id}')).toHaveLength(1);
  });

  it('opens Continue at the position saved on the server', async () => {
    const { api, serial } = createSerial();
    serial.saveProgress(2, 40);

    await renderRoute(`/work/${serial.workId}/continue`, { api });

    expect(await screen.findByText('2 of 3 · 40%')).toBeOnTheScreen();
  });

  it('writes no progress for the reopened position', async () => {
    const fixture = createSerial();
    fixture.serial.saveProgress(2, 40);
    const { api, serial } = await openChapter(2, fixture);

    await pressButton(/Show reading controls/);
    await pressButton('Next chapter');

    await waitFor(() =>
      expect(api.getRequests('put', '/progress')).toMatchObject([
        { body: { chapterId: serial.getChapter(3).id } },
      ]),
    );
  });

  it('sends a change of chapter inside the Reader as a move', async () => {
    const fixture = createSerial();
    fixture.serial.saveProgress(1, 0);
    const { api } = await openChapter(1, fixture);

    await pressButton('Next chapter');

    await waitFor(() => expect(api.getRequests('put', '/progress')).toHaveLength(1));
    expect(api.getRequests('put', '/progress')[0]?.body).not.toHaveProperty('movedAt');
  });
});

describe('Progress from another device', () => {
  /** The work is refetched when the socket connects, which is when the newer progress arrives. */
  async function openBeforeNewerProgress(chapterNumber: number, offsetPct: number) {
    const { api, serial } = createSerial();
    serial.saveProgress(2, 40);
    await openChapter(2, { api, serial });
    await waitFor(() => expect(api.getRequests('post', '/read-events')).toHaveLength(1));
    serial.saveProgress(chapterNumber, offsetPct);
    await acceptSocket();
  }

  it('moves to a newer position in the open chapter', async () => {
    await openBeforeNewerProgress(2, 70);

    expect(await screen.findByText('2 of 3 · 70%')).toBeOnTheScreen();
  });

  it('offers a newer position in another chapter', async () => {
    await openBeforeNewerProgress(3, 25);

    fireEvent.press(await screen.findByText('Go there'));

    expect(await screen.findByText('3 of 3 · 25%')).toBeOnTheScreen();
  });
});

describe('Continue on a cached work that lacks another device’s progress', () => {
  /** Caches the work, and then another device reads to chapter 3 at 25%. */
  async function cacheStaleWork(finishedChapterNumber?: number) {
    const { api, serial } = createSerial();
    if (finishedChapterNumber) serial.saveProgress(finishedChapterNumber, 100);
    await renderRoute(`/work/${serial.workId}`, { api });
    await screen.findByText('3 chapters');
    serial.saveProgress(3, 25);
    return { api, serial };
  }

  it.each([
    { state: 'no progress', finishedChapterNumber: undefined },
    { state: 'a finished chapter', finishedChapterNumber: 1 },
  ])('sends a movedAt older than that progress, given $state', async (example) => {
    const { api, serial } = await cacheStaleWork(example.finishedChapterNumber);
    await pressButton(/^(Read$|Continue)/);
    await screen.findAllByTestId('paragraph');

    await act(async () => router.back());

    await waitFor(() => expect(api.getRequests('put', '/progress')).toHaveLength(1));
    const { movedAt } = api.getRequests('put', '/progress')[0]!.body;
    const { updatedAt } = serial.getWork().viewer.progress!;
    expect(Date.parse(movedAt!)).toBeLessThan(Date.parse(updatedAt));
  });

  it('offers that progress when it arrives before the text', async () => {
    const { api, serial } = await cacheStaleWork(1);
    let sendText!: (chapter: Chapter) => void;
    const textResponse = new Promise<Chapter>((resolve) => (sendText = resolve));
    api.on('get', '/chapters/{id}', () => textResponse);
    await pressButton(/^Continue/);
    await acceptSocket();
    await screen.findByText(/25%/, { includeHiddenElements: true });

    sendText(serial.getChapter(2));

    expect(await screen.findByText('Go there')).toBeOnTheScreen();
  });

  it('offers that progress when it arrives just as the cached chapter is chosen', async () => {
    const mountClient = jest.spyOn(QueryClient.prototype, 'mount');
    const { api, serial } = await cacheStaleWork(1);
    const queryClient = mountClient.mock.contexts.at(-1) as QueryClient;
    api.on('get', '/works/{id}', () => new Promise(() => {}));
    const { setParams } = router;
    jest.spyOn(router, 'setParams').mockImplementationOnce((params) => {
      queryClient.setQueryData(queryKeys.work(serial.workId), serial.getWork());
      setParams(params);
    });

    act(() => continueReading(serial.workId));

    expect(await screen.findByText('Go there')).toBeOnTheScreen();
  });
});
