import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/cn';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ListRowProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  onPress?: () => void;
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  className?: string;
};

export function ListRow({
  title,
  subtitle,
  icon,
  onPress,
  trailing,
  hasChevron = onPress !== undefined && trailing === undefined,
  isDestructive = false,
  disabled,
  className,
}: ListRowProps) {
  const rowClassName = cn('min-h-[58px] flex-row items-center gap-[18px] px-5 py-2', className);
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'accent'} />}
      <View className="flex-1 items-start">
        <Text
          variant="bodyLarge"
          color={isDestructive ? 'danger' : 'textPrimary'}
          className="max-w-full"
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textTertiary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textTertiary" />}
    </>
  );

  if (!onPress) return <View className={rowClassName}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} className={rowClassName}>
      {content}
    </Touchable>
  );
}
