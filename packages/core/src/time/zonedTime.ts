/// <reference path="./timezone-support.d.ts" />
import { findTimeZone, getUTCOffset } from 'timezone-support/index-1900-2050';
import { DAY_MS, formatInstant, HOUR_MS, MINUTE_MS } from './calendarDate';

export interface LocalTime {
  /** `YYYY-MM-DD`. */
  date: string;
  hours: number;
  minutes: number;
}

/** Positive east of Greenwich. Throws for an unknown `timeZone`. */
export function getUtcOffsetMs(timeMs: number, timeZone: string): number {
  return -getUTCOffset(timeMs, findTimeZone(timeZone)).offset * MINUTE_MS;
}

export function getLocalTime(timeMs: number, timeZone: string): LocalTime {
  const shiftedDate = new Date(timeMs + getUtcOffsetMs(timeMs, timeZone));
  return {
    date: formatInstant(shiftedDate.getTime()).slice(0, 10),
    hours: shiftedDate.getUTCHours(),
    minutes: shiftedDate.getUTCMinutes(),
  };
}

/**
 * Returns epoch milliseconds. A repeated local time resolves to its first
 * occurrence, and a skipped one moves forward by the length of the gap.
 * The library's `getUnixTime` picks the wrong offset near a transition.
 */
export function resolveLocalTime(
  { date, hours, minutes }: LocalTime,
  timeZone: string,
): number {
  const localMs = Date.parse(date) + hours * HOUR_MS + minutes * MINUTE_MS;
  const previousOffsetMs = getUtcOffsetMs(localMs - DAY_MS, timeZone);
  const nextOffsetMs = getUtcOffsetMs(localMs + DAY_MS, timeZone);
  const matchingOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    offsetMs => getUtcOffsetMs(localMs - offsetMs, timeZone) === offsetMs,
  );
  return localMs - (matchingOffsetMs ?? previousOffsetMs);
}
