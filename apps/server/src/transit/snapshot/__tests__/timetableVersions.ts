import { expect, onTestFinished } from 'vitest';
import { startDevServer } from '../../../../../../dev/startDevServer';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import { writeTestRegion } from '../../../../../../dev/testing/writeTestRegion';
import { createLogger } from '../../../createLogger';
import { createServer } from '../../../createServer';

const START_TIME_MS = Date.parse('2027-01-08T07:00:00+01:00');

const JOURNEYS_PATH = '/journeys?from=stop:A&to=stop:B';
export const TRANSIT_PATHS = [
  JOURNEYS_PATH,
  '/departures?stop=A',
  '/places?q=alder',
  '/stops/A',
  '/region',
  '/ready',
];

/** The id of the only trip tells which version a server answers from. */
export function createVersion(tripId, calendarColumns = {}) {
  const tables = createTestTables(
    { [tripId]: 'A 08:00, B 08:10' },
    { stops: { A: { stop_name: 'Alder' } } },
  );
  return {
    ...tables,
    calendar: [{ ...tables.calendar[0], ...calendarColumns }],
  };
}

export async function writeRegionFile(...regionArguments) {
  const { regionFile, removeRegion } = await writeTestRegion(
    ...regionArguments,
  );
  onTestFinished(removeRegion);
  return regionFile;
}

export async function getServedTripId({ app }) {
  return (await app.inject(JOURNEYS_PATH)).json().journeys?.[0]?.legs[0].tripId;
}

export async function waitForTripId(instances, tripId) {
  await expect
    .poll(() => Promise.all(instances.map(getServedTripId)))
    .toEqual(instances.map(() => tripId));
}

/** Starts another instance on the server's database for the duration of the test. */
export async function startInstance({ context }, regionKeys = {}) {
  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const instance = await createServer({
    ...context,
    logger,
    region: { ...context.region, ...regionKeys },
  });
  onTestFinished(() => instance.app.close());
  return { ...instance, getLog: () => logLines.join('') };
}

export async function startVersionServer() {
  const { regionFile, removeRegion } = await writeTestRegion(
    createVersion('initial'),
  );
  const environment = {
    LOG_LEVEL: 'silent',
    TIMETABLE_POLL_SECONDS: '1',
    GTFS_RECHECK_SECONDS: '1',
    ROUTING_WORKERS: '1',
  };
  return startDevServer({
    regionFile,
    startTimeMs: START_TIME_MS,
    environment,
  }).finally(removeRegion);
}
