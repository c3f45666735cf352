import { getServiceDayOrigin, HOUR_SECONDS } from '../../timetable/serviceDays';

/** How far one page searches: 24 hours of departures, plus 8 hours to arrive. */
export const SEARCH_HORIZON_SECONDS = 32 * HOUR_SECONDS;

/** Epoch seconds. */
export interface TimeWindow {
  /** The zero of all times in the router, which keeps them within 32 bits. */
  baseTime: number;
  start: number;
  end: number;
}

/** Covers every search that starts on the local date `day`, in either direction. */
export function createTimeWindow(day: number, timeZone: string): TimeWindow {
  const baseTime = getServiceDayOrigin(day, timeZone);
  // On a clock-change day, the origin is one hour away from midnight.
  const marginSeconds = SEARCH_HORIZON_SECONDS + HOUR_SECONDS;
  return {
    baseTime,
    start: baseTime - marginSeconds,
    end: getServiceDayOrigin(day + 1, timeZone) + marginSeconds,
  };
}
