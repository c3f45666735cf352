import { createOffsets, groupIndexesByKey } from '../../timetable/indexLists';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  type Timetable,
} from '../../timetable/Timetable';
import type { RouteTable, UnindexedRouteTable } from './RouteTable';
import type { Run, RunGroup } from './RunGroup';
import { buildTimeMasks } from './timeMasks';

type TimeColumns = Pick<RouteTable, 'arrivals' | 'departures'>;

/** Splits `group` so that no run overtakes another, which boarding by binary search requires. */
function splitIntoRoutes(
  group: RunGroup,
  { arrivals, departures }: TimeColumns,
): RunGroup[] {
  function preservesOrder(earlierRun: Run, laterRun: Run): boolean {
    const headwaySeconds = laterRun.startTime - earlierRun.startTime;
    const rowDelta = laterRun.timeOffset - earlierRun.timeOffset;
    const endRow = earlierRun.timeOffset + group.stopIndexes.length;
    for (
      let row = earlierRun.timeOffset;
      rowDelta !== 0 && row < endRow;
      row++
    ) {
      if (
        headwaySeconds + arrivals[row + rowDelta] < arrivals[row] ||
        headwaySeconds + departures[row + rowDelta] < departures[row]
      ) {
        return false;
      }
    }
    return true;
  }
  const getDeparture = (run: Run) => run.startTime + departures[run.timeOffset];
  group.runs.sort((left, right) => getDeparture(left) - getDeparture(right));
  const routes: RunGroup[] = [];
  for (const run of group.runs) {
    const route = routes.find(({ runs }) =>
      preservesOrder(runs[runs.length - 1], run),
    );
    if (route) {
      route.runs.push(run);
    } else {
      routes.push({ ...group, runs: [run] });
    }
  }
  return routes;
}

function buildRouteStopColumns(routes: RunGroup[]) {
  const routeStopOffsets = createOffsets(
    routes.map(route => route.stopIndexes.length),
  );
  const routeStopCount = routeStopOffsets[routes.length];
  const routeIndexes = new Int32Array(routeStopCount);
  const stopIndexes = new Int32Array(routeStopCount);
  const stopFlags = new Uint8Array(routeStopCount);
  routes.forEach((route, routeIndex) => {
    const start = routeStopOffsets[routeIndex];
    const end = routeStopOffsets[routeIndex + 1];
    routeIndexes.fill(routeIndex, start, end);
    stopIndexes.set(route.stopIndexes, start);
    stopFlags.set(route.stopFlags, start);
    stopFlags[start] &= ~CAN_ALIGHT;
    stopFlags[end - 1] &= ~CAN_BOARD;
  });
  return { routeStopOffsets, routeIndexes, stopIndexes, stopFlags };
}

function buildRunColumns(routes: RunGroup[]) {
  const runOffsets = createOffsets(routes.map(route => route.runs.length));
  const createColumn = () => new Int32Array(runOffsets[routes.length]);
  const columns = {
    runOffsets,
    startTimes: createColumn(),
    timeOffsets: createColumn(),
    tripIndexes: createColumn(),
    serviceDays: createColumn(),
    overlayTripIndexes: createColumn(),
    isReplaced: new Uint8Array(runOffsets[routes.length]),
  };
  let runIndex = 0;
  for (const route of routes) {
    for (const run of route.runs) {
      columns.startTimes[runIndex] = run.startTime;
      columns.timeOffsets[runIndex] = run.timeOffset;
      columns.tripIndexes[runIndex] = run.tripIndex;
      columns.serviceDays[runIndex] = run.serviceDay;
      columns.overlayTripIndexes[runIndex++] = run.overlayTripIndex;
    }
  }
  return columns;
}

function buildStopEntries(table: UnindexedRouteTable, stopCount: number) {
  const { offsets, values: routeStops } = groupIndexesByKey(
    table.stopIndexes,
    stopCount,
  );
  const { hourly, daily } = buildTimeMasks(table);
  const stopEntries = new Int32Array(4 * routeStops.length);
  routeStops.forEach((routeStop, index) => {
    stopEntries[4 * index] = routeStop;
    stopEntries[4 * index + 1] = table.routeIndexes[routeStop];
    stopEntries[4 * index + 2] = hourly[routeStop];
    stopEntries[4 * index + 3] = daily[routeStop];
  });
  return { stopEntries, stopEntryOffsets: offsets.map(offset => 4 * offset) };
}

export function buildRouteTable(
  { stops, trips }: Timetable,
  groups: RunGroup[],
  times: TimeColumns,
): RouteTable {
  const routes = groups.flatMap(group => splitIntoRoutes(group, times));
  const routeStops = buildRouteStopColumns(routes);
  const runs = buildRunColumns(routes);
  const table = {
    lineIndexes: Int32Array.from(routes, route => route.runs[0].lineIndex),
    attributeMasks: Uint8Array.from(routes, route => route.attributeMask),
    runsByTrip: groupIndexesByKey(runs.tripIndexes, trips.idIndexes.length),
    arrivals: times.arrivals,
    departures: times.departures,
    ...routeStops,
    ...runs,
  };
  return Object.assign(table, buildStopEntries(table, stops.lats.length));
}
