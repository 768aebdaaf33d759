import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FONT_SIZE_STEP, MAX_FONT_SIZE, MIN_FONT_SIZE } from '@/lib/reader/preferences';

type StepButtonProps = { label: string; glyphSize: number; disabled: boolean; onPress: () => void };

function StepButton({ label, glyphSize, disabled, onPress }: StepButtonProps) {
  return (
    <Touchable
      accessibilityLabel={label}
      disabled={disabled}
      onPress={onPress}
      className="min-h-12 flex-1 items-center justify-center"
    >
      <Text color="textSecondary" style={{ fontSize: glyphSize, lineHeight: 28 }}>
        A
      </Text>
    </Touchable>
  );
}

export function FontSizeStepper({
  value,
  onChange,
}: {
  value: number;
  onChange: (fontSize: number) => void;
}) {
  return (
    <View className="flex-row items-center rounded-field bg-sunken">
      <StepButton
        label="Smaller text"
        glyphSize={13}
        disabled={value <= MIN_FONT_SIZE}
        onPress={() => onChange(value - FONT_SIZE_STEP)}
      />
      <Text weight="semibold" aria-live="polite" className="flex-1 text-center">
        {`${value} pt`}
      </Text>
      <StepButton
        label="Larger text"
        glyphSize={22}
        disabled={value >= MAX_FONT_SIZE}
        onPress={() => onChange(value + FONT_SIZE_STEP)}
      />
    </View>
  );
}
