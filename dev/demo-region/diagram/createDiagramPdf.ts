import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { Line } from '../network/lines';
import { ZONE_EXTENTS } from '../network/stations';
import { REGION_DETAILS } from '../regionDetails';
import { RIVER_CELLS, RIVER_NAME } from '../town/river';
import {
  COLORS,
  drawRoundedPath,
  drawText,
  LINE_WIDTHS,
  type PdfDocument,
} from './drawingPrimitives';
import { drawLegend, LEGEND_HEIGHT } from './drawLegend';
import { drawStations } from './drawStations';
import { CELL_SIZE, convertCellToPage, layOutLines } from './layOutLines';

const MARGIN = 70;
const TITLE_HEIGHT = 100;
const { resolve: resolveModule } = createRequire(import.meta.url);

function getFontPath(weight: string): string {
  return resolveModule(
    `pretendard/dist/public/static/alternative/Pretendard-${weight}.ttf`,
  );
}

function drawZones(pdf: PdfDocument, zoneCount: number): void {
  for (let zone = zoneCount; zone > 0; zone--) {
    const [right, top] = convertCellToPage(ZONE_EXTENTS[zone - 1]);
    pdf
      .roundedRect(-right, top, 2 * right, -2 * top, 28)
      .fill(zone % 2 === 1 ? COLORS.zone : COLORS.background);
    drawText(
      pdf.font('bold').fontSize(13),
      `ZONE ${zone}`,
      [-0.78 * CELL_SIZE, top + 5],
      COLORS.secondaryText,
    );
  }
}

function drawRiver(pdf: PdfDocument): void {
  drawRoundedPath(pdf, RIVER_CELLS.map(convertCellToPage), 18, COLORS.water);
  const [x, y] = convertCellToPage([7, -4.5]);
  drawText(
    pdf.font('regular').fontSize(12),
    RIVER_NAME,
    [x, y - 7],
    COLORS.waterText,
  );
}

/** Draws an octilinear diagram of `lines` over the fare zones that they reach. */
export function createDiagramPdf(
  title: string,
  lines: Line[],
): Promise<Buffer> {
  const zoneCount = Math.max(
    ...lines.flatMap(line => line.stations.map(({ zone }) => zone)),
  );
  const [right, top] = convertCellToPage(ZONE_EXTENTS[zoneCount - 1]);
  const pdf = new PDFDocument({
    size: [
      2 * (right + MARGIN),
      2 * (MARGIN - top) + TITLE_HEIGHT + LEGEND_HEIGHT,
    ],
    // A fixed date keeps the bytes, and so the file's URL, stable.
    info: { Title: title, CreationDate: new Date(0) },
  });
  pdf
    .registerFont('regular', getFontPath('Medium'))
    .registerFont('bold', getFontPath('Bold'));
  drawText(pdf.font('bold').fontSize(48), title, [MARGIN, MARGIN - 20]);
  drawText(
    pdf.font('regular').fontSize(24),
    REGION_DETAILS.operator.name,
    [MARGIN, MARGIN + 40],
    COLORS.secondaryText,
  );

  pdf.translate(MARGIN + right, MARGIN + TITLE_HEIGHT - top);
  drawZones(pdf, zoneCount);
  drawRiver(pdf);
  const drawnLines = layOutLines(lines);
  for (const { line, points } of drawnLines.toSorted(
    (a, b) => LINE_WIDTHS[a.line.mode] - LINE_WIDTHS[b.line.mode],
  )) {
    drawRoundedPath(pdf, points, LINE_WIDTHS[line.mode] + 3, COLORS.background);
    drawRoundedPath(pdf, points, LINE_WIDTHS[line.mode], `#${line.color}`);
  }
  drawStations(pdf, drawnLines);
  drawLegend(pdf, lines, [-right, 50 - top]);
  pdf.end();
  return buffer(pdf);
}
