import type { RunStop } from '../network/DirectedRoutes';
import type { SearchSpace } from './SearchSpace';
import type { SearchState } from './SearchState';

interface RuleArrival {
  arrival: RunStop;
  time: number;
  round: number;
  /** The target limit of journeys through this arrival. */
  limit: number;
}

/** Sets the boarding label by the strictest rule, and tests earlier runs one by one. */
function relaxEdgeWithRules(
  space: SearchSpace,
  { boardingLabels, remainingSeconds }: SearchState,
  { time, round, limit }: RuleArrival,
  edge: number,
  sourceRules: number[],
  boardings: RunStop[],
): void {
  const { rules } = space;
  const stop = rules.graph.edges.values[edge];
  let minSeconds = space.edgeSeconds[edge];
  let maxSeconds = minSeconds;
  for (const rule of sourceRules) {
    if (rules.graph.specificRules.edgeIndexes[rule] === edge) {
      minSeconds = Math.min(minSeconds, rules.getRuleSeconds(rule));
      maxSeconds = Math.max(maxSeconds, rules.getRuleSeconds(rule));
    }
  }
  boardingLabels.improveTime(stop, round, time + maxSeconds);
  const maxTime = Math.min(
    boardingLabels.getTime(stop, round) - 1,
    limit - remainingSeconds[stop],
  );
  if (time + minSeconds > maxTime) {
    return;
  }
  space.visitRuns(
    'boarding',
    stop,
    time + minSeconds,
    maxTime,
    (boarding, boardingTime) => {
      if (
        time +
          rules.getRequiredSeconds(
            sourceRules,
            edge,
            space.getRuleSubject(boarding),
          ) <=
        boardingTime
      ) {
        boardings.push(boarding);
      }
      return true;
    },
  );
}

/**
 * Relaxes the transfers of one run at a stop with specific rules, and appends to
 * `boardings` the runs that no label covers. Returns whether a later run could add anything.
 */
export function relaxSpecificRules(
  space: SearchSpace,
  state: SearchState,
  ruleArrival: RuleArrival,
  boardings: RunStop[],
): boolean {
  const { arrival, time, round, limit } = ruleArrival;
  const { edges, hasSpecificRules } = space.rules.graph;
  const { boardingLabels, remainingSeconds } = state;
  const labelTimes = boardingLabels.timesByRound[round];
  const stop = arrival.routes.table.stopIndexes[arrival.routeStop];
  let sourceRules: number[] | undefined;
  for (let edge = edges.offsets[stop]; edge < edges.offsets[stop + 1]; edge++) {
    const targetStop = edges.values[edge];
    if (time >= labelTimes[targetStop]) {
      continue;
    }
    if (!hasSpecificRules[edge]) {
      boardingLabels.improveTime(
        targetStop,
        round,
        time + space.edgeSeconds[edge],
      );
    } else if (time + remainingSeconds[targetStop] <= limit) {
      sourceRules ??= space.rules.findSourceRules(
        stop,
        space.getRuleSubject(arrival),
      );
      relaxEdgeWithRules(
        space,
        state,
        ruleArrival,
        edge,
        sourceRules,
        boardings,
      );
    }
  }
  return sourceRules !== undefined;
}
