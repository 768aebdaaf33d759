import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import type { TextRange } from '@/lib/editor/textRange';
import { removeInvalidCharacters } from '@/lib/text/unicode';
import { fonts } from '@/lib/theme/fonts';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

const LEADING_CONTEXT_LENGTH = 14;
const TRAILING_CONTEXT_LENGTH = 100;

function sliceContext(text: string, start: number, end: number): string {
  return removeInvalidCharacters(text.slice(Math.max(0, start), end)).replace(/\s+/g, ' ');
}

type MatchExcerptProps = { text: string; match: TextRange; onPress: () => void };

/** An input draws no selection without focus, so the current match is shown here as well. */
export function MatchExcerpt({ text, match, onPress }: MatchExcerptProps) {
  const palette = useReaderPalette();
  const leadingStart = match.start - LEADING_CONTEXT_LENGTH;

  return (
    <Touchable
      accessibilityHint="Shows the match in the chapter"
      onPress={onPress}
      className="min-h-11 flex-1 justify-center"
    >
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        numberOfLines={1}
        style={{ color: palette.secondaryText, fontFamily: fonts.serif.regular }}
      >
        {leadingStart > 0 && '…'}
        {sliceContext(text, leadingStart, match.start)}
        <Text
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={{ color: palette.accent, fontFamily: fonts.serif.bold }}
        >
          {text.slice(match.start, match.end)}
        </Text>
        {sliceContext(text, match.end, match.end + TRAILING_CONTEXT_LENGTH)}
      </Text>
    </Touchable>
  );
}
