import { convertGridToBlock } from '../geography/projection';
import { createNoise } from '../geography/random';
import {
  getSegmentDistance,
  interpolatePoint,
  listPairs,
  offsetPoint,
  subdividePath,
  type Point,
} from '../geography/vector';

export const RIVER_NAME = 'River Alder';
export const RIVER_CELLS: Point[] = [
  [-15, -1.5],
  [-7.5, -1.5],
  [-6.5, -2.5],
  [4, -2.5],
  [6, -4.5],
  [15, -4.5],
];
const HALF_WIDTH_BLOCKS = 0.5;
const sampleNoise = createNoise('river');

function smoothPath(path: Point[]): Point[] {
  return listPairs(path).map(pair => interpolatePoint(...pair, 0.5));
}

/** The river meanders more widely outside the city, where no quay confines it. */
function addMeander([east, north]: Point): Point {
  const ruralFactor = Math.min(1, Math.max(0, Math.abs(east) - 36) / 20);
  return [
    east,
    north +
      0.4 * sampleNoise(east / 12, 0.3) +
      4 * ruralFactor * sampleNoise(east / 28, 5.5),
  ];
}

export const RIVER_COURSE = smoothPath(
  smoothPath(
    subdividePath(RIVER_CELLS.map(convertGridToBlock)).map(addMeander),
  ),
);
const RIVER_SEGMENTS = listPairs(RIVER_COURSE);

export const RIVER_OUTLINE = [RIVER_COURSE, RIVER_COURSE.toReversed()].flatMap(
  course =>
    listPairs(course).map(pair => offsetPoint(...pair, 0, HALF_WIDTH_BLOCKS)),
);

export function isNearRiver(block: Point, marginBlocks: number): boolean {
  const maxDistance = HALF_WIDTH_BLOCKS + marginBlocks;
  return RIVER_SEGMENTS.some(
    segment =>
      Math.abs(segment[0][0] - block[0]) < maxDistance + 1 &&
      getSegmentDistance(block, segment[0], segment[1]) < maxDistance,
  );
}
