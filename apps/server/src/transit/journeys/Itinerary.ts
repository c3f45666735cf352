import type { TransitLeg } from '../routing/TransitLeg';
import type { Endpoint } from './Endpoint';
import type { WalkPath } from './walks/walkPaths';

export interface TransitItinerary {
  from: Endpoint;
  to: Endpoint;
  transitLegs: TransitLeg[];
}

interface WalkItinerary {
  from: Endpoint;
  to: Endpoint;
  walk: WalkPath;
  /** Epoch seconds. */
  startTime: number;
}

/** What determines a journey; its API record is derived from this. */
export type Itinerary = TransitItinerary | WalkItinerary;
