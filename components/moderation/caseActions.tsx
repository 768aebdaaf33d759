import { useState } from 'react';

import { Sheet } from '@/components/ui/sheet';
import type { ClaimWork, DecisionAction, ModerationCase } from '@/lib/api/schema.gen';
import type { Decision } from '@/lib/claims/decisions';

import { AuthorWorkCard } from './authorWorkCard';
import { DecisionButtons } from './decisionButtons';

type CaseActionsProps = {
  moderationCase: ModerationCase;
  actions: DecisionAction[];
  onDecide: (decision: Decision) => void;
};

/** A takedown for a report on an author starts with the choice of a work. */
export function CaseActions({ moderationCase, actions, onDecide }: CaseActionsProps) {
  const { claim, authorWorks } = moderationCase;
  const [isChoosingWork, setIsChoosingWork] = useState(false);

  function selectAction(action: DecisionAction) {
    if (action === 'take_down' && claim.workId === null) setIsChoosingWork(true);
    else onDecide({ claim, action, work: claim.work });
  }

  function selectWork(work: ClaimWork) {
    setIsChoosingWork(false);
    onDecide({ claim, action: 'take_down', work });
  }

  return (
    <>
      <DecisionButtons actions={actions} size="large" onSelect={selectAction} />
      <Sheet
        isOpen={isChoosingWork}
        onClose={() => setIsChoosingWork(false)}
        title="Which work?"
        description="This report is about the author. Choose the work to take down."
      >
        {authorWorks.map((work) => (
          <AuthorWorkCard
            key={work.id}
            work={work}
            author={claim.author}
            onPress={() => selectWork(work)}
          />
        ))}
      </Sheet>
    </>
  );
}
