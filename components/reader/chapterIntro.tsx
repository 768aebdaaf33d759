import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { ChapterHeading } from '@/components/prose/chapterHeading';
import { ProseColumn } from '@/components/prose/proseColumn';
import { Icon } from '@/components/ui/icon';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { WARNING_LABELS } from '@/lib/labels/work';
import type { ChapterContext } from '@/lib/reader/chapterContext';
import { formatChapterPosition } from '@/lib/reader/readerLabels';

import { ReaderText } from './readerText';
import { TOP_BAR_HEIGHT } from './topBar';

type ChapterIntroProps = {
  context: ChapterContext;
  /** A link can make any chapter the first one that this reader sees. */
  isFirstVisit: boolean;
};

export function ChapterIntro({ context, isFirstVisit }: ChapterIntroProps) {
  const { work, previousChapter, displayTitle } = context;
  const palette = useReaderPalette();
  const showsWarnings = work.warnings.length > 0 && (!previousChapter || isFirstVisit);

  return (
    <View style={{ paddingTop: TOP_BAR_HEIGHT }}>
      {showsWarnings && (
        <ProseColumn className="pb-2 pt-5">
          <View
            accessible
            className="flex-row items-center gap-3 rounded-card p-4"
            style={{ backgroundColor: palette.bars }}
          >
            <Icon icon={TriangleAlert} tint={palette.accent} />
            <View className="flex-1">
              <ReaderText weight="semibold">Content warnings</ReaderText>
              <ReaderText tone="secondaryText">
                {work.warnings.map((warning) => WARNING_LABELS[warning]).join(', ')}
              </ReaderText>
            </View>
          </View>
        </ProseColumn>
      )}
      <ChapterHeading title={displayTitle} caption={formatChapterPosition(context)} />
    </View>
  );
}
