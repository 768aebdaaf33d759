import CloudOff from 'lucide-react-native/icons/cloud-off';

import { StateView } from '@/components/ui/stateView';
import { goBack } from '@/lib/navigation';

/** The offline state of an authoring screen. It returns to the work instead of the Library. */
export function NeedsConnectionState({ message }: { message: string }) {
  return (
    <StateView
      icon={CloudOff}
      title="You're offline."
      message={message}
      action={{ label: 'Go back', onPress: goBack }}
    />
  );
}
