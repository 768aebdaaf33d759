import { Badge } from '@/components/ui/badge';
import type { Claim } from '@/lib/api/schema.gen';
import {
  CLAIM_KIND_LABELS,
  CLAIM_STATE_LABELS,
  describeFirstPublication,
  getClaimSubjectName,
} from '@/lib/claims/labels';

import { SubjectRow } from './subjectRow';

function listDetails({ kind, work, author, viewerRole }: Claim) {
  const authorName = work ? author?.displayName : author && `@${author.handle}`;
  if (viewerRole === 'author') return [CLAIM_KIND_LABELS[kind]];
  if (viewerRole === 'claimant') return [authorName, CLAIM_KIND_LABELS[kind]];
  return [authorName, work && describeFirstPublication(work)];
}

export function ClaimHeading({ claim }: { claim: Claim }) {
  const { badge, tone } = CLAIM_STATE_LABELS[claim.state];
  return (
    <SubjectRow
      title={getClaimSubjectName(claim)}
      details={listDetails(claim)}
      work={claim.work}
      author={claim.author}
      trailing={<Badge label={badge} tone={tone} />}
    />
  );
}
