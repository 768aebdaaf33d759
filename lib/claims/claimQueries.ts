import type { QueryKey } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { getPublicQueryKeys } from '@/lib/sync/syncFeedback';

/** The queries that a change of the claim's state can outdate. */
export function getClaimQueryKeys(claimId?: string, workId?: string | null): QueryKey[] {
  return [
    queryKeys.claims(),
    queryKeys.claim(claimId),
    queryKeys.moderationQueue(),
    // Every case of the same author lists the claim among its earlier takedowns.
    queryKeys.moderationClaim(),
    ...(workId ? [...getPublicQueryKeys(workId), queryKeys.library()] : []),
  ];
}
