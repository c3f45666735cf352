import { UNREACHABLE } from '../getTransferSeconds';
import type { SearchMemory } from '../network/Network';
import { ROUND_COUNT, type StopLabels } from '../network/StopLabels';
import type { SearchSpace, StopWalk } from './SearchSpace';

/** The labels of one search, and the bounds that decide whether a label is worth keeping. */
export class SearchState {
  readonly arrivalLabels: StopLabels;
  readonly boardingLabels: StopLabels;
  /** By round: the earliest time at the target. */
  readonly targetTimes = new Int32Array(ROUND_COUNT).fill(UNREACHABLE);
  /** By round: the latest time at the target that is still of interest. */
  readonly targetLimits = new Int32Array(ROUND_COUNT).fill(UNREACHABLE - 1);
  /** No journey of interest ends in an earlier round. */
  minTargetRound = 1;
  private readonly memory: SearchMemory;
  private readonly stationIndexes: Int32Array;
  private readonly maxRound: number;

  /** `opposite` is a search from this one's target, in the other direction. */
  constructor(
    private readonly space: SearchSpace,
    targets: StopWalk[],
    private readonly opposite: SearchState | null,
  ) {
    this.memory = space.network.memory;
    this.arrivalLabels = this.memory.arrivalLabels;
    this.boardingLabels = this.memory.boardingLabels;
    this.stationIndexes = space.network.timetable.stops.stationIndexes;
    this.maxRound = space.maxRound;
    this.memory.remainingSeconds.fill(0);
    this.memory.targetWalkSeconds.fill(UNREACHABLE);
    for (const { stopIndex, seconds } of targets) {
      this.memory.targetWalkSeconds[stopIndex] = seconds;
    }
  }

  clearLabels(targetLimit: number): void {
    this.arrivalLabels.clearTimes();
    this.boardingLabels.clearTimes();
    this.space.network.layers.forEach(routes => routes.clearReachedRuns());
    this.targetTimes.fill(UNREACHABLE);
    this.targetLimits.fill(targetLimit);
  }

  lowerTargetLimits(firstRound: number, limit: number): void {
    for (let round = firstRound; round < ROUND_COUNT; round++) {
      this.targetLimits[round] = Math.min(this.targetLimits[round], limit);
    }
  }

  /** Once false for a run, it is false for the run's later stops and for later runs. */
  canReachTarget(stop: number, round: number, time: number): boolean {
    return (
      time + this.memory.remainingSeconds[this.stationIndexes[stop]] <=
      this.targetLimits[Math.max(round, this.minTargetRound)]
    );
  }

  /** Records an arrival without scheduling the stop's transfers. */
  recordArrival(stop: number, round: number, time: number): void {
    this.arrivalLabels.lowerTime(stop, round, time);
    const targetTime = time + this.memory.targetWalkSeconds[stop];
    if (targetTime <= this.targetLimits[round]) {
      for (let laterRound = round; laterRound < ROUND_COUNT; laterRound++) {
        this.targetTimes[laterRound] = Math.min(
          this.targetTimes[laterRound],
          targetTime,
        );
      }
      // Equal times stay of interest within the round: one of them may need less walking.
      this.lowerTargetLimits(round, targetTime);
    }
  }

  relaxArrival(stop: number, round: number, time: number): void {
    if (
      time < this.arrivalLabels.getTime(stop, round) &&
      this.isPromising(stop, round, time, true)
    ) {
      this.recordArrival(stop, round, time);
      this.arrivalLabels.markStop(stop);
    }
  }

  relaxBoarding(stop: number, round: number, time: number): void {
    if (
      time < this.boardingLabels.getTime(stop, round) &&
      this.isPromising(stop, round, time, false)
    ) {
      this.boardingLabels.lowerTime(stop, round, time);
      this.boardingLabels.markStop(stop);
    }
  }

  /**
   * The opposite search tells how many more rounds the target needs from here,
   * and so which limit the label has to meet. Its labels are exact only up to
   * its own target times, at which it stopped.
   */
  private isPromising(
    stop: number,
    round: number,
    time: number,
    isArrival: boolean,
  ): boolean {
    const { opposite, targetLimits } = this;
    if (!this.space.isStopUsable(stop)) {
      return false;
    }
    if (opposite === null) {
      return time <= targetLimits[round];
    }
    const labels = isArrival ? opposite.boardingLabels : opposite.arrivalLabels;
    const minTargetTime =
      time + this.memory.remainingSeconds[this.stationIndexes[stop]];
    for (
      let targetRound = Math.max(round, this.minTargetRound);
      targetRound <= this.maxRound &&
      minTargetTime <= targetLimits[targetRound];
      targetRound++
    ) {
      const oppositeRound = targetRound - round;
      const oppositeTime = Math.min(
        labels.getTime(stop, oppositeRound),
        opposite.targetTimes[oppositeRound],
      );
      if (time + oppositeTime <= 0) {
        return true;
      }
    }
    return false;
  }
}
