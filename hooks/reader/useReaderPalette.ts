import { readerThemes } from '@/lib/theme/readerThemes';

import { useReaderPreferences } from './useReaderPreferences';

export function useReaderPalette() {
  return readerThemes[useReaderPreferences().preferences.theme];
}
