import type { DirectedRoutes, RunStop } from '../network/DirectedRoutes';
import { findInSeatRuns } from './findInSeatRuns';
import { relaxSpecificRules } from './relaxSpecificRules';
import type { SearchSpace } from './SearchSpace';
import type { SearchState } from './SearchState';

/** The runs from `run` up to `endRun` are within reach between the route stops `first` and `last`. */
interface Segment {
  routes: DirectedRoutes;
  run: number;
  endRun: number;
  first: number;
  last: number;
  limit: number;
}

/**
 * Transfers that depend on the trip: in-seat transfers, and rules for trips or
 * lines. With these an earlier arrival is not always the better one, so later
 * runs are tried too, and some runs are boarded without a boarding label.
 */
export class TripTransfers {
  readonly isNeeded: boolean;
  /** Runs that the scanner has yet to board. */
  readonly boardings: RunStop[] = [];
  private readonly hasInSeatTransfers: boolean;
  private readonly segments: Segment[] = [];
  /** By `SearchSpace.getRunKey`: the earliest round that followed a run's in-seat transfers. */
  private readonly inSeatRounds = new Map<number, number>();

  constructor(
    private readonly space: SearchSpace,
    private readonly state: SearchState,
  ) {
    const { inSeatTripIds, specificRules } = space.network.transfers;
    this.hasInSeatTransfers = inSeatTripIds.values.length > 0;
    this.isNeeded = this.hasInSeatTransfers || specificRules.seconds.length > 0;
  }

  addSegment(segment: Segment, round: number): void {
    this.segments.push(segment);
    if (
      !this.hasInSeatTransfers ||
      segment.last !== segment.routes.getLastRouteStop(segment.last)
    ) {
      return;
    }
    // An in-seat transfer starts no new round, so the scanner boards these within the round.
    this.visitArrivals(segment, segment.last, arrival => {
      const key = this.space.getRunKey(arrival);
      if (round < (this.inSeatRounds.get(key) ?? Infinity)) {
        this.inSeatRounds.set(key, round);
        this.boardings.push(...findInSeatRuns(this.space, arrival));
      }
      return true;
    });
  }

  /** Relaxes the transfers of the round's segments at stops with specific rules. */
  relaxTransfers(round: number): void {
    const { space } = this;
    const relaxArrival = (arrival: RunStop, time: number, limit: number) =>
      relaxSpecificRules(
        space,
        this.state,
        { arrival, time, round, limit },
        this.boardings,
      );
    for (const segment of this.segments) {
      const { sign, table, alighting } = segment.routes;
      for (
        let routeStop = segment.last;
        routeStop !== segment.first;
        routeStop -= sign
      ) {
        const stop = table.stopIndexes[routeStop];
        if (
          space.rules.hasSpecificRules(stop) &&
          table.stopFlags[routeStop] & alighting.flag &&
          space.isStopUsable(stop)
        ) {
          this.visitArrivals(segment, routeStop, relaxArrival);
        }
      }
    }
    this.segments.length = 0;
  }

  /** Visits the runs that can meet the segment's limit, while `visitArrival` returns true. */
  private visitArrivals(
    { routes, run: firstRun, endRun, limit }: Segment,
    routeStop: number,
    visitArrival: (arrival: RunStop, time: number, limit: number) => boolean,
  ): void {
    const maxTime =
      limit - this.state.remainingSeconds[routes.table.stopIndexes[routeStop]];
    const position = routes.getPosition(routeStop);
    for (
      let run = firstRun;
      run !== endRun;
      run = routes.getNextRun(run, endRun)
    ) {
      const time = routes.getTime(routes.alighting, run, position);
      if (
        time > maxTime ||
        !visitArrival({ routes, routeStop, run }, time, limit)
      ) {
        return;
      }
    }
  }
}
