import { useLocalSearchParams } from 'expo-router';

import { WorkEditorScreen } from '@/components/write/workEditorScreen';

export default function WorkEditorRoute() {
  const { workId } = useLocalSearchParams<{ workId: string }>();
  return <WorkEditorScreen workId={workId} />;
}
