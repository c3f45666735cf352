import * as v from 'valibot';
import { createMemoryStorage } from '../../../../../dev/fakes/app/createMemoryStorage';
import { createPersistedStore } from '../createPersistedStore';

const serializeState = (state, version = 2) =>
  JSON.stringify({ state, version });
const appendName = name => state => ({ names: [...state.names, name] });

function createNameStore(storage, migrateState?) {
  return createPersistedStore({
    storage,
    key: 'names',
    version: 2,
    schema: v.object({ names: v.array(v.string()) }),
    initialState: { names: [] },
    migrateState,
  });
}

test('an update survives a restart', async () => {
  const storage = createMemoryStorage();
  expect(await createNameStore(storage).updateState(appendName('a'))).toBe(
    true,
  );

  const store = createNameStore(storage);
  await store.hydrate();
  expect(store.getState()).toEqual({ names: ['a'] });
});

test('an update before hydration is applied on top of the stored state', async () => {
  const storage = createMemoryStorage({
    names: serializeState({ names: ['a'] }),
  });
  const store = createNameStore(storage);
  await Promise.all([store.hydrate(), store.updateState(appendName('b'))]);
  expect(await storage.getItem('names')).toBe(
    serializeState({ names: ['a', 'b'] }),
  );
});

test('a failed read blocks writes until a read succeeds, and loses no update', async () => {
  const storedText = serializeState({ names: ['a'] });
  const storage = createMemoryStorage({ names: storedText });
  let isLocked = true;
  const store = createNameStore({
    ...storage,
    getItem: key =>
      isLocked
        ? Promise.reject(new Error('Storage is locked'))
        : storage.getItem(key),
  });

  expect(await store.hydrate()).toBe(false);
  expect(await store.updateState(appendName('b'))).toBe(false);
  expect(store.getState()).toEqual({ names: ['b'] });
  expect(await storage.getItem('names')).toBe(storedText);

  isLocked = false;
  expect(await store.hydrate()).toBe(true);
  expect(await storage.getItem('names')).toBe(
    serializeState({ names: ['a', 'b'] }),
  );
});

test.each([
  ['truncated JSON', '{"state":{"na'],
  ['a schema mismatch', serializeState({ names: [1] })],
  ['an unknown version', serializeState({ names: ['a'] }, 3)],
])('%s is copied before it is replaced', async (_description, storedText) => {
  const storage = createMemoryStorage({ names: storedText });
  await createNameStore(storage).updateState(appendName('b'));
  expect(await storage.getItem('names.invalid')).toBe(storedText);
  expect(await storage.getItem('names')).toBe(serializeState({ names: ['b'] }));
});

test('an earlier version is migrated', async () => {
  const storage = createMemoryStorage({
    names: serializeState({ name: 'a' }, 1),
  });
  const store = createNameStore(storage, ({ name }) => ({ names: [name] }));
  await store.hydrate();
  expect(store.getState()).toEqual({ names: ['a'] });
});

test('a failed write is reported and keeps the state in memory', async () => {
  const store = createNameStore({
    ...createMemoryStorage(),
    setItem: () => Promise.reject(new Error('Disk is full')),
  });
  const listener = jest.fn();
  store.subscribeToWriteFailures(listener);
  expect(await store.updateState(appendName('a'))).toBe(false);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(store.getState()).toEqual({ names: ['a'] });
});

test('a slow write never overwrites a later one', async () => {
  const storage = createMemoryStorage();
  const delaysMs = [100, 10];
  const store = createNameStore({
    ...storage,
    async setItem(key, value) {
      await new Promise(resolve => setTimeout(resolve, delaysMs.shift()));
      await storage.setItem(key, value);
    },
  });
  await store.hydrate();
  await Promise.all([
    store.updateState(appendName('a')),
    store.updateState(appendName('b')),
    jest.advanceTimersByTimeAsync(200),
  ]);
  expect(await storage.getItem('names')).toBe(
    serializeState({ names: ['a', 'b'] }),
  );
});
