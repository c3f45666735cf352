import type { Point } from '../geography/vector';
import type { Line } from '../network/lines';
import {
  BADGE_HEIGHT,
  BADGE_WIDTH,
  drawLineBadge,
  drawText,
  type PdfDocument,
} from './drawingPrimitives';

const FONT_SIZE = 12;
const ROW_HEIGHT = 13;
const BADGE_GAP = 2;
const LABEL_SPACING = 8;
/** In order of preference. */
const SIDES: Point[] = [
  [1, 0],
  [0, -1],
  [0, 1],
  [-1, 0],
  [1, -1],
  [1, 1],
  [-1, -1],
  [-1, 1],
];
/** Extra horizontal distances, which move a label out of the angle between two lines. */
const SHIFTS = [0, 10, 22, 34];

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Label {
  name: string;
  isBold: boolean;
  terminatingLines: Line[];
}

export function createBox(points: Point[], margin: number): Box {
  const xs = points.map(point => point[0]);
  const ys = points.map(point => point[1]);
  return {
    left: Math.min(...xs) - margin,
    top: Math.min(...ys) - margin,
    right: Math.max(...xs) + margin,
    bottom: Math.max(...ys) + margin,
  };
}

function getOverlapArea(a: Box, b: Box): number {
  return (
    Math.max(0, Math.min(a.right, b.right) - Math.max(a.left, b.left)) *
    Math.max(0, Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top))
  );
}

/** Returns the start of a span of `size` before (-1), centered on (0) or after (1) `min`..`max`. */
function alignSpan(
  size: number,
  min: number,
  max: number,
  side: number,
  gap: number,
): number {
  return (min + max - size) / 2 + side * ((max - min + size) / 2 + gap);
}

/** Draws `label` on the side of `marker` where it covers the least of `obstacles`, and returns its box. */
export function drawLabel(
  pdf: PdfDocument,
  label: Label,
  marker: Box,
  obstacles: Box[],
): Box {
  const { name, isBold, terminatingLines } = label;
  pdf.font(isBold ? 'bold' : 'regular').fontSize(FONT_SIZE);
  const badgesWidth =
    terminatingLines.length * (BADGE_WIDTH + BADGE_GAP) - BADGE_GAP;
  const badgesHeight =
    terminatingLines.length > 0 ? BADGE_HEIGHT + 2 * BADGE_GAP : 0;
  const surroundings = createBox([[marker.left, marker.top]], 180);
  const nearObstacles = obstacles.filter(
    obstacle => getOverlapArea(obstacle, surroundings) > 0,
  );

  function createCandidate(rows: string[], side: Point, shift: number) {
    const width = Math.max(
      badgesWidth,
      ...rows.map(row => pdf.widthOfString(row)),
    );
    const height = rows.length * ROW_HEIGHT + badgesHeight;
    const gap = side.includes(0) ? 4 : 1;
    const left = alignSpan(
      width,
      marker.left,
      marker.right,
      side[0],
      gap + shift,
    );
    const top = alignSpan(height, marker.top, marker.bottom, side[1], gap);
    const box = createBox(
      [
        [left, top],
        [left + width, top + height],
      ],
      2,
    );
    const cost = nearObstacles.reduce(
      (sum, obstacle) => sum + getOverlapArea(box, obstacle),
      shift + 3 * rows.length,
    );
    const alignRow = (rowWidth: number) =>
      left + ((width - rowWidth) * (1 - side[0])) / 2;
    return { rows, top, box, cost, alignRow };
  }

  const [best] = [[name], name.split(/ (?=\S+$)/)]
    .flatMap(rows =>
      SIDES.flatMap(side =>
        SHIFTS.map(shift => createCandidate(rows, side, shift)),
      ),
    )
    .sort((a, b) => a.cost - b.cost);
  best.rows.forEach((row, index) =>
    drawText(pdf, row, [
      best.alignRow(pdf.widthOfString(row)),
      best.top + index * ROW_HEIGHT - 1,
    ]),
  );
  terminatingLines.forEach((line, index) =>
    drawLineBadge(pdf, line, [
      best.alignRow(badgesWidth) + index * (BADGE_WIDTH + BADGE_GAP),
      best.top + best.rows.length * ROW_HEIGHT + BADGE_GAP,
    ]),
  );
  return {
    ...best.box,
    left: best.box.left - LABEL_SPACING,
    right: best.box.right + LABEL_SPACING,
  };
}
