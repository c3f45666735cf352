import { getBounds, type Coordinates } from '@taktline/core';
import type { MapCamera } from '../../../platform/mapServices';

/** About 30 m, which keeps the surroundings of a single point in view. */
const MIN_HALF_SPAN_DEGREES = 0.0004;

export function fitCamera(points: Coordinates[]): MapCamera {
  const [west, south, east, north] = getBounds(points);
  const minimumCorners = [-MIN_HALF_SPAN_DEGREES, MIN_HALF_SPAN_DEGREES].map(
    offset => ({
      lat: (south + north) / 2 + offset,
      lon: (west + east) / 2 + offset,
    }),
  );
  return { bounds: getBounds([...points, ...minimumCorners]) };
}
