import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { LegalLink } from '@/components/legal/legalLink';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/stateView';
import { Text } from '@/components/ui/text';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { MINIMUM_AGE } from '@/lib/account/age';
import type { SessionEndReason } from '@/lib/session/sessionStore';
import { showToast } from '@/lib/toast';
import { useSession } from '@/providers/sessionProvider';

import { CoverCollage } from './coverCollage';
import { SignInButtons } from './signInButtons';

const END_MESSAGES: Partial<Record<SessionEndReason, string>> = {
  expired: 'Your session has ended. Sign in to pick up where you left off.',
  account_deleted: 'Your account has been deleted.',
  deletion_unconfirmed: 'We couldn’t confirm that your account was deleted. Sign in to check.',
};

function AgeNotice({ onDismiss }: { onDismiss: () => void }) {
  return (
    <Screen>
      <StateView
        icon={ShieldAlert}
        title={`You must be ${MINIMUM_AGE} or older to use Talewick.`}
        message="We’ve deleted the account and everything you entered."
        action={{ label: 'Close', onPress: onDismiss }}
      />
    </Screen>
  );
}

export function WelcomeScreen() {
  const insets = useScreenInsets();
  const { endReason } = useSession();
  const [isNoticeDismissed, setIsNoticeDismissed] = useState(false);

  useEffect(() => {
    const message = endReason && END_MESSAGES[endReason];
    if (message) showToast(message);
  }, [endReason]);

  if (endReason === 'under_minimum_age' && !isNoticeDismissed) {
    return <AgeNotice onDismiss={() => setIsNoticeDismissed(true)} />;
  }

  return (
    <ScrollView
      className="bg-background"
      alwaysBounceVertical={false}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 12 }}
    >
      <View className="min-h-40 grow">
        <CoverCollage />
      </View>
      <View className="-mt-8 w-full max-w-md self-center px-5">
        <View className="items-center pb-7">
          <Logo size={60} />
          <Text variant="display" className="mt-2">
            Talewick
          </Text>
          <Text variant="bodyLarge" color="textSecondary" className="mt-2 text-center">
            {'Original stories,\nand a quiet place to write yours.'}
          </Text>
        </View>
        <SignInButtons />
        <View className="mt-2 flex-row flex-wrap items-center justify-center">
          <Text variant="caption" color="textTertiary">
            {`For ages ${MINIMUM_AGE} and up.`}
          </Text>
          <View className="flex-row items-center">
            <LegalLink document="terms" label="Terms" />
            <Text variant="caption" color="textTertiary" aria-hidden>
              ·
            </Text>
            <LegalLink document="privacy" label="Privacy" />
          </View>
        </View>
      </View>
    </ScrollView>
  );
}
