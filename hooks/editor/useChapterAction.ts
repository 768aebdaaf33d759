import { useMutation } from '@tanstack/react-query';

import { UserFacingError } from '@/lib/api/errors';
import type { LocalChapter } from '@/lib/sync/types';
import { useSync } from '@/providers/syncProvider';

export type ChapterAction = 'publish' | 'publishChanges' | 'unpublish' | 'updateScheduledText';

export function useChapterAction({ workId, id, scheduledAt }: LocalChapter) {
  const { publishing } = useSync();

  async function updateScheduledText() {
    // Another device can cancel the schedule meanwhile, and a request without a time publishes now.
    if (scheduledAt === null) throw new UserFacingError('This chapter is no longer scheduled.');
    await publishing.publishChapter(workId, id, scheduledAt);
  }

  const actions: Record<ChapterAction, () => Promise<unknown>> = {
    publish: () => publishing.publishChapter(workId, id),
    publishChanges: () => publishing.publishChapter(workId, id),
    unpublish: () => publishing.unpublishChapter(workId, id),
    updateScheduledText,
  };
  return useMutation({
    meta: { isSilent: true },
    mutationFn: (action: ChapterAction) => actions[action](),
  });
}
