import { randomUUID } from 'node:crypto';

import type { OwnChapter, OwnChapterSummary, OwnWorkDetail } from '@/lib/api/schema.gen';
import { createEmptyWork } from '@/lib/sync/applyWrite';
import { createChapterSummary } from '@/lib/sync/localWork';
import type { ChapterText } from '@/lib/sync/types';
import { countWords } from '@/lib/text/wordCount';

import { createFakeApi, createProblem } from './fakeApi';

const CREATED_AT = '2026-01-01T00:00:00Z';

type StoredWork = OwnWorkDetail & { isTrashed: boolean };
type StoredChapter = OwnChapter & OwnChapterSummary & { versions: ChapterText[] };
type WorkOptions = Partial<Omit<OwnWorkDetail, 'chapters'>> & {
  chapters?: Partial<StoredChapter>[];
};

export type FakeAuthoringServer = ReturnType<typeof createFakeAuthoringServer>;

/**
 * The authoring routes of the contract, in memory. It takes no snapshots of its own, so a text is
 * in `versions` only if the app put it there.
 */
export function createFakeAuthoringServer(api = createFakeApi()) {
  const works = new Map<string, StoredWork>();
  const chapters = new Map<string, StoredChapter>();
  const revisionsByMutationId = new Map<string, number>();

  function getStored<Value>(values: Map<string, Value>, id: string): Value {
    const value = values.get(id);
    if (!value) throw createProblem('not_found');
    return value;
  }
  const getWork = (id: string) => getStored(works, id);
  const getChapter = (id: string) => getStored(chapters, id);

  function listChapters(workId: string) {
    return [...chapters.values()]
      .filter((chapter) => chapter.workId === workId && !chapter.deletedAt)
      .sort((first, second) => first.index - second.index);
  }

  function describeWork(id: string): OwnWorkDetail {
    const { isTrashed, ...work } = getWork(id);
    if (isTrashed) throw createProblem('not_found');
    const summaries = listChapters(id).map(({ body: _b, versions: _v, ...summary }) => summary);
    return { ...work, chapters: summaries, changeToken: JSON.stringify([work, summaries]) };
  }

  function addChapter(workId: string, fields: Partial<StoredChapter>) {
    const id = fields.id ?? randomUUID();
    const body = fields.body ?? 'Once.';
    const summary = createChapterSummary(id, chapters.size, CREATED_AT);
    const stored = { workId, body, deletedAt: null, versions: [], wordCount: countWords(body) };
    chapters.set(id, { ...summary, ...stored, revision: 1, ...fields });
    return id;
  }

  /** Adds a draft that is complete enough to publish. */
  function addWork({ chapters: chapterFields = [{}], ...fields }: WorkOptions = {}) {
    const workId = randomUUID();
    works.set(workId, {
      ...createEmptyWork(workId, CREATED_AT),
      title: 'The Ferry',
      category: 'mystery',
      language: 'en',
      contentRating: 'general',
      isTrashed: false,
      ...fields,
    });
    const chapterIds = chapterFields.map((chapter) => addChapter(workId, chapter));
    return { workId, chapterIds, chapterId: chapterIds[0]! };
  }

  /** What a push from another device does. */
  function editChapter(id: string, text: Partial<ChapterText>) {
    const chapter = Object.assign(getChapter(id), text);
    chapter.wordCount = countWords(chapter.body);
    chapter.revision += 1;
  }

  function publishChapter(id: string, revision: number) {
    const chapter = getChapter(id);
    if (chapter.revision !== revision) throw createProblem('revision_conflict', { chapter });
    Object.assign(chapter, { published: true, publishedRevision: revision });
  }

  api.on('get', '/me/works', () => ({
    items: [...works.values()].filter((work) => !work.isTrashed).map(({ id }) => describeWork(id)),
    nextPage: null,
  }));
  api.on('get', '/me/works/{id}', ({ params }) => describeWork(params.id));
  api.on('get', '/me/chapters/{id}', ({ params }) => getChapter(params.id));
  api.on('get', '/me/works/{id}/chapters', ({ params, query }) => {
    const start = Number(query.page ?? 0);
    const end = start + 100;
    const items = listChapters(params.id);
    return { items: items.slice(start, end), nextPage: end < items.length ? `${end}` : null };
  });
  api.on('post', '/works', ({ body }) => {
    const work = { ...createEmptyWork(body.id, CREATED_AT), ...body, isTrashed: false };
    if (!works.has(body.id)) works.set(body.id, work);
    return describeWork(body.id);
  });
  api.on('patch', '/works/{id}', ({ params, body }) => {
    const work: StoredWork = Object.assign(getWork(params.id), body);
    work.coverKey ||= null;
    return describeWork(params.id);
  });
  api.on('delete', '/works/{id}', ({ params }) => void (getWork(params.id).isTrashed = true));
  api.on('post', '/works/{id}/restore', ({ params }) => {
    getWork(params.id).isTrashed = false;
  });
  api.on('put', '/works/{id}/chapter-order', ({ params, body: { chapterIds } }) => {
    for (const chapter of listChapters(params.id)) {
      const index = chapterIds.indexOf(chapter.id);
      chapter.index = index >= 0 ? index : chapterIds.length + chapter.index;
    }
  });
  api.on('put', '/chapters/{id}', ({ params: { id }, body: push }) => {
    const { workId, title, body, baseRevision, mutationId } = push;
    const firstResult = revisionsByMutationId.get(mutationId);
    if (firstResult) return { revision: firstResult };
    if (/\0|\p{Surrogate}/u.test(title + body)) throw createProblem('validation_failed');

    if (baseRevision === 0 && !chapters.has(id))
      addChapter(getWork(workId).id, { id, revision: 0 });
    const chapter = getChapter(id);
    if (chapter.revision !== baseRevision) throw createProblem('revision_conflict', { chapter });
    editChapter(id, { title, body });
    revisionsByMutationId.set(mutationId, chapter.revision);
    return { revision: chapter.revision };
  });
  api.on('delete', '/chapters/{id}', ({ params }) => {
    getChapter(params.id).deletedAt = CREATED_AT;
  });
  api.on('post', '/chapters/{id}/restore', ({ params }) => {
    getChapter(params.id).deletedAt = null;
  });
  api.on('post', '/chapters/{id}/versions', ({ params, body: { title, body } }) => {
    getChapter(params.id).versions.push({ title, body });
  });
  api.on('post', '/chapters/{id}/publish', ({ params, body }) => {
    publishChapter(params.id, body.revision);
    return describeWork(getChapter(params.id).workId);
  });
  api.on('post', '/works/{id}/publish', ({ params, body }) => {
    for (const { id, revision } of body.chapters ?? []) publishChapter(id, revision);
    Object.assign(getWork(params.id), { visibility: 'published', firstPublishedAt: CREATED_AT });
    return describeWork(params.id);
  });
  api.on('post', '/works/{id}/unpublish', ({ params }) => {
    getWork(params.id).visibility = 'unpublished';
    return describeWork(params.id);
  });

  return { api, works, chapters, addWork, editChapter, getWork, getChapter, listChapters };
}
