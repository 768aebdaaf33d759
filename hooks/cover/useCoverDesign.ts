import { useEffect, useState } from 'react';

import { computeCoverDesign } from '@/lib/cover/design';
import type { CoverDesign } from '@/lib/cover/palettes';

// Hashing is asynchronous. Without the cache, a recycled list cell would be blank for a frame.
const designCache = new Map<string, CoverDesign>();

/** The default cover design of `workId`; undefined until it has been hashed once. */
export function useCoverDesign(workId: string): CoverDesign | undefined {
  const [computed, setComputed] = useState<{ workId: string; design: CoverDesign }>();
  const design = computed?.workId === workId ? computed.design : designCache.get(workId);

  useEffect(() => {
    if (design) return;
    let isCurrent = true;
    void computeCoverDesign(workId).then((result) => {
      designCache.set(workId, result);
      if (isCurrent) setComputed({ workId, design: result });
    });
    return () => {
      isCurrent = false;
    };
  }, [workId, design]);

  return design;
}
