import { View } from 'react-native';

import { cn } from '@/lib/cn';
import type { Option } from '@/lib/labels/option';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

import { Text } from './text';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly (Option<Value> & { fontFamily?: string })[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={cn('flex-row rounded-field bg-sunken', className)}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={cn(
                'grow items-center justify-center rounded-chip px-1 py-1.5',
                isSelected && 'bg-accentFill',
              )}
            >
              <Text
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="max-w-full text-center"
                style={option.fontFamily ? { fontFamily: option.fontFamily } : undefined}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
