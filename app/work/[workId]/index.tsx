import { useLocalSearchParams } from 'expo-router';

import { WorkDetailScreen } from '@/components/workDetail/workDetailScreen';

export default function WorkDetailRoute() {
  const { workId } = useLocalSearchParams<{ workId: string }>();
  return <WorkDetailScreen key={workId} workId={workId} />;
}
