import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { Text } from '@/components/ui/text';
import { hasActiveSubscription } from '@/lib/account/subscription';
import { formatLongDate } from '@/lib/format/dates';
import { useCurrentUser } from '@/providers/sessionProvider';

import { PaywallScreen } from './paywallScreen';
import { ProBenefits } from './proBenefits';

export function SubscriptionScreen() {
  const user = useCurrentUser();
  if (!hasActiveSubscription(user)) return <PaywallScreen />;

  return (
    <Screen
      header={<Header title="Subscription" />}
      footer={<Button label="Open Analytics" onPress={() => router.push('/analytics')} />}
    >
      <ScreenScrollView contentClassName="gap-7 px-5 pt-2">
        <Card className="flex-row items-center gap-4">
          <Logo size={44} />
          <View className="flex-1">
            <Text variant="cardTitle">Talewick Pro</Text>
            <Text variant="caption" color="textSecondary">
              {`Until ${formatLongDate(user.proUntil)}`}
            </Text>
          </View>
          <Badge label="Active" tone="success" />
        </Card>
        <ProBenefits />
        <Text variant="caption" color="textTertiary">
          Pro renews yearly. To cancel, open the subscriptions of your App Store or Google Play
          account. Pro stays on until the date above, and your figures are kept after it.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
