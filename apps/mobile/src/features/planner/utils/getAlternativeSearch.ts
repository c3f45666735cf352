import { MINUTE_MS, type Journey } from '@taktline/core';
import {
  createStopPlace,
  CURRENT_LOCATION,
} from '../../../utils/journeyEndpoint';
import type {
  JourneyEndpoints,
  JourneySearch,
} from '../../../utils/journeySearch';
import { getLegEndMs, getLegStartMs } from '../../../utils/journeyTimes';
import type { Interruption } from './interruption';

/** A search from a stop reaches all of its platforms at once, so the transfer time is added here. */
const MIN_TRANSFER_MS = 2 * MINUTE_MS;

/** A search from the last point that the rider still reaches, at the time of reaching it. */
export function getAlternativeSearch(
  journey: Journey,
  { reason, leg, previousLeg }: Interruption,
  endpoints: JourneyEndpoints,
  nowMs: number,
): JourneySearch {
  const createSearch = (
    from: JourneySearch['from'],
    timeMs: number,
  ): JourneySearch => ({
    from,
    // The rider moves, so a destination of "current location" keeps its original position.
    to: endpoints.to.type === 'currentLocation' ? journey.to : endpoints.to,
    time: timeMs > nowMs ? { type: 'depart', timeMs } : { type: 'now' },
  });

  if (reason === 'skippedAlightingStop' && getLegStartMs(leg) < nowMs) {
    const servedStop = leg.stopTimes.findLast(stopTime => !stopTime.cancelled);
    const arrivalMs = servedStop
      ? Date.parse(servedStop.realtimeArrival ?? servedStop.plannedArrival)
      : 0;
    // A stop time has no position. The search uses `id`, so the alighting stop's position suffices.
    return servedStop && arrivalMs > nowMs
      ? createSearch(
          createStopPlace({
            ...leg.to,
            id: servedStop.stopId,
            name: servedStop.name,
          }),
          arrivalMs + MIN_TRANSFER_MS,
        )
      : createSearch(CURRENT_LOCATION, nowMs);
  }
  if (previousLeg) {
    const stop = createStopPlace({
      ...previousLeg.to,
      id: previousLeg.toStopId,
    });
    return createSearch(stop, getLegEndMs(previousLeg) + MIN_TRANSFER_MS);
  }
  const departureMs = Date.parse(journey.departPlanned);
  const origin =
    departureMs > nowMs
      ? endpoints.from
      : createStopPlace({ ...leg.from, id: leg.fromStopId });
  return createSearch(origin, departureMs);
}
