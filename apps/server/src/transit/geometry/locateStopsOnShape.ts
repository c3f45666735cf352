import type { Coordinates } from '@taktline/core';
import { getSegmentMeters, type PointArrays } from './PointArrays';
import { SegmentProjector } from './SegmentProjector';

/**
 * Returns each stop's position on `shape` as a segment index plus a fraction.
 * Minimizes the total distance subject to the stops' order, so a loop is cut
 * at the pass that the trip is on.
 */
export function locateStopsOnShape(
  stops: Coordinates[],
  shape: PointArrays,
): number[] {
  const segmentCount = shape.lats.length - 1;
  // Entry `n` is the least total with the previous stop on a segment up to `n`.
  const totalMeters = new Float64Array(segmentCount);
  let previousPositions = new Float64Array(segmentCount);
  const bestPositions = stops.map(stop => {
    const projector = new SegmentProjector(stop);
    const positions = new Float64Array(segmentCount);
    let bestMeters = Infinity;
    let bestPosition = 0;
    for (let segment = 0; segment < segmentCount; segment++) {
      let meters =
        totalMeters[segment] + projector.projectOntoSegment(shape, segment);
      const backwardFraction =
        previousPositions[segment] - segment - projector.fraction;
      if (backwardFraction > 0) {
        meters += backwardFraction * getSegmentMeters(shape, segment);
      }
      if (meters < bestMeters) {
        bestMeters = meters;
        bestPosition = segment + projector.fraction;
      }
      totalMeters[segment] = bestMeters;
      positions[segment] = bestPosition;
    }
    previousPositions = positions;
    return positions;
  });
  let nextPosition = segmentCount;
  return bestPositions
    .reverse()
    .map(positions => {
      const segment = Math.min(Math.floor(nextPosition), segmentCount - 1);
      nextPosition = Math.min(nextPosition, positions[segment]);
      return nextPosition;
    })
    .reverse();
}
