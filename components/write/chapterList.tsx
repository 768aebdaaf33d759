import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useContext, useMemo, useState, type ReactNode, type Ref } from 'react';
import { Keyboard, type FlatList } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler } from 'react-native-reanimated';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/sectionHeader';
import { Text } from '@/components/ui/text';
import { ChapterMenu } from '@/components/write/chapterMenu';
import { ChapterRow } from '@/components/write/chapterRow';
import { useChapterActions } from '@/hooks/authoring/useChapterActions';
import { SetIsScrolledContext } from '@/hooks/ui/useHeaderScroll';
import { useScreenInsets } from '@/hooks/ui/useScreenInsets';
import { useStableCallback } from '@/hooks/ui/useStableCallback';
import type { LocalChapter, LocalWork } from '@/lib/sync/types';
import { SCREEN_PADDING } from '@/lib/theme/metrics';

type ChapterListProps = {
  ref?: Ref<FlatList<LocalChapter>>;
  work: LocalWork;
  selectedChapterId?: string;
  onSelectChapter(chapterId: string): void;
  /** Scrolls with the list, above it. */
  header?: ReactNode;
};

/** A work's chapters, which the author can add, drag into order and delete. */
export function ChapterList({
  ref,
  work,
  selectedChapterId,
  onSelectChapter,
  header,
}: ChapterListProps) {
  const insets = useScreenInsets();
  const actions = useChapterActions(work, onSelectChapter);
  const [menu, setMenu] = useState({ isOpen: false, chapterId: null as string | null });
  const selectChapter = useStableCallback(onSelectChapter);
  const openMenu = useCallback((chapterId: string) => setMenu({ isOpen: true, chapterId }), []);
  // Only vertical movement drags, which leaves the sideways swipe to back navigation.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-8, 8]), []);
  const setIsScrolled = useContext(SetIsScrolledContext);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scheduleOnRN(setIsScrolled, contentOffset.y > 0),
  );

  return (
    <>
      <ReorderableList
        ref={ref}
        data={actions.chapters}
        keyExtractor={(chapter) => chapter.id}
        onReorder={({ from, to }) => actions.moveChapter(from, to)}
        onScroll={handleScroll}
        panGesture={panGesture}
        shouldUpdateActiveItem
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ paddingBottom: insets.bottom + SCREEN_PADDING }}
        renderItem={({ item, index }) => (
          <ChapterRow
            chapter={item}
            index={index}
            isSelected={item.id === selectedChapterId}
            onSelect={selectChapter}
            onOpenMenu={openMenu}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            <SectionHeader title="Chapters" className="pl-5 pr-3">
              <Button
                label="Add"
                accessibilityLabel="Add chapter"
                icon={Plus}
                variant="link"
                size="small"
                disabled={actions.isAdding}
                onPress={actions.addChapter}
              />
            </SectionHeader>
          </>
        }
        ListEmptyComponent={
          <Text color="textTertiary" className="px-5 py-2">
            No chapters yet. Add one to start writing.
          </Text>
        }
      />
      <ChapterMenu
        {...menu}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        chapters={actions.chapters}
        onMove={actions.moveChapter}
        onDelete={actions.deleteChapter}
      />
    </>
  );
}
