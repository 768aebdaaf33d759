import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { Option } from '@/lib/labels/option';

import { Icon } from './icon';
import { OptionList } from './optionList';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';
import { Touchable } from './touchable';

type OptionSheetProps<Value> = Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'description'> & {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

/** Chooses one option, then closes. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...props
}: OptionSheetProps<Value>) {
  function renderOption(option: Option<Value>) {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-label={option.label}
        accessibilityHint={option.description}
        aria-checked={isSelected}
        disabled={option.disabled}
        onPress={() => {
          props.onClose();
          onChange(option.value);
        }}
        className="min-h-12 flex-row items-center gap-3.5 py-2"
      >
        {option.icon && (
          <Icon icon={option.icon} size={20} color={isSelected ? 'accent' : 'textSecondary'} />
        )}
        <View className="flex-1 items-start">
          <Text variant="bodyLarge" weight={isSelected ? 'semibold' : 'regular'}>
            {option.label}
          </Text>
          {option.description !== undefined && (
            <Text variant="caption" color="textTertiary">
              {option.description}
            </Text>
          )}
        </View>
        {isSelected && <Icon icon={Check} color="accent" />}
      </Touchable>
    );
  }

  return (
    <Sheet {...props}>
      <OptionList options={options} renderOption={renderOption} />
    </Sheet>
  );
}
