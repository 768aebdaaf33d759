import { View } from 'react-native';

import { ListSkeleton } from '@/components/ui/listSkeleton';
import { Skeleton } from '@/components/ui/skeleton';
import { CoverSkeleton } from '@/components/work/workSkeletons';

import { useOverviewCoverWidth } from './workOverview';

export function WorkDetailSkeleton() {
  const coverWidth = useOverviewCoverWidth();
  return (
    <>
      <View className="gap-6 px-5 pb-4">
        <View className="flex-row items-center gap-5">
          <CoverSkeleton width={coverWidth} />
          <View className="flex-1 gap-3.5">
            <Skeleton className="h-6 w-11/12" />
            <Skeleton className="h-3.5 w-1/2" />
            <Skeleton className="h-3.5 w-3/4" />
            <Skeleton className="h-3.5 w-2/5" />
          </View>
        </View>
        <Skeleton className="h-12 rounded-field" />
        <Skeleton className="h-16 rounded-field" />
      </View>
      <ListSkeleton />
    </>
  );
}
