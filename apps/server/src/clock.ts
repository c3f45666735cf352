export interface Clock {
  /** Epoch milliseconds, as an integer. */
  getTimeMs(): number;
}

export const systemClock: Clock = { getTimeMs: Date.now };
