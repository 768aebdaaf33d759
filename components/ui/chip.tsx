import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { cn } from '@/lib/cn';
import type { ColorName } from '@/lib/theme/colors';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Without it the chip is a static tag. */
  onPress?: () => void;
  color?: ColorName;
  role?: 'button' | 'checkbox' | 'radio';
};

// The outline is 34 high; the padding around it makes a 44-point target.
const TARGET_CLASS_NAME = 'min-h-11 max-w-full justify-center py-1';

export function Chip({
  label,
  icon,
  isSelected = false,
  onPress,
  color = 'textSecondary',
  role = 'button',
}: ChipProps) {
  const contentColor = isSelected ? 'onAccent' : color;
  const outline = (
    <View
      className={cn(
        'min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-chip border px-3',
        isSelected ? 'border-accentFill bg-accentFill' : 'border-border',
      )}
    >
      {icon && <Icon icon={icon} size={15} color={contentColor} />}
      <Text color={contentColor} className="shrink" style={{ fontSize: 14 }}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) return <View className={TARGET_CLASS_NAME}>{outline}</View>;
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityState={role === 'button' ? { selected: isSelected } : undefined}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      className={TARGET_CLASS_NAME}
    >
      {outline}
    </Touchable>
  );
}
