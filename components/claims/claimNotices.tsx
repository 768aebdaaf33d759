import { useDecisionNotices } from '@/hooks/claims/useDecisionNotices';
import { useKeepRefusedReports } from '@/hooks/claims/useUnsentReports';

/** Follows the signed-in user's claims on every screen. */
export function ClaimNotices() {
  useDecisionNotices();
  useKeepRefusedReports();
  return null;
}
