import { getLocalTime } from '@taktline/core';
import type { ImportSummary } from './ImportSummary';

const MIN_STATION_SHARE = 0.5;

/** Returns undefined if the timetable covers the local date of `timeMs`. */
export function findValidityProblem(
  { timeZone, validFrom, validTo }: ImportSummary,
  timeMs: number,
): string | undefined {
  const { date } = getLocalTime(timeMs, timeZone);
  if (validTo < date) {
    return `expired on ${validTo}`;
  }
  return validFrom > date ? `does not start until ${validFrom}` : undefined;
}

/** Returns the reason why `candidate` must not replace `active`, if there is one. */
export function findReplacementProblem(
  candidate: ImportSummary,
  active: ImportSummary,
  timeMs: number,
): string | undefined {
  const { date } = getLocalTime(timeMs, active.timeZone);
  if (active.validTo < date) {
    return undefined;
  }
  if (candidate.stationCount < MIN_STATION_SHARE * active.stationCount) {
    return `serves ${candidate.stationCount} stations, fewer than half of the active timetable's ${active.stationCount}`;
  }
  const areBothUpcoming = candidate.validFrom > date && active.validFrom > date;
  return areBothUpcoming ? undefined : findValidityProblem(candidate, timeMs);
}
