import { router } from 'expo-router';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Takedown } from '@/lib/api/schema.gen';
import { formatDaysLeft } from '@/lib/authoring/formatDaysLeft';
import { canAppeal } from '@/lib/claims/appeal';

export function AppealLink({ takedown }: { takedown: Takedown }) {
  return (
    <Touchable
      onPress={() => router.push(`/claims/${takedown.claimId}`)}
      className="min-h-11 max-w-full flex-row flex-wrap content-center items-center gap-x-2 self-start"
    >
      <Text weight="semibold" color="accent">
        {canAppeal(takedown) ? 'Appeal' : 'View claim'}
      </Text>
      {canAppeal(takedown) && (
        <Text variant="caption" color="textSecondary">
          {formatDaysLeft(takedown.appealDeadline)}
        </Text>
      )}
    </Touchable>
  );
}
