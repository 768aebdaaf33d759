import { FlashList } from '@shopify/flash-list';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/iconButton';
import { useWorkDownload } from '@/hooks/downloads/useWorkDownload';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useWorkReading } from '@/hooks/reading/useWorkReading';
import type { ChapterContext } from '@/lib/reader/chapterContext';
import { formatChapterPosition } from '@/lib/reader/readerLabels';
import { MAX_BAR_FONT_SCALE } from '@/lib/theme/metrics';

import { ChapterListRow } from './chapterListRow';
import { ReaderText } from './readerText';

const ROWS_ABOVE_CURRENT_CHAPTER = 2;

type ChapterListProps = {
  context: ChapterContext;
  onSelectChapter: (chapterId: string) => void;
  onClose: () => void;
};

export function ChapterList({ context, onSelectChapter, onClose }: ChapterListProps) {
  const { work, chapter: currentChapter, chapterNumber } = context;
  const palette = useReaderPalette();
  const insets = useSafeAreaInsets();
  const { readChapterIds } = useWorkReading(work);
  const { getChapterStatus } = useWorkDownload(work);
  const [initialScrollIndex] = useState(
    Math.max(0, chapterNumber - 1 - ROWS_ABOVE_CURRENT_CHAPTER),
  );

  return (
    <View
      role="navigation"
      aria-label="Chapters"
      className="flex-1"
      style={{ paddingRight: insets.right }}
    >
      <View style={{ paddingTop: insets.top, backgroundColor: palette.bars }}>
        <View className="flex-row items-center py-3 pl-5 pr-2">
          <View className="flex-1 items-start">
            <ReaderText
              variant="heading"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {work.title}
            </ReaderText>
            <ReaderText variant="caption" tone="secondaryText">
              {formatChapterPosition(context)}
            </ReaderText>
          </View>
          <IconButton icon={X} label="Close chapters" tint={palette.text} onPress={onClose} />
        </View>
      </View>
      <FlashList
        data={work.chapters}
        keyExtractor={({ id }) => id}
        initialScrollIndex={initialScrollIndex}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        renderItem={({ item, index }) => (
          <ChapterListRow
            chapter={item}
            chapterNumber={index + 1}
            isCurrent={item.id === currentChapter.id}
            isRead={readChapterIds.has(item.id)}
            isDownloaded={getChapterStatus(item.id) === 'downloaded'}
            onSelect={onSelectChapter}
          />
        )}
      />
    </View>
  );
}
