import { MINUTE_MS } from '@taktline/core';

export type RealtimeStatus = 'scheduled' | 'onTime' | 'late' | 'early';

/** A departure or an arrival as displayed: on whole minutes. */
export interface EventTime {
  /** The predicted time, or the planned one without a prediction. */
  timeMs: number;
  plannedTimeMs: number;
  /** Negative when early; 0 when the exact times differ by less than a minute. */
  delayMinutes: number;
  status: RealtimeStatus;
}

function createEventTime(
  planned: string,
  realtime: string | null,
  round: (minutes: number) => number,
): EventTime {
  const exactPlannedMs = Date.parse(planned);
  const exactMs = Date.parse(realtime ?? planned);
  const plannedTimeMs = round(exactPlannedMs / MINUTE_MS) * MINUTE_MS;
  const timeMs = round(exactMs / MINUTE_MS) * MINUTE_MS;
  if (Math.abs(exactMs - exactPlannedMs) < MINUTE_MS) {
    return {
      timeMs,
      plannedTimeMs,
      delayMinutes: 0,
      status: realtime === null ? 'scheduled' : 'onTime',
    };
  }
  const delayMinutes = (timeMs - plannedTimeMs) / MINUTE_MS;
  return {
    timeMs,
    plannedTimeMs,
    delayMinutes,
    status: delayMinutes > 0 ? 'late' : 'early',
  };
}

/** Rounds down, so that the displayed time is never after the exact departure. */
export function getDepartureTime(planned: string, realtime: string | null) {
  return createEventTime(planned, realtime, Math.floor);
}

/** Rounds up, so that the displayed time is never before the exact arrival. */
export function getArrivalTime(planned: string, realtime: string | null) {
  return createEventTime(planned, realtime, Math.ceil);
}
