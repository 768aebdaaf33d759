import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { fonts } from '@/lib/theme/fonts';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';
import { readerThemes, type ReaderThemeName } from '@/lib/theme/readerThemes';

const THEME_OPTIONS: { name: ReaderThemeName; label: string }[] = [
  { name: 'light', label: 'Light' },
  { name: 'sepia', label: 'Sepia' },
  { name: 'dark', label: 'Dark' },
];

type ThemePickerProps = { value: ReaderThemeName; onChange: (theme: ReaderThemeName) => void };

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  return (
    <View role="radiogroup" aria-label="Theme" className="-mx-1 flex-row">
      {THEME_OPTIONS.map(({ name, label }) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === value}
          onPress={() => onChange(name)}
          className={cn(
            'flex-1 rounded-card border-2 p-0.5',
            name === value ? 'border-accent' : 'border-transparent',
          )}
        >
          <View
            className="min-h-12 items-center justify-center rounded-field"
            style={{ backgroundColor: readerThemes[name].page }}
          >
            <Text
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={{ fontFamily: fonts.serif.regular, color: readerThemes[name].text }}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}
