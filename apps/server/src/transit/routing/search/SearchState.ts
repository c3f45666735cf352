import { UNREACHABLE } from '../getTransferSeconds';
import { ROUND_COUNT, type StopLabels } from '../network/StopLabels';
import type { SearchSpace } from './SearchSpace';

/** The labels of one search, and the bounds that decide whether a label is worth following. */
export class SearchState {
  readonly arrivalLabels: StopLabels;
  readonly boardingLabels: StopLabels;
  /** By stop: a lower bound of the time to the target. */
  readonly remainingSeconds: Int32Array;
  /** By round: the earliest time at the target, or a lower bound of it. Labels are exact up to this time. */
  readonly targetTimes = new Int32Array(ROUND_COUNT);
  /** By round: the latest time at the target that is still of interest. */
  readonly targetLimits = new Int32Array(ROUND_COUNT);
  /** No journey of interest ends in an earlier round. */
  minTargetRound = 1;

  /** `opposite` is a search from this one's target, in the other direction. */
  constructor(
    private readonly space: SearchSpace,
    private readonly opposite: SearchState | null,
  ) {
    const { memory } = space.network;
    this.arrivalLabels = memory.arrivalLabels;
    this.boardingLabels = memory.boardingLabels;
    this.remainingSeconds = memory.remainingSeconds.fill(0);
  }

  clearLabels(targetLimit: number): void {
    this.arrivalLabels.clearTimes();
    this.boardingLabels.clearTimes();
    this.targetTimes.fill(UNREACHABLE);
    this.targetLimits.fill(targetLimit);
  }

  /** Returns whether `time` improves the result of `round`. */
  improveTargetTime(round: number, time: number): boolean {
    if (time > this.targetLimits[round]) {
      return false;
    }
    lowerTimesFromRound(this.targetTimes, round, time);
    this.lowerTargetLimits(round, time - 1);
    return true;
  }

  lowerTargetLimits(firstRound: number, limit: number): void {
    lowerTimesFromRound(this.targetLimits, firstRound, limit);
  }

  /** The limit for any journey that reaches `round`. */
  getMaxTargetLimit(round: number): number {
    return this.targetLimits[Math.max(round, this.minTargetRound)];
  }

  /**
   * The limit for journeys that board again after this label, or `-UNREACHABLE`
   * if none can meet it. The opposite search tells how many rounds they need at least.
   */
  getTargetLimit(
    stop: number,
    round: number,
    time: number,
    isArrival: boolean,
  ): number {
    const { opposite, targetLimits, space } = this;
    const minTargetTime = time + this.remainingSeconds[stop];
    for (
      let targetRound = Math.max(round + 1, this.minTargetRound);
      targetRound <= space.maxRound &&
      minTargetTime <= targetLimits[targetRound];
      targetRound++
    ) {
      if (
        opposite === null ||
        opposite.mayReachStop(stop, targetRound - round, 0 - time, !isArrival)
      ) {
        return space.isStopUsable(stop)
          ? targetLimits[targetRound]
          : -UNREACHABLE;
      }
    }
    return -UNREACHABLE;
  }

  /** Whether one run boarded at `stop` from `time` on may reach the target. */
  mayFinishFrom(stop: number, time: number): boolean {
    return this.opposite?.mayReachStop(stop, 1, 0 - time, true) ?? true;
  }

  private mayReachStop(
    stop: number,
    round: number,
    maxTime: number,
    isArrival: boolean,
  ): boolean {
    const labels = isArrival ? this.arrivalLabels : this.boardingLabels;
    return (
      this.targetTimes[round] <= maxTime ||
      labels.getTime(stop, round) <= maxTime
    );
  }
}

function lowerTimesFromRound(
  timesByRound: Int32Array,
  firstRound: number,
  time: number,
): void {
  for (let round = firstRound; round < ROUND_COUNT; round++) {
    timesByRound[round] = Math.min(timesByRound[round], time);
  }
}
