import type { GtfsFeed } from '../feed/GtfsFeed';
import { RowError } from '../ImportReport';
import type { GtfsLine } from './readLines';
import type { GtfsService } from './readServices';

export interface GtfsTrip {
  index: number;
  id: string;
  lineNumber: number;
  line: GtfsLine;
  service: GtfsService;
  headsign: string;
  shapeId: string;
  directionId: number;
  wheelchairAccessible: number;
}

/** A skipped trip maps to null, so that its rows in other tables are not reported again. */
export type GtfsTrips = Map<string, GtfsTrip | null>;

export async function readTrips(
  feed: GtfsFeed,
  lines: Map<string, GtfsLine>,
  services: Map<string, GtfsService>,
): Promise<GtfsTrips> {
  const trips: GtfsTrips = new Map();
  await feed.readTable(
    'trips.txt',
    ['trip_id', 'route_id', 'service_id'],
    row => {
      const id = row.getUniqueId('trip_id', trips);
      const service = row.getReference(
        'service_id',
        services,
        'calendar.txt or calendar_dates.txt',
      );
      if (service.iterateDays().next().done) {
        throw new RowError(
          'service_id',
          row.getText('service_id'),
          'has no dates',
        );
      }
      trips.set(id, {
        index: trips.size,
        id,
        lineNumber: row.lineNumber,
        line: row.getReference('route_id', lines, 'routes.txt'),
        service,
        headsign: row.getName('trip_headsign'),
        shapeId: row.getText('shape_id'),
        directionId: row.findInteger('direction_id', 1) ?? -1,
        wheelchairAccessible: row.findInteger('wheelchair_accessible', 2) ?? 0,
      });
    },
    row => {
      const id = row.getText('trip_id');
      trips.set(id, trips.get(id) ?? null);
    },
  );
  return trips;
}
