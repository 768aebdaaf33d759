import { differenceInYears } from 'date-fns/differenceInYears';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const MINIMUM_AGE = 16;
export const ADULT_AGE = 18;

/** Returns the day that a date picker shows, as YYYY-MM-DD, whatever the device's time zone. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Counts full years up to the UTC date of `now`, as the server does. */
export function calculateAge(birthDate: string, now = new Date()): number {
  const utcDate = now.toISOString().slice(0, 'YYYY-MM-DD'.length);
  // Noon exists on every day; in some zones daylight saving skips midnight.
  return differenceInYears(parseISO(`${utcDate}T12:00`), parseISO(`${birthDate}T12:00`));
}
