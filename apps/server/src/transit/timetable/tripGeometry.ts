import type { Coordinates } from '@taktline/core';
import { encodePolyline } from '../geometry/encodePolyline';
import { locateStopsOnShape } from '../geometry/locateStopsOnShape';
import {
  getPoint,
  interpolateSegment,
  type PointArrays,
} from '../geometry/PointArrays';
import { getIndexList } from './indexLists';
import { NO_INDEX } from './noIndex';
import { getStopCoordinates } from './stationRecords';
import type { Timetable } from './Timetable';
import type { TripInstance } from './TripInstance';

interface PatternShape extends PointArrays {
  stopPositions: number[];
}

/** Filled on demand, with one entry per pair of pattern and shape. */
const patternShapes = new WeakMap<Timetable, Map<string, PatternShape>>();

/** Returns null if the trip has no shape, or if an update replaced its stops. */
function findPatternShape(
  timetable: Timetable,
  { tripIndex, stopTimes }: TripInstance,
): PatternShape | null {
  const { trips, patterns, shapes } = timetable;
  if (tripIndex === NO_INDEX || trips.shapeIndexes[tripIndex] === NO_INDEX) {
    return null;
  }
  const shapeIndex = trips.shapeIndexes[tripIndex];
  const patternIndex = trips.patternIndexes[tripIndex];
  const stopIndexes = getIndexList(patterns.stops, patternIndex);
  const start = shapes.pointOffsets[shapeIndex];
  const end = shapes.pointOffsets[shapeIndex + 1];
  if (
    end - start < 2 ||
    stopTimes.some((row, index) => row.plannedStopIndex !== stopIndexes[index])
  ) {
    return null;
  }
  const cache = patternShapes.get(timetable) ?? new Map<string, PatternShape>();
  const key = `${patternIndex}/${shapeIndex}`;
  let patternShape = cache.get(key);
  if (!patternShape) {
    const shape = {
      lats: shapes.lats.subarray(start, end),
      lons: shapes.lons.subarray(start, end),
    };
    const stops = Array.from(stopIndexes, stopIndex =>
      getStopCoordinates(timetable, stopIndex),
    );
    patternShape = {
      ...shape,
      stopPositions: locateStopsOnShape(stops, shape),
    };
    patternShapes.set(timetable, cache.set(key, patternShape));
  }
  return patternShape;
}

function cutShape(
  shape: PointArrays,
  start: number,
  end: number,
): Coordinates[] {
  function interpolatePoint(position: number): Coordinates {
    const segment = Math.min(Math.floor(position), shape.lats.length - 2);
    return interpolateSegment(shape, segment, position - segment);
  }
  const points = [interpolatePoint(start)];
  for (let index = Math.floor(start) + 1; index < end; index++) {
    points.push(getPoint(shape, index));
  }
  points.push(interpolatePoint(end));
  return points;
}

/** Follows the trip's shape between two stop positions, or joins the stops if it has none. */
export function encodeTripPolyline(
  timetable: Timetable,
  trip: TripInstance,
  fromPosition: number,
  toPosition: number,
): string {
  const shape = findPatternShape(timetable, trip);
  return encodePolyline(
    shape
      ? cutShape(
          shape,
          shape.stopPositions[fromPosition],
          shape.stopPositions[toPosition],
        )
      : trip.stopTimes
          .slice(fromPosition, toPosition + 1)
          .map(({ stopIndex }) => getStopCoordinates(timetable, stopIndex)),
  );
}
