import { Text } from 'react-native';

import { useReaderPreferences } from '@/hooks/reader/useReaderPreferences';
import { fonts } from '@/lib/theme/fonts';
import { readerThemes } from '@/lib/theme/readerThemes';

import { ProseColumn } from './proseColumn';

const TITLE_SIZE_INCREMENT = 9;
const TITLE_LINE_SPACING = 1.3;
/** Any larger, and ordinary words break in the middle on a phone. */
const MAX_TITLE_FONT_SCALE = 1.6;

export function ChapterHeading({ title, caption }: { title: string; caption?: string }) {
  const { preferences } = useReaderPreferences();
  const palette = readerThemes[preferences.theme];
  const fontSize = preferences.fontSize + TITLE_SIZE_INCREMENT;

  return (
    <ProseColumn className="gap-2 pb-4 pt-5">
      {caption !== undefined && (
        <Text
          className="text-center uppercase"
          style={{
            fontFamily: fonts.sans.semibold,
            fontSize: 12,
            letterSpacing: 1.5,
            color: palette.secondaryText,
          }}
        >
          {caption}
        </Text>
      )}
      <Text
        role="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        className="text-center"
        style={{
          fontFamily: fonts[preferences.typeface].semibold,
          fontSize,
          lineHeight: Math.round(fontSize * TITLE_LINE_SPACING),
          color: palette.text,
        }}
      >
        {title}
      </Text>
    </ProseColumn>
  );
}
