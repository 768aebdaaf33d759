import type { ReactNode } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { TRANSITION_MS } from '@/lib/theme/metrics';

const fadeIn = FadeIn.duration(TRANSITION_MS);
const fadeOut = FadeOut.duration(TRANSITION_MS);

/** A themed bar at one edge of the page, clear of the system bars. */
export function ReaderBar({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }) {
  const palette = useReaderPalette();
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={fadeIn}
      exiting={fadeOut}
      style={[
        { position: 'absolute', left: 0, right: 0, backgroundColor: palette.bars },
        { paddingLeft: insets.left, paddingRight: insets.right },
        edge === 'top'
          ? { top: 0, paddingTop: insets.top }
          : { bottom: 0, paddingBottom: insets.bottom },
      ]}
    >
      {children}
    </Animated.View>
  );
}
