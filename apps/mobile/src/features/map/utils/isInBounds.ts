import type { Bounds, Coordinates } from '@taktline/core';

export function isInBounds(
  { lat, lon }: Coordinates,
  [west, south, east, north]: Bounds,
): boolean {
  return lon >= west && lon <= east && lat >= south && lat <= north;
}
