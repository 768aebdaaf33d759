import { View } from 'react-native';

import { SYNC_BADGES, SyncBadge } from '@/components/write/syncBadge';
import { useDraftState } from '@/hooks/authoring/useDraftSession';
import { useStatusAnnouncement } from '@/hooks/editor/useStatusAnnouncement';
import type { DraftSession } from '@/lib/sync/draftSessions';

import { BadgeBacking } from './badgeBacking';

/** Subscribes by itself, so that a status change re-renders nothing else. */
export function DraftBadge({ session }: { session: DraftSession }) {
  const status = useDraftState(session, (state) => state.status);
  useStatusAnnouncement(status, SYNC_BADGES[status].label);
  return (
    <View testID="draft-status" className="mr-2 shrink">
      <BadgeBacking>
        <SyncBadge status={status} />
      </BadgeBacking>
    </View>
  );
}
