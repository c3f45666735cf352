import { UNREACHABLE } from '../getTransferSeconds';
import { ROUND_COUNT } from '../network/StopLabels';
import type { RangeQuery } from './RangeQuery';
import { RaptorSearch } from './RaptorSearch';
import type { SearchSpace } from './SearchSpace';
import type { SearchState } from './SearchState';

/** Budgets in scanned stops, relative to the network's stop count. They affect speed only. */
const FIRST_PROBE_BUDGET = 0.01;
const RANGE_SEARCH_BUDGET = 3;
const MAX_RANGE_SEARCH_STOP_COUNT = 20_000;

/**
 * A single search from the query's sources, whose labels prune the range search
 * from its targets. The first one covers only the cheap early rounds; a complete
 * one follows whenever the range search has done more work than it would cost.
 */
export class Probe {
  /** By round: no journey that is still to be found ends earlier. */
  private readonly minEndTimes = new Int32Array(ROUND_COUNT).fill(-UNREACHABLE);
  private startTime = 0;
  private isComplete = false;
  private refreshStopCount: number;

  constructor(
    private readonly space: SearchSpace,
    private readonly state: SearchState,
    private readonly query: RangeQuery,
    startTime: number,
  ) {
    const stopCount = space.network.timetable.stops.lats.length;

    this.runSearch(
      startTime,
      1,
      query.sources.length + Math.ceil(stopCount * FIRST_PROBE_BUDGET),
    );
    this.refreshStopCount = Math.min(
      stopCount * RANGE_SEARCH_BUDGET,
      MAX_RANGE_SEARCH_STOP_COUNT,
    );
  }

  getMinEndTime(): number {
    let minEndTime = UNREACHABLE;
    for (let round = 1; round <= this.space.maxRound; round++) {
      minEndTime = Math.min(minEndTime, this.minEndTimes[round]);
    }
    return minEndTime;
  }

  /**
   * Makes the labels valid for journeys that end at `endTime` and meet the range
   * search's `targetLimits`. Returns the least round of such a journey, or null.
   */
  prepareLabels(
    endTime: number,
    targetLimits: Int32Array,
    scannedStopCount: number,
  ): number | null {
    for (let round = 1; round <= this.space.maxRound; round++) {
      const startTime = 0 - targetLimits[round];
      if (this.minEndTimes[round] > endTime || startTime > endTime) {
        continue;
      }
      // Labels from an earlier start stay valid but prune less and less.
      const isOutdated = startTime > this.startTime || !this.isComplete;
      if (
        startTime < this.startTime ||
        (isOutdated && scannedStopCount > this.refreshStopCount)
      ) {
        this.refreshStopCount =
          scannedStopCount + this.runSearch(startTime, round, UNREACHABLE);
      }
      if (this.minEndTimes[round] <= endTime) {
        return round;
      }
    }
    return null;
  }

  /** Returns the number of scanned stops. */
  private runSearch(
    startTime: number,
    firstRound: number,
    maxStopCount: number,
  ): number {
    const { state, query, minEndTimes } = this;
    const search = new RaptorSearch(
      this.space,
      state,
      query.targets,
      query.maxEndTime,
    );
    Array.from(search.runRounds(query.sources, startTime, maxStopCount));
    for (let round = firstRound; round < ROUND_COUNT; round++) {
      minEndTimes[round] = Math.max(
        minEndTimes[round],
        state.targetTimes[round],
      );
    }
    this.startTime = startTime;
    this.isComplete = search.scannedStopCount <= maxStopCount;
    return search.scannedStopCount;
  }
}
