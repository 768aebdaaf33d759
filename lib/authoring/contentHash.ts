import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import type { OwnWork } from '@/lib/api/schema.gen';
import type { ChapterText } from '@/lib/sync/types';
import { countCodePoints } from '@/lib/text/unicode';

type HashedMetadata = Pick<
  OwnWork,
  | 'title'
  | 'summary'
  | 'category'
  | 'language'
  | 'contentRating'
  | 'warnings'
  | 'completion'
  | 'coverKey'
>;

/** The byte layout is the server's, in its `publication` package; both share test vectors. */
function hashFields(fields: (string | null)[]) {
  const encodedFields = fields.map((field) => `${countCodePoints(field ?? '')}:${field ?? ''}\n`);
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, encodedFields.join(''));
}

export function hashChapter({ title, body }: ChapterText) {
  return hashFields(['chapter', title, body]);
}

/** `chapterHashes` are those of the published chapters, in reading order. */
export function hashWork(work: HashedMetadata, chapterHashes: string[]) {
  return hashFields([
    'work',
    work.title,
    work.summary,
    work.category,
    work.language,
    work.contentRating,
    [...work.warnings].sort().join(','),
    work.completion,
    work.coverKey,
    ...chapterHashes,
  ]);
}
