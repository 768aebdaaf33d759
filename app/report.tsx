import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/navigation/notFoundScreen';
import {
  AuthorReportScreen,
  RefusedReportScreen,
  WorkReportScreen,
} from '@/components/report/reportScreens';

type ReportParams = {
  workId?: string;
  kind?: 'copyright' | 'other';
  handle?: string;
  refusedId?: string;
};

export default function ReportRoute() {
  const { workId, kind, handle, refusedId } = useLocalSearchParams<ReportParams>();
  if (refusedId) return <RefusedReportScreen claimId={refusedId} />;
  if (workId) return <WorkReportScreen workId={workId} isCopyright={kind !== 'other'} />;
  return handle ? <AuthorReportScreen handle={handle} /> : <NotFoundScreen />;
}
