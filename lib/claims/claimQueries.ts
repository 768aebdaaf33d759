import type { QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';

function getWorkQueryKeys(workId: string): QueryKey[] {
  return [
    queryKeys.work(workId),
    queryKeys.publicationRecords(workId),
    queryKeys.author(),
    queryKeys.library(),
  ];
}

/** The queries that a change of the claim's state can outdate. */
export function getClaimQueryKeys(claimId?: string, workId?: string | null): QueryKey[] {
  return [
    queryKeys.claims(),
    queryKeys.claim(claimId),
    queryKeys.moderationQueue(),
    // Every case of the same author lists the claim among its earlier takedowns.
    queryKeys.moderationClaim(),
    ...(workId ? getWorkQueryKeys(workId) : []),
  ];
}
