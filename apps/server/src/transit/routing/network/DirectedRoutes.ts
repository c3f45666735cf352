import { CAN_ALIGHT, CAN_BOARD } from '../../timetable/Timetable';
import type { RouteTable } from './RouteTable';
import { FORWARD, type Sign } from './Sign';

const ROUND_BITS = 4;
const ROUND_MASK = (1 << ROUND_BITS) - 1;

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
  /** Search state by route stop: the first run ridden onward from it, and in which round. */
  private readonly reachedRuns: Int32Array;

  constructor(
    readonly table: RouteTable,
    readonly sign: Sign,
  ) {
    const departure = { flag: CAN_BOARD, times: table.departures };
    const arrival = { flag: CAN_ALIGHT, times: table.arrivals };
    this.boarding = sign === FORWARD ? departure : arrival;
    this.alighting = sign === FORWARD ? arrival : departure;
    this.reachedRuns = new Int32Array(table.stopIndexes.length);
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

  permitsEvent(
    event: StopEvent,
    routeStop: number,
    excludedMask: number,
  ): boolean {
    const { stopFlags, attributeMasks, routeIndexes } = this.table;
    return (
      (stopFlags[routeStop] & event.flag) !== 0 &&
      (attributeMasks[routeIndexes[routeStop]] & excludedMask) === 0
    );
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
    const firstRun = this.getFirstIndex(table.runOffsets, route);
    // Most calls end here: the run before the one already ridden has left.
    if (
      firstRun === endRun ||
      this.getTime(event, endRun - sign, position) < minTime
    ) {
      return endRun;
    }
    let missedRun = firstRun - sign;
    let run = endRun - sign;
    while (missedRun + sign !== run) {
      const middleRun = (missedRun + run) >> 1;
      if (this.getTime(event, middleRun, position) < minTime) {
        missedRun = middleRun;
      } else {
        run = middleRun;
      }
    }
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

  clearReachedRuns(): void {
    this.reachedRuns.fill(-1);
  }

  /** The first run ridden onward from `routeStop` in `round` or before, else `endRun`. */
  getReachedRun(routeStop: number, round: number, endRun: number): number {
    const entry = this.reachedRuns[routeStop];
    return (entry & ROUND_MASK) <= round ? entry >> ROUND_BITS : endRun;
  }

  setReachedRun(routeStop: number, round: number, run: number): void {
    this.reachedRuns[routeStop] = (run << ROUND_BITS) | round;
  }
}
