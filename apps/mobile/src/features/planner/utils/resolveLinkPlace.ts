import {
  MAX_PLACE_QUERY_LENGTH,
  MIN_PLACE_QUERY_LENGTH,
  type Place,
} from '@taktline/core';
import { ApiError } from '../../../api/ApiError';
import type { TransitApi } from '../../../api/createTransitApi';
import {
  createCoordinatePlace,
  createStopPlace,
} from '../../../utils/journeyEndpoint';

const STOP_PREFIX = 'stop:';
const GEO_PATTERN = /^geo:\s*(-?\d+(?:\.\d+)?),\s*(-?\d+(?:\.\d+)?)$/;

async function findPlace(
  transitApi: Pick<TransitApi, 'getStop' | 'findPlaces'>,
  text: string,
) {
  if (text.startsWith(STOP_PREFIX)) {
    return createStopPlace(
      await transitApi.getStop(text.slice(STOP_PREFIX.length)),
    );
  }
  if (text.startsWith('geo:')) {
    const [, lat = NaN, lon = NaN] = GEO_PATTERN.exec(text)?.map(Number) ?? [];
    return Math.abs(lat) <= 90 && Math.abs(lon) <= 180
      ? createCoordinatePlace({ lat, lon })
      : undefined;
  }
  const isSearchable =
    text.length >= MIN_PLACE_QUERY_LENGTH &&
    text.length <= MAX_PLACE_QUERY_LENGTH;
  return isSearchable
    ? (await transitApi.findPlaces({ q: text }))[0]
    : undefined;
}

/** `parameter` is `stop:<id>`, `geo:<lat>,<lon>` or a text to search for. */
export async function resolveLinkPlace(
  transitApi: Pick<TransitApi, 'getStop' | 'findPlaces'>,
  parameter: string,
): Promise<Place> {
  const place = await findPlace(transitApi, parameter.trim());
  if (!place) {
    throw new ApiError(
      'place_not_found',
      'The from or to parameter of the link matches no place',
    );
  }
  return place;
}
