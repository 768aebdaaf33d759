import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasSidebar } from '@/hooks/editor/useHasSidebar';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { useServices } from '@/providers/servicesProvider';

/** The editor's background, in the reader's theme and clear of the status bar and notches. */
export function EditorPage({ children }: { children: ReactNode }) {
  const { SystemBars } = useServices();
  const palette = useReaderPalette();
  const insets = useScreenInsets();
  const hasSidebar = useHasSidebar();
  const isFocused = useIsFocused();

  // A tablet's status bar also spans the dark chapter list, so it keeps a dark background.
  const layout = hasSidebar
    ? { marginTop: insets.top }
    : { paddingTop: insets.top, paddingLeft: insets.left };

  return (
    <View
      className="flex-1"
      style={[layout, { backgroundColor: palette.page, paddingRight: insets.right }]}
    >
      {isFocused && !hasSidebar && <SystemBars style={palette.statusBarStyle} />}
      {children}
    </View>
  );
}
