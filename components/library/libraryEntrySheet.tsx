import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Play from 'lucide-react-native/icons/play';

import { ActionSheet, type SheetAction } from '@/components/ui/actionSheet';
import type { LibraryEntry } from '@/lib/api/schema.gen';
import { continueReading } from '@/lib/navigation';

type LibraryEntrySheetProps = {
  entry: LibraryEntry | null;
  onRemove: (entry: LibraryEntry) => void;
  onClose: () => void;
};

/** Long-press shortcuts. Work Detail offers the same actions without the gesture. */
export function LibraryEntrySheet({ entry, onRemove, onClose }: LibraryEntrySheetProps) {
  const actions: SheetAction[] = [];
  if (entry) {
    const label = entry.progress ? 'Continue reading' : 'Start reading';
    actions.push({ label, icon: Play, onPress: () => continueReading(entry.workId) });
  }
  if (entry?.isSaved) {
    const onPress = () => onRemove(entry);
    actions.push({ label: 'Remove from Library', icon: BookmarkX, isDestructive: true, onPress });
  }

  return (
    <ActionSheet
      isOpen={entry !== null}
      onClose={onClose}
      title={entry?.work?.title}
      actions={actions}
    />
  );
}
