import type { Coordinates, Place } from '@taktline/core';
import { getStopTexts } from './getStopTexts';
import { listModes } from './modeMasks';
import { NO_INDEX } from './noIndex';
import { findIdIndex, getString } from './stringTable';
import type { Timetable } from './Timetable';

/** Any GTFS `stop_id` stands for its whole station. Returns `NO_INDEX` for an unknown id. */
export function findStationIndex({ stops }: Timetable, stopId: string): number {
  const stopIndex = findIdIndex(stops.ids, stopId);
  return stopIndex === NO_INDEX ? NO_INDEX : stops.stationIndexes[stopIndex];
}

export function getStopName(timetable: Timetable, stopIndex: number): string {
  return getStopTexts(timetable, stopIndex).name;
}

/** Falls back to the station's position, then to 0, 0: JSON has no NaN. */
export function getStopCoordinates(
  { stops, stations }: Timetable,
  stopIndex: number,
): Coordinates {
  if (!Number.isNaN(stops.lats[stopIndex])) {
    return { lat: stops.lats[stopIndex], lon: stops.lons[stopIndex] };
  }
  const stationIndex = stops.stationIndexes[stopIndex];
  return {
    lat: stations.lats[stationIndex] || 0,
    lon: stations.lons[stationIndex] || 0,
  };
}

export function createStationPlace(
  { stops, stations }: Timetable,
  stationIndex: number,
): Place {
  return {
    id: getString(stops.ids, stations.stopIndexes[stationIndex]),
    type: 'stop',
    name: getString(stations.names, stationIndex),
    lat: stations.lats[stationIndex] || 0,
    lon: stations.lons[stationIndex] || 0,
    locality: null,
    modes: listModes(stations.modeMasks[stationIndex]),
  };
}
