import type { Alert } from '@taktline/core';
import { formatEpochSeconds } from '../timetable/formatEpochSeconds';
import type { CompiledAlert } from './compileAlert';
import { selectTranslation } from './selectTranslation';

function formatBound(time: number): string | null {
  return Number.isFinite(time) ? formatEpochSeconds(time) : null;
}

/** Returns the current alerts, newest first, then the upcoming ones, soonest first. */
export function listAlerts(
  alerts: CompiledAlert[],
  currentTime: number,
  languages: string[],
): Alert[] {
  return alerts
    .flatMap(alert => {
      const period = alert.impactPeriods.find(({ end }) => currentTime < end);
      return alert.isVisible && period
        ? { alert, start: period.start, isUpcoming: currentTime < period.start }
        : [];
    })
    .sort(
      (left, right) =>
        Number(left.isUpcoming) - Number(right.isUpcoming) ||
        Math.abs(left.start - currentTime) -
          Math.abs(right.start - currentTime),
    )
    .map(({ alert, start, isUpcoming }) => ({
      id: alert.id,
      header: selectTranslation(alert.headers, languages),
      description: selectTranslation(alert.descriptions, languages),
      lineIds: alert.lines.map(line => line.lineId),
      stopIds: alert.stopIds,
      lines: alert.lines,
      stops: alert.stops,
      informedEntities: alert.informedEntities,
      activeFrom: formatBound(start) ?? formatEpochSeconds(currentTime),
      activeTo: formatBound(
        alert.impactPeriods.reduce(
          (lastEnd, { end }) => Math.max(lastEnd, end),
          start,
        ),
      ),
      periods: alert.impactPeriods.map(period => ({
        start: formatBound(period.start),
        end: formatBound(period.end),
      })),
      status: isUpcoming ? 'upcoming' : 'current',
    }));
}
