import { useLocalSearchParams } from 'expo-router';

import { ImportScreen } from '@/components/manuscript/importScreen';

export default function ImportRoute() {
  const { workId } = useLocalSearchParams<{ workId?: string }>();
  return <ImportScreen workId={workId} />;
}
