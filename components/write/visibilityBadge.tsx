import { Badge, type BadgeProps } from '@/components/ui/badge';
import type { Visibility } from '@/lib/api/schema.gen';

const VISIBILITY_BADGES: Record<Visibility, BadgeProps> = {
  draft: { label: 'Draft', tone: 'neutral' },
  published: { label: 'Published', tone: 'success' },
  unpublished: { label: 'Unpublished', tone: 'warning' },
  taken_down: { label: 'Taken down', tone: 'danger' },
};

export function VisibilityBadge({ visibility }: { visibility: Visibility }) {
  return <Badge {...VISIBILITY_BADGES[visibility]} />;
}
