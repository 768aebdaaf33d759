import { useLocalSearchParams } from 'expo-router';

import { VersionHistoryScreen } from '@/components/versions/versionHistoryScreen';

export default function VersionHistoryRoute() {
  const { workId, chapterId } = useLocalSearchParams<{ workId: string; chapterId: string }>();
  return <VersionHistoryScreen workId={workId} chapterId={chapterId} />;
}
