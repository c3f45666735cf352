import type { TripInstance } from '../timetable/TripInstance';

export interface TransitLeg {
  trip: TripInstance;
  /** Indexes into `trip.stopTimes`. */
  fromPosition: number;
  toPosition: number;
  /** True when the rider stays on board from the previous leg. */
  inSeatTransfer: boolean;
}
