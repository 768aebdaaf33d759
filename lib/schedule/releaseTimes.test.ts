import { TZDate } from '@date-fns/tz';

import { combineDayAndTime, getDefaultReleaseTime, getReleaseTime } from './releaseTimes';

const createNewYorkTime = (month: number, day: number, hour: number, minute = 0) =>
  new TZDate(2027, month - 1, day, hour, minute, 'America/New_York');

describe('getReleaseTime', () => {
  it('keeps the local hour when daylight saving starts', () => {
    expect(getReleaseTime(createNewYorkTime(3, 7, 9), 7, 1).getTime()).toBe(
      Date.parse('2027-03-14T13:00Z'),
    );
  });

  it('keeps the local hour when daylight saving ends', () => {
    expect(getReleaseTime(createNewYorkTime(10, 31, 9), 7, 1).getTime()).toBe(
      Date.parse('2027-11-07T14:00Z'),
    );
  });

  it('returns to the chosen time after a day on which it does not exist', () => {
    const firstTime = createNewYorkTime(3, 13, 2, 30);

    const hours = [0, 1, 2].map((index) => getReleaseTime(firstTime, 1, index).getHours());

    expect(hours).toEqual([2, 3, 2]);
  });
});

describe('getDefaultReleaseTime', () => {
  it('is 9:00 on the next local day', () => {
    expect(getDefaultReleaseTime(createNewYorkTime(1, 31, 23, 45)).getTime()).toBe(
      Date.parse('2027-02-01T14:00Z'),
    );
  });
});

describe('combineDayAndTime', () => {
  it('takes the day from one date and the time from the other', () => {
    const combined = combineDayAndTime(new Date(2027, 4, 2, 1, 1, 1), new Date(2020, 0, 1, 18, 30));

    expect(combined).toEqual(new Date(2027, 4, 2, 18, 30));
  });
});
