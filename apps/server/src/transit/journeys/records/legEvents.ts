import type { TransitLeg } from '../../routing/TransitLeg';

/** The start or end of a leg, in epoch seconds. */
export interface LegEvent {
  planned: number;
  predicted: number | null;
}

interface StopEvent extends LegEvent {
  stopIndex: number;
}

export function getDeparture({ trip, fromPosition }: TransitLeg): StopEvent {
  const { stopIndex, plannedDeparture, predictedDeparture } =
    trip.stopTimes[fromPosition];
  return {
    stopIndex,
    planned: plannedDeparture,
    predicted: predictedDeparture,
  };
}

export function getArrival({ trip, toPosition }: TransitLeg): StopEvent {
  const { stopIndex, plannedArrival, predictedArrival } =
    trip.stopTimes[toPosition];
  return { stopIndex, planned: plannedArrival, predicted: predictedArrival };
}

export function shiftEvent(
  { planned, predicted }: LegEvent,
  seconds: number,
): LegEvent {
  return {
    planned: planned + seconds,
    predicted: predicted === null ? null : predicted + seconds,
  };
}

export function getExpectedTime({ planned, predicted }: LegEvent): number {
  return predicted ?? planned;
}
