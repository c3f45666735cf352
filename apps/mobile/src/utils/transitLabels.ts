import type { Line, StopTime, TransitMode } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../i18n/createFormatter';
import type { EventTime } from './eventTime';

export type PlatformAssignment = Pick<StopTime, 'platform' | 'plannedPlatform'>;

/** Joins the present parts: with `, ` for a screen reader, with ` · ` on screen. */
export function joinLabels(
  parts: (string | false | null | undefined)[],
  separator: ', ' | ' · ' = ', ',
) {
  return parts.filter(Boolean).join(separator);
}

/** `Tram T4`. */
export function describeLine(
  t: TFunction,
  { mode, line }: Pick<Line, 'mode' | 'line'>,
) {
  return `${t(`transit.modes.${mode}`)} ${line}`;
}

/** `Platform 2` or `Stand C, was B`; null without a platform. */
export function describePlatform(
  t: TFunction,
  mode: TransitMode,
  { platform, plannedPlatform }: PlatformAssignment,
) {
  if (!platform) {
    return null;
  }
  const label = t(`transit.platforms.${mode}`, { platform });
  return plannedPlatform
    ? t('transit.changedPlatform', { label, plannedPlatform })
    : label;
}

/** For screen readers: `scheduled`, `On time` or `3 minutes late`. */
export function describeRealtimeStatus(
  t: TFunction,
  formatter: Formatter,
  { status, delayMinutes }: EventTime,
) {
  if (status === 'scheduled' || status === 'onTime') {
    return t(`transit.${status}`);
  }
  return t(status === 'late' ? 'transit.spokenLate' : 'transit.spokenEarly', {
    duration: formatter.formatSpokenDuration(Math.abs(delayMinutes)),
  });
}
