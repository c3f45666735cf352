import {
  getDistance,
  getSegmentDistance,
  interpolatePoint,
  listPairs,
  type Point,
} from '../geography/vector';
import { STATIONS, type Station } from '../network/stations';
import {
  COLORS,
  drawMarker,
  drawText,
  type Marker,
  type PdfDocument,
} from './drawingPrimitives';
import { createBox, drawLabel } from './drawLabel';
import { LANE_WIDTH, type DrawnLine } from './layOutLines';

export const STOP_RADIUS = 5.5;
export const INTERCHANGE_RADIUS = 7;
const SAMPLES_PER_SEGMENT = 12;
/** Lines leave this station on all eight sides, so its marker holds its name. */
const HUB_STATION_ID = 'central';
const HUB_MARKER: Marker = {
  start: [-16, 0],
  end: [16, 0],
  radius: 21,
  color: COLORS.text,
};

/** Parallel lines get a capsule across their lanes, and crossing lines a circle around them. */
function createMarker(points: Point[], lineColor: string): Marker {
  const [[start, end]] = points
    .flatMap(from => points.map((to): [Point, Point] => [from, to]))
    .sort((a, b) => getDistance(...b) - getDistance(...a));
  if (points.length === 1) {
    return { start, end, radius: STOP_RADIUS, color: lineColor };
  }
  const isCollinear = points.every(
    point => getSegmentDistance(point, start, end) < 1,
  );
  if (isCollinear) {
    return { start, end, radius: INTERCHANGE_RADIUS, color: COLORS.text };
  }
  const center = interpolatePoint(start, end, 0.5);
  const radius =
    INTERCHANGE_RADIUS +
    Math.max(...points.map(point => getDistance(point, center)));
  return { start: center, end: center, radius, color: COLORS.text };
}

function layOutStation(station: Station, drawnLines: DrawnLine[]) {
  const servingLines = drawnLines.filter(({ line }) =>
    line.stations.includes(station),
  );
  if (servingLines.length === 0) {
    return [];
  }
  const lines = servingLines.map(({ line }) => line);
  const stopPoints = servingLines.map(
    ({ line, points }) =>
      points[
        line.cells.findIndex(cell => getDistance(cell, station.cell) === 0)
      ],
  );
  const marker =
    station.id === HUB_STATION_ID
      ? HUB_MARKER
      : createMarker(stopPoints, `#${lines[0].color}`);
  return [
    {
      station,
      lines,
      marker,
      box: createBox([marker.start, marker.end], marker.radius),
    },
  ];
}

export function drawStations(pdf: PdfDocument, drawnLines: DrawnLine[]): void {
  const stations = STATIONS.flatMap(station =>
    layOutStation(station, drawnLines),
  );
  const obstacles = [
    ...stations.map(({ box }) => box),
    ...drawnLines
      .flatMap(({ points }) => listPairs(points))
      .flatMap(pair =>
        Array.from({ length: SAMPLES_PER_SEGMENT }, (_, index) =>
          createBox(
            [interpolatePoint(...pair, index / SAMPLES_PER_SEGMENT)],
            LANE_WIDTH / 2,
          ),
        ),
      ),
  ];
  // The busiest stations have the fewest free sides, so they choose first.
  for (const { station, lines, marker, box } of stations.sort(
    (a, b) => b.lines.length - a.lines.length,
  )) {
    drawMarker(pdf, marker);
    if (station.id === HUB_STATION_ID) {
      const textWidth = pdf
        .font('bold')
        .fontSize(15)
        .widthOfString(station.name);
      drawText(pdf, station.name, [-textWidth / 2, -9]);
      continue;
    }
    const terminatingLines = lines.filter(line =>
      [line.stations[0], line.stations.at(-1)].includes(station),
    );
    const isBold = terminatingLines.length > 0 || lines.length > 2;
    obstacles.push(
      drawLabel(
        pdf,
        { name: station.name, isBold, terminatingLines },
        box,
        obstacles,
      ),
    );
  }
}
