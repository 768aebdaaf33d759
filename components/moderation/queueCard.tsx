import { router } from 'expo-router';
import { View } from 'react-native';

import { ClaimHeading } from '@/components/claims/claimHeading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Claim } from '@/lib/api/schema.gen';
import { type Decision, getDecisionActions } from '@/lib/claims/decisions';
import { CLAIM_KIND_LABELS } from '@/lib/claims/labels';
import { formatDateTime } from '@/lib/format/dates';

import { DecisionButtons } from './decisionButtons';

type QueueCardProps = { claim: Claim; onDecide: (decision: Decision) => void };

export function QueueCard({ claim, onDecide }: QueueCardProps) {
  const { kind, appealText, description, originalSource, updatedAt, work } = claim;
  const actions = getDecisionActions(claim);
  const openCase = () => router.push(`/moderation/${claim.id}`);

  return (
    <Card className="mx-5 mb-3 p-0">
      <Touchable onPress={openCase} className="gap-3 p-3.5 pb-3">
        <ClaimHeading claim={claim} />
        <View className="gap-1">
          <Text color="textSecondary" numberOfLines={4}>
            {`“${appealText ?? description}”`}
          </Text>
          {appealText === null && originalSource !== '' && (
            <Text variant="caption" color="textTertiary" numberOfLines={1}>
              {`Original source: ${originalSource}`}
            </Text>
          )}
          <Text variant="caption" color="textTertiary">
            {`${CLAIM_KIND_LABELS[kind]} · waiting since ${formatDateTime(updatedAt)}`}
          </Text>
        </View>
      </Touchable>
      <View className="px-3.5 pb-3.5">
        <DecisionButtons
          actions={actions}
          size="small"
          onSelect={(action) => onDecide({ claim, action, work })}
        >
          {/* The case page lists the works that a report on an author can take down. */}
          {actions.length === 1 && (
            <Button label="Review" size="small" onPress={openCase} className="flex-1" />
          )}
        </DecisionButtons>
      </View>
    </Card>
  );
}
