import { WHEELCHAIR_NO, type Timetable } from '../../timetable/Timetable';
import { NOT_WHEELCHAIR_ACCESSIBLE } from './RouteTable';

/** One row of the run columns of `RouteTable`. */
export interface Run {
  startTime: number;
  timeOffset: number;
  tripIndex: number;
  serviceDay: number;
  lineIndex: number;
  overlayTripIndex: number;
}

/** Runs that differ only in their times. */
export interface RunGroup {
  stopIndexes: Int32Array;
  stopFlags: Uint8Array;
  attributeMask: number;
  runs: Run[];
}

function haveEqualElements(
  left: ArrayLike<number>,
  right: ArrayLike<number>,
): boolean {
  if (left === right) {
    return true;
  }
  let index = 0;
  while (index < left.length && left[index] === right[index]) {
    index++;
  }
  return index === left.length && index === right.length;
}

/** Adds `run` to the matching one of `groups`, which all belong to its line, or to a new one. */
export function addRunToGroups(
  { lines, trips }: Timetable,
  groups: RunGroup[],
  run: Run,
  stopIndexes: Int32Array,
  stopFlags: Uint8Array,
): void {
  const attributeMask =
    (1 << lines.modeIndexes[run.lineIndex]) |
    (trips.wheelchairAccessible[run.tripIndex] === WHEELCHAIR_NO
      ? NOT_WHEELCHAIR_ACCESSIBLE
      : 0);
  const matchingGroup = groups.find(
    group =>
      group.attributeMask === attributeMask &&
      haveEqualElements(group.stopIndexes, stopIndexes) &&
      haveEqualElements(group.stopFlags, stopFlags),
  );
  if (matchingGroup) {
    matchingGroup.runs.push(run);
  } else {
    groups.push({ stopIndexes, stopFlags, attributeMask, runs: [run] });
  }
}
