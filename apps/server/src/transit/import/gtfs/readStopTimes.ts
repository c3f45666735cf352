import { groupIndexesByKey } from '../../timetable/indexLists';
import { CAN_ALIGHT, CAN_BOARD } from '../../timetable/Timetable';
import { GrowableArray } from '../collections/GrowableArray';
import type { StringPool } from '../collections/StringPool';
import type { GtfsFeed } from '../feed/GtfsFeed';
import type { GtfsRow } from '../feed/GtfsRow';
import { RowError } from '../ImportReport';
import type { GtfsStops } from './readStops';
import type { GtfsTrip, GtfsTrips } from './readTrips';

export const NO_TIME = -1;
const NOT_AVAILABLE = 1;
const REQUIRED_COLUMNS = [
  'trip_id',
  'stop_id',
  'stop_sequence',
  'arrival_time',
  'departure_time',
];

function readFlags(row: GtfsRow): number {
  return (
    (row.findInteger('pickup_type', 3) === NOT_AVAILABLE ? 0 : CAN_BOARD) |
    (row.findInteger('drop_off_type', 3) === NOT_AVAILABLE ? 0 : CAN_ALIGHT)
  );
}

/** Reads the rows into columns, in file order. A defective row removes its trip from `trips`. */
export async function readStopTimes(
  feed: GtfsFeed,
  trips: GtfsTrips,
  stops: GtfsStops,
  headsignPool: StringPool,
) {
  const [
    tripIndexes,
    lineNumbers,
    stopIndexes,
    sequences,
    arrivals,
    departures,
    headsignIndexes,
  ] = Array.from({ length: 7 }, () => new GrowableArray(Int32Array));
  const flags = new GrowableArray(Uint8Array);
  const shapeDistances = new GrowableArray(Float32Array);

  let trip: GtfsTrip | null = null;

  function addRow(row: GtfsRow): void {
    // Comparing a long id with the previous row's is faster than hashing it.
    if (row.getText('trip_id') !== trip?.id) {
      trip = row.getReference('trip_id', trips, 'trips.txt');
    }
    if (!trip) {
      return;
    }
    if (row.getText('start_pickup_drop_off_window')) {
      feed.report.addDefect(
        'stop_times.txt',
        row.lineNumber,
        new RowError(
          'trip_id',
          trip.id,
          'has an on-demand stop, which is left out',
        ),
      );
      return;
    }
    const stop = row.getReference('stop_id', stops, 'stops.txt');
    const sequence = row.getInteger('stop_sequence');
    const arrival = row.getSeconds('arrival_time', NO_TIME);
    const departure = row.getSeconds('departure_time', arrival);
    tripIndexes.push(trip.index);
    lineNumbers.push(row.lineNumber);
    stopIndexes.push(stop.index);
    sequences.push(sequence);
    arrivals.push(arrival === NO_TIME ? departure : arrival);
    departures.push(departure);
    headsignIndexes.push(
      headsignPool.internString(row.getName('stop_headsign')),
    );
    flags.push(readFlags(row));
    shapeDistances.push(parseFloat(row.getText('shape_dist_traveled')));
  }

  await feed.readTable('stop_times.txt', REQUIRED_COLUMNS, addRow, row => {
    if (trips.has(row.getText('trip_id'))) {
      trips.set(row.getText('trip_id'), null);
    }
  });
  return {
    rowsByTrip: groupIndexesByKey(tripIndexes.getValues(), trips.size),
    lineNumbers: lineNumbers.getValues(),
    stopIndexes: stopIndexes.getValues(),
    sequences: sequences.getValues(),
    arrivals: arrivals.getValues(),
    departures: departures.getValues(),
    headsignIndexes: headsignIndexes.getValues(),
    flags: flags.getValues(),
    shapeDistances: shapeDistances.getValues(),
  };
}

export type StopTimeRows = Awaited<ReturnType<typeof readStopTimes>>;
