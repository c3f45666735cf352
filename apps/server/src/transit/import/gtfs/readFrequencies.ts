import { OperatorError } from '../../../OperatorError';
import { getOrCreate } from '../../grouping';
import type { GtfsFeed } from '../feed/GtfsFeed';
import type { GtfsRow } from '../feed/GtfsRow';
import { MAX_FREQUENCY_DEPARTURE_COUNT } from '../importLimits';
import { RowError } from '../ImportReport';
import type { GtfsTrips } from './readTrips';

/** Returns the departure times from the first stop, by trip id. */
export async function readFrequencies(
  feed: GtfsFeed,
  trips: GtfsTrips,
): Promise<Map<string, Set<number>>> {
  const startTimesByTripId = new Map<string, Set<number>>();
  const getStartTimes = (row: GtfsRow) =>
    getOrCreate(
      startTimesByTripId,
      row.getText('trip_id'),
      () => new Set<number>(),
    );
  let departureCount = 0;
  await feed.readTable(
    'frequencies.txt',
    ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    row => {
      row.getReference('trip_id', trips, 'trips.txt');
      const startSeconds = row.getSeconds('start_time');
      const endSeconds = row.getSeconds('end_time');
      const headwaySeconds = row.getInteger('headway_secs');
      if (headwaySeconds === 0) {
        throw new RowError('headway_secs', '0', 'is not positive');
      }
      if (endSeconds <= startSeconds) {
        throw new RowError(
          'end_time',
          row.getText('end_time'),
          'is not after start_time',
        );
      }
      departureCount += Math.ceil((endSeconds - startSeconds) / headwaySeconds);
      if (departureCount > MAX_FREQUENCY_DEPARTURE_COUNT) {
        throw new OperatorError(
          `frequencies.txt line ${row.lineNumber}: the table exceeds the limit of ${MAX_FREQUENCY_DEPARTURE_COUNT} departures`,
        );
      }
      const startTimes = getStartTimes(row);
      for (
        let seconds = startSeconds;
        seconds < endSeconds;
        seconds += headwaySeconds
      ) {
        startTimes.add(seconds);
      }
    },
    // The stop times of a listed trip are a template even if all of its rows are defective.
    getStartTimes,
  );
  return startTimesByTripId;
}
