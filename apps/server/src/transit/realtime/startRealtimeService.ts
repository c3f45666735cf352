import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@taktline/core';
import { Piscina } from 'piscina';
import { MIB } from '../../byteUnits';
import { getEpochSeconds } from '../../clock';
import type { ServerContext } from '../../ServerContext';
import { startPolling, type Poller } from '../../startPolling';
import type { CompiledAlert } from '../alerts/compileAlert';
import { createOperatorAlertReader } from '../alerts/createOperatorAlertReader';
import { readFeedSource } from '../readFeedSource';
import { HOUR_SECONDS } from '../timetable/serviceDays';
import type { Timetable } from '../timetable/Timetable';
import type { FeedTask } from './compileFeed';
import { FeedSubscription } from './FeedSubscription';
import type { CompiledFeed, FeedKind } from './RealtimeState';
import { RealtimeStore } from './RealtimeStore';

const READ_LIMITS = { maxBytes: 32 * MIB, timeoutMs: 10_000 };
/** A message that exhausts this heap ends the worker, not the process. */
const WORKER_LIMITS = {
  maxOldGenerationSizeMb: 1536,
  maxYoungGenerationSizeMb: 16,
};
/** How long a new timetable waits for the first poll before it is served without it. */
const FIRST_POLL_TIMEOUT_MS = 2000;
/** How long alerts outlast a feed that has become unreadable. */
const ALERT_RETENTION_SECONDS = HOUR_SECONDS;

/** Polls the region's feeds and the operator's alerts, and matches them to one timetable. */
export async function startRealtimeService(
  context: ServerContext,
  timetable: Timetable,
) {
  const { clock, logger, region, settings, workerDirectory } = context;
  const getCurrentTime = () => getEpochSeconds(clock);
  const intervalMs = settings.REALTIME_POLL_SECONDS * SECOND_MS;
  const readOptions = {
    ...READ_LIMITS,
    headers: settings.REALTIME_REQUEST_HEADERS,
  };
  const store = new RealtimeStore(timetable);
  const subscriptions: FeedSubscription<FeedKind>[] = [];
  const pollers: Poller[] = [];
  // The thread starts with the first message, so a region without feeds has none.
  const worker = new Piscina({
    filename: join(workerDirectory, 'realtimeWorker.js'),
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    resourceLimits: WORKER_LIMITS,
  });
  worker.on('error', error =>
    logger.error({ err: error }, 'realtime worker failed'),
  );

  function subscribeToFeed<Kind extends FeedKind>(
    kind: Kind,
    storeFeed: (feed: CompiledFeed<Kind>, lastSuccessTime: number) => void,
  ): void {
    const source = region[`${kind}Source`];
    if (source === undefined) {
      return;
    }
    const subscription = new FeedSubscription(kind, {
      readBytes: signal => readFeedSource(source, readOptions, signal),
      compileMessage: message =>
        worker.run({
          ...message,
          kind,
          timetable,
          currentTime: getCurrentTime(),
        } satisfies FeedTask<Kind>),
      getCurrentTime,
      logger,
    });
    subscriptions.push(subscription);
    pollers.push(
      startPolling(async signal => {
        await subscription.pollFeed(signal);
        if (subscription.compiledFeed) {
          storeFeed(subscription.compiledFeed, subscription.lastSuccessTime);
        }
      }, intervalMs),
    );
  }

  let feedAlerts: CompiledAlert[] = [];
  let operatorAlerts: CompiledAlert[] = [];
  const storeAlerts = () => store.setAlerts([...operatorAlerts, ...feedAlerts]);
  subscribeToFeed('tripUpdates', feed => store.setTripUpdates(feed));
  subscribeToFeed('vehiclePositions', feed => store.setVehicles(feed.content));
  subscribeToFeed('alerts', (feed, lastSuccessTime) => {
    feedAlerts =
      getCurrentTime() - lastSuccessTime > ALERT_RETENTION_SECONDS
        ? []
        : feed.content;
    storeAlerts();
  });
  const readOperatorAlerts = createOperatorAlertReader(context, timetable);
  pollers.push(
    startPolling(async () => {
      operatorAlerts = await readOperatorAlerts();
      storeAlerts();
    }, intervalMs),
  );

  await Promise.race([
    Promise.all(pollers.map(poller => poller.firstPoll)),
    sleep(FIRST_POLL_TIMEOUT_MS, undefined, { ref: false }),
  ]);
  return {
    subscriptions,
    getState: () => store.getState(getCurrentTime()),
    pollSources: () => Promise.all(pollers.map(poller => poller.pollNow())),
    async stopService() {
      await Promise.all(pollers.map(poller => poller.stopPolling()));
      await worker.destroy();
    },
  };
}
