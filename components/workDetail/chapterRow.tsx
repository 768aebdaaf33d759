import CircleArrowDown from 'lucide-react-native/icons/circle-arrow-down';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/iconButton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { WorkDownload } from '@/hooks/downloads/useWorkDownload';
import type { ChapterSummary } from '@/lib/api/schema.gen';
import { formatShortDate } from '@/lib/format/dates';
import { formatPercent } from '@/lib/format/numbers';
import { formatChapterTitle, formatReadingTime } from '@/lib/format/reading';
import { openChapter } from '@/lib/navigation';
import { FINISHED_PCT } from '@/lib/reading/position';
import { colors } from '@/lib/theme/colors';

type ChapterRowProps = {
  workId: string;
  chapter: ChapterSummary;
  chapterNumber: number;
  isOpened: boolean;
  /** Set on the chapter that holds the saved position. */
  offsetPct?: number;
  download: WorkDownload;
};

export const ChapterRow = memo(function ChapterRow({
  workId,
  chapter,
  chapterNumber,
  isOpened,
  offsetPct,
  download,
}: ChapterRowProps) {
  const title = formatChapterTitle(chapter.title, chapterNumber);
  const isInProgress = offsetPct !== undefined && offsetPct < FINISHED_PCT;
  const isRead = isOpened && !isInProgress;
  const date = formatShortDate(chapter.publishedAt);
  const length = isInProgress
    ? `${formatPercent(offsetPct)} read`
    : formatReadingTime(chapter.wordCount);
  const readMark = isRead ? ', read' : ', unread';

  return (
    <View className="flex-row items-center pr-2">
      <Touchable
        aria-label={`${title}, ${date}, ${length}${isInProgress ? '' : readMark}`}
        onPress={() => openChapter(workId, chapter.id)}
        className="min-h-[58px] flex-1 justify-center py-2 pl-5"
      >
        <View className="flex-row items-center gap-2">
          {!isRead && <View className="h-[7px] w-[7px] rounded-full bg-accent" />}
          <Text
            color={isRead ? 'textTertiary' : 'textPrimary'}
            numberOfLines={2}
            className="shrink"
          >
            {title}
          </Text>
        </View>
        <Text variant="caption" color="textTertiary">{`${date} · ${length}`}</Text>
      </Touchable>
      <ChapterDownloadButton chapterId={chapter.id} title={title} download={download} />
    </View>
  );
});

type ChapterDownloadButtonProps = { chapterId: string; title: string; download: WorkDownload };

function ChapterDownloadButton({ chapterId, title, download }: ChapterDownloadButtonProps) {
  switch (download.getChapterStatus(chapterId)) {
    case 'downloading':
      return (
        <View className="h-11 w-11 items-center justify-center">
          <ActivityIndicator aria-label={`Downloading ${title}`} color={colors.accent} />
        </View>
      );
    case 'downloaded':
      return (
        <IconButton
          icon={CircleCheck}
          size={20}
          color="success"
          label={`Remove download of ${title}`}
          onPress={() => download.removeChapterDownload(chapterId)}
        />
      );
    case 'none':
      return (
        <IconButton
          icon={CircleArrowDown}
          size={20}
          color="textTertiary"
          label={`Download ${title}`}
          onPress={() => download.downloadChapter(chapterId)}
        />
      );
  }
}
