import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import type { User } from '@/lib/api/schema.gen';

import { createFakeAuthoringServer, type FakeAuthoringServer } from './fakeAuthoringServer';
import { renderRoute } from './render';

export type WorkOptions = NonNullable<Parameters<FakeAuthoringServer['addWork']>[0]>;

export const OPENING = 'The tide went out.';

/** Serves one published work. `chapter` is the server's own, live copy of its first chapter. */
export function createServedWork({ chapters = [{}], ...fields }: WorkOptions = {}) {
  const server = createFakeAuthoringServer();
  const { workId, chapterId, chapterIds } = server.addWork({
    visibility: 'published',
    ...fields,
    chapters: chapters.map((chapter) => ({ title: 'Low Water', body: OPENING, ...chapter })),
  });
  return {
    api: server.api,
    workId,
    chapterIds,
    chapter: server.getChapter(chapterId),
    editorPath: `/write/${workId}/chapter/${chapterId}`,
    describeWork: () => ({ ...server.getWork(workId), chapters: server.listChapters(workId) }),
  };
}

export type ServedWork = ReturnType<typeof createServedWork>;

export function storeUnreadableDraft(user: User, { workId, chapter }: ServedWork) {
  return AsyncStorage.setItem(`account/${user.id}/draft/${workId}/${chapter.id}`, '{');
}

/** Awaits `beforeWrite` before each draft write, until the returned function is called. */
function interceptDraftWrites(beforeWrite: () => Promise<void>) {
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation()!;
  setItem.mockImplementation(async (key, value) => {
    if (key.includes('/draft/')) await beforeWrite();
    return storeItem(key, value);
  });
  return () => void setItem.mockImplementation(storeItem);
}

/** Makes draft writes wait, as on slow storage, until the returned function is called. */
export function holdDraftWrites() {
  const heldWrites: (() => void)[] = [];
  const restoreWrites = interceptDraftWrites(
    () => new Promise((resolve) => heldWrites.push(resolve)),
  );

  return function releaseWrites() {
    restoreWrites();
    for (const release of heldWrites) release();
  };
}

/** Makes draft writes fail, as on a full disk, until the returned function is called. */
export function failDraftWrites() {
  return interceptDraftWrites(() => Promise.reject(new Error('disk full')));
}

export async function openEditor({ api, editorPath }: ServedWork) {
  const app = await renderRoute(editorPath, { api });
  await screen.findByLabelText('Chapter text');
  return app;
}

export function getBodyInput() {
  return screen.getByLabelText('Chapter text', { includeHiddenElements: true });
}

export function typeBody(text: string) {
  fireEvent.changeText(getBodyInput(), text);
}
