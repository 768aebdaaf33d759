import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { CoverTint } from '@/components/cover/coverTint';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { useWork } from '@/hooks/work/useWork';

import { WorkDetailList } from './workDetailList';
import { WorkDetailSkeleton } from './workDetailSkeleton';
import { WorkMenu } from './workMenu';

const TINT_HEIGHT = 340;
const tintStyle = { position: 'absolute', top: 0, left: 0, right: 0, height: TINT_HEIGHT } as const;

export function WorkDetailScreen({ workId }: { workId: string }) {
  const query = useWork(workId);
  const work = query.data;
  const scrollOffset = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, TINT_HEIGHT / 2], [1, 0], 'clamp'),
  }));

  return (
    <Screen
      header={
        <Header title={work?.title} showsTitleOnScroll actions={work && <WorkMenu work={work} />} />
      }
      backdrop={
        work && (
          <Animated.View style={[tintStyle, fadeStyle]}>
            <CoverTint work={work} fade="down" />
          </Animated.View>
        )
      }
    >
      <QueryView query={query} skeleton={<WorkDetailSkeleton />}>
        {(loadedWork) => (
          <WorkDetailList
            work={loadedWork}
            onRefresh={query.refetch}
            onScroll={(event) => scrollOffset.set(event.nativeEvent.contentOffset.y)}
          />
        )}
      </QueryView>
    </Screen>
  );
}
