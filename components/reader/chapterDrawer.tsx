import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import type { PanGesture } from 'react-native-gesture-handler';

import { useReaderPalette } from '@/hooks/reader/useReaderPalette';
import { useBackHandler } from '@/hooks/ui/useBackHandler';
import type { ChapterContext } from '@/lib/reader/chapterContext';

import { ChapterList } from './chapterList';

const MAX_DRAWER_WIDTH = 380;
const DRAWER_WIDTH_RATIO = 0.86;
/** Wider than Android's back-gesture area, and clear of the seek bar. */
const SWIPE_EDGE_WIDTH = 88;
/** At the default of 5, the sideways drift of a scrolling thumb would open the drawer. */
const SWIPE_ACTIVATION_DISTANCE = 20;

function configureSwipe(gesture: PanGesture) {
  return gesture
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE / 2, SWIPE_ACTIVATION_DISTANCE / 2])
    .withTestId('chapter-drawer-swipe');
}

type ChapterDrawerProps = {
  context: ChapterContext;
  isOpen: boolean;
  onOpenChange: (isOpen: boolean) => void;
  onSelectChapter: (chapterId: string) => void;
  children: ReactNode;
};

/** Opens from the right edge, because the left edge is the system's back gesture. */
export function ChapterDrawer({
  context,
  isOpen,
  onOpenChange,
  onSelectChapter,
  children,
}: ChapterDrawerProps) {
  const palette = useReaderPalette();
  const { width } = useWindowDimensions();
  const [isMoving, setIsMoving] = useState(false);

  function handleClose() {
    setIsMoving(true);
    onOpenChange(false);
  }

  function selectChapter(chapterId: string) {
    handleClose();
    onSelectChapter(chapterId);
  }

  useBackHandler(isOpen, handleClose);

  return (
    <Drawer
      open={isOpen}
      onOpen={() => onOpenChange(true)}
      onClose={handleClose}
      onGestureStart={() => setIsMoving(true)}
      onTransitionEnd={() => setIsMoving(false)}
      drawerPosition="right"
      drawerStyle={{
        width: Math.min(MAX_DRAWER_WIDTH, Math.round(width * DRAWER_WIDTH_RATIO)),
        backgroundColor: palette.page,
      }}
      style={{ overflow: 'hidden' }}
      swipeEdgeWidth={SWIPE_EDGE_WIDTH}
      configureGestureHandler={configureSwipe}
      // Mounting the list on each opening starts it at the current chapter.
      renderDrawerContent={() =>
        (isOpen || isMoving) && (
          <ChapterList context={context} onSelectChapter={selectChapter} onClose={handleClose} />
        )
      }
    >
      {children}
    </Drawer>
  );
}
