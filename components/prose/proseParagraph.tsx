import { memo, useMemo } from 'react';
import { Text, View } from 'react-native';

import type { ReaderPreferences } from '@/lib/reader/preferences';
import { getProseTextStyle } from '@/lib/reader/proseStyle';
import { getLanguageDirection } from '@/lib/text/direction';
import { parseSpans, type Span } from '@/lib/text/emphasis';
import type { Paragraph } from '@/lib/text/paragraphs';
import { fonts } from '@/lib/theme/fonts';
import { readerThemes } from '@/lib/theme/readerThemes';

import { ProseColumn } from './proseColumn';

type ProseParagraphProps = {
  paragraph: Paragraph;
  language: string;
  preferences: ReaderPreferences;
  isHighlighted: boolean;
};

const PARAGRAPH_GAP_EM = 0.8;

function getFontVariant({ bold, italic }: Span) {
  if (bold) return italic ? 'boldItalic' : 'bold';
  return italic ? 'italic' : 'regular';
}

export const ProseParagraph = memo(function ProseParagraph({
  paragraph,
  language,
  preferences,
  isHighlighted,
}: ProseParagraphProps) {
  const spans = useMemo(() => parseSpans(paragraph.source), [paragraph.source]);
  const palette = readerThemes[preferences.theme];
  const textStyle = getProseTextStyle(preferences);
  const direction = getLanguageDirection(language);

  if (paragraph.kind === 'sceneBreak') {
    return (
      <Text
        accessibilityLabel="Scene break"
        className="py-3 text-center"
        style={[textStyle, { color: palette.secondaryText }]}
      >
        {'·   ·   ·'}
      </Text>
    );
  }

  return (
    <ProseColumn>
      <View
        testID={isHighlighted ? 'spoken-paragraph' : undefined}
        className="-mx-2 rounded-chip px-2"
        style={{
          direction,
          paddingVertical: Math.round((preferences.fontSize * PARAGRAPH_GAP_EM) / 2),
          backgroundColor: isHighlighted ? palette.highlight : 'transparent',
        }}
      >
        <Text
          testID="paragraph"
          accessibilityLanguage={language}
          style={[textStyle, { writingDirection: direction }]}
        >
          {spans.map((span, index) => (
            <Text
              key={index}
              style={{ fontFamily: fonts[preferences.typeface][getFontVariant(span)] }}
            >
              {span.text}
            </Text>
          ))}
        </Text>
      </View>
    </ProseColumn>
  );
});
