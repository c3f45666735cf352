import { UNREACHABLE } from '../getTransferSeconds';
import { RouteScanner } from './RouteScanner';
import type { SearchSpace, StopWalk } from './SearchSpace';
import type { SearchState } from './SearchState';
import { TripTransfers } from './TripTransfers';

/**
 * RAPTOR (Delling, Pajor and Werneck) in either direction. Labels persist in
 * `state`, so a further call with an earlier `startTime` only finds improvements.
 */
export class RaptorSearch {
  /** A measure of the work done so far. */
  scannedStopCount = 0;
  private readonly tripTransfers: TripTransfers;
  private readonly scanner: RouteScanner;

  constructor(
    private readonly space: SearchSpace,
    private readonly state: SearchState,
    private readonly targets: StopWalk[],
    targetLimit: number,
  ) {
    state.clearLabels(targetLimit);
    this.tripTransfers = new TripTransfers(space, state);
    this.scanner = new RouteScanner(space, state, this.tripTransfers);
  }

  /**
   * Yields each round that improves `state.targetTimes`, as early as possible:
   * the caller may lower the limits or stop. Ends before a round that would exceed `maxStopCount`.
   */
  *runRounds(
    sources: StopWalk[],
    startTime: number,
    maxStopCount = UNREACHABLE,
  ): Generator<number> {
    const { space, state, scanner } = this;
    const { arrivalLabels, boardingLabels } = state;
    const { boardings } = this.tripTransfers;
    for (const { stopIndex, seconds } of sources) {
      boardingLabels.improveTime(stopIndex, 0, startTime + seconds);
    }

    for (
      let round = 1;
      round <= space.maxRound &&
      boardingLabels.markedCount + boardings.length > 0;
      round++
    ) {
      this.scannedStopCount += boardingLabels.markedCount;
      if (this.scannedStopCount > maxStopCount) {
        state.targetTimes.fill(startTime, round);
        break;
      }
      arrivalLabels.openRound(round);
      boardingLabels.openRound(round);
      scanner.scanRoutes(round, 'final');
      if (state.improveTargetTime(round, this.getTargetTime(round))) {
        yield round;
      }
      scanner.scanRoutes(round, 'intermediate');
      boardingLabels.clearMarks();
      this.relaxTransfers(round);
      this.tripTransfers.relaxTransfers(round);
    }
    boardingLabels.clearMarks();
    boardings.length = 0;
  }

  private getTargetTime(round: number): number {
    const arrivalTimes = this.state.arrivalLabels.timesByRound[round];
    let time = UNREACHABLE;
    for (const { stopIndex, seconds } of this.targets) {
      time = Math.min(time, arrivalTimes[stopIndex] + seconds);
    }
    return time;
  }

  /** The second half of a round: turns new arrival labels into boarding labels. */
  private relaxTransfers(round: number): void {
    const { state } = this;
    const { arrivalLabels, boardingLabels, remainingSeconds } = state;
    const { markedStops, markedCount } = arrivalLabels;
    const boardingTimes = boardingLabels.timesByRound[round];
    const { edgeSeconds, rules } = this.space;
    const { offsets, values: targetStops } = rules.graph.edges;
    for (let index = 0; index < markedCount; index++) {
      const stop = markedStops[index];
      const arrivalTime = arrivalLabels.propagateTime(stop, round);
      const limit = state.getTargetLimit(stop, round, arrivalTime, true);
      if (
        arrivalTime > limit ||
        (this.tripTransfers.isNeeded && rules.hasSpecificRules(stop))
      ) {
        continue;
      }
      const endEdge = offsets[stop + 1];
      for (let edge = offsets[stop]; edge < endEdge; edge++) {
        const targetStop = targetStops[edge];
        const time = arrivalTime + edgeSeconds[edge];
        if (
          time < boardingTimes[targetStop] &&
          time + remainingSeconds[targetStop] <= limit
        ) {
          boardingLabels.markStop(targetStop, boardingTimes[targetStop]);
          boardingTimes[targetStop] = time;
        }
      }
    }
    arrivalLabels.clearMarks();
  }
}
