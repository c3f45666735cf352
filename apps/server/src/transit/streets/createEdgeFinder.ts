import { getRadiusBounds, type Coordinates } from '@taktline/core';
import Flatbush from 'flatbush';
import { getSegmentMeters } from '../geometry/PointArrays';
import { SegmentProjector } from '../geometry/SegmentProjector';
import type { StreetGraph } from './StreetNetwork';

const INITIAL_RADIUS_METERS = 40;
/** Ways this much farther than the nearest one count too: a stop is on a road and on its sidewalk. */
const TOLERANCE_METERS = 12;

export interface EdgePosition {
  edgeIndex: number;
  /** Along the edge from its start node. */
  offsetMeters: number;
  /** Between the edge and the location that it is linked to. */
  connectorMeters: number;
}

/** Projects `position` onto the nearest edges that have `requiredFlag`, nearest first. */
type EdgeFinder = (
  position: Coordinates,
  maxMeters: number,
  requiredFlag: number,
) => EdgePosition[];

function projectOntoEdge(
  { edges, points }: StreetGraph,
  edgeIndex: number,
  projector: SegmentProjector,
): EdgePosition {
  let nearestMeters = Infinity;
  let nearestSegment = 0;
  let nearestFraction = 0;
  const firstPoint = edges.pointOffsets[edgeIndex];
  for (
    let index = firstPoint;
    index < edges.pointOffsets[edgeIndex + 1] - 1;
    index++
  ) {
    const meters = projector.projectOntoSegment(points, index);
    if (meters < nearestMeters) {
      nearestMeters = meters;
      nearestSegment = index;
      nearestFraction = projector.fraction;
    }
  }
  let offsetMeters = nearestFraction * getSegmentMeters(points, nearestSegment);
  for (let index = firstPoint; index < nearestSegment; index++) {
    offsetMeters += getSegmentMeters(points, index);
  }
  // Sums of single-precision values are exact, so a walk has one length in both directions.
  return {
    edgeIndex,
    offsetMeters: Math.fround(offsetMeters),
    connectorMeters: Math.fround(nearestMeters),
  };
}

export function createEdgeFinder(graph: StreetGraph): EdgeFinder {
  const edgeTree = Flatbush.from(
    graph.edgeTreeData.buffer,
    graph.edgeTreeData.byteOffset,
  );
  return (position, maxMeters, requiredFlag) => {
    const projector = new SegmentProjector(position);
    for (let radiusMeters = INITIAL_RADIUS_METERS; ; radiusMeters *= 2) {
      const candidates = edgeTree
        .search(
          ...getRadiusBounds(position, radiusMeters),
          edgeIndex => graph.edges.flags[edgeIndex] & requiredFlag,
        )
        .map(edgeIndex => projectOntoEdge(graph, edgeIndex, projector))
        .sort(
          (first, second) => first.connectorMeters - second.connectorMeters,
        );
      const limitMeters = Math.min(
        maxMeters,
        (candidates[0]?.connectorMeters ?? Infinity) + TOLERANCE_METERS,
      );
      if (limitMeters <= radiusMeters) {
        return candidates.filter(
          candidate => candidate.connectorMeters <= limitMeters,
        );
      }
    }
  };
}
