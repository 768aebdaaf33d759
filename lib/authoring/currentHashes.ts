import { hashChapter, hashWork } from '@/lib/authoring/contentHash';
import type { SyncEngine } from '@/lib/sync/syncEngine';
import type { LocalChapter, LocalWork } from '@/lib/sync/types';

/** Resolves with null when the chapter's newest text is not on the device. */
async function hashCurrentChapter(engine: SyncEngine, chapter: LocalChapter) {
  if (chapter.problem === 'unreadable') return null;
  const draft = await engine.drafts.readDraft(chapter.id);
  if (draft) return hashChapter(draft);
  const syncedText = await engine.syncedTexts.readText(chapter.id);
  return syncedText && syncedText.revision >= chapter.revision ? hashChapter(syncedText) : null;
}

/**
 * Hashes what the author has now: one chapter or, when `chapterId` is null, the whole work.
 * Resolves with null when some of that text is deleted or not on the device.
 */
export async function hashCurrentText(
  engine: SyncEngine,
  work: LocalWork,
  chapterId: string | null,
): Promise<string | null> {
  if (chapterId !== null) {
    const chapter = work.chapters.find(({ id }) => id === chapterId);
    return chapter ? hashCurrentChapter(engine, chapter) : null;
  }

  const chapterHashes: string[] = [];
  for (const chapter of work.chapters.filter(({ published }) => published)) {
    const hash = await hashCurrentChapter(engine, chapter);
    if (hash === null) return null;
    chapterHashes.push(hash);
  }
  return hashWork(work, chapterHashes);
}
