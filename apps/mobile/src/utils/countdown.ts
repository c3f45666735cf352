import { MINUTE_MS } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../i18n/createFormatter';
import { getDepartureTime, type EventTime } from './eventTime';

const MAX_COUNTDOWN_MINUTES = 59;

export interface Countdown {
  time: EventTime;
  /** Null when the clock time is shown instead. */
  minutes: number | null;
  /** The time is a prediction and is not cached. */
  isRealtime: boolean;
}

/** `nowMs` is null for cached data, which is too old for a countdown. */
export function getCountdown(
  planned: string,
  realtime: string | null,
  nowMs: number | null,
): Countdown {
  const minutes =
    nowMs === null
      ? Infinity
      : Math.max(
          0,
          Math.floor((Date.parse(realtime ?? planned) - nowMs) / MINUTE_MS),
        );
  return {
    time: getDepartureTime(planned, realtime),
    minutes: minutes <= MAX_COUNTDOWN_MINUTES ? minutes : null,
    isRealtime: realtime !== null && nowMs !== null,
  };
}

/** `now`, `3 min` (`in 3 minutes` when `isSpoken`) or `09:15`. */
export function describeCountdown(
  t: TFunction,
  formatter: Formatter,
  { time, minutes }: Countdown,
  isSpoken = false,
) {
  if (minutes === null) {
    return formatter.formatTime(time.timeMs);
  }
  if (minutes === 0) {
    return t('departures.now');
  }
  return isSpoken
    ? t('departures.spokenIn', {
        duration: formatter.formatSpokenDuration(minutes),
      })
    : formatter.formatDuration(minutes);
}
