/** Directed walks between different platforms, as parallel columns. */
export interface TransferWalks {
  fromStopIndexes: ArrayLike<number>;
  toStopIndexes: ArrayLike<number>;
  meters: ArrayLike<number>;
  /** The shortest walk without steps; Infinity if there is none. */
  stepFreeMeters: ArrayLike<number>;
}

export interface TransferRuleSide {
  /** A platform: a rule on a station yields one rule per platform. */
  stopIndex: number;
  /** True if the row names the platform's station, which is less specific. */
  isStation: boolean;
  /** `NO_INDEX` where the row is blank. */
  lineIndex: number;
  tripIdIndex: number;
}

export interface TransferRule {
  from: TransferRuleSide;
  to: TransferRuleSide;
  /** `min_transfer_time`, `DEFAULT_TRANSFER`, `FORBIDDEN_TRANSFER` or `TIMED_TRANSFER`. */
  seconds: number;
}

export interface InSeatTransfer {
  fromTripIdIndex: number;
  toTripIdIndex: number;
}

export interface TransferSources {
  stopCount: number;
  tripIdCount: number;
  walks: TransferWalks;
  rules: TransferRule[];
  inSeatTransfers: InSeatTransfer[];
  /** The walking distance between two stops that have a rule but no entry in `walks`. */
  estimateMeters(fromStopIndex: number, toStopIndex: number): number;
}
