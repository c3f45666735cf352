import { convertGridToBlock } from '../geography/projection';
import type { Point } from '../geography/vector';
import { CITY_STATIONS } from './cityStations';
import { TOWN_STATIONS, VILLAGE_STATIONS } from './ruralStations';

export const CITY_NAME = 'Alderton';

/** Half the width and height, in grid cells, of zones 1 to 5. */
export const ZONE_EXTENTS: Point[] = [
  [2.5, 2.5],
  [5.5, 5.5],
  [8.5, 7.5],
  [11.5, 9.5],
  [15, 12],
];

export interface Station {
  id: string;
  name: string;
  settlement: 'city' | 'town' | 'village';
  locality: string;
  cell: Point;
  block: Point;
  zone: number;
}

function createStations(
  cells: Record<string, Point>,
  settlement: Station['settlement'],
): Station[] {
  return Object.entries(cells).map(([name, cell]) => ({
    id: name.toLowerCase().replace(/['.]/g, '').replaceAll(' ', '-'),
    name,
    settlement,
    locality: settlement === 'city' ? CITY_NAME : name,
    cell,
    block: convertGridToBlock(cell),
    zone:
      1 +
      ZONE_EXTENTS.findIndex(
        ([east, north]) =>
          Math.abs(cell[0]) < east && Math.abs(cell[1]) < north,
      ),
  }));
}

export const STATIONS = [
  ...createStations(CITY_STATIONS, 'city'),
  ...createStations(TOWN_STATIONS, 'town'),
  ...createStations(VILLAGE_STATIONS, 'village'),
];

export function getStation(name: string): Station {
  const station = STATIONS.find(candidate => candidate.name === name);
  if (!station) {
    throw new Error(`Station name "${name}" is not in STATIONS`);
  }
  return station;
}
