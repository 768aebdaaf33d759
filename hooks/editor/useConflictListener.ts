import { useEffect, useEffectEvent } from 'react';

import { useDraftState } from '@/hooks/authoring/useDraftSession';
import type { DraftSession } from '@/lib/sync/draftSessions';

/** Calls `onConflict` when the draft opens with a conflict or gains one. */
export function useConflictListener(session: DraftSession, onConflict: () => void): void {
  const hasConflict = useDraftState(session, (state) => state.conflict !== null);
  const handleConflict = useEffectEvent(onConflict);

  useEffect(() => {
    if (hasConflict) handleConflict();
  }, [hasConflict]);
}
