import { useInfiniteQuery } from '@tanstack/react-query';

import { usePendingWrites } from '@/hooks/sync/usePendingWrites';
import { flattenPages, pagination } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { TrashItem } from '@/lib/api/schema.gen';
import { showFailure } from '@/lib/authoring/showFailure';
import { applyTrashWrites } from '@/lib/authoring/trashItems';
import { showToast } from '@/lib/toast';
import { useApi } from '@/providers/sessionProvider';
import { useSync } from '@/providers/syncProvider';

export function useTrash() {
  const api = useApi();
  const { works, localWorks } = useSync();
  const writes = usePendingWrites('deleteWork', 'deleteChapter', 'restoreWork', 'restoreChapter');
  const query = useInfiniteQuery({
    queryKey: queryKeys.trash(),
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/trash', { params: { query: { page: pageParam } }, signal }),
    staleTime: 0,
    meta: { isPersisted: true },
    ...pagination,
  });

  function restoreItem({ type, id, workId }: TrashItem) {
    const restoring = type === 'work' ? works.restoreWork(id) : works.restoreChapter(workId, id);
    const message = type === 'work' ? 'Work restored.' : 'Chapter restored.';
    restoring.then(() => showToast(message, { tone: 'success' }), showFailure);
  }

  const getWorkTitle = (workId: string) => localWorks.getWork(workId)?.title ?? '';
  const items = applyTrashWrites(flattenPages(query.data), writes, getWorkTitle);
  return { query, items, restoreItem };
}
