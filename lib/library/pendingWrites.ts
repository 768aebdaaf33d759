import type { WorkDetail } from '@/lib/api/schema.gen';
import type { Write } from '@/lib/sync/writes';

/**
 * Returns `work` as it is once the server has `write`. Totals move by the difference from the
 * viewer's current state, so a write that the server already applied changes nothing.
 */
export function applyViewerWrite(work: WorkDetail, write: Write): WorkDetail {
  const { viewer } = work;
  switch (write.kind) {
    case 'setSaved':
      return {
        ...work,
        saveCount: work.saveCount + Number(write.isSaved) - Number(viewer.isSaved),
        viewer: { ...viewer, isSaved: write.isSaved },
      };
    case 'setRating':
      return {
        ...work,
        ratingSum: work.ratingSum + (write.stars ?? 0) - (viewer.stars ?? 0),
        ratingCount:
          work.ratingCount + Number(write.stars !== null) - Number(viewer.stars !== null),
        viewer: { ...viewer, stars: write.stars },
      };
    case 'recordRead': {
      const readChapterIds = [...new Set([...viewer.readChapterIds, write.chapterId])];
      return { ...work, viewer: { ...viewer, readChapterIds } };
    }
    default:
      return work;
  }
}

export function applyPendingWrites(work: WorkDetail, writes: readonly Write[]): WorkDetail {
  return writes.filter(({ workId }) => workId === work.id).reduce(applyViewerWrite, work);
}
