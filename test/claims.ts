import { addHours } from 'date-fns/addHours';
import { subDays } from 'date-fns/subDays';

import type { Claim, ClaimState, ModerationCase, ModerationQueue } from '@/lib/api/schema.gen';

export const TAKEDOWN_REASON = 'Both chapters match the novella word for word.';
export const APPEAL_TEXT = 'I published these chapters a year before the novella.';

const EARLIER_STATES: Record<ClaimState, ClaimState[]> = {
  open: [],
  dismissed: ['open'],
  taken_down: ['open'],
  appealed: ['open', 'taken_down'],
  reinstated: ['open', 'taken_down', 'appealed'],
  upheld: ['open', 'taken_down', 'appealed'],
};

const REASONS: Partial<Record<ClaimState, string>> = {
  dismissed: 'The two texts share a setting and nothing else.',
  taken_down: TAKEDOWN_REASON,
  reinstated: 'The publication history shows that this text came first.',
  upheld: 'The appeal gives no evidence of an earlier date.',
};

/** A copyright claim that reached `state` four days ago, with the timeline that leads there. */
export function buildClaim(state: ClaimState, overrides: Partial<Claim> = {}): Claim {
  const updatedAt = subDays(new Date(), 4);
  const states = [...EARLIER_STATES[state], state];
  const getTime = (index: number) => subDays(updatedAt, states.length - 1 - index).toISOString();
  const isAppealable = state === 'taken_down' && overrides.viewerRole === 'author';
  return {
    id: `claim-${state}`,
    kind: 'copyright',
    state,
    workId: 'work-1',
    work: {
      id: 'work-1',
      title: 'The Gilded Hour',
      coverKey: null,
      firstPublishedAt: getTime(-60),
    },
    author: { id: 'author-1', handle: 'tallow', displayName: 'Tallow & Thread' },
    viewerRole: null,
    description: 'Chapters 2 and 3 are taken from my novella.',
    originalSource: 'example.org/novella',
    appealText: states.includes('appealed') ? APPEAL_TEXT : null,
    appealDeadline: isAppealable ? addHours(updatedAt, 30 * 24 - 2).toISOString() : null,
    timeline: states.map((state, index) => ({
      state,
      at: getTime(index),
      reason: REASONS[state] ?? null,
    })),
    createdAt: getTime(0),
    updatedAt: updatedAt.toISOString(),
    ...overrides,
  };
}

export function buildAuthorReport(overrides: Partial<Claim> = {}): Claim {
  return buildClaim('open', {
    id: 'claim-author',
    kind: 'spam',
    workId: null,
    work: null,
    description: 'Every story on this profile is an advert for the same shop.',
    originalSource: '',
    ...overrides,
  });
}

export function buildQueue(items: Claim[], nextPage: string | null = null): ModerationQueue {
  const appealCount = items.filter(({ state }) => state === 'appealed').length;
  return { items, nextPage, appealCount, claimCount: items.length - appealCount };
}

export function buildCase(claim: Claim, overrides: Partial<ModerationCase> = {}): ModerationCase {
  return {
    claim,
    claimant: { id: 'claimant-1', handle: 'quiet_harbor', displayName: 'Quiet Harbor' },
    metadata: claim.work && { summary: '', language: 'en', contentRating: 'teen', warnings: [] },
    chapters: [],
    authorWorks: [],
    earlierTakedowns: [],
    ...overrides,
  };
}
