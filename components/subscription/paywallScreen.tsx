import { View } from 'react-native';

import { LegalLink } from '@/components/legal/legalLink';
import { Header } from '@/components/ui/header';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { Text } from '@/components/ui/text';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { cn } from '@/lib/cn';
import { formatLongDate } from '@/lib/format/dates';
import { useCurrentUser } from '@/providers/sessionProvider';

import { PaywallGlow } from './paywallGlow';
import { PlanOffer } from './planOffer';
import { ProBenefits } from './proBenefits';

export function PaywallScreen() {
  const { proUntil } = useCurrentUser();
  const isTablet = useIsTablet();
  return (
    <Screen header={<Header variant="close" />} backdrop={<PaywallGlow />}>
      <ScreenScrollView
        contentClassName={cn(
          'w-full max-w-md gap-8 self-center px-5',
          isTablet && 'justify-center',
        )}
      >
        <View className="items-center gap-2">
          <Logo size={60} />
          <Text variant="title" className="text-center">
            {'See how your\nstories are read'}
          </Text>
          <Text color="textSecondary" className="text-center">
            {proUntil === null
              ? 'Writing, publishing and reading stay free.'
              : `Pro ended on ${formatLongDate(proUntil)}. Your figures are kept, and return when you subscribe.`}
          </Text>
        </View>
        <ProBenefits />
        <View className={cn(!isTablet && 'mt-auto')}>
          <PlanOffer />
          <View className="flex-row flex-wrap items-center justify-center">
            <Text variant="caption" color="textTertiary">
              Renews yearly until you cancel.
            </Text>
            <LegalLink document="terms" label="Terms" />
            <LegalLink document="privacy" label="Privacy" />
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
