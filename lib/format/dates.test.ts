import { formatDateTime, formatLongDate, formatShortDate, formatUpcomingTime } from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 13, 12) }));
afterEach(() => jest.useRealTimers());

describe('date formats', () => {
  it('adds the year only outside the current one', () => {
    expect(formatShortDate(new Date(2027, 0, 2))).toBe('2 Jan');
    expect(formatShortDate(new Date(2026, 10, 2))).toBe('2 Nov 2026');
  });

  it('reads a date without a time as a calendar date', () => {
    expect(formatLongDate('2010-06-15')).toBe('15 June 2010');
  });

  it.each([
    [new Date(2027, 0, 13, 9, 38), 'today, 9:38'],
    [new Date(2027, 0, 12, 22, 10), 'yesterday, 22:10'],
    [new Date(2027, 0, 11, 8, 0), '11 Jan, 8:00'],
  ])('formats the past time %s as "%s"', (date, expected) => {
    expect(formatDateTime(date)).toBe(expected);
  });

  it('names a weekday only while it is unambiguous', () => {
    expect(formatUpcomingTime(new Date(2027, 0, 19, 9))).toBe('Tue 9:00');
    expect(formatUpcomingTime(new Date(2027, 0, 20, 9))).toBe('20 Jan 9:00');
  });
});
