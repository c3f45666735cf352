import { getDistanceMeters, type Coordinates } from '@taktline/core';

/** Segment `i` of a polyline joins the points `i` and `i + 1`. */
export interface PointArrays {
  lats: ArrayLike<number>;
  lons: ArrayLike<number>;
}

export function getPoint(points: PointArrays, index: number): Coordinates {
  return { lat: points.lats[index], lon: points.lons[index] };
}

export function createPointArrays(points: readonly Coordinates[]) {
  return {
    lats: Float64Array.from(points, point => point.lat),
    lons: Float64Array.from(points, point => point.lon),
  };
}

export function getSegmentMeters(
  { lats, lons }: PointArrays,
  index: number,
): number {
  return getDistanceMeters(
    lats[index],
    lons[index],
    lats[index + 1],
    lons[index + 1],
  );
}

export function interpolateSegment(
  { lats, lons }: PointArrays,
  index: number,
  fraction: number,
): Coordinates {
  return {
    lat: lats[index] + (lats[index + 1] - lats[index]) * fraction,
    lon: lons[index] + (lons[index + 1] - lons[index]) * fraction,
  };
}
