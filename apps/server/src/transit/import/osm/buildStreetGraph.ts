import { getBounds, getMetersBetween } from '@taktline/core';
import Flatbush from 'flatbush';
import { OperatorError } from '../../../OperatorError';
import { createPointArrays } from '../../geometry/PointArrays';
import { getOrCreate } from '../../grouping';
import type { StreetGraph } from '../../streets/StreetNetwork';
import { createOffsets, groupIndexesByKey } from '../../timetable/indexLists';
import type { OsmExtract, WalkableWay } from './readOsmExtract';

function splitWaysAtJunctions({ ways, nodes }: OsmExtract): WalkableWay[] {
  const useCounts = new Uint8ClampedArray(nodes.nodeCount);
  ways.forEach(way => way.nodeIndexes.forEach(node => useCounts[node]++));
  const edges: WalkableWay[] = [];
  for (const { nodeIndexes, flags } of ways) {
    let start = 0;
    for (let end = 1; end < nodeIndexes.length; end++) {
      // A loop is split as well, so that the two ends of an edge differ.
      if (
        useCounts[nodeIndexes[end]] > 1 ||
        end === nodeIndexes.length - 1 ||
        nodeIndexes[end + 1] === nodeIndexes[start]
      ) {
        edges.push({ nodeIndexes: nodeIndexes.slice(start, end + 1), flags });
        start = end;
      }
    }
  }
  return edges;
}

export function buildStreetGraph(extract: OsmExtract): StreetGraph {
  const edges = splitWaysAtJunctions(extract);
  if (edges.length === 0) {
    throw new OperatorError('osmPath: the extract has no walkable way');
  }
  const { getPosition } = extract.nodes;
  const graphNodeByOsmNode = new Map<number, number>();
  const getGraphNode = (osmNode: number) =>
    getOrCreate(graphNodeByOsmNode, osmNode, () => graphNodeByOsmNode.size);

  const pointOffsets = createOffsets(
    edges.map(edge => edge.nodeIndexes.length),
  );
  const points = {
    lats: new Float64Array(pointOffsets[edges.length]),
    lons: new Float64Array(pointOffsets[edges.length]),
  };
  const meters = new Float32Array(edges.length);
  /** Edge `e` starts at element `2e` and ends at element `2e + 1`. */
  const endNodes = new Int32Array(2 * edges.length);
  const edgeTree = new Flatbush(edges.length);
  edges.forEach(({ nodeIndexes }, edgeIndex) => {
    const positions = nodeIndexes.map(getPosition);
    let edgeMeters = 0;
    positions.forEach((position, index) => {
      points.lats[pointOffsets[edgeIndex] + index] = position.lat;
      points.lons[pointOffsets[edgeIndex] + index] = position.lon;
      edgeMeters += index && getMetersBetween(positions[index - 1], position);
    });
    meters[edgeIndex] = edgeMeters;
    endNodes[2 * edgeIndex] = getGraphNode(nodeIndexes[0]);
    endNodes[2 * edgeIndex + 1] = getGraphNode(nodeIndexes.at(-1)!);
    edgeTree.add(...getBounds(positions));
  });
  edgeTree.finish();

  const arcs = groupIndexesByKey(endNodes, graphNodeByOsmNode.size);
  return {
    nodes: {
      ...createPointArrays([...graphNodeByOsmNode.keys()].map(getPosition)),
      arcOffsets: arcs.offsets,
    },
    arcs: {
      toNodes: arcs.values.map(index => endNodes[index ^ 1]),
      edges: arcs.values.map(index => index >> 1),
    },
    edges: {
      fromNodes: endNodes.filter((_node, index) => index % 2 === 0),
      toNodes: endNodes.filter((_node, index) => index % 2 === 1),
      meters,
      flags: Uint8Array.from(edges, edge => edge.flags),
      pointOffsets,
    },
    points,
    edgeTreeData: new Uint8Array(edgeTree.data),
  };
}
