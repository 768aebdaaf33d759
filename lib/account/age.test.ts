import { TZDate } from '@date-fns/tz';

import { calculateAge, formatCalendarDate } from './age';

it.each([
  ['2010-06-15', '2026-06-14T23:59:00Z', 15],
  ['2010-06-15', '2026-06-15T00:00:00Z', 16],
  ['2008-02-29', '2026-02-28T12:00:00Z', 17],
  ['2008-02-29', '2026-03-01T12:00:00Z', 18],
])('counts the full years from %s to %s as %i', (birthDate, now, expectedAge) => {
  expect(calculateAge(birthDate, new Date(now))).toBe(expectedAge);
});

it.each([
  ['Asia/Tokyo', 0, 20],
  ['America/Los_Angeles', 21, 30],
])('keeps the day picked in %s at %i:%i', (timeZone, hours, minutes) => {
  expect(formatCalendarDate(new TZDate(2010, 5, 15, hours, minutes, timeZone))).toBe('2010-06-15');
});
