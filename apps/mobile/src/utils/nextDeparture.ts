import {
  MINUTE_MS,
  type Departure,
  type DeparturesResponse,
  type Journey,
  type Line,
} from '@taktline/core';
import { getTransitLegs } from './transitLeg';

export type NextDeparture = Line & Pick<Departure, 'planned' | 'realtime'>;

/** A departure reads "now" for the rest of its minute. */
const isMinutePast = (instant: string, nowMs: number) =>
  Math.floor(Date.parse(instant) / MINUTE_MS) < Math.floor(nowMs / MINUTE_MS);

export function findStationDeparture(
  { departures, nextDeparture }: DeparturesResponse,
  nowMs: number,
): NextDeparture | undefined {
  return (nextDeparture ? [nextDeparture] : departures).find(
    ({ cancelled, planned, realtime }) =>
      !cancelled && !isMinutePast(realtime ?? planned, nowMs),
  );
}

/** The first transit leg of the first journey that has neither departed nor a cancelled leg. */
export function findJourneyDeparture(
  journeys: Journey[],
  nowMs: number,
): NextDeparture | undefined {
  const [leg] = journeys
    .filter(
      ({ departPlanned, departRealtime, legs }) =>
        !isMinutePast(departRealtime ?? departPlanned, nowMs) &&
        !legs.some(({ cancelled }) => cancelled),
    )
    .flatMap(getTransitLegs);
  return (
    leg && { ...leg, planned: leg.plannedStart, realtime: leg.realtimeStart }
  );
}
