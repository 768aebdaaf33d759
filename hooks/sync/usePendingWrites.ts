import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { WriteKind, WriteOf } from '@/lib/sync/writes';
import { useSync } from '@/providers/syncProvider';

/** Returns the queued writes of the given kinds, oldest first, to lay over server data. */
export function usePendingWrites<Kind extends WriteKind>(...kinds: Kind[]): WriteOf<Kind>[] {
  return useStore(
    useSync().queue.store,
    useShallow(({ entries }) =>
      entries
        .map(({ write }) => write)
        .filter((write): write is WriteOf<Kind> => kinds.some((kind) => kind === write.kind)),
    ),
  );
}
