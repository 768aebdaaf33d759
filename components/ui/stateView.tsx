import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';

import { cn } from '@/lib/cn';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

export type StateViewProps = {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void; isPrimary?: boolean; isLoading?: boolean };
  className?: string;
};

/** An empty, error, offline or refused state. It scrolls when large text makes it overflow. */
export function StateView({ icon, title, message, action, className }: StateViewProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={cn('grow items-center justify-center px-8 py-10', className)}
    >
      <View className="mb-4 h-[84px] w-[84px] items-center justify-center rounded-full bg-surface">
        <Icon icon={icon} size={34} color="accent" />
      </View>
      <Text variant="heading" className="max-w-sm text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" className="mt-2 max-w-xs text-center">
          {message}
        </Text>
      )}
      {action && (
        <Button
          label={action.label}
          onPress={action.onPress}
          isLoading={action.isLoading}
          variant={action.isPrimary ? 'primary' : 'secondary'}
          size="small"
          className="mt-5 px-5"
        />
      )}
    </ScrollView>
  );
}
