import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSync } from '@/providers/syncProvider';

/** The number of queued writes that cannot be sent, and the mutation that discards them. */
export function useSkippedWrites() {
  const { queue } = useSync();
  const skippedCount = useStore(queue.store, (state) => state.skippedSequences.length);
  return { skippedCount, removal: useMutation({ mutationFn: queue.discardSkipped }) };
}
