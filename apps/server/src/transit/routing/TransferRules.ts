import { findPartitionIndex } from '../timetable/binarySearch';
import { NO_INDEX } from '../timetable/noIndex';
import type { Timetable } from '../timetable/Timetable';
import type { TransferGraph } from '../timetable/Transfers';
import { getTransferSeconds } from './getTransferSeconds';
import type { TransferOptions } from './RoutingOptions';

/** What transfers.txt can name of a trip. An added trip has `NO_INDEX` as `tripIdIndex`. */
export interface RuleSubject {
  lineIndex: number;
  tripIdIndex: number;
}

export function createRuleSubject(
  { trips }: Timetable,
  lineIndex: number,
  tripIndex: number,
): RuleSubject {
  return {
    lineIndex,
    tripIdIndex: tripIndex === NO_INDEX ? NO_INDEX : trips.idIndexes[tripIndex],
  };
}

function matchesSelector(selector: number, index: number): boolean {
  return selector === NO_INDEX || selector === index;
}

/** Evaluates a transfer graph under a rider's options. */
export class TransferRules {
  readonly meters: Uint16Array;

  constructor(
    readonly graph: TransferGraph,
    readonly options: TransferOptions,
  ) {
    this.meters = options.stepFree ? graph.stepFreeMeters : graph.meters;
  }

  hasSpecificRules(stop: number): boolean {
    const { offsets } = this.graph.specificRules;
    return offsets[stop] !== offsets[stop + 1];
  }

  /** The time that `edge` requires of trips that no specific rule matches. */
  getEdgeSeconds(edge: number): number {
    return getTransferSeconds(
      this.graph.ruleSeconds[edge],
      this.meters[edge],
      this.options,
    );
  }

  getRuleSeconds(rule: number): number {
    const { seconds, edgeIndexes } = this.graph.specificRules;
    return getTransferSeconds(
      seconds[rule],
      this.meters[edgeIndexes[rule]],
      this.options,
    );
  }

  /** Lists the specific rules that apply to leaving `source` at `stop`. */
  findSourceRules(stop: number, source: RuleSubject): number[] {
    const { offsets, sourceTripIdIndexes, sourceLineIndexes } =
      this.graph.specificRules;
    const end = offsets[stop + 1];
    const rules: number[] = [];
    function addRules(tripIdIndex: number): void {
      let rule = findPartitionIndex(
        offsets[stop],
        end,
        index => sourceTripIdIndexes[index] < tripIdIndex,
      );
      for (; rule < end && sourceTripIdIndexes[rule] === tripIdIndex; rule++) {
        if (matchesSelector(sourceLineIndexes[rule], source.lineIndex)) {
          rules.push(rule);
        }
      }
    }
    addRules(NO_INDEX);
    if (source.tripIdIndex !== NO_INDEX) {
      addRules(source.tripIdIndex);
    }
    return rules;
  }

  /** The time required to board `target` over `edge`, by the most specific of `sourceRules`. */
  getRequiredSeconds(
    sourceRules: number[],
    edge: number,
    target: RuleSubject,
  ): number {
    const {
      edgeIndexes,
      targetLineIndexes,
      targetTripIdIndexes,
      specificities,
    } = this.graph.specificRules;
    let seconds = this.getEdgeSeconds(edge);
    let specificity = 0;
    for (const rule of sourceRules) {
      if (
        edgeIndexes[rule] === edge &&
        specificities[rule] >= specificity &&
        matchesSelector(targetLineIndexes[rule], target.lineIndex) &&
        matchesSelector(targetTripIdIndexes[rule], target.tripIdIndex)
      ) {
        // The stricter of two equally specific rules applies, so both directions agree.
        const tiedSeconds = specificities[rule] === specificity ? seconds : 0;
        seconds = Math.max(tiedSeconds, this.getRuleSeconds(rule));
        specificity = specificities[rule];
      }
    }
    return seconds;
  }
}
