import type { WorkDetail } from '@/lib/api/schema.gen';
import type { WriteOf } from '@/lib/sync/writes';

type ViewerWrite = WriteOf<'setSaved'> | WriteOf<'setRating'>;

function applyWrite(work: WorkDetail, write: ViewerWrite): WorkDetail {
  const { viewer } = work;
  if (write.kind === 'setSaved') {
    return {
      ...work,
      saveCount: work.saveCount + Number(write.isSaved) - Number(viewer.isSaved),
      viewer: { ...viewer, isSaved: write.isSaved },
    };
  }
  return {
    ...work,
    ratingSum: work.ratingSum + (write.stars ?? 0) - (viewer.stars ?? 0),
    ratingCount: work.ratingCount + Number(write.stars !== null) - Number(viewer.stars !== null),
    viewer: { ...viewer, stars: write.stars },
  };
}

/**
 * Returns `work` as it will be once the server has `writes`. Totals move by the difference from the
 * viewer's current state, so a write that the server already applied changes nothing.
 */
export function applyPendingWrites(work: WorkDetail, writes: readonly ViewerWrite[]): WorkDetail {
  return writes.filter(({ workId }) => workId === work.id).reduce(applyWrite, work);
}
