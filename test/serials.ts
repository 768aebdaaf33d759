import { createHash, randomUUID } from 'node:crypto';

import type { Chapter, WorkDetail } from '@/lib/api/schema.gen';
import { countWords } from '@/lib/text/wordCount';

import { createProblem, type FakeApi } from './fakeApi';
import { buildWorkDetail } from './works';

const PAGE_SIZE = 2;

/** Paragraph `index` reads "Line 3.45 of the tide log." in chapter 3. */
export function buildNumberedBody(chapterNumber: number, paragraphCount: number): string {
  return Array.from(
    { length: paragraphCount },
    (_, index) => `Line ${chapterNumber}.${index} of the tide log.`,
  ).join('\n\n');
}

/** Serves a work and its chapters from `api`. Its methods act as the author would. */
export function serveSerial(api: FakeApi, bodies: string[], overrides: Partial<WorkDetail> = {}) {
  const baseWork = buildWorkDetail(overrides);
  const chapters: Chapter[] = [];

  function buildText(body: string) {
    return {
      body,
      wordCount: countWords(body),
      contentHash: createHash('sha256').update(body).digest('hex'),
    };
  }

  function publishChapter(body: string) {
    chapters.push({
      id: randomUUID(),
      workId: baseWork.id,
      title: `Part ${chapters.length + 1}`,
      ...buildText(body),
    });
  }

  function getChapter(chapterNumber: number): Chapter {
    const chapter = chapters[chapterNumber - 1];
    if (!chapter)
      throw new Error(`chapterNumber ${chapterNumber} exceeds ${chapters.length} chapters`);
    return chapter;
  }

  function getWork(): WorkDetail {
    const publishedAt = baseWork.firstPublishedAt;
    const summaries = chapters.map(({ id, title, wordCount, contentHash }, index) => ({
      id,
      index,
      title,
      wordCount,
      contentHash,
      publishedAt,
    }));
    return { ...baseWork, chapters: summaries, chapterCount: chapters.length };
  }

  bodies.forEach(publishChapter);
  api.on('get', '/works/{id}', getWork);
  api.on('get', '/chapters/{id}', ({ params }) => {
    const chapter = chapters.find(({ id }) => id === params.id);
    if (!chapter) throw createProblem('not_found');
    return chapter;
  });
  api.on('get', '/works/{id}/chapters', ({ query }) => {
    const start = Number(query.page ?? 0);
    const end = start + PAGE_SIZE;
    return {
      items: chapters.slice(start, end),
      nextPage: end < chapters.length ? String(end) : null,
    };
  });
  api.on('put', '/progress');
  api.on('post', '/read-events');

  return {
    workId: baseWork.id,
    getWork,
    getChapter,
    publishChapter,
    editChapter: (chapterNumber: number, body: string) =>
      Object.assign(getChapter(chapterNumber), buildText(body)),
    unpublishChapter: (chapterNumber: number) => chapters.splice(chapterNumber - 1, 1),
    getChapterPath: (chapterNumber: number) =>
      `/work/${baseWork.id}/chapter/${getChapter(chapterNumber).id}`,

    saveProgress(chapterNumber: number, offsetPct: number) {
      const chapterId = getChapter(chapterNumber).id;
      const progress = {
        chapterId,
        chapterIndex: chapterNumber - 1,
        offsetPct,
        anchorText: '',
        updatedAt: new Date().toISOString(),
      };
      baseWork.viewer = { ...baseWork.viewer, progress };
    },
  };
}
