import { replaceEqualDeep } from '@tanstack/react-query';

import type { WorkDetail } from '@/lib/api/schema.gen';
import { MAX_RECENT_CHAPTER_COUNT } from '@/lib/reading/readingRecord';

function omitReads(work: WorkDetail): WorkDetail {
  return { ...work, viewer: { ...work.viewer, readChapterIds: [] } };
}

/** Reports whether `work` differs from `stored` only by reads that the reading record also holds. */
export function isStoredWorkCurrent(stored: WorkDetail, work: WorkDetail): boolean {
  const newReadCount = work.viewer.readChapterIds.length - stored.viewer.readChapterIds.length;
  if (newReadCount >= MAX_RECENT_CHAPTER_COUNT) return false;
  const storedDetails = omitReads(stored);
  // It returns its first argument when the two are deeply equal.
  return replaceEqualDeep(storedDetails, omitReads(work)) === storedDetails;
}
