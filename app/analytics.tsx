import { useLocalSearchParams } from 'expo-router';

import { AnalyticsScreen } from '@/components/analytics/analyticsScreen';

export default function AnalyticsRoute() {
  const { workId } = useLocalSearchParams<{ workId?: string }>();
  return <AnalyticsScreen initialWorkId={workId} />;
}
