import {
  getServiceDate,
  HOUR_MS,
  MINUTE_MS,
  resolveLocalTime,
} from '@taktline/core';
import type { TimeSelection } from '../../../utils/journeySearch';

const ARRIVAL_ROUNDING_MS = 15 * MINUTE_MS;
const PAST_TIME_RETENTION_MS = 15 * MINUTE_MS;

/** The state of the planner's time controls. */
export interface TimeInput {
  type: 'depart' | 'arrive' | 'last';
  /** Null until the rider picks a time. */
  timeMs: number | null;
}

export const DEPART_NOW: TimeInput = { type: 'depart', timeMs: null };

/** A time that has passed reverts to now, unless the rider has only just picked it. */
export function expireTimeInput(
  input: TimeInput,
  changedAtMs: number,
  nowMs: number,
): TimeInput {
  return input.timeMs !== null &&
    input.timeMs < nowMs &&
    nowMs - changedAtMs > PAST_TIME_RETENTION_MS
    ? DEPART_NOW
    : input;
}

export function resolveTimeInput(
  { type, timeMs }: TimeInput,
  nowMs: number,
  timeZone: string,
): TimeSelection {
  if (type === 'last') {
    // Before midnight, the calendar date equals the service date. A direct walk starts at this time.
    const date = getServiceDate(timeMs ?? nowMs, timeZone);
    return {
      type,
      timeMs: resolveLocalTime({ date, hours: 23, minutes: 0 }, timeZone),
    };
  }
  if (timeMs !== null) {
    return { type, timeMs: Math.floor(timeMs / MINUTE_MS) * MINUTE_MS };
  }
  // Every journey that arrives by now has left, so the default arrival is an hour ahead.
  return type === 'arrive'
    ? {
        type,
        timeMs:
          Math.ceil((nowMs + HOUR_MS) / ARRIVAL_ROUNDING_MS) *
          ARRIVAL_ROUNDING_MS,
      }
    : { type: 'now' };
}
