import { View } from 'react-native';

import { SyncBadge } from '@/components/write/syncBadge';
import { useDraftState } from '@/hooks/authoring/useDraftSession';
import type { DraftSession } from '@/lib/sync/draftSessions';

import { BadgeBacking } from './badgeBacking';

/** Subscribes by itself, so that a status change re-renders nothing else. */
export function DraftBadge({ session }: { session: DraftSession }) {
  const status = useDraftState(session, (state) => state.status);
  return (
    <View testID="draft-status" className="mr-2 shrink">
      <BadgeBacking>
        <SyncBadge status={status} />
      </BadgeBacking>
    </View>
  );
}
