import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Split from 'lucide-react-native/icons/split';
import { useState, type ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/actionSheet';
import { ScreenList } from '@/components/ui/screenList';
import {
  canMerge,
  isIncluded,
  type ImportChapter,
  type SectionChanges,
} from '@/lib/manuscript/importPreview';

import { ImportChapterRow } from './importChapterRow';
import { RenameSheet } from './renameSheet';

type ImportChapterListProps = {
  chapters: ImportChapter[];
  shouldJoinLines: boolean;
  header: ReactElement;
  onUpdateSections: (indexes: number[], changes: SectionChanges) => void;
};

type SelectedChapter = { chapter: ImportChapter; previous: ImportChapter | undefined };

export function ImportChapterList({
  chapters,
  shouldJoinLines,
  header,
  onUpdateSections,
}: ImportChapterListProps) {
  const [selected, setSelected] = useState<SelectedChapter | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  function openMenu(chapter: ImportChapter, index: number) {
    setSelected({ chapter, previous: chapters[index - 1] });
    setIsMenuOpen(true);
  }

  function updateSelected(changes: SectionChanges) {
    if (selected) onUpdateSections([selected.chapter.section.index], changes);
  }

  function getActions({ chapter, previous }: SelectedChapter) {
    if (!isIncluded(chapter)) {
      return [
        {
          label: 'Include',
          icon: ListPlus,
          onPress: () => updateSelected({ placement: 'chapter' }),
        },
      ];
    }
    const actions: SheetAction[] = [
      { label: 'Rename', icon: Pencil, onPress: () => setIsRenaming(true) },
    ];
    if (previous && isIncluded(previous)) {
      const isTooLong = !canMerge(previous, chapter);
      actions.push({
        label: 'Merge with previous',
        description: isTooLong ? 'Together they are too long for one chapter' : undefined,
        icon: Merge,
        disabled: isTooLong,
        onPress: () => updateSelected({ placement: 'merged' }),
      });
    }
    if (chapter.mergedSections.length > 0) {
      const indexes = chapter.mergedSections.map(({ index }) => index);
      actions.push({
        label: 'Split again',
        icon: Split,
        onPress: () => onUpdateSections(indexes, { placement: 'chapter' }),
      });
    }
    return [
      ...actions,
      {
        label: 'Leave out',
        icon: ListMinus,
        onPress: () => updateSelected({ placement: 'excluded' }),
      },
    ];
  }

  function saveTitle(title: string) {
    updateSelected({ title });
    setIsRenaming(false);
  }

  return (
    <>
      <ScreenList
        data={chapters}
        keyExtractor={({ section }) => String(section.index)}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <ImportChapterRow
            chapter={item}
            shouldJoinLines={shouldJoinLines}
            onPress={() => openMenu(item, index)}
          />
        )}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={selected?.chapter.section.title || 'Untitled'}
        actions={selected ? getActions(selected) : []}
      />
      <RenameSheet
        isOpen={isRenaming}
        onClose={() => setIsRenaming(false)}
        initialTitle={selected?.chapter.section.title ?? ''}
        onSave={saveTitle}
      />
    </>
  );
}
