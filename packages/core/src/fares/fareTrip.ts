import * as v from 'valibot';
import { NETWORK_ZONES } from '../ticketing';
import type { Journey } from '../transit';

/** Each end holds the searched place's id and the stop id used there. */
export const TravelDirectionSchema = v.object({
  originIds: v.array(v.string()),
  destinationIds: v.array(v.string()),
});
export type TravelDirection = v.InferOutput<typeof TravelDirectionSchema>;

export interface TravelPeriod {
  startMs: number;
  endMs: number;
}

/** The part of a journey that needs a ticket: first boarding to last alighting. */
export interface FareTrip extends TravelPeriod {
  /** The whole network when the journey's zone count is unknown. */
  zones: number;
  direction: TravelDirection;
}

/** Null for a journey without transit legs. */
export function getFareTrip(journey: Journey): FareTrip | null {
  const transitLegs = journey.legs.filter(leg => leg.mode !== 'walk');
  const firstLeg = transitLegs[0];
  const lastLeg = transitLegs.at(-1);
  if (!firstLeg || !lastLeg) {
    return null;
  }
  return {
    // A predicted delay can shrink, so the earlier start counts.
    startMs: Math.min(
      Date.parse(firstLeg.plannedStart),
      Date.parse(firstLeg.realtimeStart ?? firstLeg.plannedStart),
    ),
    endMs: Date.parse(lastLeg.realtimeEnd ?? lastLeg.plannedEnd),
    zones: journey.zones ?? NETWORK_ZONES,
    direction: {
      originIds: [journey.from.id, firstLeg.fromStopId ?? journey.from.id],
      destinationIds: [journey.to.id, lastLeg.toStopId ?? journey.to.id],
    },
  };
}

export function isSameDirection(
  first: TravelDirection,
  second: TravelDirection,
): boolean {
  return (
    first.originIds.some(id => second.originIds.includes(id)) &&
    first.destinationIds.some(id => second.destinationIds.includes(id))
  );
}
