import {
  PlaceSchema,
  type Coordinates,
  type Place,
  type Stop,
} from '@taktline/core';
import type { TFunction } from 'i18next';
import * as v from 'valibot';

/** About one meter. */
const COORDINATE_DIGITS = 5;

export const JourneyEndpointSchema = v.union([
  PlaceSchema,
  v.object({ type: v.literal('currentLocation') }),
]);
/** The current location stays symbolic until a search runs. */
export type JourneyEndpoint = v.InferOutput<typeof JourneyEndpointSchema>;

export const CURRENT_LOCATION: JourneyEndpoint = { type: 'currentLocation' };

function formatGeoParameter({ lat, lon }: Coordinates) {
  return `geo:${lat.toFixed(COORDINATE_DIGITS)},${lon.toFixed(COORDINATE_DIGITS)}`;
}

/** Equal for equal endpoints. For a `Place`, it is the API's `from` or `to` parameter. */
export function getEndpointKey(endpoint: JourneyEndpoint): string {
  if (endpoint.type === 'currentLocation') {
    return endpoint.type;
  }
  return endpoint.type === 'stop'
    ? `stop:${endpoint.id}`
    : formatGeoParameter(endpoint);
}

export function isSameEndpoint(
  first: JourneyEndpoint,
  second: JourneyEndpoint,
) {
  return getEndpointKey(first) === getEndpointKey(second);
}

export function getEndpointName(
  t: TFunction,
  endpoint: JourneyEndpoint,
): string {
  return endpoint.type === 'currentLocation'
    ? t('transit.currentLocation')
    : endpoint.name || t('transit.mapPoint');
}

export function createCoordinatePlace({ lat, lon }: Coordinates): Place {
  return {
    id: formatGeoParameter({ lat, lon }),
    type: 'address',
    name: '',
    lat,
    lon,
    locality: null,
    modes: [],
  };
}

export function createStopPlace({
  id,
  name,
  lat,
  lon,
  modes = [],
}: Pick<Stop, 'id' | 'name' | 'lat' | 'lon'> & Partial<Stop>): Place {
  return { id, type: 'stop', name, lat, lon, locality: null, modes };
}
