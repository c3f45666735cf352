import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startPolling } from '../startPolling';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

/** Each poll takes 100 ms, and the interval is 1000 ms. */
function startRecordingPoller() {
  const startTimes = [];
  const poller = startPolling(() => {
    startTimes.push(Date.now());
    return new Promise(resolve => setTimeout(resolve, 100));
  }, 1000);
  return { poller, startTimes };
}

test('a poll starts one interval after the previous one ends', async () => {
  const { startTimes } = startRecordingPoller();
  await vi.advanceTimersByTimeAsync(2500);
  expect(startTimes).toEqual([0, 1100, 2200]);
});

test('pollNow waits for the running poll and restarts the interval', async () => {
  const { poller, startTimes } = startRecordingPoller();
  await Promise.all([poller.pollNow(), vi.advanceTimersByTimeAsync(1500)]);
  expect(startTimes).toEqual([0, 100, 1200]);
});

test('stopping during a poll leaves no timer', async () => {
  const { poller } = startRecordingPoller();
  await vi.advanceTimersByTimeAsync(50);
  await Promise.all([poller.stopPolling(), vi.advanceTimersByTimeAsync(100)]);
  expect(vi.getTimerCount()).toBe(0);
});
