import { QueryClient } from '@tanstack/react-query';
import { createMemoryStorage } from '../../../../../dev/fakes/app/createMemoryStorage';
import {
  SAMPLE_DEPARTURES,
  SAMPLE_TRIP,
} from '../../../../../dev/fakes/app/samples/sampleDepartures';
import { SAMPLE_REGION } from '../../../../../dev/fakes/app/samples/sampleRegion';
import { createQueryPersistence } from '../createQueryPersistence';
import { MAX_CACHE_LENGTH } from '../queryCacheFormat';

async function launchApp(storage) {
  const queryClient = new QueryClient();
  const persistence = createQueryPersistence(queryClient, storage);
  await persistence.hydrate();
  return {
    queryClient,
    persistence,
    listKeys: () =>
      queryClient
        .getQueryCache()
        .getAll()
        .map(query => query.queryKey.join(' ')),
    async receiveData(queryKey, data) {
      queryClient.setQueryData(queryKey, data);
      await jest.advanceTimersByTimeAsync(2000);
    },
  };
}

test('a result keeps its age across a restart, even after its refresh failed', async () => {
  const storage = createMemoryStorage();
  const app = await launchApp(storage);
  const dataUpdatedAt = Date.now();
  await app.receiveData(['departures', 'a'], SAMPLE_DEPARTURES);
  await app.queryClient.prefetchQuery({
    queryKey: ['departures', 'a'],
    queryFn: () => Promise.reject(new Error('Offline')),
  });
  await app.receiveData(['region'], SAMPLE_REGION);

  const { queryClient } = await launchApp(storage);
  expect(queryClient.getQueryState(['departures', 'a'])).toMatchObject({
    data: SAMPLE_DEPARTURES,
    dataUpdatedAt,
    error: null,
  });
});

test('the account, the position and search texts never reach the storage', async () => {
  const storage = createMemoryStorage();
  const app = await launchApp(storage);
  for (const rootKey of ['account', 'device', 'places']) {
    await app.receiveData([rootKey, 'secret'], 'secret');
  }
  await app.receiveData(['region'], SAMPLE_REGION);
  expect(await storage.getItem('query-cache')).not.toContain('secret');
});

test('only the newest results of each kind are stored', async () => {
  const storage = createMemoryStorage();
  const app = await launchApp(storage);
  await app.receiveData(['region'], SAMPLE_REGION);
  for (let index = 0; index < 7; index++) {
    await app.receiveData(['trip', index], SAMPLE_TRIP);
  }
  expect((await launchApp(storage)).listKeys()).toEqual([
    'trip 6',
    'trip 5',
    'trip 4',
    'trip 3',
    'trip 2',
    'region',
  ]);
});

test('a result that exceeds the size limit is left out', async () => {
  const storage = createMemoryStorage();
  const app = await launchApp(storage);
  await app.receiveData(['region'], SAMPLE_REGION);
  await app.receiveData(['trip'], {
    ...SAMPLE_TRIP,
    polyline: 'x'.repeat(MAX_CACHE_LENGTH),
  });
  expect((await launchApp(storage)).listKeys()).toEqual(['region']);
});

test('a stored result that violates its schema is dropped alone', async () => {
  const storage = createMemoryStorage();
  const app = await launchApp(storage);
  await app.receiveData(['region'], SAMPLE_REGION);
  await app.receiveData(['departures', 'a'], { departures: [null] });
  expect((await launchApp(storage)).listKeys()).toEqual(['region']);
});

test.each(['[{"queryKey":["reg', 'null', '{}', '[7]'])(
  'the corrupt cache %s is replaced',
  async text => {
    const storage = createMemoryStorage({ 'query-cache': text });
    await (await launchApp(storage)).receiveData(['region'], SAMPLE_REGION);
    expect((await launchApp(storage)).listKeys()).toEqual(['region']);
  },
);

test('clearing the searches removes them from the storage and keeps the region', async () => {
  const storage = createMemoryStorage();
  const app = await launchApp(storage);
  await app.receiveData(['region'], SAMPLE_REGION);
  await app.receiveData(['departures', 'a'], SAMPLE_DEPARTURES);
  await app.persistence.clearSearches();
  expect((await launchApp(storage)).listKeys()).toEqual(['region']);
});
