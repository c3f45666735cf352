import { findPartitionIndex } from '../../timetable/binarySearch';
import { getIndexList } from '../../timetable/indexLists';
import { NO_INDEX } from '../../timetable/noIndex';
import type { DirectedRoutes, RunStop } from '../network/DirectedRoutes';
import type { SearchSpace } from './SearchSpace';

function findRunStart(
  routes: DirectedRoutes,
  tripIndex: number,
  serviceDay: number,
): RunStop[] {
  const { runsByTrip, serviceDays, isReplaced, runOffsets, routeStopOffsets } =
    routes.table;
  const run = getIndexList(runsByTrip, tripIndex).find(
    candidate =>
      serviceDays[candidate] === serviceDay && !isReplaced[candidate],
  );
  if (run === undefined) {
    return [];
  }
  const route =
    findPartitionIndex(
      0,
      runOffsets.length,
      index => runOffsets[index] <= run,
    ) - 1;
  return [
    { routes, routeStop: routes.getFirstIndex(routeStopOffsets, route), run },
  ];
}

/** Lists, each at its first stop, the runs that a vehicle continues as after the last stop of a run. */
export function findInSeatRuns(
  { network, excludedMask }: SearchSpace,
  { routes: arrivingRoutes, routeStop, run }: RunStop,
): RunStop[] {
  const { transfers, layers, sign } = network;
  const { trips, tripsById } = network.timetable;
  const { table, alighting } = arrivingRoutes;
  const tripIndex = table.tripIndexes[run];
  if (tripIndex === NO_INDEX) {
    return [];
  }
  // An id in frequencies.txt names many runs, so a link with it identifies no vehicle.
  const identifiesOneTrip = (index: number) =>
    tripsById.offsets[index + 1] - tripsById.offsets[index] === 1;
  const idIndex = trips.idIndexes[tripIndex];
  const { offsets, values: linkedIdIndexes } = transfers.inSeatTripIds;
  const runStarts: RunStop[] = [];
  for (let link = offsets[idIndex]; link < offsets[idIndex + 1]; link++) {
    if (
      identifiesOneTrip(idIndex) &&
      identifiesOneTrip(linkedIdIndexes[link])
    ) {
      const [linkedTripIndex] = getIndexList(tripsById, linkedIdIndexes[link]);
      // A continuation with an earlier time of day runs on the next service day.
      const crossesServiceDay =
        sign *
          (trips.startSeconds[linkedTripIndex] -
            trips.startSeconds[tripIndex]) <
        0;
      const serviceDay =
        table.serviceDays[run] + (crossesServiceDay ? sign : 0);
      runStarts.push(
        ...layers.flatMap(routes =>
          findRunStart(routes, linkedTripIndex, serviceDay),
        ),
      );
    }
  }
  const arrivalTime = arrivingRoutes.getTime(
    alighting,
    run,
    arrivingRoutes.getPosition(routeStop),
  );
  return runStarts.filter(
    ({ routes, ...start }) =>
      routes.isRouteIncluded(
        routes.table.routeIndexes[start.routeStop],
        excludedMask,
      ) &&
      routes.getTime(
        routes.boarding,
        start.run,
        routes.getPosition(start.routeStop),
      ) >= arrivalTime,
  );
}
