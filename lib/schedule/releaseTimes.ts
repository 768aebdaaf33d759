import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

const DEFAULT_RELEASE_HOUR = 9;

/** Returns 9:00 on the day after `date`, in the device's time zone. */
export function getDefaultReleaseTime(date: Date): Date {
  return set(addDays(date, 1), {
    hours: DEFAULT_RELEASE_HOUR,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  });
}

/** Returns the calendar day of `day` at the hour and minute of `time`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/**
 * Returns the time of the release at `index` in a series. Adding calendar days, always to
 * `firstTime`, keeps the local hour across daylight saving changes.
 */
export function getReleaseTime(firstTime: Date, intervalDays: number, index: number): Date {
  return addDays(firstTime, intervalDays * index);
}
