import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { Header } from '@/components/ui/header';
import { getPagedListProps } from '@/components/ui/pagedListProps';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screenList';
import { StateView } from '@/components/ui/stateView';
import { UnderlineTabs } from '@/components/ui/underlineTabs';
import { useOwnClaims } from '@/hooks/claims/useOwnClaims';
import { useUnsentReports } from '@/hooks/claims/useUnsentReports';
import type { Claim, ClaimRole } from '@/lib/api/schema.gen';
import { createOptions } from '@/lib/labels/option';

import { ClaimCard, ClaimCardsSkeleton } from './claimCard';
import { UnsentReportCard } from './unsentReportCard';

const ROLE_OPTIONS = createOptions<ClaimRole>({ author: 'Against me', claimant: 'Filed by me' });

const EMPTY_STATES = {
  author: {
    icon: ShieldCheck,
    title: 'No claims against your work.',
    message: 'If someone reports one of your stories, you can follow it here.',
  },
  claimant: {
    icon: Flag,
    title: 'You haven’t reported anything.',
    message: 'To report a story or an author, open the menu on their page.',
  },
};

function OwnClaimList({ claimRole }: { claimRole: ClaimRole }) {
  const query = useOwnClaims(claimRole);
  // A queued report that the server has accepted is in both lists for a moment.
  const unsentReports = useUnsentReports().filter(
    ({ claim }) => claimRole === 'claimant' && !query.data?.some(({ id }) => id === claim.id),
  );

  function renderClaims(claims: Claim[]) {
    if (claims.length + unsentReports.length === 0) {
      return <StateView {...EMPTY_STATES[claimRole]} />;
    }
    return (
      <ScreenList
        data={claims}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ClaimCard claim={item} onPress={() => router.push(`/claims/${item.id}`)} />
        )}
        ListHeaderComponent={
          <View className="pt-3">
            {unsentReports.map((report) => (
              <UnsentReportCard key={report.claim.id} report={report} />
            ))}
          </View>
        }
        onRefresh={query.refetch}
        {...getPagedListProps(query)}
      />
    );
  }

  // What is on the device shows even when the server's list has not loaded.
  if (unsentReports.length > 0) return renderClaims(query.data ?? []);
  return (
    <QueryView query={query} skeleton={<ClaimCardsSkeleton />}>
      {renderClaims}
    </QueryView>
  );
}

export function OwnClaimsScreen({ claimRole }: { claimRole: ClaimRole }) {
  const header = (
    <Header title="My Claims">
      <UnderlineTabs
        options={ROLE_OPTIONS}
        value={claimRole}
        onChange={(role) => router.setParams({ role })}
      />
    </Header>
  );
  return (
    <Screen header={header}>
      <OwnClaimList key={claimRole} claimRole={claimRole} />
    </Screen>
  );
}
