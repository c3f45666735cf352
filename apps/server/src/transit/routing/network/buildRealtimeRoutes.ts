import { getOrCreate } from '../../grouping';
import {
  IS_SKIPPED,
  type RealtimeOverlay,
} from '../../timetable/RealtimeOverlay';
import {
  CAN_ALIGHT,
  CAN_BOARD,
  type Timetable,
} from '../../timetable/Timetable';
import { TRIP_STATUSES, type TripStatus } from '../../timetable/TripInstance';
import { applyClosures, selectClosures } from './applyClosures';
import { buildRouteTable } from './buildRouteTable';
import type { RouteTable } from './RouteTable';
import { addRunToGroups, type RunGroup } from './RunGroup';
import type { TimeWindow } from './TimeWindow';

/** Builds the routes of the overlay's trips with `status` that overlap `window`. */
export function buildRealtimeRoutes(
  timetable: Timetable,
  window: TimeWindow,
  { baseTime, trips, stopTimes, closures }: RealtimeOverlay,
  status: TripStatus,
): RouteTable {
  const context = { timetable, baseTime: window.baseTime, times: stopTimes };
  const servedFlags = stopTimes.flags.map(flags =>
    flags & IS_SKIPPED ? 0 : flags & (CAN_BOARD | CAN_ALIGHT),
  );
  const groupsByLine = new Map<number, RunGroup[]>();
  trips.lineIndexes.forEach((lineIndex, overlayTripIndex) => {
    const start = trips.stopTimeOffsets[overlayTripIndex];
    const end = trips.stopTimeOffsets[overlayTripIndex + 1];
    if (
      TRIP_STATUSES[trips.statuses[overlayTripIndex]] !== status ||
      baseTime + stopTimes.departures[start] > window.end ||
      baseTime + stopTimes.arrivals[end - 1] < window.start
    ) {
      return;
    }
    const run = {
      startTime: baseTime - window.baseTime,
      timeOffset: start,
      tripIndex: trips.tripIndexes[overlayTripIndex],
      serviceDay: trips.serviceDays[overlayTripIndex],
      lineIndex,
      overlayTripIndex,
    };
    const stopIndexes = stopTimes.stopIndexes.subarray(start, end);
    const flags = applyClosures(
      context,
      selectClosures(closures, lineIndex, stopIndexes),
      run,
      stopIndexes,
      servedFlags.subarray(start, end),
    );
    const groups = getOrCreate(groupsByLine, lineIndex, () => []);
    addRunToGroups(timetable, groups, run, stopIndexes, flags);
  });
  return buildRouteTable(
    timetable,
    [...groupsByLine.values()].flat(),
    stopTimes,
  );
}
