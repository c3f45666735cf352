import type { DirectedRoutes, RunStop } from '../network/DirectedRoutes';
import { findInSeatRuns } from './findInSeatRuns';
import type { SearchSpace } from './SearchSpace';
import type { SearchState } from './SearchState';
import type { SpecificTransfers } from './SpecificTransfers';

/** The first half of a round: boards runs and turns their later stops into arrival labels. */
export class RouteScanner {
  /** By layer and run: the earliest round that entered the run by an in-seat transfer. */
  private readonly inSeatRounds: Map<number, number>[];
  private readonly hasInSeatTransfers: boolean;

  constructor(
    private readonly space: SearchSpace,
    private readonly state: SearchState,
    private readonly specificTransfers: SpecificTransfers,
  ) {
    this.inSeatRounds = space.network.layers.map(() => new Map());
    this.hasInSeatTransfers =
      space.network.transfers.inSeatTripIds.values.length > 0;
  }

  boardAtMarkedStops(round: number): void {
    const { boardingLabels } = this.state;
    const stopCount = boardingLabels.takeMarkedStops();
    for (const routes of this.space.network.layers) {
      for (let index = 0; index < stopCount; index++) {
        const stop = boardingLabels.takenStops[index];
        const time = boardingLabels.getTime(stop, round - 1);
        if (this.state.canReachTarget(stop, round, time)) {
          this.boardAtStop(routes, stop, time, round);
        }
      }
    }
  }

  /** Boards one run whose successors on the route may be out of reach. */
  boardSingleRun({ routes, routeStop, run }: RunStop, round: number): void {
    this.scanRun(routes, routeStop, run, run + routes.sign, round, false);
  }

  /** Boards the routes on which an earlier run than before is within reach. */
  private boardAtStop(
    routes: DirectedRoutes,
    stop: number,
    time: number,
    round: number,
  ): void {
    const { excludedMask } = this.space;
    const { boarding } = routes;
    const { offsets, values: routeStops } = routes.table.routeStopsByStop;
    for (let index = offsets[stop]; index < offsets[stop + 1]; index++) {
      const routeStop = routeStops[index];
      if (routes.permitsEvent(boarding, routeStop, excludedMask)) {
        const endRun = routes.getReachedRun(
          routeStop,
          round,
          routes.getEndRun(routeStop),
        );
        const run = routes.findFirstRun(boarding, routeStop, time, endRun);
        if (run !== endRun) {
          this.scanRun(routes, routeStop, run, endRun, round, true);
        }
      }
    }
  }

  /**
   * Follows `run` until it meets an earlier scan of the same or an earlier run.
   * The runs up to `endRun` are newly within reach too, which matters only
   * where transfers depend on the trip.
   */
  private scanRun(
    routes: DirectedRoutes,
    boardingRouteStop: number,
    run: number,
    endRun: number,
    round: number,
    reachesAllLaterRuns: boolean,
  ): void {
    const { state } = this;
    const { rules } = this.space;
    const { sign, alighting } = routes;
    const { routeIndexes, routeStopOffsets, stopIndexes, stopFlags } =
      routes.table;
    const route = routeIndexes[boardingRouteStop];
    const lastRouteStop = routes.getEndIndex(routeStopOffsets, route) - sign;
    const routeStopOffset = routeStopOffsets[route];
    let routeStop = boardingRouteStop;
    while (routeStop !== lastRouteStop) {
      if (
        Math.imul(sign, routes.getReachedRun(routeStop, round, endRun) - run) <=
        0
      ) {
        return;
      }
      if (reachesAllLaterRuns) {
        routes.setReachedRun(routeStop, round, run);
      }
      routeStop += sign;
      const stop = stopIndexes[routeStop];
      const time = routes.getTime(alighting, run, routeStop - routeStopOffset);
      if (!state.canReachTarget(stop, round, time)) {
        return;
      }
      if ((stopFlags[routeStop] & alighting.flag) === 0) {
        continue;
      }
      if (rules.hasSpecificRules(stop)) {
        this.specificTransfers.alightFromRuns(
          { routes, routeStop, run },
          endRun,
          round,
        );
      } else {
        state.relaxArrival(stop, round, time);
      }
    }
    if (this.hasInSeatTransfers) {
      this.followInSeatTransfers({ routes, routeStop, run }, endRun, round);
    }
  }

  /** Staying on board is no change, so the continuation belongs to the same round. */
  private followInSeatTransfers(
    { routes, routeStop, run: firstRun }: RunStop,
    endRun: number,
    round: number,
  ): void {
    const { network } = this.space;
    const stop = routes.table.stopIndexes[routeStop];
    for (
      let run = firstRun;
      run !== endRun;
      run = routes.getNextRun(run, endRun)
    ) {
      const time = routes.getTime(
        routes.alighting,
        run,
        routes.getPosition(routeStop),
      );
      if (!this.state.canReachTarget(stop, round, time)) {
        return;
      }
      for (const continuation of findInSeatRuns(network, {
        routes,
        routeStop,
        run,
      })) {
        const rounds =
          this.inSeatRounds[network.layers.indexOf(continuation.routes)];
        if (round < (rounds.get(continuation.run) ?? Infinity)) {
          rounds.set(continuation.run, round);
          this.boardSingleRun(continuation, round);
        }
      }
    }
  }
}
