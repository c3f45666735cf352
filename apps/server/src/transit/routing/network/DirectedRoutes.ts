import { CAN_ALIGHT, CAN_BOARD } from '../../timetable/Timetable';
import { RouteQueue } from './RouteQueue';
import type { RouteTable } from './RouteTable';
import { FORWARD, type Sign } from './Sign';

/** Boarding or alighting: the stop flag that permits it, and its time column. */
export interface StopEvent {
  flag: number;
  times: Int32Array;
}

/** A run at one of its stops. */
export interface RunStop {
  routes: DirectedRoutes;
  routeStop: number;
  run: number;
}

/** A route table as a search in one direction sees it. "First" and "end" (exclusive) follow that direction. */
export class DirectedRoutes {
  readonly boarding: StopEvent;
  readonly alighting: StopEvent;
  readonly queue: RouteQueue;
  private readonly lastMissedRuns: Int32Array;

  constructor(
    readonly table: RouteTable,
    readonly sign: Sign,
  ) {
    const departure = { flag: CAN_BOARD, times: table.departures };
    const arrival = { flag: CAN_ALIGHT, times: table.arrivals };
    this.boarding = sign === FORWARD ? departure : arrival;
    this.alighting = sign === FORWARD ? arrival : departure;
    this.lastMissedRuns = new Int32Array(table.lineIndexes.length);
    this.queue = new RouteQueue(table);
  }

  /** `offsets` is `table.runOffsets` or `table.routeStopOffsets`. */
  getFirstIndex(offsets: Int32Array, route: number): number {
    return this.sign > 0 ? offsets[route] : offsets[route + 1] - 1;
  }

  getEndIndex(offsets: Int32Array, route: number): number {
    return this.sign > 0 ? offsets[route + 1] : offsets[route] - 1;
  }

  getEndRun(routeStop: number): number {
    return this.getEndIndex(
      this.table.runOffsets,
      this.table.routeIndexes[routeStop],
    );
  }

  getLastRouteStop(routeStop: number): number {
    return (
      this.getEndIndex(
        this.table.routeStopOffsets,
        this.table.routeIndexes[routeStop],
      ) - this.sign
    );
  }

  getPosition(routeStop: number): number {
    const { routeStopOffsets, routeIndexes } = this.table;
    return routeStop - routeStopOffsets[routeIndexes[routeStop]];
  }

  getTime(event: StopEvent, run: number, position: number): number {
    const { startTimes, timeOffsets } = this.table;
    // `Math.imul` cannot yield -0, which would turn the scan's integers into floats.
    return Math.imul(
      this.sign,
      startTimes[run] + event.times[timeOffsets[run] + position],
    );
  }

  isRouteIncluded(route: number, excludedMask: number): boolean {
    return (this.table.attributeMasks[route] & excludedMask) === 0;
  }

  /** Returns the first run before `endRun` with `event` at or after `minTime`, else `endRun`. */
  findFirstRun(
    event: StopEvent,
    routeStop: number,
    minTime: number,
    endRun: number,
  ): number {
    const { sign, table } = this;
    const route = table.routeIndexes[routeStop];
    const position = routeStop - table.routeStopOffsets[route];
    let missedRun = this.getFirstIndex(table.runOffsets, route) - sign;
    let run = endRun;
    // Consecutive lookups on a route are close in time, so the search gallops from the last result.
    let pivot = this.lastMissedRuns[route];
    for (let step = sign; missedRun + sign !== run; step <<= 1) {
      if (
        Math.imul(pivot - missedRun, sign) <= 0 ||
        Math.imul(run - pivot, sign) <= 0
      ) {
        pivot = (missedRun + run) >> 1;
      }
      if (this.getTime(event, pivot, position) < minTime) {
        missedRun = pivot;
        pivot += step;
      } else {
        run = pivot;
        pivot -= step;
      }
    }
    this.lastMissedRuns[route] = missedRun;
    return this.getNextRun(missedRun, endRun);
  }

  /** Skips replaced runs. Returns `endRun` if no other remains. */
  getNextRun(run: number, endRun: number): number {
    let nextRun = run + this.sign;
    while (nextRun !== endRun && this.table.isReplaced[nextRun]) {
      nextRun += this.sign;
    }
    return nextRun;
  }
}
