import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { cn } from '@/lib/cn';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type CheckboxProps = {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  disabled?: boolean;
  className?: string;
};

export function Checkbox({
  label,
  description,
  isChecked,
  onChange,
  disabled,
  className,
}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onChange(!isChecked)}
      // The description says why the row is disabled, so only the box and the label are dimmed.
      className={cn('min-h-11 flex-row gap-3 py-3', disabled && 'opacity-100', className)}
    >
      <View
        className={cn(
          'h-[22px] w-[22px] items-center justify-center rounded-md border',
          isChecked ? 'border-accentFill bg-accentFill' : 'border-textTertiary',
          disabled && 'opacity-40',
        )}
      >
        {isChecked && <Icon icon={Check} size={16} color="onAccent" />}
      </View>
      <View className="flex-1 items-start">
        <Text color={disabled ? 'textTertiary' : 'textPrimary'}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textTertiary">
            {description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
