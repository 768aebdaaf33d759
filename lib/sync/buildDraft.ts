import { randomUUID } from 'expo-crypto';

import type { ChapterText, Draft, DraftProblem, DraftSummary } from '@/lib/sync/types';
import { MAX_CHAPTER_BODY_LENGTH, MAX_CHAPTER_TITLE_LENGTH } from '@/lib/text/limits';
import { countCodePoints, removeInvalidCharacters } from '@/lib/text/unicode';
import { countWords } from '@/lib/text/wordCount';

type DraftTarget = Pick<Draft, 'chapterId' | 'workId' | 'baseRevision' | 'creationOrder'>;

function findLengthProblem({ title, body }: ChapterText): DraftProblem | null {
  if (countCodePoints(body) > MAX_CHAPTER_BODY_LENGTH) return 'body_too_long';
  if (countCodePoints(title) > MAX_CHAPTER_TITLE_LENGTH) return 'title_too_long';
  return null;
}

/** Keeps the conflict or `chapter_missing` problem of `previous`, which typing does not resolve. */
export function buildDraft(target: DraftTarget, text: ChapterText, previous?: DraftSummary): Draft {
  const title = removeInvalidCharacters(text.title);
  const body = removeInvalidCharacters(text.body);
  const isChapterMissing = previous?.problem === 'chapter_missing';
  return {
    chapterId: target.chapterId,
    workId: target.workId,
    baseRevision: target.baseRevision,
    creationOrder: target.creationOrder,
    title,
    body,
    mutationId: randomUUID(),
    savedAt: new Date().toISOString(),
    wordCount: countWords(body),
    hasConflict: previous?.hasConflict ?? false,
    problem: isChapterMissing ? 'chapter_missing' : findLengthProblem({ title, body }),
  };
}
