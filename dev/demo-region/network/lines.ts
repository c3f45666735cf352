import { convertGridToBlock } from '../geography/projection';
import { formatPointKey, subdividePath, type Point } from '../geography/vector';
import { LINE_DEFINITIONS } from './lineDefinitions';
import {
  SERVICE_PROFILES,
  type ServiceClass,
  type ServiceProfile,
} from './serviceClasses';
import { getStation, STATIONS, type Station } from './stations';

export interface Line extends ServiceProfile {
  name: string;
  /** `RRGGBB`. */
  color: string;
  serviceClass: ServiceClass;
  /** Every grid cell that the line passes. */
  cells: Point[];
  /** Every lattice node that the line passes. */
  blocks: Point[];
  stations: Station[];
}

const STATIONS_BY_CELL = new Map(
  STATIONS.map(station => [formatPointKey(station.cell), station]),
);

function parseWaypoint(waypoint: string): Point {
  const [east, north] = waypoint.split(',').map(Number);
  return north === undefined ? getStation(waypoint).cell : [east, north];
}

function createLines(serviceClass: ServiceClass): Line[] {
  return LINE_DEFINITIONS[serviceClass].map(([name, color, route]) => {
    const waypoints = route.split(' > ');
    const cells = subdividePath(waypoints.map(parseWaypoint));
    return {
      ...SERVICE_PROFILES[serviceClass],
      name,
      color,
      serviceClass,
      cells,
      blocks: subdividePath(cells.map(convertGridToBlock)),
      stations: cells
        .flatMap(cell => STATIONS_BY_CELL.get(formatPointKey(cell)) ?? [])
        // Regional trains stop at their waypoints only.
        .filter(
          station =>
            serviceClass !== 'regional' || waypoints.includes(station.name),
        ),
    };
  });
}

export const LINES = (Object.keys(LINE_DEFINITIONS) as ServiceClass[]).flatMap(
  createLines,
);
