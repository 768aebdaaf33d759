import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/iconButton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { cn } from '@/lib/cn';
import { formatUpcomingTime } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/numbers';
import { formatChapterTitle } from '@/lib/format/reading';
import type { LocalChapter } from '@/lib/sync/types';

type ChapterRowProps = {
  chapter: LocalChapter;
  index: number;
  isSelected: boolean;
  onSelect(chapterId: string): void;
  onOpenMenu(chapterId: string): void;
};

function getChapterBadge(chapter: LocalChapter): BadgeProps {
  if (chapter.syncStatus === 'conflict') return { label: 'Conflict', tone: 'warning' };
  if (chapter.problem) return { label: 'Can’t sync', tone: 'danger' };
  if (chapter.scheduledAt) {
    return { label: formatUpcomingTime(chapter.scheduledAt), tone: 'info', icon: CalendarClock };
  }
  if (chapter.isEdited) return { label: 'Edited', tone: 'warning' };
  return chapter.published ? { label: 'Published', tone: 'success' } : { label: 'Draft' };
}

export const ChapterRow = memo(function ChapterRow({
  chapter,
  index,
  isSelected,
  onSelect,
  onOpenMenu,
}: ChapterRowProps) {
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const title = formatChapterTitle(chapter.title, index + 1);
  const wordCount = formatCount(chapter.wordCount, 'word');
  const isSavedLocally = chapter.syncStatus === 'saved_locally' && !chapter.problem;

  return (
    <View className={cn('flex-row pl-1.5 pr-1', (isSelected || isDragged) && 'bg-surface')}>
      {/* Hidden from screen readers, which move a chapter through its menu. */}
      <Pressable
        testID={`drag-handle-${index}`}
        aria-hidden
        tabIndex={-1}
        onPressIn={startDrag}
        className="w-11 items-center justify-center"
      >
        <Icon icon={GripVertical} size={18} color="textTertiary" />
      </Pressable>
      <Touchable
        aria-current={isSelected}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onSelect(chapter.id)}
        onLongPress={startDrag}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 py-2"
      >
        <View className="flex-1 items-start">
          <Text numberOfLines={2}>{title}</Text>
          <Text variant="caption" color="textTertiary">
            {isSavedLocally ? `${wordCount} · Saved locally` : wordCount}
          </Text>
        </View>
        <Badge {...getChapterBadge(chapter)} />
      </Touchable>
      <IconButton
        icon={EllipsisVertical}
        size={18}
        label={`Options for ${title}`}
        onPress={() => onOpenMenu(chapter.id)}
        className="self-center"
      />
    </View>
  );
});
