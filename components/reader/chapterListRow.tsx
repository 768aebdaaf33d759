import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import type { ChapterSummary } from '@/lib/api/schema.gen';
import { formatChapterTitle, formatReadingTime } from '@/lib/format/reading';

import { ReaderText } from './readerText';

type ChapterListRowProps = {
  chapter: ChapterSummary;
  chapterNumber: number;
  isCurrent: boolean;
  isRead: boolean;
  isDownloaded: boolean;
  onSelect: (chapterId: string) => void;
};

export const ChapterListRow = memo(function ChapterListRow({
  chapter,
  chapterNumber,
  isCurrent,
  isRead,
  isDownloaded,
  onSelect,
}: ChapterListRowProps) {
  const palette = useReaderPalette();
  const title = formatChapterTitle(chapter.title, chapterNumber);
  const isMarkedRead = isRead && !isCurrent;
  const details = [
    isCurrent && 'Reading now',
    formatReadingTime(chapter.wordCount),
    isDownloaded && 'Downloaded',
  ].filter(Boolean);

  return (
    <Touchable
      aria-label={[title, ...details, ...(isMarkedRead ? ['Read'] : [])].join(', ')}
      onPress={() => onSelect(chapter.id)}
      className="min-h-[60px] flex-row items-center gap-3 border-l-4 py-2 pl-4 pr-5"
      style={{
        borderColor: isCurrent ? palette.accent : 'transparent',
        backgroundColor: isCurrent ? palette.highlight : 'transparent',
      }}
    >
      <View className="flex-1 items-start">
        <ReaderText
          weight={isCurrent ? 'semibold' : 'regular'}
          tone={isMarkedRead ? 'secondaryText' : 'text'}
          numberOfLines={2}
          className="max-w-full"
        >
          {title}
        </ReaderText>
        <ReaderText variant="caption" tone="secondaryText" numberOfLines={1}>
          {details.join(' · ')}
        </ReaderText>
      </View>
      {isMarkedRead && <Icon icon={Check} size={18} tint={palette.secondaryText} />}
    </Touchable>
  );
});
