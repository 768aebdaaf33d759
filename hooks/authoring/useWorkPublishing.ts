import { useMutation } from '@tanstack/react-query';

import { useSync } from '@/providers/syncProvider';

// Their sheets show the error, with the button that tries again.
const meta = { isSilent: true };

export function usePublishWork(workId: string) {
  const { publishing } = useSync();
  return useMutation({
    meta,
    mutationFn: (chapterIds: string[]) => publishing.publishWork(workId, chapterIds),
  });
}

export function useUnpublishWork(workId: string) {
  const { publishing } = useSync();
  return useMutation({ meta, mutationFn: () => publishing.unpublishWork(workId) });
}
