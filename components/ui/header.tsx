import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { IsScrolledContext } from '@/hooks/ui/useHeaderScroll';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { cn } from '@/lib/cn';
import { goBack } from '@/lib/navigation';
import { colors } from '@/lib/theme/colors';
import { MAX_BAR_FONT_SCALE, TRANSITION_MS } from '@/lib/theme/metrics';

import { ContentColumn } from './contentColumn';
import { IconButton } from './iconButton';
import { Text } from './text';

const surfaceStyle = { backgroundColor: colors.surface };

type HeaderProps = {
  title?: string;
  /** `large` heads a tab and has no back button. */
  variant?: 'back' | 'large' | 'close';
  onBack?: () => void;
  actions?: ReactNode;
  /** For a screen whose content starts with the same title. */
  showsTitleOnScroll?: boolean;
  /** Fixed controls under the title, such as tabs. They share the header's background. */
  children?: ReactNode;
};

export function Header({
  title,
  variant = 'back',
  onBack = goBack,
  actions,
  showsTitleOnScroll = false,
  children,
}: HeaderProps) {
  const insets = useScreenInsets();
  const isScrolled = useContext(IsScrolledContext);
  const isLarge = variant === 'large';
  const isTitleVisible = title !== undefined && (isScrolled || !showsTitleOnScroll);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, { duration: TRANSITION_MS }),
  }));

  return (
    <View style={{ paddingTop: insets.top }}>
      <Animated.View style={[StyleSheet.absoluteFill, surfaceStyle, fadeStyle]} />
      <ContentColumn>
        <View className={cn('min-h-14 flex-row items-center pr-2', isLarge ? 'pl-5' : 'pl-2')}>
          {variant === 'back' && <IconButton icon={ArrowLeft} label="Back" onPress={onBack} />}
          {variant === 'close' && <IconButton icon={X} label="Close" onPress={onBack} />}
          <View className={cn('flex-1 flex-row pr-2', !isLarge && 'pl-2')}>
            {isTitleVisible && (
              <Text
                variant={isLarge ? 'title' : 'heading'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                className="shrink"
              >
                {title}
              </Text>
            )}
          </View>
          <View className="flex-row items-center">{actions}</View>
        </View>
        {children}
      </ContentColumn>
    </View>
  );
}
