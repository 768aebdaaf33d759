import Slider from '@react-native-community/slider';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import List from 'lucide-react-native/icons/list';
import { View } from 'react-native';

import { ProseColumn } from '@/components/prose/proseColumn';
import { IconButton } from '@/components/ui/iconButton';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { formatPercent } from '@/lib/format/numbers';
import type { ChapterContext } from '@/lib/reader/chapterContext';
import { formatTimeLeft } from '@/lib/reader/readerLabels';
import { FINISHED_PCT } from '@/lib/reading/position';
import { MAX_BAR_FONT_SCALE, TOUCH_TARGET } from '@/lib/theme/metrics';

import type { ReaderActions } from './readerActions';
import { ReaderBar } from './readerBar';
import { ReaderText } from './readerText';

type BottomBarProps = {
  context: ChapterContext;
  percent: number;
  actions: ReaderActions;
  onSeek: (percent: number) => void;
};

export function BottomBar({ context, percent, actions, onSeek }: BottomBarProps) {
  const { chapter, previousChapter, nextChapter } = context;
  const palette = useReaderPalette();

  return (
    <ReaderBar edge="bottom">
      <ProseColumn>
        <View className="flex-row items-center gap-2 pt-1">
          <ReaderText
            variant="caption"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="min-w-9"
          >
            {formatPercent(percent)}
          </ReaderText>
          <Slider
            accessibilityLabel="Position in chapter"
            aria-valuemin={0}
            aria-valuemax={FINISHED_PCT}
            aria-valuenow={percent}
            value={percent}
            maximumValue={FINISHED_PCT}
            step={1}
            tapToSeek
            onValueChange={(value) => value !== percent && onSeek(value)}
            minimumTrackTintColor={palette.accent}
            maximumTrackTintColor={palette.divider}
            thumbTintColor={palette.accent}
            style={{ flex: 1, height: TOUCH_TARGET }}
          />
          <ReaderText
            variant="caption"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            className="min-w-[72px] text-right"
          >
            {formatTimeLeft(chapter.wordCount, percent)}
          </ReaderText>
        </View>
        <View className="-mx-2.5 flex-row justify-between pb-2">
          <IconButton
            icon={ChevronLeft}
            label="Previous chapter"
            tint={palette.text}
            disabled={!previousChapter}
            onPress={() => previousChapter && actions.openChapter(previousChapter.id)}
          />
          <IconButton
            icon={List}
            label="Chapters"
            tint={palette.text}
            onPress={actions.openDrawer}
          />
          <IconButton
            icon={ALargeSmall}
            size={26}
            label="Reading settings"
            tint={palette.text}
            onPress={actions.openSettings}
          />
          <IconButton
            icon={ChevronRight}
            label="Next chapter"
            tint={palette.text}
            disabled={!nextChapter}
            onPress={() => nextChapter && actions.openChapter(nextChapter.id)}
          />
        </View>
      </ProseColumn>
    </ReaderBar>
  );
}
