import type { Journey, Leg, Line } from '@taktline/core';

export type TransitLeg = Leg &
  Line & {
    tripId: string;
    serviceDate: string;
    fromStopId: string;
    toStopId: string;
  };

/** The API sets the line, trip and stop fields on every leg that is not a walk. */
export function isTransitLeg(leg: Leg): leg is TransitLeg {
  return leg.mode !== 'walk';
}

export function getTransitLegs(journey: Journey) {
  return journey.legs.filter(isTransitLeg);
}
