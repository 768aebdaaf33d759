import type { ParagraphPosition } from '@/lib/reading/position';

import { createScrollAnchor, LAYOUT_SETTLE_MS } from './scrollAnchor';

const ROW_COUNT = 100;
const HEADER_HEIGHT = 200;
const VIEWPORT_HEIGHT = 800;

/** Opens a simulated list at `position` and lets its layout settle. */
function openList(position: ParagraphPosition) {
  const state = { rowHeight: 100, width: 400, offset: 0 };
  const anchor = createScrollAnchor(position);
  const onScroll = jest.fn();
  const getMaxOffset = () => HEADER_HEIGHT + ROW_COUNT * state.rowHeight - VIEWPORT_HEIGHT;
  const getTopRow = () => (state.offset - HEADER_HEIGHT) / state.rowHeight;
  const emitScroll = (offset = state.offset) => {
    state.offset = offset;
    anchor.handleScroll({ offset, maxOffset: getMaxOffset() });
  };
  const settleLayout = () => {
    anchor.handleLayoutCommit();
    emitScroll();
    jest.advanceTimersByTime(LAYOUT_SETTLE_MS);
    emitScroll();
  };
  anchor.setListener(onScroll);
  anchor.attachList({
    getLayout: (index) =>
      index < ROW_COUNT ? { y: index * state.rowHeight, height: state.rowHeight } : undefined,
    getFirstItemOffset: () => HEADER_HEIGHT,
    getFirstVisibleIndex: () => Math.floor(getTopRow()),
    getWindowSize: () => ({ width: state.width, height: VIEWPORT_HEIGHT }),
    getChildContainerDimensions: () => ({ height: ROW_COUNT * state.rowHeight }),
    scrollToOffset: ({ offset }) => void (state.offset = Math.min(offset, getMaxOffset())),
  });
  settleLayout();
  return { anchor, state, onScroll, getTopRow, getMaxOffset, emitScroll, settleLayout };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createScrollAnchor', () => {
  it('opens at the position without reporting a scroll', () => {
    const list = openList({ index: 45, fraction: 0.5 });

    expect(list.getTopRow()).toBe(45.5);
    expect(list.onScroll).not.toHaveBeenCalled();
  });

  it('reports the paragraph at the top when the user scrolls', () => {
    const list = openList({ index: 45, fraction: 0 });

    list.emitScroll(HEADER_HEIGHT + 5025);

    expect(list.onScroll).toHaveBeenCalledWith({ index: 50, fraction: 0.25 }, false);
  });

  it('reports the end of the chapter', () => {
    const list = openList({ index: 45, fraction: 0 });

    list.emitScroll(list.getMaxOffset());

    expect(list.onScroll).toHaveBeenCalledWith(expect.anything(), true);
  });

  it('reports the end while only the space below the footer is left to scroll', () => {
    const list = openList({ index: 45, fraction: 0 });

    list.emitScroll(list.getMaxOffset() - 124);

    expect(list.onScroll).toHaveBeenCalledWith(expect.anything(), true);
  });

  it('keeps the paragraph through four rotations that reset the scroll offset', () => {
    const list = openList({ index: 45, fraction: 0.5 });

    for (const [width, rowHeight] of [
      [800, 50],
      [400, 100],
      [800, 50],
      [400, 100],
    ]) {
      Object.assign(list.state, { width, rowHeight });
      list.emitScroll(0);
      list.settleLayout();
    }

    expect(list.getTopRow()).toBe(45.5);
    expect(list.onScroll).not.toHaveBeenCalled();
  });

  it('keeps a position near the end that a smaller font cannot scroll to the top', () => {
    const list = openList({ index: 90, fraction: 0 });

    for (const rowHeight of [40, 100]) {
      list.state.rowHeight = rowHeight;
      list.anchor.pinPosition();
      list.settleLayout();
    }

    expect(list.getTopRow()).toBe(90);
    expect(list.onScroll).not.toHaveBeenCalled();
  });

  it('lets a drag interrupt the pin', () => {
    const list = openList({ index: 45, fraction: 0 });
    list.anchor.pinPosition();

    list.anchor.releasePin();
    list.emitScroll(HEADER_HEIGHT + 4700);
    jest.advanceTimersByTime(LAYOUT_SETTLE_MS);

    expect(list.getTopRow()).toBe(47);
  });
});
