import type { Coordinates } from '@taktline/core';
import type { PageRange } from '../routing/paging/PageRange';
import type { RoutingOptions } from '../routing/RoutingOptions';

/** A position, or any GTFS `stop_id` of a station. */
export type EndpointQuery = Coordinates | string;

export interface JourneyQuery {
  from: EndpointQuery;
  to: EndpointQuery;
  options: RoutingOptions;
  /** Epoch seconds. */
  time: number;
  arriveBy: boolean;
  lastConnection: boolean;
  /** Takes precedence over `time`, `arriveBy` and `lastConnection`. */
  cursor: PageRange | undefined;
}
