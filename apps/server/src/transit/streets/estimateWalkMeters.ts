import { getMetersBetween, type Coordinates } from '@taktline/core';

/** Converts a straight-line distance to a walking distance where no ways are known. */
export const DETOUR_FACTOR = 1.3;

/** Returns 0 if a position is unknown. */
export function estimateWalkMeters(from: Coordinates, to: Coordinates): number {
  return Math.round(getMetersBetween(from, to) * DETOUR_FACTOR) || 0;
}
