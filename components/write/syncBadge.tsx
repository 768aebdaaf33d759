import CloudCheck from 'lucide-react-native/icons/cloud-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import type { DraftStatus } from '@/lib/sync/draftBuffer';

export const SYNC_BADGES: Record<DraftStatus, BadgeProps> = {
  synced: { label: 'Synced', tone: 'success', icon: CloudCheck },
  saved_locally: { label: 'Saved locally', tone: 'info', icon: Smartphone },
  conflict: { label: 'Conflict', tone: 'warning', icon: TriangleAlert },
  saving: { label: 'Saving…', tone: 'neutral', icon: PencilLine },
  save_failed: { label: 'Not saved', tone: 'danger', icon: TriangleAlert },
};

type SyncBadgeProps = {
  status: DraftStatus;
  /** Greys out Synced, for a list in which it stands beside a work's own status. */
  isSubdued?: boolean;
};

export function SyncBadge({ status, isSubdued = false }: SyncBadgeProps) {
  const badge = SYNC_BADGES[status];
  return <Badge {...badge} tone={isSubdued && status === 'synced' ? 'neutral' : badge.tone} />;
}
