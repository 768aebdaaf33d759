import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';

import { ActionSheet } from '@/components/ui/actionSheet';
import { TRASH_RETENTION_DAYS } from '@/lib/authoring/trashItems';
import { formatChapterTitle } from '@/lib/format/reading';
import type { LocalChapter } from '@/lib/sync/types';

type ChapterMenuProps = {
  isOpen: boolean;
  onClose(): void;
  chapters: LocalChapter[];
  chapterId: string | null;
  onMove(fromIndex: number, toIndex: number): void;
  onDelete(chapterId: string): void;
};

export function ChapterMenu({ chapters, chapterId, onMove, onDelete, ...sheet }: ChapterMenuProps) {
  const index = chapters.findIndex(({ id }) => id === chapterId);
  const chapter = chapters[index];
  if (!chapter) return null;

  const retentionNotice = `You can restore it for ${TRASH_RETENTION_DAYS} days.`;
  return (
    <ActionSheet
      {...sheet}
      title={formatChapterTitle(chapter.title, index + 1)}
      actions={[
        {
          label: 'Move up',
          icon: ArrowUp,
          disabled: index === 0,
          onPress: () => onMove(index, index - 1),
        },
        {
          label: 'Move down',
          icon: ArrowDown,
          disabled: index === chapters.length - 1,
          onPress: () => onMove(index, index + 1),
        },
        {
          label: 'Move to trash',
          description: chapter.published ? `Readers lose it. ${retentionNotice}` : retentionNotice,
          icon: Trash,
          isDestructive: true,
          onPress: () => onDelete(chapter.id),
        },
      ]}
    />
  );
}
