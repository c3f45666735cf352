import type { Coordinates } from '@taktline/core';

/** Returns the mean position, which is NaN for an empty list. */
export function getCentroid(points: readonly Coordinates[]): Coordinates {
  const getMean = (key: keyof Coordinates) =>
    Math.round(
      (points.reduce((sum, point) => sum + point[key], 0) / points.length) *
        1e7,
    ) / 1e7;
  return { lat: getMean('lat'), lon: getMean('lon') };
}
