import type { Replica } from '../geography/replicas';
import { addScaledVector, type Point } from '../geography/vector';
import type { Platform } from '../network/patterns';
import { isRailMode } from '../network/serviceClasses';
import { STATIONS, type Station } from '../network/stations';
import { WHEELCHAIR, type GtfsRow } from './GtfsTables';

const LOCATION_TYPE = { platform: 0, station: 1, entrance: 2 };
const INACCESSIBLE_STATION_IDS = [
  'old-town',
  'castle',
  'elm-grove',
  'coldwater',
];
const ENTRANCES: { id: string; name: string; offset: Point }[] = [
  { id: 'north', name: 'North entrance', offset: [-0.12, 0.36] },
  { id: 'south', name: 'South entrance', offset: [0.12, -0.36] },
];

function getWheelchairBoarding(station: Station): number {
  if (INACCESSIBLE_STATION_IDS.includes(station.id)) {
    return WHEELCHAIR.inaccessible;
  }
  return station.settlement === 'village'
    ? WHEELCHAIR.unknown
    : WHEELCHAIR.accessible;
}

function createStationRows(
  station: Station,
  platforms: Platform[],
  replica: Replica,
): GtfsRow[] {
  function createRow(id: string, block: Point, fields: GtfsRow): GtfsRow {
    const { lat, lon } = replica.projectBlock(block);
    return {
      stop_id: replica.formatId(id),
      stop_name: replica.formatName(station.name),
      stop_lat: lat,
      stop_lon: lon,
      zone_id: '',
      location_type: LOCATION_TYPE.platform,
      parent_station: replica.formatId(station.id),
      platform_code: '',
      wheelchair_boarding: getWheelchairBoarding(station),
      ...fields,
    };
  }
  const entrances = platforms.some(({ mode }) => isRailMode(mode))
    ? ENTRANCES
    : [];
  return [
    createRow(station.id, station.block, {
      location_type: LOCATION_TYPE.station,
      parent_station: '',
    }),
    ...platforms.map(({ id, block, code }) =>
      createRow(id, block, {
        platform_code: code,
        zone_id: replica.formatId(String(station.zone)),
      }),
    ),
    ...entrances.map(({ id, name, offset }) =>
      createRow(
        `${station.id}-${id}-entrance`,
        addScaledVector(station.block, offset, 1),
        {
          stop_name: name,
          location_type: LOCATION_TYPE.entrance,
        },
      ),
    ),
  ];
}

export function createStopRows(
  platforms: Platform[],
  replica: Replica,
): GtfsRow[] {
  return STATIONS.flatMap(station =>
    createStationRows(
      station,
      platforms.filter(platform => platform.station === station),
      replica,
    ),
  );
}
