import { QueryClient } from '@tanstack/react-query';
import { SAMPLE_JOURNEYS } from '../../../../../dev/fakes/app/samples/sampleJourneys';
import { SAMPLE_STOPS } from '../../../../../dev/fakes/app/samples/samplePlaces';
import { CURRENT_LOCATION } from '../../utils/journeyEndpoint';
import { DEFAULT_ROUTING_OPTIONS } from '../../utils/routingOptions';
import { ApiError } from '../ApiError';
import { getJourneyParameters } from '../getJourneyParameters';
import { getJourneySearchQuery, selectJourneys } from '../journeyQueries';

const { central, millBridge } = SAMPLE_STOPS;

/** Returns `from > to` of each page. The position changes with every fix. */
async function fetchEndpoints(from, pageCount = 1) {
  let latitude = 50;
  const transitApi = {
    findNearestStops: async () => [millBridge, central],
    async findJourneys(parameters) {
      if (parameters.from === 'stop:obsolete') {
        throw new ApiError('stop_not_found', 'from is unknown', 404);
      }
      return { journeys: [], previousCursor: null, nextCursor: 'next' };
    },
  };
  const query = getJourneySearchQuery(
    transitApi,
    async () => ({ lat: latitude++, lon: 10 }),
    { from, to: central },
    {},
  );
  const { pages } = await new QueryClient().fetchInfiniteQuery({
    ...query,
    pages: pageCount,
  });
  return pages.map(({ parameters }) => `${parameters.from} > ${parameters.to}`);
}

test('all pages of a search use the same position', async () => {
  expect(await fetchEndpoints(CURRENT_LOCATION, 2)).toEqual(
    Array(2).fill('geo:50.00000,10.00000 > stop:central'),
  );
});

test('an obsolete stop id falls back to the nearby stop of the same name', async () => {
  expect(await fetchEndpoints({ ...millBridge, id: 'obsolete' })).toEqual([
    'stop:mill-bridge > stop:central',
  ]);
});

test('a removed stop falls back to its position', async () => {
  expect(
    await fetchEndpoints({ ...millBridge, id: 'obsolete', name: 'Old Mill' }),
  ).toEqual(['geo:50.49100,9.98800 > stop:central']);
});

test('the default options add no parameter', () => {
  expect(
    getJourneyParameters({ type: 'now' }, DEFAULT_ROUTING_OPTIONS, [
      'bus',
      'tram',
    ]),
  ).toEqual({});
});

test("exclusions that cover all of the region's modes are ignored", () => {
  const options = { ...DEFAULT_ROUTING_OPTIONS, excludedModes: ['bus'] };
  expect(
    getJourneyParameters({ type: 'now' }, options, ['bus', 'tram']).modes,
  ).toEqual(['tram']);
  expect(
    getJourneyParameters({ type: 'now' }, options, ['bus']).modes,
  ).toBeUndefined();
});

test('a journey on two pages is listed once, in the order of the predicted departures', () => {
  const { onTime, missedTransfer: delayed, scheduled } = SAMPLE_JOURNEYS;
  const pages = [{ journeys: [onTime, scheduled] }, { journeys: [delayed] }];
  expect(selectJourneys({ pages })).toEqual([scheduled, delayed]);
});
