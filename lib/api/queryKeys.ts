import type { QueryKey } from '@tanstack/react-query';

function buildKey(name: string, argument?: string | object): QueryKey {
  return argument === undefined ? [name] : [name, argument];
}

/** Called without its argument, a key is the prefix that matches every query of that kind. */
export const queryKeys = {
  about: () => buildKey('about'),
  works: (params?: object) => buildKey('works', params),
  search: (params?: object) => buildKey('search', params),
  author: (handle?: string) => buildKey('author', handle),
  work: (workId?: string) => buildKey('work', workId),
  chapter: (chapterId?: string) => buildKey('chapter', chapterId),
  library: (params?: object) => buildKey('library', params),
  contentFilters: () => buildKey('contentFilters'),
  trash: () => buildKey('trash'),
  publicationRecords: (workId?: string) => buildKey('publicationRecords', workId),
  versions: (chapterId?: string) => buildKey('versions', chapterId),
  version: (chapterId?: string, versionId?: string) =>
    buildKey('version', chapterId && { chapterId, versionId }),
  claims: () => buildKey('claims'),
  claim: (claimId?: string) => buildKey('claim', claimId),
  moderationQueue: () => buildKey('moderationQueue'),
  moderationClaim: (claimId?: string) => buildKey('moderationClaim', claimId),
  analytics: (params?: object) => buildKey('analytics', params),
};
