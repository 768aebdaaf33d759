import { openURL } from 'expo-linking';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAbout } from '@/hooks/account/useAbout';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { showToast } from '@/lib/toast';

const LINK_CLASS_NAME = '-mx-2 -mb-2 self-start';

function composeEmail(address: string) {
  openURL(`mailto:${address}`).catch(() => showToast(`No mail app found. Write to ${address}.`));
}

function OperatorContent() {
  const { data: about, error, isPaused, refetch } = useAbout();

  if (about) {
    return (
      <>
        <Text selectable>{about.operatorName}</Text>
        <Text selectable color="textSecondary">
          {about.operatorAddress}
        </Text>
        <Button
          label={about.contactEmail}
          accessibilityLabel={`Write to ${about.contactEmail}`}
          variant="link"
          size="small"
          className={LINK_CLASS_NAME}
          onPress={() => composeEmail(about.contactEmail)}
        />
      </>
    );
  }
  if (isPaused) {
    return <Text color="textSecondary">You’re offline. Connect to see the contact details.</Text>;
  }
  if (error) {
    return (
      <>
        <Text color="textSecondary">{getErrorMessage(error)}</Text>
        <Button
          label="Retry"
          variant="link"
          size="small"
          className={LINK_CLASS_NAME}
          onPress={refetch}
        />
      </>
    );
  }
  return (
    <View className="gap-2.5 py-1">
      <Skeleton className="h-4 w-40" />
      <Skeleton className="h-4 w-56" />
      <Skeleton className="h-4 w-44" />
    </View>
  );
}

export function OperatorDetails() {
  return (
    <Card className="gap-1">
      <Text
        variant="caption"
        weight="semibold"
        color="textSecondary"
        role="heading"
        className="mb-1"
      >
        Operator and contact
      </Text>
      <OperatorContent />
    </Card>
  );
}
