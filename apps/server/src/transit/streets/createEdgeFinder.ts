import type { Coordinates } from '@taktline/core';
import Flatbush from 'flatbush';
import { getRadiusBounds } from '../geometry/distance';
import { getSegmentMeters, SegmentProjector } from '../geometry/PointArrays';
import type { StreetGraph } from './StreetNetwork';

const INITIAL_RADIUS_METERS = 40;

export interface EdgePosition {
  edgeIndex: number;
  /** Along the edge from its start node. */
  offsetMeters: number;
  /** Between the edge and the location that it is linked to. */
  connectorMeters: number;
}

/** Finds the nearest position on an edge that has `requiredFlag`. */
export type EdgeFinder = (
  position: Coordinates,
  maxMeters: number,
  requiredFlag: number,
) => EdgePosition | undefined;

export function createEdgeFinder({
  edges,
  points,
  edgeTreeData,
}: StreetGraph): EdgeFinder {
  const edgeTree = Flatbush.from(edgeTreeData.buffer, edgeTreeData.byteOffset);

  const findWithinRadius: EdgeFinder = (
    position,
    radiusMeters,
    requiredFlag,
  ) => {
    const projector = new SegmentProjector(position);
    let nearestMeters = radiusMeters;
    let nearestEdge = -1;
    let nearestSegment = 0;
    let nearestFraction = 0;
    for (const edgeIndex of edgeTree.search(
      ...getRadiusBounds(position, radiusMeters),
    )) {
      if (!(edges.flags[edgeIndex] & requiredFlag)) {
        continue;
      }
      const lastPoint = edges.pointOffsets[edgeIndex + 1] - 1;
      for (
        let index = edges.pointOffsets[edgeIndex];
        index < lastPoint;
        index++
      ) {
        const meters = projector.projectOntoSegment(points, index);
        if (meters < nearestMeters) {
          nearestMeters = meters;
          nearestEdge = edgeIndex;
          nearestSegment = index;
          nearestFraction = projector.fraction;
        }
      }
    }
    if (nearestEdge < 0) {
      return undefined;
    }
    let offsetMeters =
      nearestFraction * getSegmentMeters(points, nearestSegment);
    for (
      let index = edges.pointOffsets[nearestEdge];
      index < nearestSegment;
      index++
    ) {
      offsetMeters += getSegmentMeters(points, index);
    }
    // Sums of single-precision values are exact, so a walk has one length in both directions.
    return {
      edgeIndex: nearestEdge,
      offsetMeters: Math.fround(offsetMeters),
      connectorMeters: Math.fround(nearestMeters),
    };
  };

  return (position, maxMeters, requiredFlag) =>
    findWithinRadius(
      position,
      Math.min(maxMeters, INITIAL_RADIUS_METERS),
      requiredFlag,
    ) ?? findWithinRadius(position, maxMeters, requiredFlag);
}
