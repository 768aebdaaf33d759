import { ModeratorGuard } from '@/components/moderation/moderatorGuard';
import { QueueScreen } from '@/components/moderation/queueScreen';

export default function QueueRoute() {
  return (
    <ModeratorGuard>
      <QueueScreen />
    </ModeratorGuard>
  );
}
