import { UNREACHABLE } from '../getTransferSeconds';
import { MAX_CHANGES } from '../RoutingOptions';

/** Round `n` holds the results of at most `n` boardings; round 0 is the walk from the source. */
export const ROUND_COUNT = MAX_CHANGES + 2;

/** The earliest time by round and stop, and the stops whose time has just improved. */
export class StopLabels {
  readonly timesByRound: Int32Array[];
  readonly markedStops: Int32Array;
  /** Parallel to `markedStops`: the time before the improvement. */
  readonly previousTimes: Int32Array;
  markedCount = 0;
  readonly isMarked: Uint8Array;
  /** Later rounds would equal this one, so they are neither written nor read. */
  private lastRound = 0;

  constructor(stopCount: number) {
    this.timesByRound = Array.from(
      { length: ROUND_COUNT },
      () => new Int32Array(stopCount),
    );
    this.markedStops = new Int32Array(stopCount + 1);
    this.previousTimes = new Int32Array(stopCount + 1);
    this.isMarked = new Uint8Array(stopCount);
  }

  clearTimes(): void {
    this.timesByRound[0].fill(UNREACHABLE);
    this.lastRound = 0;
    this.clearMarks();
  }

  clearMarks(): void {
    const { markedStops, markedCount, isMarked } = this;
    for (let index = 0; index < markedCount; index++) {
      isMarked[markedStops[index]] = 0;
    }
    this.markedCount = 0;
  }

  /** Must precede the first write to `round`. */
  openRound(round: number): void {
    if (round > this.lastRound) {
      this.timesByRound[round].set(this.timesByRound[this.lastRound++]);
    }
  }

  getTime(stop: number, round: number): number {
    return this.timesByRound[Math.min(round, this.lastRound)][stop];
  }

  improveTime(stop: number, round: number, time: number): void {
    if (time < this.timesByRound[round][stop]) {
      this.markStop(stop, this.timesByRound[round][stop]);
      this.timesByRound[round][stop] = time;
    }
  }

  /** Returns the time of `round`, after applying it to the later rounds. */
  propagateTime(stop: number, round: number): number {
    const { timesByRound, lastRound } = this;
    const time = timesByRound[round][stop];
    for (
      let index = round + 1;
      index <= lastRound && timesByRound[index][stop] > time;
      index++
    ) {
      timesByRound[index][stop] = time;
    }
    return time;
  }

  /** Always writes the next entry and keeps it only for a new stop, which avoids an unpredictable branch. */
  markStop(stop: number, previousTime: number): void {
    this.markedStops[this.markedCount] = stop;
    this.previousTimes[this.markedCount] = previousTime;
    this.markedCount += 1 - this.isMarked[stop];
    this.isMarked[stop] = 1;
  }
}
