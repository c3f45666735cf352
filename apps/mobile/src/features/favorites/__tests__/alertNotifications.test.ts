import { createFakeApp } from '../../../../../../dev/fakes/app/createFakeApp';
import { createMemoryStorage } from '../../../../../../dev/fakes/app/createMemoryStorage';
import { SAMPLE_ALERTS } from '../../../../../../dev/fakes/app/samples/sampleAlerts';
import { createSampleFavoriteStation } from '../../../../../../dev/fakes/app/samples/sampleFavorites';
import { SAMPLE_STOPS } from '../../../../../../dev/fakes/app/samples/samplePlaces';
import { runBackgroundFetch } from '../../../runBackgroundFetch';

const { current: favoriteAlert, upcoming: otherAlert } = SAMPLE_ALERTS;

async function createStorageWithFavorite(setting) {
  const storage = createMemoryStorage();
  const { stores } = createFakeApp({ storage }).services;
  await stores.favorites.updateState(() => ({
    stations: [createSampleFavoriteStation(SAMPLE_STOPS.marketSquare)],
  }));
  await stores.alertNotifications.updateState(() => setting);
  return storage;
}

/** Runs two overlapping wake-ups in a new process and returns the URLs of the notifications. */
async function runOverlappingFetches(storage, alerts) {
  const { services } = createFakeApp({
    storage,
    responses: { '/alerts': alerts && { alerts } },
  });
  const scheduleNotification = jest.spyOn(
    services.platform.notifications,
    'scheduleNotification',
  );
  await Promise.all([
    runBackgroundFetch(services),
    runBackgroundFetch(services),
  ]);
  return scheduleNotification.mock.calls.map(([{ url }]) => url);
}

test('a new alert on a favorite notifies once, across restarts and feed outages', async () => {
  const storage = await createStorageWithFavorite({
    isEnabled: true,
    knownAlertIds: [],
  });
  expect(await runOverlappingFetches(storage, undefined)).toEqual([]);
  expect(
    await runOverlappingFetches(storage, [favoriteAlert, otherAlert]),
  ).toEqual(['taktline://alert/market']);
  expect(
    await runOverlappingFetches(storage, [{ ...otherAlert, id: 'new' }]),
  ).toEqual([]);
  expect(await runOverlappingFetches(storage, [favoriteAlert])).toEqual([]);
});

test('nothing notifies without the opt-in', async () => {
  const storage = await createStorageWithFavorite({ knownAlertIds: [] });
  expect(await runOverlappingFetches(storage, [favoriteAlert])).toEqual([]);
});

test('alerts that exist at the opt-in are not new', async () => {
  const storage = await createStorageWithFavorite({ isEnabled: true });
  expect(await runOverlappingFetches(storage, [favoriteAlert])).toEqual([]);
});

test('an alert stays new while the favorites cannot be read', async () => {
  const storage = await createStorageWithFavorite({
    isEnabled: true,
    knownAlertIds: [],
  });
  const getItem = key =>
    key === 'favorites'
      ? Promise.reject(new Error('Read failed'))
      : storage.getItem(key);
  expect(
    await runOverlappingFetches({ ...storage, getItem }, [favoriteAlert]),
  ).toEqual([]);
  expect(await runOverlappingFetches(storage, [favoriteAlert])).toHaveLength(1);
});
