import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useActivatePro } from '@/hooks/subscription/useActivatePro';
import { usePlan } from '@/hooks/subscription/usePlan';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { BillingError } from '@/lib/subscription/billingError';
import { useIsOnline } from '@/providers/connectivity';

function PlanCard({ query }: { query: ReturnType<typeof usePlan> }) {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Card>
        <Text color="textSecondary">You’re offline. Connect to subscribe.</Text>
      </Card>
    );
  }
  if (query.data) {
    return (
      <View className="min-h-[60px] flex-row flex-wrap items-center justify-between gap-x-4 rounded-button border border-accent px-[18px] py-4">
        <Text weight="semibold">{query.data.name}</Text>
        <Text variant="cardTitle">{`${query.data.price} / ${query.data.period}`}</Text>
      </View>
    );
  }
  if (!query.error) return <Skeleton className="h-[60px] rounded-button" />;
  return (
    <Card className="flex-row items-center gap-2 py-2">
      <Text color="textSecondary" className="flex-1">
        {getErrorMessage(query.error)}
      </Text>
      <Button label="Retry" variant="link" size="small" onPress={() => void query.refetch()} />
    </Card>
  );
}

/** The plan's price with Subscribe and Restore, and the outcome of the last attempt. */
export function PlanOffer() {
  const planQuery = usePlan();
  const isOnline = useIsOnline();
  const { mutate, error, isPending, variables: action } = useActivatePro();
  const reason = error instanceof BillingError ? error.reason : null;
  const isPurchasing = isPending && action === 'purchase';
  const isRestoring = isPending && action === 'restore';

  return (
    <View className="gap-3">
      <PlanCard query={planQuery} />
      {isPending && (
        <Text role="status" variant="caption" color="textSecondary" className="text-center">
          Waiting for the store. This can take a moment.
        </Text>
      )}
      {error && (
        <Text
          role="alert"
          variant="caption"
          color={reason === 'cancelled' ? 'textSecondary' : 'danger'}
          className="text-center"
        >
          {getErrorMessage(error)}
        </Text>
      )}
      <Button
        label="Subscribe"
        isLoading={isPurchasing}
        disabled={!isOnline || !planQuery.data || isRestoring || reason === 'not_activated'}
        onPress={() => mutate('purchase')}
      />
      <Button
        label="Restore purchase"
        variant="link"
        size="small"
        isLoading={isRestoring}
        disabled={!isOnline || isPurchasing}
        onPress={() => mutate('restore')}
      />
    </View>
  );
}
