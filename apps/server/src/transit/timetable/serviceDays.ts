import {
  DAY_MS,
  formatInstant,
  getLocalTime,
  resolveLocalTime,
  SECOND_MS,
} from '@taktline/core';
import QuickLRU from 'quick-lru';
import { getOrCreate } from '../grouping';
import type { Calendar } from './Timetable';

export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

/** Every leg and departure converts its service day, and nearly all share a few days. */
const CACHED_DAY_COUNT = 16;
const dateTexts = new QuickLRU<number, string>({ maxSize: CACHED_DAY_COUNT });
const dayOrigins = new QuickLRU<string, number>({ maxSize: CACHED_DAY_COUNT });

/** Converts `YYYY-MM-DD` to days since 1970-01-01. */
export function parseServiceDate(serviceDate: string): number {
  return Date.parse(serviceDate) / DAY_MS;
}

export function formatServiceDate(serviceDay: number): string {
  return getOrCreate(dateTexts, serviceDay, () =>
    formatInstant(serviceDay * DAY_MS).slice(0, 10),
  );
}

/** The local calendar date of `epochSeconds`, as a service day. */
export function getLocalDay(epochSeconds: number, timeZone: string): number {
  return parseServiceDate(
    getLocalTime(epochSeconds * SECOND_MS, timeZone).date,
  );
}

/** GTFS times count from local noon minus 12 hours. Returns epoch seconds. */
export function getServiceDayOrigin(
  serviceDay: number,
  timeZone: string,
): number {
  return getOrCreate(dayOrigins, timeZone + serviceDay, () => {
    const noon = { date: formatServiceDate(serviceDay), hours: 12, minutes: 0 };
    return resolveLocalTime(noon, timeZone) / SECOND_MS - DAY_SECONDS / 2;
  });
}

export function isServiceActive(
  { firstServiceDay, dayCount, activeBits }: Calendar,
  serviceIndex: number,
  serviceDay: number,
): boolean {
  const dayIndex = serviceDay - firstServiceDay;
  const bitIndex = serviceIndex * dayCount + dayIndex;
  return (
    dayIndex >= 0 &&
    dayIndex < dayCount &&
    (activeBits[bitIndex >>> 3] & (1 << (bitIndex & 7))) !== 0
  );
}
