import type { Point } from '../geography/vector';
import type { Line } from '../network/lines';
import type { ServiceClass } from '../network/serviceClasses';
import {
  COLORS,
  drawLineBadge,
  drawMarker,
  drawRoundedPath,
  drawText,
  LINE_WIDTHS,
  type PdfDocument,
} from './drawingPrimitives';
import { INTERCHANGE_RADIUS, STOP_RADIUS } from './drawStations';

export const LEGEND_HEIGHT = 250;
const COLUMN_WIDTH = 370;
const ROW_HEIGHT = 24;
const HEADINGS: Record<ServiceClass, string> = {
  tram: 'Tram',
  suburban: 'Suburban train',
  regional: 'Regional train',
  cityBus: 'City bus',
  ruralBus: 'Regional bus',
  nightBus: 'Night bus, every 30 minutes',
};

function drawColumn(
  pdf: PdfDocument,
  [x, y]: Point,
  heading: string,
  rows: [string, (position: Point) => void][],
): void {
  drawText(pdf.font('bold').fontSize(17), heading, [x, y]);
  rows.forEach(([text, drawSymbol], index) => {
    const rowCenter = y + 40 + index * ROW_HEIGHT;
    drawSymbol([x, rowCenter]);
    drawText(pdf.font('regular').fontSize(14), text, [x + 80, rowCenter - 8.5]);
  });
}

function drawLineSymbol(pdf: PdfDocument, line: Line, [x, y]: Point): void {
  drawRoundedPath(
    pdf,
    [
      [x + 3, y],
      [x + 65, y],
    ],
    LINE_WIDTHS[line.mode],
    `#${line.color}`,
  );
  drawLineBadge(pdf, line, [x + 20, y - 7.5]);
}

export function drawLegend(
  pdf: PdfDocument,
  lines: Line[],
  [left, top]: Point,
): void {
  const serviceClasses = [...new Set(lines.map(line => line.serviceClass))];
  serviceClasses.forEach((serviceClass, index) =>
    drawColumn(
      pdf,
      [left + index * COLUMN_WIDTH, top],
      HEADINGS[serviceClass],
      lines
        .filter(line => line.serviceClass === serviceClass)
        .map(line => [
          `${line.stations[0].name} – ${line.stations.at(-1)?.name}`,
          position => drawLineSymbol(pdf, line, position),
        ]),
    ),
  );
  const drawMarkerSymbol = ([x, y]: Point, radius: number, length: number) =>
    drawMarker(pdf, {
      start: [x + 34 - length / 2, y],
      end: [x + 34 + length / 2, y],
      radius,
      color: COLORS.text,
    });
  drawColumn(
    pdf,
    [left + serviceClasses.length * COLUMN_WIDTH, top],
    'Symbols',
    [
      ['Stop', position => drawMarkerSymbol(position, STOP_RADIUS, 0)],
      [
        'Interchange',
        position => drawMarkerSymbol(position, INTERCHANGE_RADIUS, 12),
      ],
      [
        'Fare zones, shaded in turn',
        ([x, y]) =>
          pdf
            .roundedRect(x + 14, y - 8, 40, 16, 4)
            .lineWidth(0.5)
            .fillAndStroke(COLORS.zone, COLORS.secondaryText),
      ],
    ],
  );
}
