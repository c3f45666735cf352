import FlatQueue from 'flatqueue';
import { UNREACHABLE } from '../getTransferSeconds';
import type { Network } from '../network/Network';
import { invertSign, selectDirected } from '../network/Sign';
import { computeLowerBounds } from './computeLowerBounds';
import { JourneyTracer, type TracedLeg } from './JourneyTracer';
import { Probe } from './Probe';
import type { JourneySummary, RangeQuery } from './RangeQuery';
import { RaptorSearch } from './RaptorSearch';
import { SearchSpace, type StopWalk } from './SearchSpace';
import { SearchState } from './SearchState';

export interface FoundJourney extends JourneySummary {
  /** Valid until the iteration continues. */
  traceLegs(): TracedLeg | null;
}

/** Yields `firstTime` with all targets, then each later time at which a journey can end, with its targets. */
function* iterateEndTimes(
  space: SearchSpace,
  { targets, maxEndTime }: RangeQuery,
  firstTime: number,
): Generator<[number, StopWalk[]]> {
  const queue = new FlatQueue<StopWalk>();
  let endTime = firstTime;
  let dueTargets = targets;
  while (endTime <= maxEndTime) {
    yield [endTime, dueTargets];
    for (const target of dueTargets) {
      const minTime = endTime - target.seconds + 1;
      queue.push(
        target,
        space.findNextEventTime('alighting', target.stopIndex, minTime) +
          target.seconds,
      );
    }
    endTime = queue.peekValue()!;
    dueTargets = [];
    while (queue.peekValue() === endTime) {
      dueTargets.push(queue.pop()!);
    }
  }
}

function findNextStartTime(
  space: SearchSpace,
  sources: StopWalk[],
  minStartTime: number,
): number {
  return sources.reduce(
    (startTime, { stopIndex, seconds }) =>
      Math.min(
        startTime,
        space.findNextEventTime('boarding', stopIndex, minStartTime + seconds) -
          seconds,
      ),
    UNREACHABLE,
  );
}

/**
 * Yields the Pareto-optimal journeys of `query` by end time, then by round.
 *
 * Range RAPTOR runs from the targets back to the sources, once per end time.
 * Whatever dominates a journey ends no later, so each result is final at once
 * and the caller can stop at any point. Journeys that end before `minEndTime`
 * are represented by their best one per round, with `endTime` just below it.
 */
export function* iterateJourneys(
  network: Network,
  unfilteredQuery: RangeQuery,
): Generator<FoundJourney> {
  const { sign, options } = unfilteredQuery;
  const space = new SearchSpace(selectDirected(network, sign), options);
  const isUsable = (walk: StopWalk) => space.isStopUsable(walk.stopIndex);
  const sources = unfilteredQuery.sources.filter(isUsable);
  const query = {
    ...unfilteredQuery,
    sources,
    targets: unfilteredQuery.targets.filter(isUsable),
  };
  const firstStartTime = findNextStartTime(space, sources, query.minStartTime);
  if (firstStartTime > query.maxEndTime || query.targets.length === 0) {
    return;
  }
  const probe = new Probe(space, query, firstStartTime);
  const rangeSpace = new SearchSpace(
    selectDirected(network, invertSign(sign)),
    options,
  );
  const state = new SearchState(rangeSpace, probe.state);
  const search = new RaptorSearch(
    rangeSpace,
    state,
    sources,
    0 - firstStartTime,
  );
  const minDurationSeconds = computeLowerBounds(
    space.network,
    query,
    state.remainingSeconds,
  );

  const firstEndTime = Math.max(
    firstStartTime + minDurationSeconds,
    probe.getMinEndTime(),
    query.minEndTime - 1,
  );
  for (const [endTime, targets] of iterateEndTimes(
    space,
    query,
    firstEndTime,
  )) {
    state.lowerTargetLimits(0, query.maxDurationSeconds - endTime);
    const minRound = probe.prepareLabels(
      endTime,
      state.targetLimits,
      search.scannedStopCount,
    );
    if (probe.getMinEndTime() > query.maxEndTime) {
      return;
    }
    if (minRound === null) {
      continue;
    }
    state.minTargetRound = minRound;
    for (const round of search.runRounds(targets, 0 - endTime)) {
      const summary = {
        startTime: 0 - state.targetTimes[round],
        endTime,
        round,
      };
      yield {
        ...summary,
        traceLegs: () =>
          new JourneyTracer(space, state, query, summary).traceLegs(),
      };
      // A better journey has to start with a later run, which may be much later.
      state.lowerTargetLimits(
        round,
        0 - findNextStartTime(space, sources, summary.startTime + 1),
      );
    }
  }
}
