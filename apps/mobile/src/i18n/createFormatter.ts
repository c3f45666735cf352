import {
  countDaysBetween,
  getLocalTime,
  type Language,
  type Region,
} from '@taktline/core';
import type { TFunction } from 'i18next';

/** Day before month in both languages. */
const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };
const RELATIVE_DAY_KEYS = [
  'format.yesterday',
  'format.today',
  'format.tomorrow',
] as const;
const MINUTES_PER_DAY = 24 * 60;

/** Epoch milliseconds or an ISO 8601 instant. */
type Instant = number | string;

const padDigits = (value: number) => String(value).padStart(2, '0');

/** Formats times in the region's zone. The `Spoken` variants spell units out for screen readers. */
export function createFormatter(
  t: TFunction,
  language: Language,
  region: Pick<Region, 'timeZone' | 'currency'>,
) {
  const locale = LOCALES[language];
  const convertToLocalTime = (instant: Instant) =>
    getLocalTime(new Date(instant).getTime(), region.timeZone);

  // Hermes on iOS rejects some zone names, so `Intl` only sees the local date as UTC.
  const formatLocalDate = (
    instant: Instant,
    options: Intl.DateTimeFormatOptions,
  ) =>
    new Date(convertToLocalTime(instant).date).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'short',
      timeZone: 'UTC',
      ...options,
    });

  const countDaysFrom = (nowMs: number, instant: Instant) =>
    countDaysBetween(
      convertToLocalTime(nowMs).date,
      convertToLocalTime(instant).date,
    );

  function formatDuration(totalMinutes: number, isSpoken: boolean) {
    const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
    const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / 60);
    const minutes = totalMinutes % 60;
    const hasMinutes = totalMinutes === 0 || (minutes > 0 && days === 0);
    return [
      days > 0 && t('format.days', { count: days }),
      hours > 0 &&
        (isSpoken
          ? t('format.spokenHours', { count: hours })
          : t('format.hours', { hours })),
      hasMinutes &&
        (isSpoken
          ? t('format.spokenMinutes', { count: minutes })
          : t('format.minutes', { minutes })),
    ]
      .filter(Boolean)
      .join(' ');
  }

  function formatDistance(meters: number, isSpoken: boolean) {
    const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
    return roundedMeters < 1000
      ? t(isSpoken ? 'format.spokenMeters' : 'format.meters', {
          value: roundedMeters,
        })
      : t(isSpoken ? 'format.spokenKilometers' : 'format.kilometers', {
          value: (meters / 1000).toLocaleString(locale, {
            maximumFractionDigits: 1,
          }),
        });
  }

  /** `08:04`; seconds are dropped. */
  function formatTime(instant: Instant) {
    const { hours, minutes } = convertToLocalTime(instant);
    return `${padDigits(hours)}:${padDigits(minutes)}`;
  }

  return {
    language,
    formatTime,
    /** `7 Jan 2027`. */
    formatDateWithYear: (instant: Instant) =>
      formatLocalDate(instant, { year: 'numeric' }),
    /** `7 Jan, 09:31` or `7 Jan 2027, 09:31`. */
    formatDateAndTime: (instant: Instant, { hasYear = false } = {}) =>
      `${formatLocalDate(instant, hasYear ? { year: 'numeric' } : {})}, ${formatTime(instant)}`,
    /** `Today`, `Tomorrow`, `Yesterday` or `Thu 7 Jan`. */
    formatDay(instant: Instant, nowMs: number) {
      const key = RELATIVE_DAY_KEYS[countDaysFrom(nowMs, instant) + 1];
      return key ? t(key) : formatLocalDate(instant, { weekday: 'short' });
    },
    isSameDay: (instant: Instant, otherTimeMs: number) =>
      countDaysFrom(otherTimeMs, instant) === 0,
    /** `27 min`, `1 h 12 min` or `2 days 3 h`; `minutes` is a non-negative integer. */
    formatDuration: (minutes: number) => formatDuration(minutes, false),
    formatSpokenDuration: (minutes: number) => formatDuration(minutes, true),
    /** `280 m` or `1.2 km`. */
    formatDistance: (meters: number) => formatDistance(meters, false),
    formatSpokenDistance: (meters: number) => formatDistance(meters, true),
    formatPrice: (cents: number, currency = region.currency) =>
      (cents / 100).toLocaleString(locale, { style: 'currency', currency }),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
