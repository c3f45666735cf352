import { UNREACHABLE } from '../getTransferSeconds';
import { ROUND_COUNT } from '../network/StopLabels';
import type { RangeQuery } from './RangeQuery';
import { RaptorSearch } from './RaptorSearch';
import type { SearchSpace } from './SearchSpace';
import { SearchState } from './SearchState';

/** A single search from the query's sources, whose labels prune the range search from its targets. */
export class Probe {
  readonly state: SearchState;
  /** By round: no journey that is still to be found ends earlier. */
  private readonly minEndTimes = new Int32Array(ROUND_COUNT).fill(-UNREACHABLE);
  private startTime = 0;
  /** The range search's `scannedStopCount` from which probing again is worth its cost. */
  private refreshThreshold = 0;

  constructor(
    private readonly space: SearchSpace,
    private readonly query: RangeQuery,
  ) {
    this.state = new SearchState(space, query.targets, null);
    this.runSearch(query.minStartTime, 1, 0);
  }

  getMinEndTime(): number {
    return this.minEndTimes[this.space.maxRound];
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
      if (
        startTime < this.startTime ||
        (startTime > this.startTime && scannedStopCount > this.refreshThreshold)
      ) {
        this.runSearch(startTime, round, scannedStopCount);
      }
      if (this.minEndTimes[round] <= endTime) {
        return round;
      }
    }
    return null;
  }

  private runSearch(
    startTime: number,
    firstRound: number,
    scannedStopCount: number,
  ): void {
    const { state, query, minEndTimes } = this;
    const search = new RaptorSearch(this.space, state, query.maxEndTime);
    search.runRounds(query.sources, startTime);
    for (let round = firstRound; round < ROUND_COUNT; round++) {
      minEndTimes[round] = Math.max(
        minEndTimes[round],
        state.targetTimes[round],
      );
    }
    this.startTime = startTime;
    this.refreshThreshold = scannedStopCount + search.scannedStopCount;
  }
}
