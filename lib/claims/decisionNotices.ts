import { Mutex } from 'async-mutex';
import { millisecondsInDay } from 'date-fns/constants';

import type { Claim, ClaimState } from '@/lib/api/schema.gen';
import type { AccountStorage } from '@/lib/storage/accountStorage';

import { getClaimSubjectName } from './labels';

const STORAGE_KEY = 'lastAnnouncedDecisionAt';

const OUTCOMES: Partial<Record<ClaimState, string>> = {
  taken_down: 'was taken down.',
  reinstated: 'had its takedown reversed.',
  upheld: 'stays down after your appeal.',
};

export type DecisionNotice = { claim: Claim; message: string };

const mutex = new Mutex();

/**
 * Returns a notice for each decision on the author's `claims` that this device has not announced,
 * and records them as announced. A new device starts with the decisions of the last day.
 */
export function takeDecisionNotices(storage: AccountStorage, claims: Claim[]) {
  return mutex.runExclusive(async (): Promise<DecisionNotice[]> => {
    const storedTime = await storage.read<number>(STORAGE_KEY);
    const startTime = storedTime ?? Date.now() - millisecondsInDay;
    const decidedClaims = claims.filter(
      ({ state, updatedAt }) => state in OUTCOMES && Date.parse(updatedAt) > startTime,
    );
    const endTime = Math.max(
      startTime,
      ...decidedClaims.map(({ updatedAt }) => Date.parse(updatedAt)),
    );
    if (endTime !== storedTime) await storage.write(STORAGE_KEY, endTime);
    return decidedClaims.map((claim) => ({
      claim,
      message: `“${getClaimSubjectName(claim)}” ${OUTCOMES[claim.state]}`,
    }));
  });
}
