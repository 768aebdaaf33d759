import { router } from 'expo-router';
import BookX from 'lucide-react-native/icons/book-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';

import { getErrorMessage } from '@/lib/api/errorMessage';
import type { RefusalCode } from '@/lib/api/refusal';
import { goBack } from '@/lib/navigation';

import { StateView } from './stateView';

export const REFUSALS = {
  age_restricted: {
    icon: Lock,
    title: 'Not available for your age.',
    message: 'This story is for readers 18 and older.',
  },
  not_found: {
    icon: BookX,
    title: 'No longer available.',
    message: 'It may have been unpublished or removed.',
  },
  forbidden: { icon: Lock, title: 'You don’t have access to this.' },
};

export function OfflineState() {
  return (
    <StateView
      icon={CloudOff}
      title="You're offline."
      message="Your drafts and the chapters you’ve opened are still here."
      action={{ label: 'Open Library', onPress: () => router.navigate('/library') }}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <StateView
      icon={CircleAlert}
      title="That didn’t load."
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}

export function RefusedState({ reason }: { reason: RefusalCode }) {
  return <StateView {...REFUSALS[reason]} action={{ label: 'Go back', onPress: goBack }} />;
}
