import type { TextStyle } from 'react-native';

import type { TextDirection } from '@/lib/text/direction';
import { PROSE_MAX_WIDTH, SCREEN_PADDING } from '@/lib/theme/metrics';

/** Aligns the title and the body in one column, in the direction of the work's language. */
export function getInputStyle(direction: TextDirection): TextStyle {
  return {
    width: '100%',
    maxWidth: PROSE_MAX_WIDTH + 2 * SCREEN_PADDING,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_PADDING,
    writingDirection: direction,
    textAlign: direction === 'rtl' ? 'right' : 'auto',
  };
}
