import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProseColumn } from '@/components/prose/proseColumn';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { formatChapterTitle, formatReadingTime } from '@/lib/format/reading';
import type { ChapterContext } from '@/lib/reader/chapterContext';

import { WorkEnding } from './workEnding';

const BOTTOM_BAR_CLEARANCE = 124;

type ChapterFooterProps = { context: ChapterContext; onOpenChapter: (chapterId: string) => void };

export function ChapterFooter({ context, onOpenChapter }: ChapterFooterProps) {
  const { work, nextChapter, chapterNumber } = context;
  const palette = useReaderPalette();
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingBottom: BOTTOM_BAR_CLEARANCE + insets.bottom }}>
      <ProseColumn className="gap-8 pt-8">
        <View className="h-px w-16 self-center" style={{ backgroundColor: palette.divider }} />
        {nextChapter ? (
          <Touchable
            onPress={() => onOpenChapter(nextChapter.id)}
            className="flex-row items-center gap-3 rounded-card bg-accentFill px-5 py-4"
          >
            <View className="flex-1 items-start gap-0.5">
              <Text
                variant="caption"
                color="onAccent"
              >{`Up next · ${formatReadingTime(nextChapter.wordCount)}`}</Text>
              <Text variant="cardTitle" color="onAccent" numberOfLines={2}>
                {formatChapterTitle(nextChapter.title, chapterNumber + 1)}
              </Text>
            </View>
            <Icon icon={ArrowRight} color="onAccent" />
          </Touchable>
        ) : (
          <WorkEnding work={work} />
        )}
      </ProseColumn>
    </View>
  );
}
