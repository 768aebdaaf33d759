import { formatCount } from '@/lib/format/numbers';
import type { LocalWork } from '@/lib/sync/types';

/** Returns a sentence to append to a confirmation, or '' when nothing is scheduled. */
export function describeCanceledSchedules({ chapters }: LocalWork) {
  const scheduledCount = chapters.filter(({ scheduledAt }) => scheduledAt !== null).length;
  if (scheduledCount === 0) return '';
  return ` This cancels ${formatCount(scheduledCount, 'scheduled release')}.`;
}
