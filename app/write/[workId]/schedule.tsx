import { useLocalSearchParams } from 'expo-router';

import { ScheduleScreen } from '@/components/schedule/scheduleScreen';

export default function ScheduleRoute() {
  const { workId, chapterId } = useLocalSearchParams<{ workId: string; chapterId?: string }>();
  return <ScheduleScreen workId={workId} initialChapterId={chapterId} />;
}
