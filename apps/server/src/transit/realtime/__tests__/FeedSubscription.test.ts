import bindings from 'gtfs-realtime-bindings';
import { expect, test } from 'vitest';
import { encodeFeedMessage } from '../../../../../../dev/fakes/realtime/encodeFeedMessage';
import { compileTestSnapshot } from '../../../../../../dev/testing/compileTestSnapshot';
import { createTestTables } from '../../../../../../dev/testing/createTestTables';
import { createLogger } from '../../../createLogger';
import { EMPTY_OVERLAY } from '../../timetable/createRealtimeOverlay';
import { findTripInstances } from '../../timetable/findTripInstances';
import { parseServiceDate } from '../../timetable/serviceDays';
import { compileFeed } from '../compileFeed';
import { FeedSubscription } from '../FeedSubscription';
import { getTime } from './createTransitFixture';

const { timetable } = await compileTestSnapshot(
  createTestTables({ 'T1-1': 'A 09:00, B 09:10' }),
);

function encodeDelay(delay, timestamp?, updateTimestamp?) {
  return encodeFeedMessage(
    [
      {
        id: '1',
        tripUpdate: {
          trip: { tripId: 'T1-1' },
          delay,
          timestamp: updateTimestamp,
        },
      },
    ],
    timestamp,
  );
}

function createSubscription() {
  const logRecords = [];
  let currentTime, response;
  const subscription = new FeedSubscription('tripUpdates', {
    readBytes: () =>
      response instanceof Error ? Promise.reject(response) : response,
    compileMessage: async message =>
      compileFeed({ ...message, kind: 'tripUpdates', timetable, currentTime }),
    getCurrentTime: () => currentTime,
    logger: createLogger('info', {
      write: line => logRecords.push(JSON.parse(line)),
    }),
  });
  /** Returns the delay that is served after the poll, or null without a prediction. */
  async function pollFeedAt(localTime, nextResponse) {
    [currentTime, response] = [getTime(localTime), nextResponse];
    await subscription.pollFeed(new AbortController().signal);
    const overlay = subscription.compiledFeed?.content.overlay ?? EMPTY_OVERLAY;
    const [{ stopTimes }] = findTripInstances(
      timetable,
      overlay,
      'T1-1',
      parseServiceDate('2027-01-08'),
    );
    return (
      stopTimes[0].predictedDeparture &&
      stopTimes[0].predictedDeparture - stopTimes[0].plannedDeparture
    );
  }
  return {
    pollFeedAt,
    logRecords,
    listProblems: () => logRecords.flatMap(record => record.problem ?? []),
  };
}

test.each([
  ['a failed request', new Error('HTTP status 503'), 'HTTP status 503'],
  [
    'an HTML page',
    Buffer.from('<html>Maintenance</html>'),
    'not a GTFS-Realtime message',
  ],
  ['an empty body', Buffer.alloc(0), 'not a GTFS-Realtime message'],
  [
    'a truncated message',
    encodeDelay(120).subarray(0, -1),
    'not a GTFS-Realtime message',
  ],
  [
    'a DIFFERENTIAL message',
    bindings.transit_realtime.FeedMessage.encode({
      header: { gtfsRealtimeVersion: '2.0', incrementality: 1 },
    }).finish(),
    'DIFFERENTIAL is not supported',
  ],
])(
  '%s keeps the last predictions for 5 minutes and is logged once',
  async (_name, response, problem) => {
    const { pollFeedAt, listProblems, logRecords } = createSubscription();
    await pollFeedAt('08:00', encodeDelay(60, getTime('08:00')));
    expect(await pollFeedAt('08:05', response)).toBe(60);
    expect(await pollFeedAt('08:06', response)).toBeNull();
    expect(listProblems()).toEqual([expect.stringContaining(problem)]);

    expect(await pollFeedAt('08:07', encodeDelay(180, getTime('08:07')))).toBe(
      180,
    );
    expect(logRecords.at(-1).msg).toBe('realtime feed recovered');
  },
);

test.each([
  ['a header timestamp', getTime('08:00')],
  ['no header timestamp', undefined],
  ['a header timestamp in the future', 1000 * getTime('08:00')],
])(
  'a frozen feed with %s goes stale and is logged',
  async (_name, timestamp) => {
    const { pollFeedAt, listProblems } = createSubscription();
    expect(await pollFeedAt('08:00', encodeDelay(60, timestamp))).toBe(60);
    expect(await pollFeedAt('08:06', encodeDelay(60, timestamp))).toBeNull();
    expect(listProblems()).toEqual(['The header timestamp is stale']);
  },
);

test("an update's own timestamp keeps aging while the feed is down", async () => {
  const { pollFeedAt } = createSubscription();
  expect(
    await pollFeedAt(
      '08:00',
      encodeDelay(60, getTime('08:00'), getTime('07:56')),
    ),
  ).toBe(60);
  expect(await pollFeedAt('08:02', new Error('HTTP status 503'))).toBeNull();
});

test('an earlier message does not replace a later one', async () => {
  const { pollFeedAt } = createSubscription();
  await pollFeedAt('08:00', encodeDelay(60, getTime('08:00')));
  expect(await pollFeedAt('08:01', encodeDelay(120, getTime('07:59')))).toBe(
    60,
  );
});
