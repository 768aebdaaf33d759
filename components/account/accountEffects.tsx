import { useDecisionNotices } from '@/hooks/claims/useDecisionNotices';
import { useKeepRefusedReports } from '@/hooks/claims/useUnsentReports';

/** Runs the signed-in account's effects that belong to no screen. */
export function AccountEffects() {
  useDecisionNotices();
  useKeepRefusedReports();
  return null;
}
