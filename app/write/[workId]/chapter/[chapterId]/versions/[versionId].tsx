import { useLocalSearchParams } from 'expo-router';

import { VersionScreen } from '@/components/versions/versionScreen';

export default function VersionRoute() {
  const { workId, chapterId, versionId } = useLocalSearchParams<{
    workId: string;
    chapterId: string;
    versionId: string;
  }>();
  return <VersionScreen workId={workId} chapterId={chapterId} versionId={versionId} />;
}
