import { getIndexList } from '../../timetable/indexLists';
import type { Timetable } from '../../timetable/Timetable';
import { getTransferSeconds } from '../getTransferSeconds';
import { MAX_WALK_SPEED } from '../RoutingOptions';
import type { RouteTable } from './RouteTable';
import type { AddEdge } from './stationGraph';

const FASTEST_TRANSFERS = {
  walkSpeed: MAX_WALK_SPEED,
  extraTransferSeconds: 0,
  stepFree: false,
};

export function addRouteEdges(table: RouteTable, addEdge: AddEdge): void {
  const {
    routeStopOffsets,
    runOffsets,
    stopIndexes,
    timeOffsets,
    arrivals,
    departures,
  } = table;
  for (let route = 0; route < table.lineIndexes.length; route++) {
    const start = routeStopOffsets[route];
    const rows = [
      ...new Set(
        timeOffsets.subarray(runOffsets[route], runOffsets[route + 1]),
      ),
    ];
    for (
      let position = 1;
      start + position < routeStopOffsets[route + 1];
      position++
    ) {
      let seconds = Infinity;
      for (const row of rows) {
        seconds = Math.min(
          seconds,
          arrivals[row + position] - departures[row + position - 1],
        );
      }
      addEdge(
        stopIndexes[start + position - 1],
        stopIndexes[start + position],
        seconds,
      );
    }
  }
}

export function addTransferEdges(
  { transfers }: Timetable,
  addEdge: AddEdge,
): void {
  const { edges, meters, ruleSeconds, specificRules } = transfers.forward;
  const edgeSeconds = ruleSeconds.map((seconds, edge) =>
    getTransferSeconds(seconds, meters[edge], FASTEST_TRANSFERS),
  );
  specificRules.edgeIndexes.forEach((edge, rule) => {
    edgeSeconds[edge] = Math.min(
      edgeSeconds[edge],
      getTransferSeconds(
        specificRules.seconds[rule],
        meters[edge],
        FASTEST_TRANSFERS,
      ),
    );
  });
  for (let stop = 0; stop + 1 < edges.offsets.length; stop++) {
    for (
      let edge = edges.offsets[stop];
      edge < edges.offsets[stop + 1];
      edge++
    ) {
      addEdge(stop, edges.values[edge], edgeSeconds[edge]);
    }
  }
}

/** An in-seat transfer may join trips that end and start at different stations. */
export function addInSeatEdges(
  { transfers, tripsById, trips, patterns }: Timetable,
  addEdge: AddEdge,
): void {
  const { offsets, values: linkedIdIndexes } = transfers.forward.inSeatTripIds;
  const getStops = (idIndex: number) =>
    getIndexList(
      patterns.stops,
      trips.patternIndexes[getIndexList(tripsById, idIndex)[0]],
    );
  for (let idIndex = 0; idIndex + 1 < offsets.length; idIndex++) {
    for (let link = offsets[idIndex]; link < offsets[idIndex + 1]; link++) {
      addEdge(getStops(idIndex).at(-1)!, getStops(linkedIdIndexes[link])[0], 0);
    }
  }
}
