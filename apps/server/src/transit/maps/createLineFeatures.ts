import simplify from 'simplify-js';
import { roundDegrees } from '../geometry/roundDegrees';
import { createLineRecord } from '../timetable/apiRecords';
import { getIndexList, groupIndexesByKey } from '../timetable/indexLists';
import { NO_INDEX } from '../timetable/noIndex';
import type { Timetable } from '../timetable/Timetable';

/** About two meters. */
const TOLERANCE_DEGREES = 0.00002;

/** `x` is the longitude and `y` the latitude. */
type Path = { x: number; y: number }[];

/** `hasShape` is false for straight segments between stations. */
type LinePath = { path: Path; hasShape: boolean };

function readShapePath({ shapes }: Timetable, shapeIndex: number): Path {
  const start = shapes.pointOffsets[shapeIndex];
  return Array.from(
    { length: shapes.pointOffsets[shapeIndex + 1] - start },
    (_, index) => ({
      x: shapes.lons[start + index],
      y: shapes.lats[start + index],
    }),
  );
}

/** Leaves out segments between two stations that are already drawn: an express trip would cut corners. */
function listStationPaths(
  { stations }: Timetable,
  stationIndexes: number[],
  drawnStations: Set<number>,
): Path[] {
  const paths: Path[] = [];
  stationIndexes.forEach((stationIndex, position) => {
    if (
      position === 0 ||
      (drawnStations.has(stationIndex) &&
        drawnStations.has(stationIndexes[position - 1]))
    ) {
      paths.push([]);
    }
    paths[paths.length - 1].push({
      x: stations.lons[stationIndex],
      y: stations.lats[stationIndex],
    });
  });
  return paths;
}

/** Draws the line's most frequent pattern, then each pattern that reaches a further station. */
function listLinePaths(
  timetable: Timetable,
  patternIndexes: Int32Array,
): LinePath[] {
  const { patterns, stations, stops, trips } = timetable;
  const countTrips = (index: number) =>
    patterns.tripOffsets[index + 1] - patterns.tripOffsets[index];
  const drawnStations = new Set<number>();
  return [...patternIndexes]
    .sort((left, right) => countTrips(right) - countTrips(left))
    .flatMap(patternIndex => {
      const stationIndexes = Array.from(
        getIndexList(patterns.stops, patternIndex),
        index => stops.stationIndexes[index],
      ).filter(index => !Number.isNaN(stations.lats[index]));
      if (stationIndexes.every(index => drawnStations.has(index))) {
        return [];
      }
      const shapeIndex = trips.shapeIndexes[patterns.tripOffsets[patternIndex]];
      const paths =
        shapeIndex === NO_INDEX
          ? listStationPaths(timetable, stationIndexes, drawnStations)
          : [simplify(readShapePath(timetable, shapeIndex), TOLERANCE_DEGREES)];
      stationIndexes.forEach(index => drawnStations.add(index));
      return paths
        .filter(path => path.length > 1)
        .map(path => ({ path, hasShape: shapeIndex !== NO_INDEX }));
    });
}

/** Returns GeoJSON. A feature's properties are its `Line` record and `hasShape`. */
export function createLineFeatures(timetable: Timetable) {
  const { lines, patterns } = timetable;
  const patternsByLine = groupIndexesByKey(
    patterns.lineIndexes,
    lines.modeIndexes.length,
  );
  const features = [...lines.modeIndexes.keys()].flatMap(lineIndex =>
    listLinePaths(timetable, getIndexList(patternsByLine, lineIndex)).map(
      ({ path, hasShape }) => ({
        type: 'Feature',
        properties: { ...createLineRecord(timetable, lineIndex), hasShape },
        geometry: {
          type: 'LineString',
          coordinates: path.map(({ x, y }) => [
            roundDegrees(x),
            roundDegrees(y),
          ]),
        },
      }),
    ),
  );
  return { type: 'FeatureCollection', features };
}
