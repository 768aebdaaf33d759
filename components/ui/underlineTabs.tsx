import { ScrollView, View } from 'react-native';

import { cn } from '@/lib/cn';
import type { Option } from '@/lib/labels/option';

import { Text } from './text';
import { Touchable } from './touchable';

type UnderlineTabsProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
};

export function UnderlineTabs<Value extends string | number>({
  options,
  value,
  onChange,
  className,
}: UnderlineTabsProps<Value>) {
  return (
    <View className={cn('border-b border-border', className)}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-2"
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              className="px-3"
            >
              <View
                className={cn(
                  'min-h-11 justify-center border-b-2',
                  isSelected ? 'border-accent' : 'border-transparent',
                )}
              >
                <Text weight="semibold" color={isSelected ? 'textPrimary' : 'textTertiary'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
