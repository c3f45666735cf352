import { groupIndexesByKey } from '../../timetable/indexLists';
import type { Timetable } from '../../timetable/Timetable';
import type { Directed } from './Sign';

/** The least travel time between adjacent stations, whatever the time of day and the options. */
export interface StationGraph {
  /** Station `n` has the edges from `offsets[n]` up to, excluding, `offsets[n + 1]`. */
  offsets: Int32Array;
  targets: Int32Array;
  seconds: Int32Array;
}

export type AddEdge = (
  fromStop: number,
  toStop: number,
  seconds: number,
) => void;

/** Keeps the shortest of each set of parallel edges. */
function mergeEdges(
  stationCount: number,
  sources: number[],
  targets: number[],
  seconds: number[],
): StationGraph {
  const edgesBySource = groupIndexesByKey(sources, stationCount);
  const offsets = new Int32Array(stationCount + 1);
  const mergedTargets: number[] = [];
  const mergedSeconds: number[] = [];
  const lastIndexByTarget = new Int32Array(stationCount).fill(-1);
  for (let source = 0; source < stationCount; source++) {
    for (
      let index = edgesBySource.offsets[source];
      index < edgesBySource.offsets[source + 1];
      index++
    ) {
      const edge = edgesBySource.values[index];
      const mergedIndex = lastIndexByTarget[targets[edge]];
      if (mergedIndex >= offsets[source]) {
        mergedSeconds[mergedIndex] = Math.min(
          mergedSeconds[mergedIndex],
          seconds[edge],
        );
      } else {
        lastIndexByTarget[targets[edge]] = mergedTargets.length;
        mergedTargets.push(targets[edge]);
        mergedSeconds.push(seconds[edge]);
      }
    }
    offsets[source + 1] = mergedTargets.length;
  }
  return {
    offsets,
    targets: new Int32Array(mergedTargets),
    seconds: new Int32Array(mergedSeconds),
  };
}

export function buildStationGraphs(
  { stops, stations }: Timetable,
  addEdges: (addEdge: AddEdge) => void,
): Directed<StationGraph> {
  const fromStations: number[] = [];
  const toStations: number[] = [];
  const edgeSeconds: number[] = [];
  addEdges((fromStop, toStop, seconds) => {
    if (stops.stationIndexes[fromStop] !== stops.stationIndexes[toStop]) {
      fromStations.push(stops.stationIndexes[fromStop]);
      toStations.push(stops.stationIndexes[toStop]);
      edgeSeconds.push(seconds);
    }
  });
  const stationCount = stations.lats.length;
  return {
    forward: mergeEdges(stationCount, fromStations, toStations, edgeSeconds),
    backward: mergeEdges(stationCount, toStations, fromStations, edgeSeconds),
  };
}
