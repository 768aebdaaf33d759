import { screen } from '@testing-library/react-native';

import { hashChapter } from '@/lib/authoring/contentHash';
import { createFakeAuthoringServer } from '@/test/fakeAuthoringServer';
import { renderRoute } from '@/test/render';

const publishedText = { title: 'Windfall', body: 'The trees were bare.' };

it.each([
  ['Matches current text', publishedText.body],
  ['Changed since', 'The trees were in leaf.'],
])('says "%s" when the chapter now reads "%s"', async (expected, body) => {
  const server = createFakeAuthoringServer();
  const { workId, chapterId } = server.addWork({
    visibility: 'published',
    chapters: [{ ...publishedText, body }],
  });
  const record = {
    id: 'record',
    workId,
    chapterId,
    chapterTitle: publishedText.title,
    action: 'publish' as const,
    rightsConfirmed: true,
    at: '2026-01-01T00:00:00Z',
    contentHash: await hashChapter(publishedText),
  };
  server.api.on('get', '/works/{id}/publication-records', { items: [record], nextPage: null });

  await renderRoute(`/write/${workId}/history`, { api: server.api });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
