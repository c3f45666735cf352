import type { Stop } from '@taktline/core';
import { createStationPlace } from '../timetable/stationRecords';
import type { Timetable } from '../timetable/Timetable';

export function createStopRecord(
  timetable: Timetable,
  stationIndex: number,
): Stop {
  const { id, name, lat, lon, modes } = createStationPlace(
    timetable,
    stationIndex,
  );
  return {
    id,
    name,
    lat,
    lon,
    modes,
    stationPlanUrl: `/stops/${encodeURIComponent(id)}/plan`,
  };
}
