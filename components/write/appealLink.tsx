import { isFuture } from 'date-fns/isFuture';
import { router } from 'expo-router';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Takedown } from '@/lib/api/schema.gen';
import { formatDaysLeft } from '@/lib/authoring/formatDaysLeft';

export function AppealLink({ takedown: { claimId, appealDeadline } }: { takedown: Takedown }) {
  const canAppeal = appealDeadline !== null && isFuture(appealDeadline);
  return (
    <Touchable
      onPress={() => router.push(`/claims/${claimId}`)}
      className="min-h-11 flex-row flex-wrap content-center items-center gap-x-2 self-start"
    >
      <Text weight="semibold" color="accent">
        {canAppeal ? 'Appeal' : 'View claim'}
      </Text>
      {canAppeal && (
        <Text variant="caption" color="textSecondary">
          {formatDaysLeft(appealDeadline)}
        </Text>
      )}
    </Touchable>
  );
}
