import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { View } from 'react-native';

import { ClaimCardsSkeleton } from '@/components/claims/claimCard';
import { Header } from '@/components/ui/header';
import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { UnderlineTabs } from '@/components/ui/underlineTabs';
import { useDecisionForm } from '@/hooks/moderation/useDecisionForm';
import {
  type QueueCounts,
  type QueueTab,
  useModerationQueue,
} from '@/hooks/moderation/useModerationQueue';
import { flattenPages } from '@/lib/api/pagination';
import type { Claim } from '@/lib/api/schema.gen';
import { formatNumber } from '@/lib/format/numbers';
import { createOptions } from '@/lib/labels/option';

import { DecisionSheet } from './decisionSheet';
import { QueueCard } from './queueCard';

const EMPTY_TITLES: Record<QueueTab, string> = {
  all: 'Nothing to review.',
  claims: 'No open claims.',
  appeals: 'No appeals.',
};

const OFFLINE_STATE = {
  icon: CloudOff,
  title: "You're offline.",
  message: 'Connect to review claims and appeals.',
};

function createTabOptions(counts: QueueCounts | undefined) {
  if (!counts) return createOptions<QueueTab>({ all: 'All', claims: 'Claims', appeals: 'Appeals' });
  const { claimCount, appealCount } = counts;
  return createOptions<QueueTab>({
    all: `All ${formatNumber(claimCount + appealCount)}`,
    claims: `Claims ${formatNumber(claimCount)}`,
    appeals: `Appeals ${formatNumber(appealCount)}`,
  });
}

export function QueueScreen() {
  const [tab, setTab] = useState<QueueTab>('all');
  const { query, counts, refreshQueue } = useModerationQueue(tab);
  const decisionForm = useDecisionForm();

  function renderClaims(claims: Claim[]) {
    if (claims.length === 0) {
      return (
        <StateView
          icon={ShieldCheck}
          title={EMPTY_TITLES[tab]}
          message="New ones appear here, oldest first."
          action={{ label: 'Refresh', onPress: refreshQueue }}
        />
      );
    }
    return (
      <ScreenList
        key={tab}
        data={claims}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <QueueCard claim={item} onDecide={decisionForm.openDecision} />}
        ListHeaderComponent={<View className="h-3" />}
        onRefresh={refreshQueue}
        {...getPagedListProps(query)}
      />
    );
  }

  const header = (
    <Header title="Review queue">
      <UnderlineTabs options={createTabOptions(counts)} value={tab} onChange={setTab} />
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryView
        query={query}
        skeleton={<ClaimCardsSkeleton />}
        requiresConnection
        offlineState={<StateView {...OFFLINE_STATE} />}
      >
        {(data) => renderClaims(flattenPages(data))}
      </QueryView>
      <DecisionSheet form={decisionForm} />
    </Screen>
  );
}
