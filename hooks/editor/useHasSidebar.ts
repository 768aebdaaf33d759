import { useWindowDimensions } from 'react-native';

import { useIsTablet } from '@/hooks/ui/useIsTablet';

// A phone in landscape is as wide as a tablet, but needs the compact header above its keyboard.
const MIN_SIDEBAR_WINDOW_HEIGHT = 500;

/** Returns whether the chapter list is shown beside the editor. */
export function useHasSidebar() {
  const { height } = useWindowDimensions();
  return useIsTablet() && height >= MIN_SIDEBAR_WINDOW_HEIGHT;
}
