import { SECOND_MS } from '@taktline/core';

export interface Clock {
  /** Epoch milliseconds, as an integer. */
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: Date.now };

export function getEpochSeconds(clock: Clock): number {
  return Math.floor(clock.getTimeMs() / SECOND_MS);
}
