import type { Coordinates } from '@taktline/core';
import type { GtfsFeed } from '../feed/GtfsFeed';
import type { GtfsRow } from '../feed/GtfsRow';

export const LOCATION_PLATFORM = 0;
export const LOCATION_STATION = 1;
export const LOCATION_ENTRANCE = 2;
const LOCATION_BOARDING_AREA = 4;
const NO_POSITION = { lat: NaN, lon: NaN };

/** Coordinates are NaN when neither the stop nor its parent has any. */
export interface GtfsStop extends Coordinates {
  index: number;
  id: string;
  name: string;
  locationType: number;
  parentId: string;
  platformCode: string;
  zoneId: string;
  wheelchairBoarding: number;
}

export type GtfsStops = Map<string, GtfsStop>;

/** An invalid position is reported, but the stop stays so that its trips still run. */
function readPosition({ report }: GtfsFeed, row: GtfsRow): Coordinates {
  try {
    const lat = row.getDegrees('stop_lat', 90);
    const lon = row.getDegrees('stop_lon', 180);
    // Exporters write 0,0 for an unknown position.
    return Number.isNaN(lat + lon) || (lat === 0 && lon === 0)
      ? NO_POSITION
      : { lat, lon };
  } catch (error) {
    report.addDefect('stops.txt', row.lineNumber, error);
    return NO_POSITION;
  }
}

export async function readStops(feed: GtfsFeed): Promise<GtfsStops> {
  const stops: GtfsStops = new Map();
  await feed.readTable(
    'stops.txt',
    ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
    row => {
      const id = row.getUniqueId('stop_id', stops);
      stops.set(id, {
        index: stops.size,
        id,
        name: row.getName('stop_name'),
        locationType: row.getInteger(
          'location_type',
          LOCATION_PLATFORM,
          LOCATION_BOARDING_AREA,
        ),
        parentId: row.getText('parent_station'),
        platformCode: row.getName('platform_code'),
        zoneId: row.getText('zone_id'),
        wheelchairBoarding: row.findInteger('wheelchair_boarding', 2) ?? 0,
        ...readPosition(feed, row),
      });
    },
  );
  for (const stop of stops.values()) {
    const parent = stops.get(stop.parentId);
    stop.wheelchairBoarding ||= parent?.wheelchairBoarding ?? 0;
    if (parent && Number.isNaN(stop.lat)) {
      stop.lat = parent.lat;
      stop.lon = parent.lon;
    }
  }
  return stops;
}
