import { UNREACHABLE } from '../getTransferSeconds';
import type { Network } from '../network/Network';
import { invertSign, selectDirected } from '../network/Sign';
import { computeLowerBounds } from './computeLowerBounds';
import { findNextStartTime, iterateEndTimes } from './eventTimes';
import { JourneyTracer, type TracedLeg } from './JourneyTracer';
import { Probe } from './Probe';
import type { JourneySummary, RangeQuery } from './RangeQuery';
import { RaptorSearch } from './RaptorSearch';
import { SearchSpace } from './SearchSpace';
import { SearchState } from './SearchState';

export interface FoundJourney extends JourneySummary {
  /** Valid until the iteration continues. */
  traceLegs(): TracedLeg | null;
}

/**
 * Range RAPTOR, run from the targets back to the sources once per end time.
 * Whatever dominates a journey ends no later, so each result is final at once
 * and the caller can stop at any point.
 */
export class RangeSearch {
  readonly minDurationSeconds: number;
  private readonly space: SearchSpace;
  private readonly rangeSpace: SearchSpace;
  private readonly probeState: SearchState;
  private readonly state: SearchState;

  /** Takes over the network's search memory. */
  constructor(
    network: Network,
    private readonly query: RangeQuery,
  ) {
    const { sign, options } = query;
    this.space = new SearchSpace(selectDirected(network, sign), options);
    this.rangeSpace = new SearchSpace(
      selectDirected(network, invertSign(sign)),
      options,
    );
    this.probeState = new SearchState(this.space, null);
    this.state = new SearchState(this.rangeSpace, this.probeState);
    this.minDurationSeconds = computeLowerBounds(
      this.space.network,
      query,
      this.state.remainingSeconds,
    );
  }

  /**
   * Yields the Pareto-optimal journeys by end time, then by round. Journeys that
   * end before `minEndTime` are represented by their best one per round, with
   * `endTime` just below it. Each of `knownJourneys` starts later than every
   * result, so it dominates those that end no earlier and have no fewer rounds.
   */
  *iterateJourneys(
    minStartTime: number,
    minEndTime: number,
    knownJourneys: JourneySummary[] = [],
  ): Generator<FoundJourney> {
    const { space, state } = this;
    const query = { ...this.query, minStartTime, minEndTime };
    const { sources } = query;
    const firstStartTime = findNextStartTime(space, sources, minStartTime);
    const probe = new Probe(space, this.probeState, query, firstStartTime);
    const search = new RaptorSearch(
      this.rangeSpace,
      state,
      sources,
      0 - firstStartTime,
    );
    const firstEndTime = Math.max(
      firstStartTime + this.minDurationSeconds,
      probe.getMinEndTime(),
      minEndTime - 1,
    );

    for (const [endTime, targets] of iterateEndTimes(
      space,
      query,
      firstEndTime,
    )) {
      state.lowerTargetLimits(0, query.maxDurationSeconds - endTime);
      for (const journey of knownJourneys) {
        if (journey.endTime <= endTime) {
          state.lowerTargetLimits(journey.round, -UNREACHABLE);
        }
      }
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
}
