import {
  getMetersBetween,
  type Bounds,
  type Coordinates,
} from '@taktline/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { getPoint } from '../geometry/PointArrays';
import type { Snapshot } from '../snapshot/Snapshot';
import { calculateStationImportances } from './calculateStationImportances';
import { listServedStations } from './listServedStations';

const MAX_NEARBY_STATION_COUNT = 10;
const MAX_NEARBY_KILOMETERS = 5;
const MAX_STATION_COUNT_IN_BOUNDS = 100;

/** Finds stations that have service and coordinates. Results are station indexes. */
export function createStationFinder(snapshot: Snapshot) {
  const { stations } = snapshot.timetable;
  const { lats, lons } = stations;
  const importances = calculateStationImportances(snapshot);
  const compareImportance = (left: number, right: number) =>
    importances[right] - importances[left];
  const stationsByImportance = listServedStations(snapshot)
    .filter(stationIndex => !Number.isNaN(lats[stationIndex]))
    .sort(compareImportance);
  const tree = new KDBush(stationsByImportance.length, 16);
  stationsByImportance.forEach(index => tree.add(lons[index], lats[index]));
  tree.finish();

  // A station's priority grows with the distance to the nearest more important
  // one. Any prefix of this order is therefore spread over the map, and it does
  // not change while the map pans.
  const priorities = new Float32Array(lats.length);
  stationsByImportance.forEach((stationIndex, rank) => {
    const point = getPoint(stations, stationIndex);
    const [nearestRank] = around(
      tree,
      point.lon,
      point.lat,
      1,
      Infinity,
      otherRank => otherRank < rank,
    );
    priorities[stationIndex] =
      nearestRank === undefined
        ? Infinity
        : importances[stationIndex] ** 2 *
          getMetersBetween(
            point,
            getPoint(stations, stationsByImportance[nearestRank]),
          );
  });
  const stationsByPriority = Int32Array.from(stationsByImportance).sort(
    (left, right) => priorities[right] - priorities[left],
  );

  return {
    stationsByPriority,
    findNearestStations({ lat, lon }: Coordinates): number[] {
      return around(
        tree,
        lon,
        lat,
        MAX_NEARBY_STATION_COUNT,
        MAX_NEARBY_KILOMETERS,
      ).map(rank => stationsByImportance[rank]);
    },
    findStationsInBounds([west, south, east, north]: Bounds): number[] {
      const stationIndexes: number[] = [];
      for (
        let rank = 0;
        rank < stationsByPriority.length &&
        stationIndexes.length < MAX_STATION_COUNT_IN_BOUNDS;
        rank++
      ) {
        const index = stationsByPriority[rank];
        if (
          lats[index] >= south &&
          lats[index] <= north &&
          lons[index] >= west &&
          lons[index] <= east
        ) {
          stationIndexes.push(index);
        }
      }
      return stationIndexes.sort(compareImportance);
    },
  };
}
