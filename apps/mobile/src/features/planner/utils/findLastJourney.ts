import { getServiceDayEndMs, type Journey } from '@taktline/core';
import { isTransitLeg } from '../../../utils/transitLeg';
import { findInterruption } from './interruption';

/** The last usable transit journey that arrives within the service day of `timeMs`. `journeys` ascend by departure. */
export function findLastJourney(
  journeys: Journey[],
  timeMs: number,
  timeZone: string,
) {
  const endMs = getServiceDayEndMs(timeMs, timeZone);
  return journeys.findLast(
    journey =>
      Date.parse(journey.arriveRealtime ?? journey.arrivePlanned) <= endMs &&
      journey.legs.some(isTransitLeg) &&
      !findInterruption(journey),
  );
}
