import { HOUR_MS } from '@taktline/core';
import { createFakeApp } from '../../../../../../../dev/fakes/app/createFakeApp';
import { createTransferJourney } from '../../../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_TIME_MS } from '../../../../../../../dev/fakes/app/samples/sampleTime';
import { refreshTrackedJourney } from '../refreshTrackedJourney';

let app;
let responses;

/** Returns the notifications as `<trigger time> <title>`. */
async function refreshJourneyAt(elapsedMinutes, journeyOptions?) {
  const journey = createTransferJourney(journeyOptions);
  responses[`/journeys/${journey.id}`] = { journey };
  app.phone.setState({ clockOffsetMinutes: elapsedMinutes });
  await refreshTrackedJourney(app.services);
  const { formatTime } = app.services.getFormatter();
  return app.phone
    .getState()
    .notifications.map(
      ({ triggerTimeMs, title }) =>
        `${triggerTimeMs === null ? 'now' : formatTime(triggerTimeMs)} ${title}`,
    )
    .sort();
}

const getTracked = () => app.services.stores.trackedJourney.getState().tracked;

beforeEach(async () => {
  responses = {};
  app = createFakeApp({
    responses,
    phoneState: { notificationPermission: 'granted' },
  });
  const journey = createTransferJourney();
  await app.services.hydrateStores();
  await app.services.stores.trackedJourney.updateState(() => ({
    tracked: {
      journey,
      from: journey.from,
      to: journey.to,
      updatedAtMs: SAMPLE_TIME_MS,
      startedAtMs: SAMPLE_TIME_MS - HOUR_MS,
      notifiedInterruptionKey: null,
    },
  }));
});

test('reminders precede the access leg by 5 minutes, and a transfer and alighting by 2', async () => {
  expect(await refreshJourneyAt(-10)).toEqual([
    '08:01 Leave at 08:06 for Mill Bridge',
    '08:17 Change at Central at 08:19',
    '08:29 Get off at Hospital Gate at 08:31',
  ]);
  expect(app.phone.getState().notifications[1].body).toBe(
    'Bus 31 to Lakeside · leaves 08:25 · Stand B',
  );
});

test('a delay moves the reminders', async () => {
  await refreshJourneyAt(-10);
  expect(await refreshJourneyAt(-5, { tramDelayMinutes: 3 })).toEqual([
    '08:04 Leave at 08:09 for Mill Bridge',
    '08:20 Change at Central at 08:22',
    '08:29 Get off at Hospital Gate at 08:31',
  ]);
});

test('a reminder that a shrinking delay moves into the past is shown at once', async () => {
  await refreshJourneyAt(0, { tramDelayMinutes: 4 });
  expect(await refreshJourneyAt(2)).toContain(
    'now Leave at 08:06 for Mill Bridge',
  );
});

test('a delivered reminder is not repeated after a small delay', async () => {
  await refreshJourneyAt(-10);
  expect(await refreshJourneyAt(1.5, { tramDelayMinutes: 1 })).toContain(
    '08:01 Leave at 08:06 for Mill Bridge',
  );
});

test('trigger times are converted to the device clock', async () => {
  app.services.clock.recordServerTime(SAMPLE_TIME_MS - HOUR_MS);
  expect(await refreshJourneyAt(0)).toContain(
    '09:01 Leave at 08:06 for Mill Bridge',
  );
});

test('an in-seat transfer has no reminder', async () => {
  expect(
    await refreshJourneyAt(12, {
      changeBus: leg => ({ ...leg, inSeatTransfer: true }),
    }),
  ).toEqual(['08:29 Get off at Hospital Gate at 08:31']);
});

test('a missed transfer is announced once and cancels the reminders after it', async () => {
  const alightingReminder = '08:25 Get off at Central at 08:27';
  await refreshJourneyAt(12);
  expect(await refreshJourneyAt(19, { tramDelayMinutes: 8 })).toEqual([
    alightingReminder,
    'now You will probably miss Bus 31 at Central',
  ]);
  app.phone.setState({ notifications: [] });
  expect(await refreshJourneyAt(20, { tramDelayMinutes: 8 })).toEqual([
    alightingReminder,
  ]);
});

test('offline, the journey stays until 20 minutes after its arrival', async () => {
  app.phone.setState({ isAirplaneMode: true });
  await refreshJourneyAt(53);
  expect(getTracked().updatedAtMs).toBe(SAMPLE_TIME_MS);
  await refreshJourneyAt(54);
  expect(getTracked()).toBeNull();
});

test('a journey with a missed transfer stays while its delayed leg runs', async () => {
  await refreshJourneyAt(55, { tramDelayMinutes: 40 });
  expect(getTracked()).not.toBeNull();
});
