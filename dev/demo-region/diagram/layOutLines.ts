import {
  addScaledVector,
  getDistance,
  subtractPoints,
  type Point,
} from '../geography/vector';
import type { Line } from '../network/lines';

export const CELL_SIZE = 76;
export const LANE_WIDTH = 8;

/** A straight part of a line. `start` and `end` are positions along `axis`. */
interface Run {
  axis: Point;
  row: number;
  start: number;
  end: number;
  lane: number;
}

export interface DrawnLine {
  line: Line;
  /** One page position for each of `line.cells`. */
  points: Point[];
}

/** Page positions are relative to the central station, with the y axis pointing down. */
export function convertCellToPage([east, north]: Point): Point {
  return [east * CELL_SIZE, -north * CELL_SIZE];
}

const getCrossProduct = (a: Point, b: Point) => a[0] * b[1] - a[1] * b[0];

/** Takes the first of the lanes 0, 1, -1, 2, … that no overlapping run uses. */
function allocateRun(from: Point, to: Point, runs: Run[]): Run {
  const [first, last] = [from, to].sort((a, b) => a[0] - b[0] || a[1] - b[1]);
  const axis: Point = [
    Math.sign(last[0] - first[0]),
    Math.sign(last[1] - first[1]),
  ];
  const [start, end] = [first, last].map(point => point[axis[0] === 0 ? 1 : 0]);
  const row = getCrossProduct(axis, first);
  const usedLanes = runs
    .filter(
      run =>
        getDistance(run.axis, axis) === 0 &&
        run.row === row &&
        run.start < end &&
        start < run.end,
    )
    .map(run => run.lane);
  let lane = 0;
  while (usedLanes.includes(lane)) {
    lane = lane > 0 ? -lane : 1 - lane;
  }
  const run = { axis, row, start, end, lane };
  runs.push(run);
  return run;
}

function getLaneOffset({ axis, lane }: Run): Point {
  return addScaledVector(
    [0, 0],
    [-axis[1], axis[0]],
    (lane * LANE_WIDTH) / Math.hypot(...axis),
  );
}

/** Returns the offset at which the lanes of two consecutive runs intersect. */
function getCornerOffset(incoming: Run, outgoing: Run): Point {
  const gap = subtractPoints(getLaneOffset(outgoing), getLaneOffset(incoming));
  const distance =
    getCrossProduct(gap, outgoing.axis) /
    getCrossProduct(incoming.axis, outgoing.axis);
  return addScaledVector(getLaneOffset(incoming), incoming.axis, distance);
}

/** Shifts lines that share a corridor into parallel lanes. */
export function layOutLines(lines: Line[]): DrawnLine[] {
  const runs: Run[] = [];
  return lines.map(line => {
    const points = line.cells.map(convertCellToPage);
    const segmentRuns: Run[] = [];
    for (let index = 1; index < points.length; index++) {
      const runStart = points[segmentRuns.length];
      const isRunEnd =
        index === points.length - 1 ||
        getCrossProduct(
          subtractPoints(points[index], runStart),
          subtractPoints(points[index + 1], runStart),
        ) !== 0;
      if (isRunEnd) {
        const run = allocateRun(runStart, points[index], runs);
        segmentRuns.push(...Array<Run>(index - segmentRuns.length).fill(run));
      }
    }
    return {
      line,
      points: points.map((point, index) => {
        const incoming = segmentRuns[index - 1] ?? segmentRuns[index];
        const outgoing = segmentRuns[index] ?? incoming;
        return addScaledVector(
          point,
          incoming === outgoing
            ? getLaneOffset(incoming)
            : getCornerOffset(incoming, outgoing),
          1,
        );
      }),
    };
  });
}
