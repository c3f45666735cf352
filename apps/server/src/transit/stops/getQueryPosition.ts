import type { Coordinates } from '@taktline/core';
import { createParameterError } from '../../http/createParameterError';

/** Throws 400 when the query has only one of `lat` and `lon`. */
export function getQueryPosition({
  lat,
  lon,
}: Partial<Coordinates>): Coordinates | undefined {
  if (lat !== undefined && lon !== undefined) {
    return { lat, lon };
  }
  if (lat === lon) {
    return undefined;
  }
  const parameter = lat === undefined ? 'lat' : 'lon';
  throw createParameterError(parameter, `Parameter "${parameter}" is required`);
}
