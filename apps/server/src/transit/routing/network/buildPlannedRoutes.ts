import { getIndexList } from '../../timetable/indexLists';
import { NO_INDEX } from '../../timetable/noIndex';
import type { Closure } from '../../timetable/RealtimeOverlay';
import {
  getLocalDay,
  getServiceDayOrigin,
  isServiceActive,
} from '../../timetable/serviceDays';
import type { Timetable } from '../../timetable/Timetable';
import { applyClosures, selectClosures } from './applyClosures';
import { buildRouteTable } from './buildRouteTable';
import type { RouteTable } from './RouteTable';
import { addRunToGroups, type Run, type RunGroup } from './RunGroup';
import type { TimeWindow } from './TimeWindow';

interface ServiceDay {
  serviceDay: number;
  origin: number;
}

/** Seconds after the service day's origin. */
function getLastArrival(
  { trips, patterns, stopTimes }: Timetable,
  tripIndex: number,
): number {
  const patternIndex = trips.patternIndexes[tripIndex];
  const { offsets } = patterns.stops;
  const stopCount = offsets[patternIndex + 1] - offsets[patternIndex];
  const lastRow = trips.stopTimeOffsets[tripIndex] + stopCount - 1;
  return trips.startSeconds[tripIndex] + stopTimes.arrivals[lastRow];
}

function listServiceDays(
  timetable: Timetable,
  window: TimeWindow,
): ServiceDay[] {
  const { trips, timeZone } = timetable;
  const maxSeconds = trips.startSeconds.reduce(
    (max, _, tripIndex) => Math.max(max, getLastArrival(timetable, tripIndex)),
    0,
  );
  const firstDay = getLocalDay(window.start - maxSeconds, timeZone);
  const lastDay = getLocalDay(window.end, timeZone);
  return Array.from({ length: lastDay - firstDay + 1 }, (_, index) => ({
    serviceDay: firstDay + index,
    origin: getServiceDayOrigin(firstDay + index, timeZone),
  }));
}

function listPatternRuns(
  timetable: Timetable,
  patternIndex: number,
  serviceDays: ServiceDay[],
  window: TimeWindow,
): Run[] {
  const { trips, patterns, calendar } = timetable;
  const runs: Run[] = [];
  const end = patterns.tripOffsets[patternIndex + 1];
  for (const { serviceDay, origin } of serviceDays) {
    for (
      let tripIndex = patterns.tripOffsets[patternIndex];
      tripIndex < end;
      tripIndex++
    ) {
      if (
        isServiceActive(
          calendar,
          trips.serviceIndexes[tripIndex],
          serviceDay,
        ) &&
        origin + trips.startSeconds[tripIndex] <= window.end &&
        origin + getLastArrival(timetable, tripIndex) >= window.start
      ) {
        runs.push({
          startTime: origin - window.baseTime + trips.startSeconds[tripIndex],
          timeOffset: trips.stopTimeOffsets[tripIndex],
          tripIndex,
          serviceDay,
          lineIndex: patterns.lineIndexes[patternIndex],
          overlayTripIndex: NO_INDEX,
        });
      }
    }
  }
  return runs;
}

/** Builds the routes of all planned runs that overlap `window`. */
export function buildPlannedRoutes(
  timetable: Timetable,
  window: TimeWindow,
  closures: Closure[],
): RouteTable {
  const { patterns, stopTimes } = timetable;
  const context = { timetable, baseTime: window.baseTime, times: stopTimes };
  const serviceDays = listServiceDays(timetable, window);
  const groups = [...patterns.lineIndexes].flatMap(
    (lineIndex, patternIndex) => {
      const { offsets } = patterns.stops;
      const stopIndexes = getIndexList(patterns.stops, patternIndex);
      const plannedFlags = patterns.stopFlags.subarray(
        offsets[patternIndex],
        offsets[patternIndex + 1],
      );
      const patternClosures = selectClosures(closures, lineIndex, stopIndexes);
      const patternGroups: RunGroup[] = [];
      for (const run of listPatternRuns(
        timetable,
        patternIndex,
        serviceDays,
        window,
      )) {
        const flags = applyClosures(
          context,
          patternClosures,
          run,
          stopIndexes,
          plannedFlags,
        );
        addRunToGroups(timetable, patternGroups, run, stopIndexes, flags);
      }
      return patternGroups;
    },
  );
  return buildRouteTable(timetable, groups, stopTimes);
}
