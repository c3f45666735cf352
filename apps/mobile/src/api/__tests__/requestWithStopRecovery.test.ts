import { createFakeApp } from '../../../../../dev/fakes/app/createFakeApp';
import { createSampleFavoriteStation } from '../../../../../dev/fakes/app/samples/sampleFavorites';
import { SAMPLE_STOPS } from '../../../../../dev/fakes/app/samples/samplePlaces';
import { ApiError } from '../ApiError';
import { requestWithStopRecovery } from '../requestWithStopRecovery';

/** Requests the favorite `central` from a timetable that has only `stops`, given as id, name and distance. */
async function requestFavorite(stops) {
  const { services } = createFakeApp({
    responses: {
      '/stops': {
        stops: stops.map(([id, name, distanceMeters]) => ({
          ...SAMPLE_STOPS.central,
          id,
          name,
          distanceMeters,
        })),
      },
    },
  });
  const { favorites } = services.stores;
  await favorites.updateState(() => ({
    stations: [createSampleFavoriteStation(SAMPLE_STOPS.central)],
  }));
  const result = await requestWithStopRecovery(
    services,
    'central',
    async stopId => {
      if (stopId === 'central') {
        throw new ApiError('stop_not_found', 'Unknown stop', 404);
      }
      return stopId;
    },
  ).catch(error => error.code);
  return { result, storedStopId: favorites.getState().stations[0].stopId };
}

test('a favorite takes the new id of the station with its name, not that of a nearer one', async () => {
  expect(
    await requestFavorite([
      ['1', 'Post Office', 20],
      ['2', 'Central', 120],
    ]),
  ).toEqual({ result: '2', storedStopId: '2' });
});

test('a favorite follows a renamed station at the same position', async () => {
  expect(await requestFavorite([['1', 'Main Station', 10]])).toEqual({
    result: '1',
    storedStopId: '1',
  });
});

test('a favorite whose station closed is not moved to another station', async () => {
  expect(await requestFavorite([['1', 'Post Office', 300]])).toEqual({
    result: 'stop_not_found',
    storedStopId: 'central',
  });
});
