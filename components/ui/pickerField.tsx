import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { cn } from '@/lib/cn';

import { FieldLabel } from './fieldLabel';
import { FieldMessage } from './fieldMessage';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type PickerFieldProps = {
  label: string;
  value?: string | null;
  placeholder: string;
  icon?: LucideIcon;
  error?: string | null;
  hint?: string;
  onPress: () => void;
  className?: string;
};

/** Looks like a field, and opens a picker or a sheet instead of the keyboard. */
export function PickerField({
  label,
  value,
  placeholder,
  icon = ChevronDown,
  error,
  hint,
  onPress,
  className,
}: PickerFieldProps) {
  return (
    <View className={cn('gap-1.5', className)}>
      <FieldLabel>{label}</FieldLabel>
      <Touchable
        aria-label={`${label}, ${value || placeholder}`}
        onPress={() => onPress()}
        className={cn(
          'min-h-[50px] flex-row items-center gap-3 rounded-field border bg-card px-3.5 py-2',
          error ? 'border-danger' : 'border-border',
        )}
      >
        <Text variant="bodyLarge" color={value ? 'textPrimary' : 'textTertiary'} className="flex-1">
          {value || placeholder}
        </Text>
        <Icon icon={icon} size={19} />
      </Touchable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
