import { ProseColumn } from '@/components/prose/proseColumn';
import { Switch } from '@/components/ui/switch';
import { Text } from '@/components/ui/text';
import { useDraftState } from '@/hooks/authoring/useDraftSession';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { formatCount, formatNumber } from '@/lib/format/numbers';
import type { DraftSession } from '@/lib/sync/draftSessions';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

type ChapterSummaryRowProps = {
  session: DraftSession;
  chapterNumber: number;
  isPublished: boolean;
  onTogglePublished: (isPublished: boolean) => void;
};

export function ChapterSummaryRow({
  session,
  chapterNumber,
  isPublished,
  onTogglePublished,
}: ChapterSummaryRowProps) {
  const palette = useReaderPalette();
  const wordCount = useDraftState(session, (state) => state.wordCount);
  const captionProps = {
    variant: 'caption',
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
    style: { color: palette.secondaryText },
  } as const;

  return (
    <ProseColumn className="flex-row items-center gap-2.5">
      <Text {...captionProps} className="flex-1">
        {`Chapter ${formatNumber(chapterNumber)} · ${formatCount(wordCount, 'word')}`}
      </Text>
      <Text {...captionProps} aria-hidden>
        Publish chapter
      </Text>
      <Switch label="Publish chapter" value={isPublished} onValueChange={onTogglePublished} />
    </ProseColumn>
  );
}
