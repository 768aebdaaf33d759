import type { BadgeProps } from '@/components/ui/badge';
import type { ChapterVersionSummary, VersionReason } from '@/lib/api/schema.gen';
import { formatDateTime } from '@/lib/format/dates';

export const VERSION_BADGES: Record<VersionReason, BadgeProps> = {
  autosave: { label: 'Autosave', tone: 'neutral' },
  large_deletion: { label: 'Before a big cut', tone: 'info' },
  publish: { label: 'Published', tone: 'success' },
  conflict: { label: 'From a conflict', tone: 'warning' },
  restore: { label: 'Before a restore', tone: 'info' },
};

/** "Today, 9:38" or "2 Nov, 9:38". */
export function formatVersionTime({ createdAt }: ChapterVersionSummary): string {
  const time = formatDateTime(createdAt);
  return time.charAt(0).toUpperCase() + time.slice(1);
}
