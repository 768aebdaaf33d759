import { playLightHaptic } from '@/lib/haptics';
import type { WriteOf } from '@/lib/sync/writes';
import { showToast } from '@/lib/toast';
import { useSync } from '@/providers/syncProvider';

/** Returns a function that queues a save or rating, and resolves to whether the device stored it. */
export function useQueueWrite() {
  const { queue } = useSync();

  return async (write: WriteOf<'setSaved'> | WriteOf<'setRating'>): Promise<boolean> => {
    try {
      await queue.enqueue(write);
    } catch {
      showToast('That wasn’t saved. Free up some space on this device and try again.', {
        tone: 'error',
      });
      return false;
    }
    playLightHaptic();
    return true;
  };
}
