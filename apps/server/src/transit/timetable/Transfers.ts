import type { IndexLists } from './indexLists';

/** Values of a rule's `seconds` other than a minimum transfer time. */
export const DEFAULT_TRANSFER = -1;
export const FORBIDDEN_TRANSFER = -2;
/** `transfer_type` 1: the departing vehicle waits. */
export const TIMED_TRANSFER = -3;

export const NO_WALK = 0xffff;

/** Rules that name a line or a trip. `NO_INDEX` matches any. */
export interface SpecificTransferRules {
  /** The rules of stop `n`, sorted by `sourceTripIdIndexes`, are rows `offsets[n]` to `offsets[n + 1]`. */
  offsets: Int32Array;
  edgeIndexes: Int32Array;
  sourceLineIndexes: Int32Array;
  sourceTripIdIndexes: Int32Array;
  targetLineIndexes: Int32Array;
  targetTripIdIndexes: Int32Array;
  /** The matching rule with the highest value applies. */
  specificities: Uint8Array;
  seconds: Int32Array;
}

/** Transfers as a search in one direction follows them, from a source to a target. */
export interface TransferGraph {
  /** The target stops of each stop, itself included. An index into `values` is an edge index. */
  edges: IndexLists;
  meters: Uint16Array;
  /** `NO_WALK` if every walk has steps. */
  stepFreeMeters: Uint16Array;
  /** The edge's rule that names stops only, else `DEFAULT_TRANSFER`. */
  ruleSeconds: Int32Array;
  /** 1 for an edge that occurs in `specificRules`. */
  hasSpecificRules: Uint8Array;
  specificRules: SpecificTransferRules;
  /** In-seat transfers: the target trip id indexes of each trip id index. */
  inSeatTripIds: IndexLists;
}

export interface Transfers {
  /** From the arriving to the departing trip. */
  forward: TransferGraph;
  /** From the departing to the arriving trip. */
  backward: TransferGraph;
}
