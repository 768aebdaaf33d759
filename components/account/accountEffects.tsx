import { useDeletedAccountWipe } from '@/hooks/account/useDeletedAccountWipe';
import { useUnconfirmedDeletion } from '@/hooks/account/useUnconfirmedDeletion';
import { useDecisionNotices } from '@/hooks/claims/useDecisionNotices';
import { useReportOutcomes } from '@/hooks/claims/useReportOutcomes';

/** Runs the signed-in account's effects that belong to no screen. */
export function AccountEffects() {
  useDecisionNotices();
  useReportOutcomes();
  useDeletedAccountWipe();
  useUnconfirmedDeletion();
  return null;
}
