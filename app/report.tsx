import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/navigation/notFoundScreen';
import { AuthorReportScreen, WorkReportScreen } from '@/components/report/reportScreens';

type ReportParams = { workId?: string; kind?: 'copyright' | 'other'; handle?: string };

export default function ReportRoute() {
  const { workId, kind, handle } = useLocalSearchParams<ReportParams>();
  if (workId) return <WorkReportScreen workId={workId} isCopyright={kind !== 'other'} />;
  return handle ? <AuthorReportScreen handle={handle} /> : <NotFoundScreen />;
}
