import { MINUTE_MS, type Journey, type Leg } from '@taktline/core';
import { getArrivalTime, getDepartureTime, type EventTime } from './eventTime';
import { getTransitLegs } from './transitLeg';

export const getLegStartMs = (leg: Leg) =>
  Date.parse(leg.realtimeStart ?? leg.plannedStart);
export const getLegEndMs = (leg: Leg) =>
  Date.parse(leg.realtimeEnd ?? leg.plannedEnd);
export const getLegDeparture = (leg: Leg) =>
  getDepartureTime(leg.plannedStart, leg.realtimeStart);
export const getLegArrival = (leg: Leg) =>
  getArrivalTime(leg.plannedEnd, leg.realtimeEnd);

/** A prediction for only one of the two times can reverse their order. */
function countMinutesBetween(departure: EventTime, arrival: EventTime) {
  return Math.max(1, (arrival.timeMs - departure.timeMs) / MINUTE_MS);
}

export function getLegMinutes(leg: Leg) {
  return leg.mode === 'walk'
    ? Math.max(
        1,
        Math.ceil(
          (Date.parse(leg.plannedEnd) - Date.parse(leg.plannedStart)) /
            MINUTE_MS,
        ),
      )
    : countMinutesBetween(getLegDeparture(leg), getLegArrival(leg));
}

export function getJourneyTimes(journey: Journey) {
  const departure = getDepartureTime(
    journey.departPlanned,
    journey.departRealtime,
  );
  const arrival = getArrivalTime(journey.arrivePlanned, journey.arriveRealtime);
  return {
    departure,
    arrival,
    durationMinutes: countMinutesBetween(departure, arrival),
  };
}

/** The first departure, unless only the last arrival is late. Null for a walk. */
export function getBadgeTime(journey: Journey) {
  const legs = getTransitLegs(journey);
  const [firstLeg, lastLeg] = [legs[0], legs.at(-1)];
  if (!firstLeg || !lastLeg) {
    return null;
  }
  const departure = getLegDeparture(firstLeg);
  const arrival = getLegArrival(lastLeg);
  return departure.delayMinutes === 0 && arrival.status === 'late'
    ? { time: arrival, isArrival: true }
    : { time: departure, isArrival: false };
}

/** True once the first transit leg has left. Always false for a walk and for a cancelled first leg. */
export function hasDeparted(journey: Journey, nowMs: number) {
  const [firstLeg] = getTransitLegs(journey);
  return (
    firstLeg !== undefined &&
    !firstLeg.cancelled &&
    getLegStartMs(firstLeg) < nowMs
  );
}
