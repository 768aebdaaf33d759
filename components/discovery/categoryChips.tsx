import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chipRow';
import type { Category } from '@/lib/api/schema.gen';
import { CATEGORY_OPTIONS } from '@/lib/labels/categories';

const OPTIONS = [{ value: undefined, label: 'All', icon: undefined }, ...CATEGORY_OPTIONS];

type CategoryChipsProps = {
  /** Undefined selects every category. */
  value: Category | undefined;
  onChange: (category: Category | undefined) => void;
  className?: string;
};

export function CategoryChips({ value, onChange, className }: CategoryChipsProps) {
  return (
    <View role="radiogroup" aria-label="Category" className={className}>
      <ChipRow>
        {OPTIONS.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
