import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { cn } from '@/lib/cn';
import { colors } from '@/lib/theme/colors';
import { TRANSITION_MS } from '@/lib/theme/metrics';

import { Touchable } from './touchable';

const THUMB_TRAVEL = 18;
const thumbStyle = { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.onAccent };

type SwitchProps = {
  /** The name that screen readers announce. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

/** Moves only when `value` does, so a change can wait for a confirmation without flickering. */
export function Switch({ label, value, onValueChange, disabled }: SwitchProps) {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      className="h-11 justify-center"
    >
      <View
        className={cn('w-[46px] rounded-full p-[3px]', value ? 'bg-accentFill' : 'bg-borderStrong')}
      >
        <Animated.View style={[thumbStyle, positionStyle]} />
      </View>
    </Touchable>
  );
}
