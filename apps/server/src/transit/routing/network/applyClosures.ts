import { isStopClosed } from '../../timetable/isStopClosed';
import type { Closure } from '../../timetable/RealtimeOverlay';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  type Timetable,
} from '../../timetable/Timetable';
import type { RouteTable } from './RouteTable';
import type { Run } from './RunGroup';

interface ClosureContext {
  timetable: Timetable;
  baseTime: number;
  /** The columns that `Run.timeOffset` refers to. */
  times: Pick<RouteTable, 'arrivals' | 'departures'>;
}

export function selectClosures(
  closures: Closure[],
  lineIndex: number,
  stopIndexes: Int32Array,
): Closure[] {
  return closures.filter(
    closure =>
      (closure.lineIndexes?.includes(lineIndex) ?? true) &&
      (closure.stopIndexes?.some(index => stopIndexes.includes(index)) ?? true),
  );
}

/** Returns `stopFlags` without the boarding and alighting that `closures` deny to `run`. */
export function applyClosures(
  { timetable, baseTime, times }: ClosureContext,
  closures: Closure[],
  run: Run,
  stopIndexes: Int32Array,
  stopFlags: Uint8Array,
): Uint8Array {
  if (closures.length === 0) {
    return stopFlags;
  }
  const isClosed = (column: Int32Array, position: number) =>
    isStopClosed(
      timetable,
      closures,
      run,
      stopIndexes[position],
      baseTime + run.startTime + column[run.timeOffset + position],
    );
  return stopFlags.map(
    (flags, position) =>
      flags &
      ~(isClosed(times.arrivals, position) ? CAN_ALIGHT : 0) &
      ~(isClosed(times.departures, position) ? CAN_BOARD : 0),
  );
}
