import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useServices } from '@/providers/servicesProvider';

/** The themed page. `overlay` floats above it, so showing the bars never moves the text. */
export function ReaderPage({ overlay, children }: { overlay: ReactNode; children: ReactNode }) {
  const { SystemBars } = useServices();
  const palette = useReaderPalette();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View testID="reader-page" className="flex-1" style={{ backgroundColor: palette.page }}>
      {isFocused && <SystemBars style={palette.statusBarStyle} />}
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {children}
      </View>
      <LayoutAnimationConfig skipEntering skipExiting>
        <View pointerEvents="box-none" className="absolute inset-0">
          {overlay}
        </View>
      </LayoutAnimationConfig>
    </View>
  );
}
