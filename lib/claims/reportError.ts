import { getErrorMessage } from '@/lib/api/errorMessage';

export function getReportErrorMessage(error: unknown): string {
  return getErrorMessage(error, {
    claim_already_open: 'You’ve already reported this, and that report is still open.',
    forbidden: 'You can’t report yourself or your own work.',
    not_found: 'What you’re reporting is no longer available.',
  });
}
