import type { Clock } from '../../apps/server/src/clock';

export interface AdjustableClock extends Clock {
  setTimeMs(timeMs: number): void;
}

/** A running clock that starts at `startTimeMs`. */
export function createAdjustableClock(startTimeMs: number): AdjustableClock {
  let offsetMs = startTimeMs - Date.now();
  return {
    getTimeMs: () => Date.now() + offsetMs,
    setTimeMs(timeMs) {
      offsetMs = timeMs - Date.now();
    },
  };
}
