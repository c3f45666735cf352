import { UNREACHABLE } from '../getTransferSeconds';
import { MAX_CHANGES } from '../RoutingOptions';

/** Round `n` holds the results of at most `n` transit legs; round 0 is the walk from the origin. */
export const ROUND_COUNT = MAX_CHANGES + 2;

/** The earliest time by stop and round, and the stops whose time has just improved. */
export class StopLabels {
  /** The result of `takeMarkedStops`, which new marks leave untouched. */
  readonly takenStops: Int32Array;
  markedCount = 0;
  private readonly markedStops: Int32Array;
  private readonly isMarked: Uint8Array;
  private readonly times: Int32Array;

  constructor(stopCount: number) {
    this.takenStops = new Int32Array(stopCount);
    this.markedStops = new Int32Array(stopCount);
    this.isMarked = new Uint8Array(stopCount);
    this.times = new Int32Array(stopCount * ROUND_COUNT);
  }

  clearTimes(): void {
    this.times.fill(UNREACHABLE);
    this.takeMarkedStops();
  }

  /** Moves the marked stops to `takenStops` and returns their count. */
  takeMarkedStops(): number {
    const { markedStops, markedCount } = this;
    for (let index = 0; index < markedCount; index++) {
      this.takenStops[index] = markedStops[index];
      this.isMarked[markedStops[index]] = 0;
    }
    this.markedCount = 0;
    return markedCount;
  }

  getTime(stop: number, round: number): number {
    return this.times[stop * ROUND_COUNT + round];
  }

  /** Lowers the time of `round` and of all later rounds to at most `time`. */
  lowerTime(stop: number, round: number, time: number): void {
    const { times } = this;
    const end = (stop + 1) * ROUND_COUNT;
    for (
      let index = stop * ROUND_COUNT + round;
      index < end && times[index] > time;
      index++
    ) {
      times[index] = time;
    }
  }

  markStop(stop: number): void {
    if (this.isMarked[stop] === 0) {
      this.isMarked[stop] = 1;
      this.markedStops[this.markedCount++] = stop;
    }
  }
}
