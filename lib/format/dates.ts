import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

type DateInput = string | number | Date;

const DAYS_IN_WEEK = 7;

// `new Date('2027-01-10')` is midnight UTC, the previous day west of Greenwich; parseISO is local.
function parseDate(input: DateInput): Date {
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** "2 Nov", or "2 Nov 2025" outside the current year. */
export function formatShortDate(input: DateInput): string {
  const date = parseDate(input);
  return format(date, isThisYear(date) ? 'd MMM' : 'd MMM yyyy');
}

/** "10 January 2028". */
export function formatLongDate(input: DateInput): string {
  return format(parseDate(input), 'd MMMM yyyy');
}

/** "today, 9:38", "yesterday, 22:10" or "2 Nov, 9:38". */
export function formatDateTime(input: DateInput): string {
  const date = parseDate(input);
  const time = format(date, 'H:mm');
  if (isToday(date)) return `today, ${time}`;
  if (isYesterday(date)) return `yesterday, ${time}`;
  return `${formatShortDate(date)}, ${time}`;
}

/** "Sun 9:00" within the next six days, otherwise "2 Feb 9:00". */
export function formatUpcomingTime(input: DateInput): string {
  const date = parseDate(input);
  const dayCount = differenceInCalendarDays(date, new Date());
  const isWithinWeek = dayCount >= 0 && dayCount < DAYS_IN_WEEK;
  return `${isWithinWeek ? format(date, 'EEE') : formatShortDate(date)} ${format(date, 'H:mm')}`;
}
