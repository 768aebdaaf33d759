import { hashChapter, hashWork } from '@/lib/authoring/contentHash';
import vectors from '@/server/internal/publication/testdata/hashes.json';

it.each(vectors.chapters)('hashes chapter "$title" as the server does', async (chapter) => {
  expect(await hashChapter(chapter)).toBe(chapter.hash);
});

it.each(vectors.works)('hashes work "$title" as the server does', async (work) => {
  const metadata = work as Parameters<typeof hashWork>[0];

  expect(await hashWork(metadata, work.chapterHashes)).toBe(work.hash);
});
