import { offsetPoint, type Point } from '../geography/vector';
import type { Line } from '../network/lines';

export type PdfDocument = PDFKit.PDFDocument;

export const COLORS = {
  text: '#1A1A1A',
  secondaryText: '#5F6673',
  background: '#FFFFFF',
  zone: '#F3F5F8',
  water: '#C4DDF5',
  waterText: '#2F6197',
};
export const BADGE_WIDTH = 28;
export const BADGE_HEIGHT = 15;
export const LINE_WIDTHS: Record<Line['mode'], number> = {
  regional: 6,
  suburban: 6,
  tram: 5,
  bus: 2.5,
};
const CORNER_RADIUS = 16;

/** A capsule from `start` to `end`; a circle when they are equal. */
export interface Marker {
  start: Point;
  end: Point;
  radius: number;
  color: string;
}

export function drawRoundedPath(
  pdf: PdfDocument,
  points: Point[],
  width: number,
  color: string,
): void {
  pdf.moveTo(...points[0]);
  points.slice(1, -1).forEach((corner, index) => {
    pdf
      .lineTo(...offsetPoint(corner, points[index], CORNER_RADIUS, 0))
      .quadraticCurveTo(
        ...corner,
        ...offsetPoint(corner, points[index + 2], CORNER_RADIUS, 0),
      );
  });
  pdf
    .lineTo(...points[points.length - 1])
    .lineCap('round')
    .lineWidth(width)
    .stroke(color);
}

export function drawMarker(
  pdf: PdfDocument,
  { start, end, radius, color }: Marker,
): void {
  // Not every PDF renderer draws the caps of a zero-length path.
  const points: Point[] = [start, [end[0] + 0.01, end[1]]];
  drawRoundedPath(pdf, points, 2 * radius, color);
  drawRoundedPath(pdf, points, 2 * radius - 4, COLORS.background);
}

export function drawText(
  pdf: PdfDocument,
  text: string,
  [x, y]: Point,
  color = COLORS.text,
): void {
  pdf.fillColor(color).text(text, x, y, { lineBreak: false });
}

export function drawLineBadge(
  pdf: PdfDocument,
  { name, color, mode }: Line,
  [x, y]: Point,
): void {
  pdf
    .roundedRect(
      x,
      y,
      BADGE_WIDTH,
      BADGE_HEIGHT,
      mode === 'bus' ? BADGE_HEIGHT / 2 : 3,
    )
    .fill(`#${color}`);
  pdf.font('bold').fontSize(10);
  drawText(
    pdf,
    name,
    [x + (BADGE_WIDTH - pdf.widthOfString(name)) / 2, y + 1.6],
    COLORS.background,
  );
}
