import type { Coordinates } from '@taktline/core';

/** NaN stands for an unknown position. */
export function hasCoordinates({ lat }: Coordinates): boolean {
  return !Number.isNaN(lat);
}
