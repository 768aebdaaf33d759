import { describeSeries } from './releaseLabels';

const SUNDAY = new Date(2099, 0, 4, 9);

describe('describeSeries', () => {
  it.each([
    [1, 'One every day at 9:00, starting 4 Jan 2099.'],
    [3, 'One every 3 days at 9:00, starting 4 Jan 2099.'],
    [7, 'One every Sunday at 9:00, starting 4 Jan 2099.'],
    [14, 'One every other Sunday at 9:00, starting 4 Jan 2099.'],
  ])('describes an interval of %i days', (intervalDays, expected) => {
    expect(describeSeries(SUNDAY, intervalDays, 2)).toBe(expected);
  });

  it('names no interval for a single chapter', () => {
    expect(describeSeries(SUNDAY, 7, 1)).toBe('It goes out on Sun 4 Jan 2099 at 9:00.');
  });
});
