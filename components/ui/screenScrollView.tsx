import { useContext, type ComponentProps } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useHeaderScroll } from '@/hooks/ui/useHeaderScroll';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { cn } from '@/lib/cn';
import { SCREEN_PADDING } from '@/lib/theme/metrics';

import { FooterHeightContext } from './screen';

// Leaves room under the focused field for its counter and error.
const KEYBOARD_CLEARANCE = 64;

type ScreenScrollViewProps = Omit<ComponentProps<typeof KeyboardAwareScrollView>, 'onScroll'> & {
  contentClassName?: string;
};

/** A screen's scrolling content. Keeps the focused field above the keyboard and the footer. */
export function ScreenScrollView({ contentClassName, children, ...props }: ScreenScrollViewProps) {
  const insets = useScreenInsets();
  const footerHeight = useContext(FooterHeightContext);
  const handleScroll = useHeaderScroll();

  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + SCREEN_PADDING }}
      {...props}
    >
      <View className={cn('grow', contentClassName)}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
