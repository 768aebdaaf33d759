import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { useServices } from '@/providers/servicesProvider';

/** The editor's background, in the reader's theme and clear of the status bar and notches. */
export function EditorPage({ children }: { children: ReactNode }) {
  const { SystemBars } = useServices();
  const palette = useReaderPalette();
  const insets = useScreenInsets();
  const isTablet = useIsTablet();
  const isFocused = useIsFocused();

  // A tablet's status bar also spans the dark chapter list, so it keeps a dark ground.
  const layout = isTablet
    ? { marginTop: insets.top }
    : { paddingTop: insets.top, paddingLeft: insets.left };

  return (
    <View
      className="flex-1"
      style={[layout, { backgroundColor: palette.page, paddingRight: insets.right }]}
    >
      {isFocused && !isTablet && <SystemBars style={palette.statusBarStyle} />}
      {children}
    </View>
  );
}
