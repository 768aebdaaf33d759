import { useState } from 'react';

import { ClaimCardsSkeleton } from '@/components/claims/claimCard';
import { Header } from '@/components/ui/header';
import { OptionSheet } from '@/components/ui/optionSheet';
import { QueryView } from '@/components/ui/queryView';
import { Screen } from '@/components/ui/screen';
import { UnderlineTabs } from '@/components/ui/underlineTabs';
import { useDecisionForm } from '@/hooks/moderation/useDecisionForm';
import { useModerationCase } from '@/hooks/moderation/useModerationCase';
import { getRefusalCode } from '@/lib/api/refusal';
import type { DecisionAction, ModerationCase } from '@/lib/api/schema.gen';
import { type Decision, getDecisionActions } from '@/lib/claims/decisions';
import { createOptions } from '@/lib/labels/option';

import { CaseAuthorWorks, CaseChapters, CaseHistory, CaseTakedowns } from './caseEvidence';
import { CaseSummary } from './caseSummary';
import { DecisionButtons } from './decisionButtons';
import { DecisionSheet } from './decisionSheet';

type CaseTab = 'claim' | 'content' | 'history' | 'takedowns';
type CaseProps = { moderationCase: ModerationCase };

function CaseTabs({ moderationCase }: CaseProps) {
  const [tab, setTab] = useState<CaseTab>('claim');
  const { workId } = moderationCase.claim;
  const options = createOptions<CaseTab>({
    claim: 'Claim',
    content: workId ? 'Text' : 'Works',
    history: 'History',
    takedowns: `Takedowns ${moderationCase.earlierTakedowns.length}`,
  }).filter(({ value }) => workId || value !== 'history');
  const Content = workId ? CaseChapters : CaseAuthorWorks;

  return (
    <>
      <UnderlineTabs options={options} value={tab} onChange={setTab} />
      {tab === 'claim' && <CaseSummary moderationCase={moderationCase} />}
      {tab === 'content' && <Content moderationCase={moderationCase} />}
      {tab === 'history' && workId && <CaseHistory workId={workId} />}
      {tab === 'takedowns' && <CaseTakedowns moderationCase={moderationCase} />}
    </>
  );
}

type CaseActionsProps = CaseProps & {
  actions: DecisionAction[];
  onDecide: (decision: Decision) => void;
};

/** A takedown for a report on an author starts with the choice of a work. */
function CaseActions({ moderationCase, actions, onDecide }: CaseActionsProps) {
  const { claim, authorWorks } = moderationCase;
  const [isChoosingWork, setIsChoosingWork] = useState(false);

  function selectAction(action: DecisionAction) {
    if (action === 'take_down' && claim.workId === null) setIsChoosingWork(true);
    else onDecide({ claim, action, work: claim.work });
  }

  function selectWork(workId: string) {
    const work = authorWorks.find(({ id }) => id === workId);
    if (work) onDecide({ claim, action: 'take_down', work });
  }

  return (
    <>
      <DecisionButtons actions={actions} size="large" onSelect={selectAction} />
      <OptionSheet
        isOpen={isChoosingWork}
        onClose={() => setIsChoosingWork(false)}
        title="Which work?"
        description="This report is about the author. Choose the work to take down."
        options={authorWorks.map(({ id, title }) => ({ value: id, label: title }))}
        value={null}
        onChange={selectWork}
      />
    </>
  );
}

export function CaseScreen({ claimId }: { claimId: string }) {
  const query = useModerationCase(claimId);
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

  return (
    <Screen header={<Header title="Review" />} footer={footer} isFooterRaised>
      <QueryView query={query} skeleton={<ClaimCardsSkeleton />}>
        {(moderationCase) => <CaseTabs moderationCase={moderationCase} />}
      </QueryView>
      <DecisionSheet form={decisionForm} />
    </Screen>
  );
}
