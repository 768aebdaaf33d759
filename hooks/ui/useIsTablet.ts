import { useWindowDimensions } from 'react-native';

import { TABLET_MIN_WIDTH } from '@/lib/theme/metrics';

/** Follows the window, not the device, so a narrow split view gets the phone layout. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= TABLET_MIN_WIDTH;
}
