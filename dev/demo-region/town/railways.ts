import { convertGridToBlock } from '../geography/projection';
import {
  formatPointKey,
  getDistance,
  getSegmentDistance,
  listPairs,
  type Point,
} from '../geography/vector';
import { LINES } from '../network/lines';
import { isRailMode } from '../network/serviceClasses';

const CLEARANCE_BLOCKS = 0.2;

export const RAILWAY_SEGMENTS = [
  ...new Map(
    LINES.filter(({ mode }) => isRailMode(mode))
      .flatMap(({ cells }) => listPairs(cells.map(convertGridToBlock)))
      .map(segment => [segment.map(formatPointKey).sort().join(), segment]),
  ).values(),
];

export function isNearRailway(block: Point): boolean {
  return RAILWAY_SEGMENTS.some(
    ([from, to]) =>
      getDistance(block, from) < getDistance(from, to) &&
      getSegmentDistance(block, from, to) < CLEARANCE_BLOCKS,
  );
}
