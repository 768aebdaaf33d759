import { useWindowDimensions } from 'react-native';

export const MAX_REGULAR_FONT_SCALE = 1.4;

/** True when the system's text size is too large for a phone to fit text beside other content. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
