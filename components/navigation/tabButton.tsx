import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { colors } from '@/lib/theme/colors';
import { MAX_BAR_FONT_SCALE, TRANSITION_MS } from '@/lib/theme/metrics';

const pillStyle = { borderRadius: 16, backgroundColor: colors.accentFill };

type TabButtonProps = {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
  className?: string;
};

export function TabButton({ label, icon, isSelected, onPress, className }: TabButtonProps) {
  const selectionStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, { duration: TRANSITION_MS }),
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.6, { duration: TRANSITION_MS }) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      className={cn('items-center gap-1 pb-2 pt-2.5', className)}
    >
      <View className="h-8 w-[58px] items-center justify-center">
        <Animated.View style={[StyleSheet.absoluteFill, pillStyle, selectionStyle]} />
        <Icon icon={icon} size={21} color={isSelected ? 'onAccent' : 'textSecondary'} />
      </View>
      <Text
        variant="micro"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}
