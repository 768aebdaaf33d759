import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/ui/touchable';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { formatPercent } from '@/lib/format/numbers';
import type { ChapterContext } from '@/lib/reader/chapterContext';
import { formatChapterPosition } from '@/lib/reader/readerLabels';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

import { ReaderText } from './readerText';

type StatusStripProps = { context: ChapterContext; percent: number; onPress: () => void };

/** Replaces the hidden bars. It is also how a screen reader, which cannot tap the text, shows them. */
export function StatusStrip({ context, percent, onPress }: StatusStripProps) {
  const palette = useReaderPalette();
  const insets = useSafeAreaInsets();
  const status = `${formatChapterPosition(context)} · ${formatPercent(percent)}`;

  return (
    <Touchable
      aria-label={`${status}. Show reading controls`}
      onPress={onPress}
      className="absolute inset-x-0 bottom-0 min-h-11 items-center justify-center pt-1"
      style={{ backgroundColor: palette.page, paddingBottom: insets.bottom }}
    >
      <ReaderText variant="micro" tone="secondaryText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {status}
      </ReaderText>
    </Touchable>
  );
}
