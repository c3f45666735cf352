import { DAY_MS, type Alert } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';

type Period = Alert['periods'][number];

/** Further from today, a date without a year is ambiguous. */
const MAX_YEARLESS_DISTANCE_MS = 180 * DAY_MS;

export function listRemainingPeriods(
  { periods }: Alert,
  nowMs: number,
): Period[] {
  const remainingPeriods = periods.filter(
    ({ end }) => end === null || Date.parse(end) > nowMs,
  );
  return remainingPeriods.length > 0
    ? remainingPeriods
    : [periods.at(-1) ?? { start: null, end: null }];
}

/** `Today, 06:00 – 22:00`, `8 Jan, 21:00 – 11 Jan, 04:00` or `Until further notice`. */
export function describePeriod(
  t: TFunction,
  formatter: Formatter,
  { start, end }: Period,
  nowMs: number,
) {
  const isDistant = (instant: string) =>
    Math.abs(Date.parse(instant) - nowMs) > MAX_YEARLESS_DISTANCE_MS;
  const formatBoundary = (instant: string) =>
    formatter.formatDateAndTime(instant, { hasYear: isDistant(instant) });

  if (end === null) {
    return start === null
      ? t('disruptions.openEnded')
      : t('disruptions.fromOpenEnded', { start: formatBoundary(start) });
  }
  if (start === null) {
    return t('disruptions.until', { end: formatBoundary(end) });
  }
  return formatter.isSameDay(start, Date.parse(end)) && !isDistant(start)
    ? `${formatter.formatDay(start, nowMs)}, ${formatter.formatTime(start)} – ${formatter.formatTime(end)}`
    : `${formatBoundary(start)} – ${formatBoundary(end)}`;
}
