import { RouteScanner } from './RouteScanner';
import type { SearchSpace, StopWalk } from './SearchSpace';
import type { SearchState } from './SearchState';
import { SpecificTransfers } from './SpecificTransfers';

/**
 * RAPTOR (Delling, Pajor and Werneck) in either direction. Labels persist in
 * `state`, so a further call with an earlier `startTime` only finds improvements.
 */
export class RaptorSearch {
  /** A measure of the work done so far. */
  scannedStopCount = 0;
  private readonly specificTransfers: SpecificTransfers;
  private readonly scanner: RouteScanner;

  constructor(
    private readonly space: SearchSpace,
    private readonly state: SearchState,
    targetLimit: number,
  ) {
    state.clearLabels(targetLimit);
    this.specificTransfers = new SpecificTransfers(space, state);
    this.scanner = new RouteScanner(space, state, this.specificTransfers);
  }

  /** Returns the rounds that improved `state.targetTimes`. */
  runRounds(sources: StopWalk[], startTime: number): number[] {
    const { space, state, scanner } = this;
    for (const { stopIndex, seconds } of sources) {
      state.relaxBoarding(stopIndex, 0, startTime + seconds);
    }
    const improvedRounds: number[] = [];
    for (let round = 1; ; round++) {
      const singleBoardings = this.specificTransfers.takeBoardings();
      const boardingCount =
        state.boardingLabels.markedCount + singleBoardings.length;
      if (boardingCount === 0 || round > space.maxRound) {
        state.boardingLabels.takeMarkedStops();
        return improvedRounds;
      }
      this.scannedStopCount += boardingCount;
      const previousTargetTime = state.targetTimes[round];
      scanner.boardAtMarkedStops(round);
      for (const boarding of singleBoardings) {
        scanner.boardSingleRun(boarding, round);
      }
      if (state.targetTimes[round] < previousTargetTime) {
        improvedRounds.push(round);
        state.lowerTargetLimits(round, state.targetTimes[round] - 1);
      }
      this.relaxTransfers(round);
    }
  }

  /** The second half of a round: turns new arrival labels into boarding labels. */
  private relaxTransfers(round: number): void {
    const { state } = this;
    const { arrivalLabels, boardingLabels } = state;
    const { rules } = this.space;
    const { offsets, values: targetStops } = rules.graph.edges;
    const stopCount = arrivalLabels.takeMarkedStops();
    for (let index = 0; index < stopCount; index++) {
      const stop = arrivalLabels.takenStops[index];
      const time = arrivalLabels.getTime(stop, round);
      if (!state.canReachTarget(stop, round, time)) {
        continue;
      }
      for (let edge = offsets[stop]; edge < offsets[stop + 1]; edge++) {
        if (time < boardingLabels.getTime(targetStops[edge], round)) {
          state.relaxBoarding(
            targetStops[edge],
            round,
            time + rules.getEdgeSeconds(edge),
          );
        }
      }
    }
  }
}
