import { addDays, getLocalTime, resolveLocalTime } from '../time';

const SERVICE_DAY_START_HOURS = 3;

/** 03:00 on `serviceDate` (`YYYY-MM-DD`). */
export function getServiceDayStartMs(
  serviceDate: string,
  timeZone: string,
): number {
  return resolveLocalTime(
    { date: serviceDate, hours: SERVICE_DAY_START_HOURS, minutes: 0 },
    timeZone,
  );
}

/** The date of the service day (03:00 to 03:00) that contains `timeMs`. */
export function getServiceDate(timeMs: number, timeZone: string): string {
  const { date } = getLocalTime(timeMs, timeZone);
  return timeMs < getServiceDayStartMs(date, timeZone)
    ? addDays(date, -1)
    : date;
}

/** The first 03:00 after `timeMs`. */
export function getServiceDayEndMs(timeMs: number, timeZone: string): number {
  const nextDate = addDays(getServiceDate(timeMs, timeZone), 1);
  return getServiceDayStartMs(nextDate, timeZone);
}
