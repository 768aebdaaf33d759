import { useReading } from '@/providers/readingProvider';
import { useSync } from '@/providers/syncProvider';

/** Returns a function that deletes the account's device data if the server has all of it. */
export function useWipeIfSynced() {
  const sync = useSync();
  const { progress } = useReading();

  return async function wipeIfSynced() {
    if (!(await progress.hasUnqueuedProgress())) await sync.wipeIfSynced();
  };
}
