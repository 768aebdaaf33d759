import { act, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { SyncEngine } from '@/lib/sync/syncEngine';
import { useSync } from '@/providers/syncProvider';
import { createProblem } from '@/test/fakeApi';
import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { renderWithProviders, setOnline } from '@/test/render';

async function renderEngine() {
  const server = createFakeAuthoringServer();
  const chapter = server.addWork();
  const onEngine = jest.fn<void, [SyncEngine]>();
  function EngineProbe() {
    const engine = useSync();
    useEffect(() => onEngine(engine), [engine]);
    return null;
  }

  await renderWithProviders(<EngineProbe />, { api: server.api });
  await waitFor(() => expect(onEngine).toHaveBeenCalled());
  const [engine] = onEngine.mock.lastCall!;
  await act(() => engine.pullNow());
  return { server, chapter, engine };
}

it('saves open editors at once when the app leaves the foreground', async () => {
  const { chapter, engine } = await renderEngine();
  const session = await engine.openSession(chapter);
  await setOnline(false);
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, handler]) => handler);
  const writeValue = jest.spyOn(engine.storage, 'write');
  session.setText({ body: 'Last words.' });

  await act(async () => {
    for (const listener of listeners) listener('background');
    await new Promise((resolve) => setTimeout(resolve));
  });

  expect(writeValue).toHaveBeenCalledWith(
    `draft/${chapter.workId}/${chapter.chapterId}`,
    expect.objectContaining({ body: 'Last words.' }),
  );
});

it('says that an offline change is waiting, and sends it on reconnecting', async () => {
  const { server, chapter, engine } = await renderEngine();
  await setOnline(false);
  await act(() => engine.works.updateWork(chapter.workId, { title: 'Ash' }));
  expect(await screen.findByText(/^Saved on this device\./)).toBeOnTheScreen();

  await setOnline(true);

  await waitFor(() => expect(server.getWork(chapter.workId).title).toBe('Ash'));
});

it('shows a toast when the server refuses a queued write', async () => {
  const { server, chapter, engine } = await renderEngine();
  server.api.on('put', '/ratings', () => Promise.reject(createProblem('rating_not_allowed')));

  await act(() => engine.queue.enqueue({ kind: 'setRating', workId: chapter.workId, stars: 4 }));

  expect(await screen.findByText(/^Your rating wasn’t saved\./)).toBeOnTheScreen();
});
