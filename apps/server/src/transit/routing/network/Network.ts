import type { Timetable } from '../../timetable/Timetable';
import type { TransferGraph } from '../../timetable/Transfers';
import type { DirectedRoutes } from './DirectedRoutes';
import type { Directed, Sign } from './Sign';
import type { StationGraph } from './stationGraph';
import { StopLabels } from './StopLabels';

/** Arrays that each search in one direction clears and reuses. */
export interface SearchMemory {
  /** When a stop is reached on board. */
  arrivalLabels: StopLabels;
  /** From when any run can be boarded at a stop. */
  boardingLabels: StopLabels;
  /** By stop: the walk to the search's target, or `UNREACHABLE`. */
  targetWalkSeconds: Int32Array;
  /** By station: a lower bound of the time to the search's target. */
  remainingSeconds: Int32Array;
}

export interface DirectedNetwork {
  sign: Sign;
  timetable: Timetable;
  /** The planned routes, and the realtime routes that replace some of their runs. */
  layers: DirectedRoutes[];
  stationGraphs: StationGraph[];
  transfers: TransferGraph;
  memory: SearchMemory;
}

export interface Network extends Directed<DirectedNetwork> {
  baseTime: number;
}

export function createSearchMemory({
  stops,
  stations,
}: Timetable): SearchMemory {
  return {
    arrivalLabels: new StopLabels(stops.lats.length),
    boardingLabels: new StopLabels(stops.lats.length),
    targetWalkSeconds: new Int32Array(stops.lats.length),
    remainingSeconds: new Int32Array(stations.lats.length),
  };
}
