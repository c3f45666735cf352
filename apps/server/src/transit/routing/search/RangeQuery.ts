import type { Sign } from '../network/Sign';
import type { RoutingOptions } from '../RoutingOptions';
import type { StopWalk } from './SearchSpace';

/**
 * A query in its own direction: a backward query has the rider's destination
 * as its source, and the negated arrival as a journey's start time.
 */
export interface RangeQuery {
  sign: Sign;
  sources: StopWalk[];
  targets: StopWalk[];
  options: RoutingOptions;
  minStartTime: number;
  minEndTime: number;
  maxEndTime: number;
  maxDurationSeconds: number;
}

/** The criteria of a Pareto-optimal journey. */
export interface JourneySummary {
  startTime: number;
  endTime: number;
  /** The number of transfers plus one. */
  round: number;
}
