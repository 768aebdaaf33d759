import { View } from 'react-native';

import { Skeleton } from './skeleton';

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <View className="gap-6 px-5 py-4">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="gap-2">
          <Skeleton className="h-4 w-3/5" />
          <Skeleton className="h-3 w-2/5" />
        </View>
      ))}
    </View>
  );
}
