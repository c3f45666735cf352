import { MINUTE_MS, SECOND_MS } from '@taktline/core';
import * as v from 'valibot';
import type {
  DeviceService,
  KeyValueStorage,
} from '../platform/deviceServices';
import { createPersistedStore } from '../store/createPersistedStore';

/** Bounds both the write rate and the progress of `latestTimeMs` that a restart loses. */
const WRITE_INTERVAL_MS = 5 * SECOND_MS;
/** Smaller offset changes are network latency. */
const MIN_OFFSET_JUMP_MS = 2 * SECOND_MS;
const ROLLBACK_TOLERANCE_MS = MINUTE_MS;

/**
 * Estimates the server's time from the device clock. Between server responses
 * it never decreases, so setting the device clock back makes no expired ticket valid.
 */
export function createServerClock(
  storage: KeyValueStorage,
  device: Pick<DeviceService, 'getTimeMs'>,
) {
  const store = createPersistedStore({
    storage,
    key: 'server-clock',
    version: 1,
    schema: v.object({ offsetMs: v.number(), latestTimeMs: v.number() }),
    initialState: { offsetMs: 0, latestTimeMs: 0 },
  });
  let latestTimeMs = 0;

  const estimateTimeMs = () => device.getTimeMs() + store.getState().offsetMs;

  function getTimeMs() {
    const storedTimeMs = store.getState().latestTimeMs;
    const timeMs = Math.max(estimateTimeMs(), latestTimeMs, storedTimeMs);
    // 0 means that neither storage nor the server has supplied an offset, so the estimate is no lower bound.
    if (storedTimeMs > 0) {
      latestTimeMs = timeMs;
      if (timeMs - storedTimeMs >= WRITE_INTERVAL_MS) {
        void store.updateState(() => ({ latestTimeMs: timeMs }));
      }
    }
    return timeMs;
  }

  return {
    hydrate: store.hydrate,
    getTimeMs,
    /** True while the device clock is more than `ROLLBACK_TOLERANCE_MS` behind `latestTimeMs`. */
    isRolledBack: () => getTimeMs() - estimateTimeMs() > ROLLBACK_TOLERANCE_MS,
    recordServerTime(serverTimeMs: number) {
      const offsetMs = serverTimeMs - device.getTimeMs();
      latestTimeMs = serverTimeMs;
      const stored = store.getState();
      const storedAgeMs = serverTimeMs - stored.latestTimeMs;
      const hasOffsetJump =
        Math.abs(offsetMs - stored.offsetMs) >= MIN_OFFSET_JUMP_MS;
      if (
        hasOffsetJump ||
        storedAgeMs < 0 ||
        storedAgeMs >= WRITE_INTERVAL_MS
      ) {
        void store.updateState(() => ({
          offsetMs,
          latestTimeMs: serverTimeMs,
        }));
      }
    },
    /** Calls `listener` when a server response moves the estimate. */
    subscribeToJumps: (listener: () => void) =>
      store.subscribe((state, previousState) => {
        const offsetChangeMs = Math.abs(
          state.offsetMs - previousState.offsetMs,
        );
        const rollbackMs = previousState.latestTimeMs - state.latestTimeMs;
        if (Math.max(offsetChangeMs, rollbackMs) >= MIN_OFFSET_JUMP_MS) {
          listener();
        }
      }),
  };
}
