import type { Coordinates } from '@taktline/core';
import { getSegmentMeters, interpolateSegment } from '../geometry/PointArrays';
import type { WalkLocation } from './createWalkLocator';
import { EDGE_HAS_STEPS, type StreetGraph } from './StreetNetwork';
import type { StreetSearch } from './StreetSearch';

/** Returns the part of an edge between two offsets, in the direction of travel. */
function sliceEdge(
  { edges, points }: StreetGraph,
  edgeIndex: number,
  fromMeters: number,
  toMeters: number,
): Coordinates[] {
  const minMeters = Math.min(fromMeters, toMeters);
  const maxMeters = Math.max(fromMeters, toMeters);
  const lastPoint = edges.pointOffsets[edgeIndex + 1] - 1;
  const slice: Coordinates[] = [];
  let startMeters = 0;
  for (let index = edges.pointOffsets[edgeIndex]; index < lastPoint; index++) {
    const lengthMeters = getSegmentMeters(points, index);
    const startFraction = Math.max(0, (minMeters - startMeters) / lengthMeters);
    const endFraction = Math.min(1, (maxMeters - startMeters) / lengthMeters);
    if (startFraction <= endFraction) {
      slice.push(
        interpolateSegment(points, index, startFraction),
        interpolateSegment(points, index, endFraction),
      );
    }
    startMeters += lengthMeters;
  }
  return fromMeters > toMeters ? slice.reverse() : slice;
}

/** Follows the parent edges back from `destination`. */
export function traceShortestPath(
  search: StreetSearch,
  origin: WalkLocation,
  destination: WalkLocation,
): { points: Coordinates[]; hasSteps: boolean } {
  const { graph, nodeMeters, parentEdges } = search;
  const { fromNodes, toNodes, meters, flags } = graph.edges;
  const totalMeters = search.getMetersTo(destination);
  const endLink = destination.links.find(
    link =>
      search.getMetersToEdgePosition(link) + link.connectorMeters ===
      totalMeters,
  )!;
  const endMeters = search.getMetersToEdgePosition(endLink);
  let { edgeIndex, offsetMeters } = endLink;
  let startLink = origin.links.find(
    link =>
      link.edgeIndex === edgeIndex &&
      link.connectorMeters + Math.abs(link.offsetMeters - offsetMeters) ===
        endMeters,
  );
  let leadsToStartNode =
    nodeMeters[fromNodes[edgeIndex]] + offsetMeters === endMeters;

  const points: Coordinates[] = [];
  let pathFlags = flags[edgeIndex];
  while (!startLink) {
    const node = (leadsToStartNode ? fromNodes : toNodes)[edgeIndex];
    points.push(
      ...sliceEdge(
        graph,
        edgeIndex,
        offsetMeters,
        leadsToStartNode ? 0 : meters[edgeIndex],
      ),
    );
    const parentEdge = parentEdges[node];
    startLink = parentEdge < 0 ? origin.links[~parentEdge] : undefined;
    edgeIndex = startLink?.edgeIndex ?? parentEdge;
    pathFlags |= flags[edgeIndex];
    leadsToStartNode = toNodes[edgeIndex] === node;
    offsetMeters = leadsToStartNode ? meters[edgeIndex] : 0;
  }
  points.push(
    ...sliceEdge(graph, edgeIndex, offsetMeters, startLink.offsetMeters),
  );
  return {
    points: points.reverse(),
    hasSteps: Boolean(
      pathFlags & EDGE_HAS_STEPS || startLink.hasSteps || endLink.hasSteps,
    ),
  };
}
