import { formatLocalTime } from './testTimes';

function describeLeg(leg) {
  if (leg.mode === 'walk') {
    return `walk ${Math.round((Date.parse(leg.plannedEnd) - Date.parse(leg.plannedStart)) / 60_000)}m`;
  }
  return [
    leg.inSeatTransfer && 'in seat',
    leg.fromStopId,
    formatLocalTime(leg.realtimeStart ?? leg.plannedStart),
    leg.line,
    formatLocalTime(leg.realtimeEnd ?? leg.plannedEnd),
    leg.toStopId,
    leg.cancelled && 'cancelled',
  ]
    .filter(Boolean)
    .join(' ');
}

/** `walk 2m > A 08:00 T4 08:10 B > walk 1m`, with predicted times where they exist. */
export function describeJourney(journey) {
  return journey.legs.map(describeLeg).join(' > ');
}
