import type { RouteTable } from './RouteTable';
import { createTimeMask, DAILY_SLOT_RATE, HOURLY_SLOT_RATE } from './timeMasks';

/** The routes to scan in one round, each with the span of its marked stops. */
export class RouteQueue {
  readonly routes: Int32Array;
  routeCount = 0;
  /** By route. `maxRouteStops` is -1 for a route that is not queued. */
  readonly minRouteStops: Int32Array;
  readonly maxRouteStops: Int32Array;

  constructor(private readonly table: RouteTable) {
    this.routes = new Int32Array(table.lineIndexes.length);
    this.minRouteStops = new Int32Array(table.lineIndexes.length);
    this.maxRouteStops = new Int32Array(table.lineIndexes.length).fill(-1);
  }

  /** Queues the routes that may have a run at `stop` between two unsigned times. */
  addRoutesAt(stop: number, minTime: number, maxTime: number): void {
    const { routes, minRouteStops, maxRouteStops } = this;
    const { stopEntries, stopEntryOffsets } = this.table;
    const dailyMask = createTimeMask(DAILY_SLOT_RATE, minTime, maxTime);
    const hourlyMask = createTimeMask(HOURLY_SLOT_RATE, minTime, maxTime);
    const end = stopEntryOffsets[stop + 1];
    for (let entry = stopEntryOffsets[stop]; entry < end; entry += 4) {
      if (
        (stopEntries[entry + 2] & hourlyMask) === 0 ||
        (stopEntries[entry + 3] & dailyMask) === 0
      ) {
        continue;
      }
      const routeStop = stopEntries[entry];
      const route = stopEntries[entry + 1];
      if (maxRouteStops[route] < 0) {
        routes[this.routeCount++] = route;
        minRouteStops[route] = maxRouteStops[route] = routeStop;
      } else if (routeStop > maxRouteStops[route]) {
        maxRouteStops[route] = routeStop;
      } else if (routeStop < minRouteStops[route]) {
        minRouteStops[route] = routeStop;
      }
    }
  }

  clearRoutes(): void {
    while (this.routeCount > 0) {
      this.maxRouteStops[this.routes[--this.routeCount]] = -1;
    }
  }
}
