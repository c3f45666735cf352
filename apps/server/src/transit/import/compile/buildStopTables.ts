import { getCentroid } from '../../geometry/getCentroid';
import { hasCoordinates } from '../../geometry/hasCoordinates';
import { createPointArrays } from '../../geometry/PointArrays';
import { groupIndexesByKey } from '../../timetable/indexLists';
import { NO_INDEX } from '../../timetable/noIndex';
import { createIdTable, createStringTable } from '../../timetable/stringTable';
import type { Timetable } from '../../timetable/Timetable';
import { StringPool } from '../collections/StringPool';
import type { GtfsTables } from '../gtfs/readGtfsTables';
import {
  LOCATION_ENTRANCE,
  LOCATION_PLATFORM,
  LOCATION_STATION,
  type GtfsStop,
} from '../gtfs/readStops';
import { findZoneId, type ZonePolygon } from '../zonePolygons';
import { groupStopsIntoStations } from './groupStopsIntoStations';
import type { StopService } from './measureStopService';

function getStationPosition(stationStops: GtfsStop[]) {
  const locatedStops = stationStops.filter(hasCoordinates);
  const parentStops = locatedStops.filter(
    stop => stop.locationType === LOCATION_STATION,
  );
  return getCentroid(parentStops.length > 0 ? parentStops : locatedStops);
}

export function buildStopTables(
  { stops, stopList }: GtfsTables,
  { modeMasks }: StopService,
  zonePolygons: ZonePolygon[] | null,
): Pick<Timetable, 'stops' | 'stations'> {
  const stations = groupStopsIntoStations(stops);
  const stationIndexes = new Int32Array(stops.size);
  stations.forEach((stationStops, stationIndex) => {
    for (const stop of stationStops) {
      stationIndexes[stop.index] = stationIndex;
    }
  });
  const listStationStops = (isIncluded: (stop: GtfsStop) => boolean) =>
    groupIndexesByKey(
      stopList.map(stop =>
        isIncluded(stop) ? stationIndexes[stop.index] : NO_INDEX,
      ),
      stations.length,
    );
  const isPlatform = (stop: GtfsStop) =>
    stop.locationType === LOCATION_PLATFORM || modeMasks[stop.index] > 0;
  const getZoneId = (stop: GtfsStop) =>
    zonePolygons ? findZoneId(zonePolygons, stop) : stop.zoneId;
  const zonePool = new StringPool();
  return {
    stops: {
      ids: createIdTable([...stops.keys()]),
      platformCodes: createStringTable(stopList.map(stop => stop.platformCode)),
      entranceNames: createStringTable(
        stopList.map(stop =>
          stop.locationType === LOCATION_ENTRANCE ? stop.name : '',
        ),
      ),
      ...createPointArrays(stopList),
      stationIndexes,
      parentIndexes: Int32Array.from(
        stopList,
        stop => stops.get(stop.parentId)?.index ?? NO_INDEX,
      ),
      zoneIndexes: Int32Array.from(stopList, stop =>
        isPlatform(stop) ? zonePool.internString(getZoneId(stop)) : NO_INDEX,
      ),
      wheelchairBoarding: Uint8Array.from(
        stopList,
        stop => stop.wheelchairBoarding,
      ),
    },
    stations: {
      stopIndexes: Int32Array.from(stations, ([mainStop]) => mainStop.index),
      names: createStringTable(
        stations.map(
          station => station.find(stop => stop.name)?.name ?? station[0].id,
        ),
      ),
      ...createPointArrays(stations.map(getStationPosition)),
      modeMasks: Uint8Array.from(stations, station =>
        station.reduce((mask, stop) => mask | modeMasks[stop.index], 0),
      ),
      platforms: listStationStops(isPlatform),
      entrances: listStationStops(
        stop => stop.locationType === LOCATION_ENTRANCE,
      ),
    },
  };
}
