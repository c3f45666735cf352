import { NETWORK_ZONES } from '@taktline/core';
import type { TransitLeg } from '../../routing/TransitLeg';
import { NO_INDEX } from '../../timetable/noIndex';
import type { Timetable } from '../../timetable/Timetable';

/** Counts the distinct zones of all stops that the legs pass; null if none has a zone. */
export function countZones(
  { stops }: Timetable,
  legs: TransitLeg[],
): number | null {
  const zoneIndexes = new Set<number>();
  for (const { trip, fromPosition, toPosition } of legs) {
    for (const { stopIndex } of trip.stopTimes.slice(
      fromPosition,
      toPosition + 1,
    )) {
      zoneIndexes.add(stops.zoneIndexes[stopIndex]);
    }
  }
  zoneIndexes.delete(NO_INDEX);
  return Math.min(zoneIndexes.size, NETWORK_ZONES) || null;
}
