import { differenceInYears } from 'date-fns/differenceInYears';
import { parseISO } from 'date-fns/parseISO';

const ADULT_AGE = 18;

/** Compares calendar dates. As on the server, today is the UTC date. */
export function canRateMature(birthDate: string, now = new Date()) {
  const today = now.toISOString().slice(0, 'YYYY-MM-DD'.length);
  return differenceInYears(parseISO(today), parseISO(birthDate)) >= ADULT_AGE;
}
