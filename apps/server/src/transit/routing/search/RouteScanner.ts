import type { DirectedRoutes, RunStop } from '../network/DirectedRoutes';
import type { SearchSpace } from './SearchSpace';
import type { SearchState } from './SearchState';
import type { TripTransfers } from './TripTransfers';

/** `final` covers every boarding that may reach the target in this round. Its result prunes the others. */
type ScanPhase = 'final' | 'intermediate';

/** The first half of a round: boards runs and turns their later stops into arrival labels. */
export class RouteScanner {
  constructor(
    private readonly space: SearchSpace,
    private readonly state: SearchState,
    private readonly tripTransfers: TripTransfers,
  ) {}

  scanRoutes(round: number, phase: ScanPhase): void {
    const { space, tripTransfers } = this;
    this.queueRoutes(round, phase === 'final');
    for (const routes of space.network.layers) {
      const { queue } = routes;
      for (let index = 0; index < queue.routeCount; index++) {
        const route = queue.routes[index];
        if (routes.isRouteIncluded(route, space.excludedMask)) {
          this.scanRoute(routes, route, round);
        }
      }
      queue.clearRoutes();
    }

    while (tripTransfers.boardings.length > 0) {
      this.scanSingleRun(tripTransfers.boardings.pop()!, round);
    }
  }

  /** Queues the routes at the phase's stops that can improve the result, and leaves only those stops marked. */
  private queueRoutes(round: number, isFinal: boolean): void {
    const { state } = this;
    const { boardingLabels, remainingSeconds } = state;
    const { markedStops, markedCount, isMarked, previousTimes } =
      boardingLabels;
    const labelTimes = boardingLabels.timesByRound[round - 1];
    const { layers, sign, memory } = this.space.network;
    for (let index = 0; index < markedCount; index++) {
      const stop = markedStops[index];
      isMarked[stop] = 0;
      if (state.mayFinishFrom(stop, labelTimes[stop]) !== isFinal) {
        continue;
      }
      const time = boardingLabels.propagateTime(stop, round - 1);
      const limit = state.getTargetLimit(stop, round - 1, time, false);
      if (time > limit) {
        continue;
      }
      isMarked[stop] = 1;
      memory.limitsByStop[stop] = limit;
      // Runs from the previous label's time on were within reach before.
      const maxTime = Math.min(
        limit - remainingSeconds[stop],
        previousTimes[index] - 1,
      );
      for (let layer = 0; layer < layers.length; layer++) {
        layers[layer].queue.addRoutesAt(
          stop,
          sign > 0 ? time : 0 - maxTime,
          sign > 0 ? maxTime : 0 - time,
        );
      }
    }
  }

  /** Switches to an earlier run at each marked stop where one is within reach. */
  private scanRoute(
    routes: DirectedRoutes,
    route: number,
    round: number,
  ): void {
    const { isMarked, timesByRound } = this.state.boardingLabels;
    const labelTimes = timesByRound[round - 1];
    const { sign, boarding, queue, table } = routes;
    const { stopIndexes, stopFlags } = table;
    const offset = table.routeStopOffsets[route];
    const firstRun = routes.getFirstIndex(table.runOffsets, route);
    const start =
      sign > 0 ? queue.minRouteStops[route] : queue.maxRouteStops[route];
    const end =
      (sign > 0 ? queue.maxRouteStops[route] : queue.minRouteStops[route]) +
      sign;
    let run = routes.getEndIndex(table.runOffsets, route);
    let boardedRouteStop = -1;
    for (
      let routeStop = start;
      routeStop !== end && run !== firstRun;
      routeStop += sign
    ) {
      const stop = stopIndexes[routeStop];
      if (
        isMarked[stop] === 0 ||
        routes.getTime(boarding, run - sign, routeStop - offset) <
          labelTimes[stop] ||
        (stopFlags[routeStop] & boarding.flag) === 0
      ) {
        continue;
      }
      const earlierRun = routes.findFirstRun(
        boarding,
        routeStop,
        labelTimes[stop],
        run,
      );
      if (earlierRun !== run) {
        if (boardedRouteStop >= 0) {
          this.scanSegment(routes, run, boardedRouteStop, routeStop, round);
        }
        run = earlierRun;
        boardedRouteStop = routeStop;
      }
    }
    if (boardedRouteStop >= 0) {
      this.scanSegment(
        routes,
        run,
        boardedRouteStop,
        routes.getLastRouteStop(start),
        round,
      );
    }
  }

  private scanSegment(
    routes: DirectedRoutes,
    run: number,
    first: number,
    last: number,
    round: number,
  ): void {
    const limit =
      this.space.network.memory.limitsByStop[routes.table.stopIndexes[first]];
    const lastReached = this.scanRun(routes, run, first, last, round, limit);
    if (this.tripTransfers.isNeeded) {
      const endRun = routes.getEndRun(first);
      this.tripTransfers.addSegment(
        { routes, run, endRun, first, last: lastReached, limit },
        round,
      );
    }
  }

  /** Unlike with a boarding label, the later runs of the route may be out of reach. */
  private scanSingleRun(
    { routes, routeStop: first, run }: RunStop,
    round: number,
  ): void {
    const limit = this.state.getMaxTargetLimit(round);
    const last = this.scanRun(
      routes,
      run,
      first,
      routes.getLastRouteStop(first),
      round,
      limit,
    );
    this.tripTransfers.addSegment(
      { routes, run, endRun: run + routes.sign, first, last, limit },
      round,
    );
  }

  /** Follows `run` from route stop `first` to `last`. Returns the last one that can meet `limit`. */
  private scanRun(
    routes: DirectedRoutes,
    run: number,
    first: number,
    last: number,
    round: number,
    limit: number,
  ): number {
    const { arrivalLabels, remainingSeconds } = this.state;
    const labelTimes = arrivalLabels.timesByRound[round];
    const { sign, table } = routes;
    const { flag, times: eventTimes } = routes.alighting;
    const { stopIndexes, stopFlags } = table;
    const startTime = table.startTimes[run];
    const rowOffset =
      table.timeOffsets[run] + routes.getPosition(first) - first;
    for (let routeStop = first; routeStop !== last;) {
      routeStop += sign;
      const stop = stopIndexes[routeStop];
      const time = Math.imul(
        sign,
        startTime + eventTimes[rowOffset + routeStop],
      );
      if (time + remainingSeconds[stop] > limit) {
        return routeStop - sign;
      }
      if (time < labelTimes[stop] && (stopFlags[routeStop] & flag) !== 0) {
        arrivalLabels.markStop(stop, labelTimes[stop]);
        labelTimes[stop] = time;
      }
    }
    return last;
  }
}
