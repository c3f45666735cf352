import {
  getLongitudeScale,
  METERS_PER_DEGREE,
  type Coordinates,
} from '@taktline/core';
import { DAY_COLUMNS } from '../demo-region/gtfs/GtfsTables';
import type { TestRow } from './testFeed';

const ORIGIN = { lat: 50, lon: 10 };
const STOP_SPACING_METERS = 3000;

/** Columns to add or replace, by id. An id that no trip mentions adds a row. */
type RowOverrides = Record<string, TestRow>;

export function createTestPosition(
  eastMeters: number,
  northMeters = 0,
): Coordinates {
  return {
    lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE,
    lon:
      ORIGIN.lon +
      eastMeters / METERS_PER_DEGREE / getLongitudeScale(ORIGIN.lat),
  };
}

export function createStopPosition(
  eastMeters: number,
  northMeters = 0,
): TestRow {
  const { lat, lon } = createTestPosition(eastMeters, northMeters);
  return { stop_lat: lat, stop_lon: lon };
}

function createRows(
  ids: string[],
  overrides: RowOverrides = {},
  createRow: (id: string, index: number) => TestRow,
): TestRow[] {
  return [...new Set([...ids, ...Object.keys(overrides)])].map((id, index) => ({
    ...createRow(id, index),
    ...overrides[id],
  }));
}

/**
 * Expands `{ 'T4-1': 'A 08:00, B 08:10 08:12, C 08:20' }` to a feed in Europe/Berlin.
 * By default a trip runs daily from 2020 to 2039 on the bus line named before the
 * hyphen, and stops are 3 km apart in order of first mention.
 */
export function createTestTables(
  schedules: Record<string, string>,
  overrides: {
    stops?: RowOverrides;
    routes?: RowOverrides;
    trips?: RowOverrides;
  } = {},
) {
  const stopTimes = Object.entries(schedules).flatMap(([tripId, schedule]) =>
    schedule.split(',').map((text, index): TestRow => {
      const [stopId, arrival, departure = arrival] = text.trim().split(' ');
      return {
        trip_id: tripId,
        stop_id: stopId,
        stop_sequence: index + 1,
        arrival_time: arrival,
        departure_time: departure,
      };
    }),
  );
  const trips = createRows(Object.keys(schedules), overrides.trips, id => ({
    trip_id: id,
    route_id: id.split('-')[0],
    service_id: 'daily',
  }));
  return {
    agency: [
      {
        agency_id: 'agency',
        agency_name: 'Agency',
        agency_timezone: 'Europe/Berlin',
      },
    ],
    calendar: [
      {
        service_id: 'daily',
        ...Object.fromEntries(DAY_COLUMNS.map(day => [day, 1])),
        start_date: '20200101',
        end_date: '20391231',
      },
    ],
    stops: createRows(
      stopTimes.map(row => String(row.stop_id)),
      overrides.stops,
      (id, index) => ({
        stop_id: id,
        stop_name: id,
        ...createStopPosition(index * STOP_SPACING_METERS),
      }),
    ),
    routes: createRows(
      trips.map(row => String(row.route_id)),
      overrides.routes,
      id => ({
        route_id: id,
        route_short_name: id,
        route_type: 3,
      }),
    ),
    trips,
    stop_times: stopTimes,
  };
}
