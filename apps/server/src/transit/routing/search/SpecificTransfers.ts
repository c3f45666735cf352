import type { RunStop } from '../network/DirectedRoutes';
import type { SearchSpace } from './SearchSpace';
import type { SearchState } from './SearchState';

/**
 * Transfers at stops with rules for particular trips or lines. There an earlier
 * arrival is not always the better one, so one label per stop cannot represent them.
 */
export class SpecificTransfers {
  private pendingBoardings: RunStop[] = [];

  constructor(
    private readonly space: SearchSpace,
    private readonly state: SearchState,
  ) {}

  /** Returns the runs to board in the next round that no boarding label covers. */
  takeBoardings(): RunStop[] {
    const boardings = this.pendingBoardings;
    this.pendingBoardings = [];
    return boardings;
  }

  /** Alights from `run` and from each later run before `endRun` that a rule could favor. */
  alightFromRuns(
    { routes, routeStop, run: firstRun }: RunStop,
    endRun: number,
    round: number,
  ): void {
    const { space, state } = this;
    const stop = routes.table.stopIndexes[routeStop];
    if (!space.isStopUsable(stop)) {
      return;
    }
    const position = routes.getPosition(routeStop);
    state.recordArrival(
      stop,
      round,
      routes.getTime(routes.alighting, firstRun, position),
    );
    for (
      let run = firstRun;
      run !== endRun;
      run = routes.getNextRun(run, endRun)
    ) {
      const time = routes.getTime(routes.alighting, run, position);
      if (
        !state.canReachTarget(stop, round, time) ||
        !this.relaxEdges({ routes, routeStop, run }, round, time)
      ) {
        return;
      }
    }
  }

  /** Returns false if boarding labels already cover all that a rule could permit after `time`. */
  private relaxEdges(arrival: RunStop, round: number, time: number): boolean {
    const { space, state } = this;
    const { edges, hasSpecificRules } = space.rules.graph;
    const stop = arrival.routes.table.stopIndexes[arrival.routeStop];
    let sourceRules: number[] | undefined;
    for (
      let edge = edges.offsets[stop];
      edge < edges.offsets[stop + 1];
      edge++
    ) {
      if (time >= state.boardingLabels.getTime(edges.values[edge], round)) {
        continue;
      }
      if (hasSpecificRules[edge]) {
        sourceRules ??= space.rules.findSourceRules(
          stop,
          space.getRuleSubject(arrival),
        );
        this.relaxEdgeWithRules(edge, sourceRules, round, time);
      } else {
        state.relaxBoarding(
          edges.values[edge],
          round,
          time + space.rules.getEdgeSeconds(edge),
        );
      }
    }
    return sourceRules !== undefined;
  }

  /** Sets the boarding label by the strictest rule, and checks earlier runs one by one. */
  private relaxEdgeWithRules(
    edge: number,
    sourceRules: number[],
    round: number,
    time: number,
  ): void {
    const { space, state } = this;
    const { rules } = space;
    const targetStop = rules.graph.edges.values[edge];
    let minSeconds = rules.getEdgeSeconds(edge);
    let maxSeconds = minSeconds;
    for (const rule of sourceRules) {
      if (rules.graph.specificRules.edgeIndexes[rule] === edge) {
        minSeconds = Math.min(minSeconds, rules.getRuleSeconds(rule));
        maxSeconds = Math.max(maxSeconds, rules.getRuleSeconds(rule));
      }
    }
    state.relaxBoarding(targetStop, round, time + maxSeconds);
    const endTime = Math.min(
      time + maxSeconds,
      state.boardingLabels.getTime(targetStop, round),
    );
    if (time + minSeconds >= endTime) {
      return;
    }
    space.visitRuns(
      'boarding',
      targetStop,
      time + minSeconds,
      (boarding, boardingTime) => {
        if (
          boardingTime >= endTime ||
          !state.canReachTarget(targetStop, round, boardingTime)
        ) {
          return false;
        }
        const target = space.getRuleSubject(boarding);
        if (
          time + rules.getRequiredSeconds(sourceRules, edge, target) <=
          boardingTime
        ) {
          this.pendingBoardings.push(boarding);
        }
        return true;
      },
    );
  }
}
