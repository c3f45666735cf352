import type { Bounds, Coordinates } from '../common';

export const METERS_PER_DEGREE = 111_195;

/** The length of a degree of longitude at `lat`, relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Equirectangular approximation, which is adequate at the scale of one region. */
export function getDistanceMeters(
  fromLat: number,
  fromLon: number,
  toLat: number,
  toLon: number,
): number {
  const deltaX = (toLon - fromLon) * getLongitudeScale((fromLat + toLat) / 2);
  const deltaY = toLat - fromLat;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY) * METERS_PER_DEGREE;
}

export function getMetersBetween(from: Coordinates, to: Coordinates): number {
  return getDistanceMeters(from.lat, from.lon, to.lat, to.lon);
}

/** Returns the bounding box of a circle. */
export function getRadiusBounds(
  { lat, lon }: Coordinates,
  radiusMeters: number,
): Bounds {
  const latDelta = radiusMeters / METERS_PER_DEGREE;
  const lonDelta = latDelta / getLongitudeScale(lat);
  return [lon - lonDelta, lat - latDelta, lon + lonDelta, lat + latDelta];
}
