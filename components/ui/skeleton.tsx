import { useEffect } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { cn } from '@/lib/cn';
import { colors } from '@/lib/theme/colors';

const PULSE_MS = 900;
const fillStyle = { backgroundColor: colors.border };

type SkeletonProps = { className?: string; style?: StyleProp<ViewStyle> };

/** A pulsing block that stands for content while it loads. */
export function Skeleton({ className, style }: SkeletonProps) {
  const opacity = useSharedValue(0.3);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.65, { duration: PULSE_MS }), -1, true));
    return () => cancelAnimation(opacity);
  }, [opacity]);

  return (
    <View aria-hidden className={cn('overflow-hidden rounded-md', className)} style={style}>
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle, pulseStyle]} />
    </View>
  );
}
