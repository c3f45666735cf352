import { OperatorError } from '../../../OperatorError';
import { StringPool } from '../collections/StringPool';
import type { GtfsFeed } from '../feed/GtfsFeed';
import type { ImportOptions } from '../ImportSources';
import { readFirstAgency } from './readFirstAgency';
import { readFrequencies } from './readFrequencies';
import { readLines } from './readLines';
import { readServices } from './readServices';
import { readShapes } from './readShapes';
import { readStops } from './readStops';
import { readStopTimes } from './readStopTimes';
import { readTrips } from './readTrips';

/** One table of each list is required. */
const REQUIRED_TABLES = [
  ['agency.txt'],
  ['stops.txt'],
  ['routes.txt'],
  ['trips.txt'],
  ['stop_times.txt'],
  ['calendar.txt', 'calendar_dates.txt'],
];

/** Reads every table but transfers.txt, which refers to the compiled trips. */
export async function readGtfsTables(feed: GtfsFeed, options: ImportOptions) {
  const missingTables = REQUIRED_TABLES.find(
    names => !names.some(name => feed.hasTable(name)),
  );
  if (missingTables) {
    throw new OperatorError(
      `${missingTables.join(' or ')}: the feed lacks this required table`,
    );
  }
  const agency = await readFirstAgency(feed);
  const stops = await readStops(feed);
  const lines = await readLines(feed, options.modeOverrides, agency.id);
  const trips = await readTrips(feed, lines, await readServices(feed));
  const headsignPool = new StringPool();
  return {
    timeZone: agency.timeZone,
    stops,
    stopList: [...stops.values()],
    lines,
    trips,
    headsignPool,
    stopTimeRows: await readStopTimes(feed, trips, stops, headsignPool),
    startTimesByTripId: await readFrequencies(feed, trips),
    ...(await readShapes(feed)),
  };
}

export type GtfsTables = Awaited<ReturnType<typeof readGtfsTables>>;
