import { groupIndexesByKey, type IndexLists } from '../../timetable/indexLists';
import {
  NO_WALK,
  type SpecificTransferRules,
  type TransferGraph,
  type Transfers,
} from '../../timetable/Transfers';
import {
  collectTransferEdges,
  getRuleSpecificity,
  type TransferEdges,
} from './collectTransferEdges';
import type { TransferRule, TransferSources } from './transferSources';

type Side = 'from' | 'to';

function selectValues(lists: IndexLists, column: number[]): IndexLists {
  return {
    offsets: lists.offsets,
    values: lists.values.map(index => column[index]),
  };
}

function buildSpecificRules(
  edges: TransferEdges,
  edgesByStop: IndexLists,
  source: Side,
  target: Side,
): SpecificTransferRules {
  const sortedEdgeIndexes = new Int32Array(edgesByStop.values.length);
  edgesByStop.values.forEach((edgeIndex, sortedIndex) => {
    sortedEdgeIndexes[edgeIndex] = sortedIndex;
  });
  const rows = edges.specificRules.toSorted(
    ({ rule: left }, { rule: right }) =>
      left[source].stopIndex - right[source].stopIndex ||
      left[source].tripIdIndex - right[source].tripIdIndex,
  );
  const createColumn = (
    getValue: (rule: TransferRule, edgeIndex: number) => number,
  ) => new Int32Array(rows.map(row => getValue(row.rule, row.edgeIndex)));
  return {
    offsets: groupIndexesByKey(
      rows.map(row => row.rule[source].stopIndex),
      edgesByStop.offsets.length - 1,
    ).offsets,
    edgeIndexes: createColumn((_, edgeIndex) => sortedEdgeIndexes[edgeIndex]),
    sourceLineIndexes: createColumn(rule => rule[source].lineIndex),
    sourceTripIdIndexes: createColumn(rule => rule[source].tripIdIndex),
    targetLineIndexes: createColumn(rule => rule[target].lineIndex),
    targetTripIdIndexes: createColumn(rule => rule[target].tripIdIndex),
    specificities: new Uint8Array(
      rows.map(row => getRuleSpecificity(row.rule)),
    ),
    seconds: createColumn(rule => rule.seconds),
  };
}

function buildTransferGraph(
  { stopCount, tripIdCount, inSeatTransfers }: TransferSources,
  edges: TransferEdges,
  source: Side,
  target: Side,
): TransferGraph {
  const edgesByStop = groupIndexesByKey(
    edges[`${source}StopIndexes`],
    stopCount,
  );
  const sortColumn = (column: number[]) =>
    edgesByStop.values.map(edgeIndex => Math.round(column[edgeIndex]));
  const sortMeters = (column: number[]) =>
    new Uint16Array(
      sortColumn(column.map(meters => Math.min(meters, NO_WALK))),
    );
  const specificRules = buildSpecificRules(edges, edgesByStop, source, target);
  const hasSpecificRules = new Uint8Array(edges.meters.length);
  for (const edgeIndex of specificRules.edgeIndexes) {
    hasSpecificRules[edgeIndex] = 1;
  }
  const listTripIds = (side: Side) =>
    inSeatTransfers.map(transfer => transfer[`${side}TripIdIndex`]);
  return {
    edges: selectValues(edgesByStop, edges[`${target}StopIndexes`]),
    meters: sortMeters(edges.meters),
    stepFreeMeters: sortMeters(edges.stepFreeMeters),
    ruleSeconds: sortColumn(edges.ruleSeconds),
    hasSpecificRules,
    specificRules,
    inSeatTripIds: selectValues(
      groupIndexesByKey(listTripIds(source), tripIdCount),
      listTripIds(target),
    ),
  };
}

export function buildTransfers(sources: TransferSources): Transfers {
  const edges = collectTransferEdges(sources);
  return {
    forward: buildTransferGraph(sources, edges, 'from', 'to'),
    backward: buildTransferGraph(sources, edges, 'to', 'from'),
  };
}
