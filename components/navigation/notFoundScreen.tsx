import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { StateView } from '@/components/ui/stateView';

export function NotFoundScreen() {
  return (
    <Screen header={<Header />}>
      <StateView
        icon={MapPinOff}
        title="This page doesn’t exist."
        message="The link may be incomplete or out of date."
        action={{ label: 'Go to Discover', onPress: () => router.dismissTo('/discover') }}
      />
    </Screen>
  );
}
