import { CHAPTER_START, type ParagraphPosition } from '@/lib/reading/position';

/** The part of FlashList's handle that the anchor uses. */
type AnchoredList = {
  getLayout(index: number): { y: number; height: number } | undefined;
  getFirstItemOffset(): number;
  getFirstVisibleIndex(): number;
  getWindowSize(): { width: number; height: number };
  getChildContainerDimensions(): { height: number };
  scrollToOffset(options: { offset: number; animated: boolean }): void;
};

type ScrollMetrics = { offset: number; maxOffset: number };
export type ScrollListener = (position: ParagraphPosition, isAtEnd: boolean) => void;

/** The layout counts as stable once the pinned offset has not changed for this long. */
export const LAYOUT_SETTLE_MS = 300;
const SETTLE_STEP_COUNT = 3;
const PIXEL_TOLERANCE = 2;
/** This far from the end of the scroll, the footer's button is in view below the last line. */
const END_THRESHOLD = 160;

function getScrollOffset(list: AnchoredList, { index, fraction }: ParagraphPosition) {
  const layout = list.getLayout(index);
  if (!layout) return null;
  if (index === 0 && fraction === 0) return 0;
  return list.getFirstItemOffset() + layout.y + fraction * layout.height;
}

function getPositionAtOffset(list: AnchoredList, scrollOffset: number): ParagraphPosition {
  const y = scrollOffset - list.getFirstItemOffset();
  if (y <= 0) return CHAPTER_START;
  let index = Math.max(0, list.getFirstVisibleIndex());
  while ((list.getLayout(index + 1)?.y ?? Infinity) <= y + PIXEL_TOLERANCE) index += 1;
  const layout = list.getLayout(index);
  const fraction = layout ? (y - layout.y) / layout.height : 0;
  return { index, fraction: Math.min(1, Math.max(0, fraction)) };
}

/**
 * Keeps a paragraph position, not a pixel offset, as the source of truth. The list estimates the
 * heights of unmounted rows, so after opening, seeking or reflowing it takes several layout passes
 * to reach a position. During those the position is pinned: scroll events correct the offset and
 * never change the position, which therefore cannot drift.
 */
export function createScrollAnchor(initialPosition: ParagraphPosition) {
  let list: AnchoredList | null = null;
  let listener: ScrollListener | null = null;
  let position = initialPosition;
  let isPinned = position.index > 0 || position.fraction > 0;
  let pinnedOffset: number | null = null;
  let listWidth: number | null = null;
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  // One timer is not enough: after a blocked JavaScript thread it fires before the list's own
  // deferred scroll to `initialScrollIndex`, which would then count as the user's.
  function scheduleRelease(remainingStepCount = SETTLE_STEP_COUNT) {
    clearTimeout(releaseTimer);
    releaseTimer = setTimeout(() => {
      if (remainingStepCount === 1) return releasePin();
      scheduleRelease(remainingStepCount - 1);
      alignList();
    }, LAYOUT_SETTLE_MS / SETTLE_STEP_COUNT);
  }

  function alignList() {
    const offset = list && getScrollOffset(list, position);
    if (offset === null) return;
    if (offset !== pinnedOffset) scheduleRelease();
    pinnedOffset = offset;
    list?.scrollToOffset({ offset, animated: false });
  }

  function pinPosition(nextPosition = position) {
    position = nextPosition;
    isPinned = true;
    pinnedOffset = null;
    alignList();
  }

  function releasePin() {
    clearTimeout(releaseTimer);
    isPinned = false;
  }

  function pinIfResized() {
    const previousWidth = listWidth;
    listWidth = list?.getWindowSize().width ?? null;
    if (previousWidth !== null && previousWidth !== listWidth) pinPosition();
  }

  function isPositionOnScreen({ offset, maxOffset }: ScrollMetrics) {
    const expectedOffset = (list && getScrollOffset(list, position)) ?? 0;
    return Math.abs(Math.min(expectedOffset, maxOffset) - offset) <= PIXEL_TOLERANCE;
  }

  return {
    pinPosition,
    releasePin,
    getPosition: () => position,

    isWholeTextVisible() {
      if (!list) return false;
      return (
        list.getFirstItemOffset() + list.getChildContainerDimensions().height <=
        list.getWindowSize().height
      );
    },

    attachList(nextList: AnchoredList | null) {
      list = nextList;
    },

    /** `nextListener` is called for scrolling by the user, never for a correction. */
    setListener(nextListener: ScrollListener | null) {
      listener = nextListener;
    },

    animateToPosition(nextPosition: ParagraphPosition) {
      const offset = list && getScrollOffset(list, nextPosition);
      if (isPinned || offset === null) return pinPosition(nextPosition);
      position = nextPosition;
      list?.scrollToOffset({ offset, animated: true });
    },

    handleLayoutCommit() {
      pinIfResized();
      if (isPinned) alignList();
    },

    handleScroll(metrics: ScrollMetrics) {
      pinIfResized();
      if (!list || isPositionOnScreen(metrics)) return;
      if (isPinned) return alignList();
      position = getPositionAtOffset(list, metrics.offset);
      listener?.(
        position,
        metrics.offset > 0 && metrics.offset >= metrics.maxOffset - END_THRESHOLD,
      );
    },
  };
}
