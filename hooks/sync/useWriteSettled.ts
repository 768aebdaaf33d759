import { useEffect, useEffectEvent } from 'react';

import type { WriteOutcome } from '@/lib/sync/writeQueue';
import { useSync } from '@/providers/syncProvider';

/** Calls `listener` when the server has accepted or refused a queued write. */
export function useWriteSettled(listener: (outcome: WriteOutcome) => unknown) {
  const { queue } = useSync();
  const handleOutcome = useEffectEvent(listener);
  useEffect(() => queue.onSettled((outcome) => handleOutcome(outcome)), [queue]);
}
