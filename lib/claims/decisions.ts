import type { Claim, ClaimState, ClaimWork, DecisionAction } from '@/lib/api/schema.gen';

/** `work` is the moderator's choice for a report on an author, and otherwise the claim's work. */
export type Decision = { claim: Claim; action: DecisionAction; work: ClaimWork | null };

type DecisionLabels = {
  button: string;
  question: string;
  confirmButton: string;
  effect: string;
  result: string;
  /** The action changes whether readers can see the work. */
  isPrimary: boolean;
};

export const DECISION_LABELS: Record<DecisionAction, DecisionLabels> = {
  dismiss: {
    button: 'Dismiss',
    question: 'Dismiss this report?',
    confirmButton: 'Dismiss report',
    effect: 'The report closes, and nothing changes for readers.',
    result: 'Report dismissed.',
    isPrimary: false,
  },
  take_down: {
    button: 'Take down',
    question: 'Take down this work?',
    confirmButton: 'Take work down',
    effect: 'Readers lose access at once. The author is told and has 30 days to appeal.',
    result: 'Work taken down.',
    isPrimary: true,
  },
  uphold: {
    button: 'Uphold',
    question: 'Uphold the takedown?',
    confirmButton: 'Uphold takedown',
    effect: 'The work stays hidden for good. The author can’t appeal again.',
    result: 'Takedown upheld.',
    isPrimary: false,
  },
  reinstate: {
    button: 'Reinstate',
    question: 'Reinstate this work?',
    confirmButton: 'Reinstate work',
    effect: 'The work returns as it was, unless another takedown still applies to it.',
    result: 'Takedown reversed.',
    isPrimary: true,
  },
};

const ACTIONS_BY_STATE: Record<ClaimState, DecisionAction[]> = {
  open: ['dismiss', 'take_down'],
  taken_down: ['reinstate'],
  appealed: ['uphold', 'reinstate'],
  dismissed: [],
  reinstated: [],
  upheld: [],
};

/** A takedown needs a work: the claim's own, or one of `authorWorks`. */
export function getDecisionActions(claim: Claim, authorWorks: ClaimWork[] = []): DecisionAction[] {
  const hasWork = claim.workId !== null || authorWorks.length > 0;
  return ACTIONS_BY_STATE[claim.state].filter((action) => hasWork || action !== 'take_down');
}
