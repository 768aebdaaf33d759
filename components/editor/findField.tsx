import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextInput, type TextInputProps } from '@/components/ui/textInput';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

type FindFieldProps = TextInputProps & { label: string; trailing?: ReactNode };

/** A one-line field in the reader's colours, which the app's dark `Field` would not match. */
export function FindField({ label, trailing, ...inputProps }: FindFieldProps) {
  const palette = useReaderPalette();
  return (
    <View
      className="flex-1 flex-row items-center rounded-field pl-3"
      style={{ backgroundColor: palette.page }}
    >
      <TextInput
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        style={{ flex: 1, minHeight: 44, color: palette.text }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
