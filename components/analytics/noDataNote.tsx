import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** Replaces a chart that has nothing to draw. */
export function NoDataNote({ message }: { message: string }) {
  return (
    <View className="min-h-24 items-center justify-center rounded-field border border-dashed border-border p-4">
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
