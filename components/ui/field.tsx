import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { cn } from '@/lib/cn';
import { formatNumber } from '@/lib/format/numbers';
import { countCodePoints } from '@/lib/text/unicode';
import { textVariants } from '@/lib/theme/typography';

import { FieldLabel } from './fieldLabel';
import { FieldMessage } from './fieldMessage';
import { Text } from './text';
import { TextInput, type TextInputProps } from './textInput';

type FieldProps = TextInputProps & {
  label: string;
  value: string;
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  /** Shows a counter of code points. Longer text is flagged, never truncated. */
  characterLimit?: number;
  prefix?: string;
  trailing?: ReactNode;
  isSerif?: boolean;
  /** Classes of the frame around the input, for example a minimum height. */
  inputClassName?: string;
};

const singleLineStyle = { flex: 1, minHeight: 48, paddingVertical: 10 };
const multilineStyle = {
  flexGrow: 1,
  minHeight: 88,
  maxHeight: 240,
  paddingTop: 12,
  paddingBottom: 8,
  fontSize: textVariants.body.fontSize,
  textAlignVertical: 'top',
} as const;
const serifStyle = {
  fontFamily: textVariants.cardTitle.fontFamily,
  fontSize: textVariants.cardTitle.fontSize,
};

export function Field({
  label,
  isLabelHidden = false,
  error,
  hint,
  characterLimit,
  prefix,
  trailing,
  isSerif = false,
  className,
  inputClassName,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, value } = inputProps;

  return (
    <View className={cn('gap-1.5', className)}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <View
        className={cn(
          'rounded-field border border-border bg-card px-3.5',
          !multiline && 'flex-row items-center',
          isFocused && 'border-accent',
          error && 'border-danger',
          inputClassName,
        )}
      >
        {prefix !== undefined && (
          <Text variant="bodyLarge" color="textTertiary" aria-hidden>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          style={[multiline ? multilineStyle : singleLineStyle, isSerif && serifStyle, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
        {characterLimit !== undefined && (
          <CharacterCounter
            count={countCodePoints(value)}
            limit={characterLimit}
            className={multiline ? 'self-end pb-2.5' : 'pl-2'}
          />
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

type CharacterCounterProps = { count: number; limit: number; className: string };

function CharacterCounter({ count, limit, className }: CharacterCounterProps) {
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'textTertiary'} className={className}>
      {`${formatNumber(count)} / ${formatNumber(limit)}`}
    </Text>
  );
}
