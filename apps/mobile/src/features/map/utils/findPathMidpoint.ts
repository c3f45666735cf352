import { getMetersBetween, type Coordinates } from '@taktline/core';

/** The point at half of the path's length; null for a path without length. */
export function findPathMidpoint(path: Coordinates[]): Coordinates | null {
  const segments = path.map((to, index) => {
    const from = path[index - 1] ?? to;
    return { from, to, meters: getMetersBetween(from, to) };
  });
  let remainingMeters =
    segments.reduce((sum, { meters }) => sum + meters, 0) / 2;
  for (const { from, to, meters } of segments) {
    if (remainingMeters < meters) {
      const fraction = remainingMeters / meters;
      return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lon: from.lon + (to.lon - from.lon) * fraction,
      };
    }
    remainingMeters -= meters;
  }
  return null;
}
