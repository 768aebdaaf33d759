import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { StateView } from './stateView';

/** Replaces a route that threw while rendering. It uses no provider, since one may have thrown. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return (
    <View className="flex-1 bg-background">
      <StateView
        icon={TriangleAlert}
        title="Something went wrong."
        message="Your saved drafts and reading positions are still on this device."
        action={{ label: 'Try again', onPress: () => void retry(), isPrimary: true }}
      />
    </View>
  );
}
