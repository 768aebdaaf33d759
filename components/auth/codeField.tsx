import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldMessage } from '@/components/ui/fieldMessage';
import { Text } from '@/components/ui/text';
import { TextInput } from '@/components/ui/textInput';
import { EMAIL_CODE_LENGTH, normalizeEmailCode } from '@/lib/account/credentials';
import { cn } from '@/lib/cn';

type CodeFieldProps = { value: string; onChange: (code: string) => void; error: string | null };

// iOS sends no touches to a view with an opacity under 0.01.
const hiddenInputStyle = { opacity: 0.02, color: 'transparent' };

/** One input lies over the six boxes, so that pasting, autofill and screen readers all work. */
export function CodeField({ value, onChange, error }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, EMAIL_CODE_LENGTH - 1);

  /** Whatever is typed or pasted after a full code starts a new one. */
  function changeText(text: string) {
    const isAppended = value.length === EMAIL_CODE_LENGTH && text.startsWith(value);
    onChange(normalizeEmailCode(isAppended ? text.slice(value.length) : text));
  }

  return (
    <View className="max-w-md gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: EMAIL_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={cn(
                'min-h-[58px] flex-1 items-center justify-center rounded-field border border-border bg-card',
                isFocused && index === activeIndex && 'border-accent',
                error && 'border-danger',
              )}
            >
              <Text
                weight="semibold"
                maxFontSizeMultiplier={1.5}
                style={{ fontSize: 24, lineHeight: 32 }}
              >
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Sign-in code"
          value={value}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, hiddenInputStyle]}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
        />
      </View>
      <FieldMessage error={error} hint="The code works once, for 10 minutes." />
    </View>
  );
}
