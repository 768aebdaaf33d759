import type { Claim, ClaimKind, ClaimRole, ClaimState, ClaimWork } from '@/lib/api/schema.gen';
import { formatShortDate } from '@/lib/format/dates';
import { getWorkTitle } from '@/lib/labels/work';

export const CLAIM_KIND_LABELS: Record<ClaimKind, string> = {
  copyright: 'Copyright',
  wrong_rating: 'Wrong content rating',
  missing_warning: 'Missing warning',
  abuse: 'Abuse or harassment',
  spam: 'Spam',
};

type StateLabels = {
  badge: string;
  /** The timeline's entry for reaching the state. */
  event: string;
  tone: 'warning' | 'neutral' | 'danger' | 'info' | 'success';
};

export const CLAIM_STATE_LABELS: Record<ClaimState, StateLabels> = {
  open: { badge: 'Open', event: 'Report filed', tone: 'warning' },
  dismissed: { badge: 'Dismissed', event: 'Report dismissed', tone: 'neutral' },
  taken_down: { badge: 'Taken down', event: 'Work taken down', tone: 'danger' },
  appealed: { badge: 'Appealed', event: 'Appeal sent', tone: 'info' },
  reinstated: { badge: 'Reinstated', event: 'Takedown reversed', tone: 'success' },
  upheld: { badge: 'Upheld', event: 'Takedown upheld', tone: 'danger' },
};

export const CLAIM_STATE_EXPLANATIONS: Record<ClaimRole, Record<ClaimState, string>> = {
  author: {
    open: 'A moderator will review this report. Nothing changes for your readers until then.',
    dismissed: 'A moderator dismissed this report. It has no effect on your work.',
    taken_down: 'Readers can’t see this work. You can still edit and export it.',
    appealed: 'A moderator will review your appeal. The work stays hidden until then.',
    reinstated: 'A moderator reversed this takedown.',
    upheld: 'A moderator reviewed your appeal and kept the takedown. This decision is final.',
  },
  claimant: {
    open: 'A moderator will review your report. The decision will appear here.',
    dismissed: 'A moderator reviewed your report and took no action.',
    taken_down: 'A moderator took the work down. Its author has 30 days from then to appeal.',
    appealed: 'The author appealed. The work stays hidden until a moderator decides.',
    reinstated: 'A moderator reversed the takedown.',
    upheld: 'The author’s appeal was turned down. This decision is final.',
  },
};

/** Names what was reported: a work, or an author when the claim has no work. */
export function getClaimSubjectName({ work, workId, kind, author }: Claim): string {
  if (work) return getWorkTitle(work.title);
  if (workId) return 'Not available for your age';
  if (kind === 'copyright') return 'Deleted work';
  return author?.displayName ?? 'Deleted account';
}

export function describeFirstPublication({ firstPublishedAt }: ClaimWork): string | null {
  return firstPublishedAt && `First published ${formatShortDate(firstPublishedAt)}`;
}
