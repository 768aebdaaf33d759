import { fonts } from '@/lib/theme/fonts';
import { readerThemes } from '@/lib/theme/readerThemes';

import type { ReaderPreferences } from './preferences';

export function getProseTextStyle({ typeface, fontSize, lineSpacing, theme }: ReaderPreferences) {
  return {
    fontFamily: fonts[typeface].regular,
    fontSize,
    lineHeight: Math.round(fontSize * lineSpacing),
    color: readerThemes[theme].text,
  };
}
