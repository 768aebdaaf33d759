import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { SCREEN_PADDING } from '@/lib/theme/metrics';

export const GRID_GAP = 16;

const MIN_COLUMN_COUNT = 2;
const MIN_CARD_WIDTH = 150;

/** The columns of a cover grid. Give `onLayout` to the container, which a rail may narrow. */
export function useGridLayout() {
  const windowWidth = useWindowDimensions().width;
  const [containerWidth, setContainerWidth] = useState(0);
  const availableWidth = (containerWidth || windowWidth) - 2 * SCREEN_PADDING + GRID_GAP;
  const columnCount = Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(availableWidth / (MIN_CARD_WIDTH + GRID_GAP)),
  );

  return {
    columnCount,
    cardWidth: Math.floor(availableWidth / columnCount - GRID_GAP),
    onLayout: (event: LayoutChangeEvent) => setContainerWidth(event.nativeEvent.layout.width),
  };
}
