import { View } from 'react-native';

import { Text } from '@/components/ui/text';

export function StepHeading({ title, description }: { title: string; description: string }) {
  return (
    <View className="gap-1.5">
      <Text variant="title">{title}</Text>
      <Text color="textSecondary">{description}</Text>
    </View>
  );
}
