import type { StationPlan, StationPlatform } from '@taktline/core';
import { compareNaturally } from '../compareNaturally';
import { createLineRecord } from '../timetable/apiRecords';
import { getIndexList } from '../timetable/indexLists';
import {
  createStationPlace,
  getStopCoordinates,
} from '../timetable/stationRecords';
import { getString } from '../timetable/stringTable';
import { WHEELCHAIR_YES, type Timetable } from '../timetable/Timetable';
import {
  countPlatformTrips,
  type TripCountsByLine,
} from './countPlatformTrips';

const MAX_DESTINATION_COUNT = 2;

function describeStationPart(timetable: Timetable, stopIndex: number) {
  const wheelchairBoarding = timetable.stops.wheelchairBoarding[stopIndex];
  return {
    stopId: getString(timetable.stops.ids, stopIndex),
    ...getStopCoordinates(timetable, stopIndex),
    stepFree:
      wheelchairBoarding === 0 ? null : wheelchairBoarding === WHEELCHAIR_YES,
  };
}

function describeLines(
  timetable: Timetable,
  tripCountsByLine: TripCountsByLine,
): StationPlatform['lines'] {
  return Array.from(tripCountsByLine, ([lineIndex, tripCounts]) => ({
    ...createLineRecord(timetable, lineIndex),
    destinations: [...tripCounts]
      .sort((left, right) => right[1] - left[1])
      .slice(0, MAX_DESTINATION_COUNT)
      .map(([destination]) => destination),
  })).sort((left, right) => compareNaturally(left.line, right.line));
}

/** Lists the platforms at which any trip stops, those without a code last. */
export function createStationPlan(
  timetable: Timetable,
  stationIndex: number,
  fileUrl: string | null,
): StationPlan {
  const { stops, stations } = timetable;
  const { id, name, lat, lon } = createStationPlace(timetable, stationIndex);
  const platforms = Array.from(
    countPlatformTrips(timetable, stationIndex),
    ([stopIndex, tripCountsByLine]) => ({
      ...describeStationPart(timetable, stopIndex),
      platform: getString(stops.platformCodes, stopIndex) || null,
      lines: describeLines(timetable, tripCountsByLine),
    }),
  ).sort(
    (left, right) =>
      Number(!left.platform) - Number(!right.platform) ||
      compareNaturally(
        left.platform ?? left.stopId,
        right.platform ?? right.stopId,
      ),
  );
  const entrances = Array.from(
    getIndexList(stations.entrances, stationIndex),
    stopIndex => {
      const entranceName = getString(stops.entranceNames, stopIndex);
      return {
        ...describeStationPart(timetable, stopIndex),
        name: entranceName === name ? null : entranceName || null,
      };
    },
  );
  return { stopId: id, name, lat, lon, fileUrl, platforms, entrances };
}
