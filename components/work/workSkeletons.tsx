import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { GRID_GAP, useGridLayout } from '@/hooks/ui/useGridLayout';
import { COVER_ASPECT_RATIO } from '@/lib/cover/palettes';

import { WORK_ROW_COVER_WIDTH } from './workRow';

const GRID_ROW_COUNT = 3;
const LIST_ROW_COUNT = 10;

export function CoverSkeleton({ width }: { width: number }) {
  return (
    <Skeleton className="rounded-cover" style={{ width, height: width / COVER_ASPECT_RATIO }} />
  );
}

export function WorkGridSkeleton() {
  const { columnCount, cardWidth, onLayout } = useGridLayout();
  return (
    <View onLayout={onLayout} className="flex-row flex-wrap px-5 pt-4" style={{ gap: GRID_GAP }}>
      {Array.from({ length: columnCount * GRID_ROW_COUNT }, (_, index) => (
        <View key={index} className="gap-2.5">
          <CoverSkeleton width={cardWidth} />
          <Skeleton className="h-4 w-4/5" />
          <Skeleton className="mb-4 h-3 w-1/2" />
        </View>
      ))}
    </View>
  );
}

export function WorkRowsSkeleton({ coverWidth = WORK_ROW_COVER_WIDTH }: { coverWidth?: number }) {
  return Array.from({ length: LIST_ROW_COUNT }, (_, index) => (
    <View key={index} className="flex-row items-center gap-4 px-5 py-2.5">
      <CoverSkeleton width={coverWidth} />
      <View className="flex-1 gap-2.5">
        <Skeleton className="h-4 w-3/4" />
        <Skeleton className="h-3 w-2/5" />
        <Skeleton className="h-3 w-full" />
      </View>
    </View>
  ));
}
