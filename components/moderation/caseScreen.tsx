import { useState } from 'react';

import { ClaimCardsSkeleton } from '@/components/claims/claimCard';
import { Header } from '@/components/ui/header';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underlineTabs';
import { useDecisionForm } from '@/hooks/moderation/useDecisionForm';
import { useModerationCase } from '@/hooks/moderation/useModerationCase';
import { getRefusalCode } from '@/lib/api/refusal';
import type { ModerationCase } from '@/lib/api/schema.gen';
import { getDecisionActions } from '@/lib/claims/decisions';
import { createOptions } from '@/lib/labels/option';

import { CaseActions } from './caseActions';
import { CaseAuthorWorks, CaseChapters, CaseHistory, CaseTakedowns } from './caseEvidence';
import { CaseSummary } from './caseSummary';
import { DecisionSheet } from './decisionSheet';

type CaseTab = 'claim' | 'content' | 'history' | 'takedowns';

function createTabOptions({ claim: { workId }, earlierTakedowns }: ModerationCase) {
  return createOptions<CaseTab>({
    claim: 'Claim',
    content: workId ? 'Text' : 'Works',
    history: 'History',
    takedowns: `Takedowns ${earlierTakedowns.length}`,
  }).filter(({ value }) => workId || value !== 'history');
}

function CaseTabContent({ moderationCase, tab }: { moderationCase: ModerationCase; tab: CaseTab }) {
  const { workId } = moderationCase.claim;
  const Content = workId ? CaseChapters : CaseAuthorWorks;
  return (
    <>
      {tab === 'claim' && <CaseSummary moderationCase={moderationCase} />}
      {tab === 'content' && <Content moderationCase={moderationCase} />}
      {tab === 'history' && workId && <CaseHistory workId={workId} />}
      {tab === 'takedowns' && <CaseTakedowns moderationCase={moderationCase} />}
    </>
  );
}

export function CaseScreen({ claimId }: { claimId: string }) {
  const query = useModerationCase(claimId);
  const [tab, setTab] = useState<CaseTab>('claim');
  const decisionForm = useDecisionForm();
  const loadedCase = getRefusalCode(query.error) ? undefined : query.data;
  const actions = loadedCase ? getDecisionActions(loadedCase.claim, loadedCase.authorWorks) : [];
  const footer = loadedCase && actions.length > 0 && (
    <CaseActions
      moderationCase={loadedCase}
      actions={actions}
      onDecide={decisionForm.openDecision}
    />
  );

  const header = (
    <Header title="Review">
      {loadedCase && (
        <UnderlineTabs options={createTabOptions(loadedCase)} value={tab} onChange={setTab} />
      )}
    </Header>
  );

  return (
    <Screen header={header} footer={footer} isFooterRaised>
      <QueryView query={query} skeleton={<ClaimCardsSkeleton />}>
        {(moderationCase) => <CaseTabContent moderationCase={moderationCase} tab={tab} />}
      </QueryView>
      <DecisionSheet form={decisionForm} />
    </Screen>
  );
}
