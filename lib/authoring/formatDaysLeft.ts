import { millisecondsInDay } from 'date-fns/constants';

import { formatCount } from '@/lib/format/numbers';

/** A part of a day counts as a day, so a deadline that has not passed never reads "0 days". */
export function formatDaysLeft(deadline: string, now = Date.now()) {
  const dayCount = Math.max(1, Math.ceil((Date.parse(deadline) - now) / millisecondsInDay));
  return `${formatCount(dayCount, 'day')} left`;
}
