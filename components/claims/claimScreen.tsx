import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screenScrollView';
import { Text } from '@/components/ui/text';
import { useOwnClaim } from '@/hooks/claims/useOwnClaims';
import type { Claim } from '@/lib/api/schema.gen';
import { formatDaysLeft } from '@/lib/authoring/formatDaysLeft';
import { canAppeal } from '@/lib/claims/appeal';
import { CLAIM_STATE_EXPLANATIONS } from '@/lib/claims/labels';
import { formatLongDate } from '@/lib/format/dates';

import { AppealSheet } from './appealSheet';
import { ClaimCardsSkeleton } from './claimCard';
import { ClaimDetails } from './claimDetails';
import { ClaimHeading } from './claimHeading';

function explainState(claim: Claim): string {
  const explanation = CLAIM_STATE_EXPLANATIONS[claim.viewerRole ?? 'claimant'][claim.state];
  const hasExpired =
    claim.viewerRole === 'author' && claim.state === 'taken_down' && !canAppeal(claim);
  return hasExpired ? `${explanation} The 30 days to appeal have passed.` : explanation;
}

function AppealDeadline({ deadline }: { deadline: string }) {
  return (
    <Text weight="semibold">{`${formatDaysLeft(deadline)} to appeal, until ${formatLongDate(deadline)}.`}</Text>
  );
}

export function ClaimScreen({ claimId }: { claimId: string }) {
  const query = useOwnClaim(claimId);
  const [isAppealing, setIsAppealing] = useState(false);
  const footer = query.data && canAppeal(query.data) && (
    <Button label="Appeal" onPress={() => setIsAppealing(true)} />
  );

  return (
    <Screen header={<Header title="Claim" />} footer={footer} isFooterRaised>
      <QueryView query={query} skeleton={<ClaimCardsSkeleton />}>
        {(claim) => (
          <ScreenScrollView contentClassName="gap-2 px-5 pt-1">
            <Card className="gap-3 p-3.5">
              <ClaimHeading claim={claim} />
              <Text color="textSecondary">{explainState(claim)}</Text>
              {canAppeal(claim) && <AppealDeadline deadline={claim.appealDeadline} />}
            </Card>
            <ClaimDetails claim={claim} />
          </ScreenScrollView>
        )}
      </QueryView>
      {query.data && (
        <AppealSheet
          claim={query.data}
          isOpen={isAppealing}
          onClose={() => setIsAppealing(false)}
        />
      )}
    </Screen>
  );
}
