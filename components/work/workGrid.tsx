import { View } from 'react-native';

import { ScreenList, type ScreenListProps } from '@/components/ui/screenList';
import { GRID_GAP, useGridLayout } from '@/hooks/ui/useGridLayout';
import type { WorkSummary } from '@/lib/api/schema.gen';
import { SCREEN_PADDING } from '@/lib/theme/metrics';

import { WorkCard } from './workCard';

const contentStyle = { paddingHorizontal: SCREEN_PADDING - GRID_GAP / 2 };

type WorkGridProps = Omit<ScreenListProps<WorkSummary>, 'data' | 'renderItem' | 'numColumns'> & {
  works: readonly WorkSummary[];
};

export function WorkGrid({ works, ...listProps }: WorkGridProps) {
  const { columnCount, cardWidth, onLayout } = useGridLayout();
  return (
    <View className="flex-1" onLayout={onLayout}>
      <ScreenList
        data={works}
        numColumns={columnCount}
        keyExtractor={(work) => work.id}
        contentContainerStyle={contentStyle}
        renderItem={({ item }) => (
          <View className="items-center pt-4">
            <WorkCard work={item} width={cardWidth} />
          </View>
        )}
        {...listProps}
      />
    </View>
  );
}
