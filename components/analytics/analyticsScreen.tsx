import { useState } from 'react';
import { View } from 'react-native';

import { PaywallScreen } from '@/components/subscription/paywallScreen';
import { Badge } from '@/components/ui/badge';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { SegmentedControl } from '@/components/ui/segmentedControl';
import { useAnalytics, type WindowDays } from '@/hooks/analytics/useAnalytics';
import { hasActiveSubscription } from '@/lib/account/subscription';
import { hasErrorCode } from '@/lib/api/errors';
import { useCurrentUser } from '@/providers/sessionProvider';

import { AnalyticsReport, AnalyticsSkeleton } from './analyticsReport';
import { WorkPicker } from './workPicker';

const WINDOW_OPTIONS = ([7, 30, 90] as const).map((value) => ({ value, label: `${value} days` }));

type AnalyticsScreenProps = { initialWorkId?: string };

function Dashboard({ initialWorkId }: AnalyticsScreenProps) {
  const [workId, setWorkId] = useState(initialWorkId);
  const [windowDays, setWindowDays] = useState<WindowDays>(30);
  const query = useAnalytics(workId, windowDays);

  // The server's clock overrides the device's.
  if (hasErrorCode(query.error, 'subscription_required')) return <PaywallScreen />;

  const proBadge = (
    <View className="pr-3">
      <Badge label="Pro" tone="warning" />
    </View>
  );
  return (
    <Screen header={<Header title="Analytics" actions={proBadge} />}>
      <ScreenScrollView contentClassName="gap-3 px-5">
        <WorkPicker workId={workId} onChange={setWorkId} />
        <SegmentedControl
          label="Period"
          options={WINDOW_OPTIONS}
          value={windowDays}
          onChange={setWindowDays}
        />
        <QueryView query={query} skeleton={<AnalyticsSkeleton />}>
          {(report) => <AnalyticsReport key={workId} report={report} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
}

export function AnalyticsScreen(props: AnalyticsScreenProps) {
  return hasActiveSubscription(useCurrentUser()) ? <Dashboard {...props} /> : <PaywallScreen />;
}
