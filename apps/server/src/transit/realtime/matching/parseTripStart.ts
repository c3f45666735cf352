import {
  DAY_SECONDS,
  HOUR_SECONDS,
  parseServiceDate,
} from '../../timetable/serviceDays';

/** Keeps the times of one overlay within 32-bit offsets of each other. */
const MAX_DAY_DISTANCE = 366;

/** Converts `H:MM:SS` to seconds after the service day's origin. Returns NaN for other text. */
export function parseStartTime(startTime = ''): number {
  const [, hours, minutes, seconds] =
    /^(\d\d?):(\d\d):(\d\d)$/.exec(startTime) ?? [];
  return Number(hours) * HOUR_SECONDS + Number(minutes) * 60 + Number(seconds);
}

/** Converts `YYYYMMDD` to a service day. Returns NaN for other text and for a date over a year away. */
export function parseStartDate(startDate: string, currentTime: number): number {
  const [, year, month, day] =
    /^(\d{4})-?(\d\d)-?(\d\d)$/.exec(startDate) ?? [];
  const serviceDay = parseServiceDate(`${year}-${month}-${day}`);
  return Math.abs(serviceDay - currentTime / DAY_SECONDS) <= MAX_DAY_DISTANCE
    ? serviceDay
    : NaN;
}
