import type { Timetable } from '../../timetable/Timetable';
import type { TransferGraph } from '../../timetable/Transfers';
import type { DirectedRoutes } from './DirectedRoutes';
import { EdgeSecondsCache } from './EdgeSecondsCache';
import type { Directed, Sign } from './Sign';
import type { StationGraph } from './stationGraph';
import { StopLabels } from './StopLabels';

/** Arrays that each search in one direction clears and reuses. */
export interface SearchMemory {
  /** When a stop is reached on board. */
  arrivalLabels: StopLabels;
  /** From when any run can be boarded at a stop. */
  boardingLabels: StopLabels;
  /** By marked stop: the target limit of journeys that board there. */
  limitsByStop: Int32Array;
  edgeSecondsCache: EdgeSecondsCache;
  /** By stop: a lower bound of the time to the search's target. */
  remainingSeconds: Int32Array;
  /** The same by station. */
  stationSeconds: Int32Array;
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
    limitsByStop: new Int32Array(stops.lats.length),
    edgeSecondsCache: new EdgeSecondsCache(),
    remainingSeconds: new Int32Array(stops.lats.length),
    stationSeconds: new Int32Array(stations.lats.length),
  };
}
