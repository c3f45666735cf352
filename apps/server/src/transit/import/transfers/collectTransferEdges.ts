import { getIndexList, groupIndexesByKey } from '../../timetable/indexLists';
import { NO_INDEX } from '../../timetable/noIndex';
import {
  DEFAULT_TRANSFER,
  FORBIDDEN_TRANSFER,
} from '../../timetable/Transfers';
import type {
  TransferRule,
  TransferRuleSide,
  TransferSources,
} from './transferSources';

const LINE_SPECIFICITY = 3;
const TRIP_SPECIFICITY = 9;

export interface TransferEdges {
  fromStopIndexes: number[];
  toStopIndexes: number[];
  meters: number[];
  stepFreeMeters: number[];
  ruleSeconds: number[];
  specificRules: { rule: TransferRule; edgeIndex: number }[];
}

function getSideSpecificity(side: TransferRuleSide): number {
  const stopSpecificity = side.isStation ? 0 : 1;
  if (side.tripIdIndex !== NO_INDEX) {
    return TRIP_SPECIFICITY + stopSpecificity;
  }
  return (side.lineIndex === NO_INDEX ? 0 : LINE_SPECIFICITY) + stopSpecificity;
}

/** GTFS precedence: a trip outranks two lines, a line two platforms, and a platform its station. */
export function getRuleSpecificity({ from, to }: TransferRule): number {
  return getSideSpecificity(from) + getSideSpecificity(to);
}

/** Lists one edge per stop, per walk, and per further pair of stops with a rule. */
export function collectTransferEdges({
  stopCount,
  walks,
  rules,
  estimateMeters,
}: TransferSources): TransferEdges {
  const stopIndexes = Array.from({ length: stopCount }, (_, index) => index);
  const zeros = stopIndexes.map(() => 0);
  const fromStopIndexes = stopIndexes.concat(Array.from(walks.fromStopIndexes));
  const edges: TransferEdges = {
    fromStopIndexes,
    toStopIndexes: stopIndexes.concat(Array.from(walks.toStopIndexes)),
    meters: zeros.concat(Array.from(walks.meters)),
    stepFreeMeters: zeros.concat(Array.from(walks.stepFreeMeters)),
    ruleSeconds: fromStopIndexes.map(() => DEFAULT_TRANSFER),
    specificRules: [],
  };
  const walkEdges = groupIndexesByKey(fromStopIndexes, stopCount);
  const ruleEdges = new Map<number, number>();

  function findOrAddEdge(fromStopIndex: number, toStopIndex: number): number {
    const key = fromStopIndex * stopCount + toStopIndex;
    const existingIndex =
      getIndexList(walkEdges, fromStopIndex).find(
        edgeIndex => edges.toStopIndexes[edgeIndex] === toStopIndex,
      ) ?? ruleEdges.get(key);
    if (existingIndex !== undefined) {
      return existingIndex;
    }
    ruleEdges.set(key, edges.meters.length);
    edges.fromStopIndexes.push(fromStopIndex);
    edges.toStopIndexes.push(toStopIndex);
    const meters = estimateMeters(fromStopIndex, toStopIndex);
    edges.stepFreeMeters.push(meters);
    // Beyond walking range, only the trips that a rule matches may transfer.
    edges.ruleSeconds.push(FORBIDDEN_TRANSFER);
    return edges.meters.push(meters) - 1;
  }

  const sortedRules = rules.toSorted(
    (left, right) => getRuleSpecificity(left) - getRuleSpecificity(right),
  );
  for (const rule of sortedRules) {
    const edgeIndex = findOrAddEdge(rule.from.stopIndex, rule.to.stopIndex);
    if (getRuleSpecificity(rule) < LINE_SPECIFICITY) {
      edges.ruleSeconds[edgeIndex] = rule.seconds;
    } else {
      edges.specificRules.push({ rule, edgeIndex });
    }
  }
  return edges;
}
