import type {
  Coordinates,
  Journey,
  JourneysResponse,
  Place,
} from '@taktline/core';
import {
  infiniteQueryOptions,
  queryOptions,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  createCoordinatePlace,
  getEndpointKey,
  type JourneyEndpoint,
} from '../utils/journeyEndpoint';
import type { JourneyEndpoints } from '../utils/journeySearch';
import { getErrorCode } from './ApiError';
import type { JourneyParameters, TransitApi } from './createTransitApi';
import type { SearchParameters } from './getJourneyParameters';

/** Keeps its `parameters`, so that adjacent pages use the same position. */
type JourneyPage = JourneysResponse & { parameters: JourneyParameters };
/** The page parameter of the initial page is null. */
export type JourneyPages = InfiniteData<JourneyPage>;

/** Replaces a stop id of an earlier timetable with the nearby stop of the same name, or with its position. */
async function relocateStop(
  transitApi: TransitApi,
  place: Place,
): Promise<Place> {
  if (place.type !== 'stop') {
    return place;
  }
  const stops = await transitApi.findNearestStops(place);
  const stop =
    stops.find(({ id }) => id === place.id) ??
    stops.find(({ name }) => name === place.name);
  return stop ? { ...place, id: stop.id } : createCoordinatePlace(place);
}

export function getJourneySearchQuery(
  transitApi: TransitApi,
  getPosition: () => Promise<Coordinates>,
  { from, to }: JourneyEndpoints,
  searchParameters: SearchParameters,
) {
  const resolveEndpoint = async (endpoint: JourneyEndpoint) =>
    endpoint.type === 'currentLocation'
      ? createCoordinatePlace(await getPosition())
      : endpoint;

  const fetchPage = async (
    parameters: JourneyParameters,
  ): Promise<JourneyPage> => ({
    ...(await transitApi.findJourneys(parameters)),
    parameters,
  });

  const fetchPageBetween = (origin: Place, destination: Place) =>
    fetchPage({
      ...searchParameters,
      from: getEndpointKey(origin),
      to: getEndpointKey(destination),
    });

  async function fetchInitialPage() {
    const origin = await resolveEndpoint(from);
    const destination = await resolveEndpoint(to);
    try {
      return await fetchPageBetween(origin, destination);
    } catch (error) {
      if (getErrorCode(error) !== 'stop_not_found') {
        throw error;
      }
      return fetchPageBetween(
        await relocateStop(transitApi, origin),
        await relocateStop(transitApi, destination),
      );
    }
  }

  return infiniteQueryOptions({
    queryKey: [
      'journeys',
      getEndpointKey(from),
      getEndpointKey(to),
      searchParameters,
    ],
    initialPageParam: null as JourneyParameters | null,
    queryFn: ({ pageParam }) =>
      pageParam ? fetchPage(pageParam) : fetchInitialPage(),
    getPreviousPageParam: ({ parameters, previousCursor: cursor }) =>
      cursor ? { ...parameters, cursor } : null,
    getNextPageParam: ({ parameters, nextCursor: cursor }) =>
      cursor ? { ...parameters, cursor } : null,
  });
}

export function getInitialPage({ pages, pageParams }: JourneyPages) {
  return pages[Math.max(0, pageParams.indexOf(null))];
}

export function getJourneyQuery(transitApi: TransitApi, journeyId: string) {
  return queryOptions({
    queryKey: ['journey', journeyId],
    queryFn: () => transitApi.getJourney(journeyId),
  });
}

const getDepartureMs = (journey: Journey) =>
  Date.parse(journey.departRealtime ?? journey.departPlanned);

/** Pages continue by arrival, and a delay between two requests can put a journey on both. */
export function selectJourneys({ pages }: JourneyPages) {
  const journeys = pages.flatMap(page => page.journeys);
  return [
    ...new Map(journeys.map(journey => [journey.id, journey])).values(),
  ].sort((first, second) => getDepartureMs(first) - getDepartureMs(second));
}
