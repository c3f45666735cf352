import { DAY_MS, HOUR_MS, MINUTE_MS } from '@taktline/core';
import { createMemoryStorage } from '../../../../../dev/fakes/app/createMemoryStorage';
import { createServerClock } from '../createServerClock';

const SERVER_TIME_MS = Date.parse('2027-01-07T07:00:00Z');

let deviceTimeMs;
let storage;
let clock;

async function startClock() {
  // Lets the previous instance finish its writes.
  await jest.advanceTimersByTimeAsync(0);
  clock = createServerClock(storage, { getTimeMs: () => deviceTimeMs });
  await clock.hydrate();
}

beforeEach(async () => {
  deviceTimeMs = SERVER_TIME_MS + DAY_MS;
  storage = createMemoryStorage();
  await startClock();
  clock.recordServerTime(SERVER_TIME_MS);
});

test('the offset corrects the device clock, also after a restart', async () => {
  deviceTimeMs += MINUTE_MS;
  await startClock();
  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + MINUTE_MS);
  expect(clock.isRolledBack()).toBe(false);
});

test('setting the device clock back never decreases the time, also after a restart', async () => {
  deviceTimeMs += HOUR_MS;
  clock.getTimeMs();
  deviceTimeMs -= HOUR_MS;
  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + HOUR_MS);

  await startClock();
  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS + HOUR_MS);
  expect(clock.isRolledBack()).toBe(true);
});

test('a server response replaces a latest time that is in the future', () => {
  deviceTimeMs += DAY_MS;
  clock.getTimeMs();
  clock.recordServerTime(SERVER_TIME_MS);
  expect(clock.getTimeMs()).toBe(SERVER_TIME_MS);
  expect(clock.isRolledBack()).toBe(false);
});

test('a jump notifies listeners, and latency does not', () => {
  const listener = jest.fn();
  clock.subscribeToJumps(listener);
  clock.recordServerTime(SERVER_TIME_MS + 300);
  expect(listener).not.toHaveBeenCalled();
  clock.recordServerTime(SERVER_TIME_MS + MINUTE_MS);
  expect(listener).toHaveBeenCalledTimes(1);
});
