import { format } from 'date-fns/format';

import { formatShortDate } from '@/lib/format/dates';
import type { Option } from '@/lib/labels/option';

export const WEEK_IN_DAYS = 7;

export const INTERVAL_OPTIONS: Option<number>[] = [
  { value: 1, label: 'Every day' },
  { value: 2, label: 'Every 2 days' },
  { value: 3, label: 'Every 3 days' },
  { value: WEEK_IN_DAYS, label: 'Every week' },
  { value: 2 * WEEK_IN_DAYS, label: 'Every 2 weeks' },
];

/** "Sun 17 Jan". */
export function formatReleaseDay(time: Date): string {
  return `${format(time, 'EEE')} ${formatShortDate(time)}`;
}

/** "9:00". */
export function formatReleaseHour(time: Date): string {
  return format(time, 'H:mm');
}

/** "Sun 17 Jan, 9:00". */
export function formatReleaseTime(time: Date): string {
  return `${formatReleaseDay(time)}, ${formatReleaseHour(time)}`;
}

function describeInterval(firstTime: Date, intervalDays: number): string {
  if (intervalDays === 1) return 'day';
  if (intervalDays === WEEK_IN_DAYS) return format(firstTime, 'EEEE');
  if (intervalDays === 2 * WEEK_IN_DAYS) return `other ${format(firstTime, 'EEEE')}`;
  return `${intervalDays} days`;
}

/** "One every Sunday at 9:00, starting 17 Jan." */
export function describeSeries(
  firstTime: Date,
  intervalDays: number,
  chapterCount: number,
): string {
  const hour = formatReleaseHour(firstTime);
  if (chapterCount === 1) return `It goes out on ${formatReleaseDay(firstTime)} at ${hour}.`;
  return `One every ${describeInterval(firstTime, intervalDays)} at ${hour}, starting ${formatShortDate(firstTime)}.`;
}
