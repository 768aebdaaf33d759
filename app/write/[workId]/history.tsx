import { useLocalSearchParams } from 'expo-router';

import { PublicationHistoryScreen } from '@/components/write/publicationHistoryScreen';

export default function PublicationHistoryRoute() {
  const { workId } = useLocalSearchParams<{ workId: string }>();
  return <PublicationHistoryScreen workId={workId} />;
}
