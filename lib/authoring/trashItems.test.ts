import { applyTrashWrites } from '@/lib/authoring/trashItems';

const chapter = { workId: 'work', chapterId: 'chapter' };
const deletion = {
  kind: 'deleteChapter',
  ...chapter,
  title: 'Windfall',
  wordCount: 12,
  at: '2026-01-01T00:00:00.000Z',
} as const;
const getWorkTitle = () => 'The Orchard';

it('lists a deletion that the server has not received, for 30 days', () => {
  expect(applyTrashWrites([], [deletion], getWorkTitle)).toMatchObject([
    { id: 'chapter', workTitle: 'The Orchard', purgeAt: '2026-01-31T00:00:00.000Z' },
  ]);
});

it('hides an item whose restore is waiting', () => {
  const serverItems = applyTrashWrites([], [deletion], getWorkTitle);

  const items = applyTrashWrites(
    serverItems,
    [{ kind: 'restoreChapter', ...chapter }],
    getWorkTitle,
  );

  expect(items).toEqual([]);
});
