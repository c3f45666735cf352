import * as v from 'valibot';
import type { PersistStorage } from 'zustand/middleware';
import type { KeyValueStorage } from '../platform/deviceServices';
import { createSerialQueue } from '../utils/createSerialQueue';

const StoredValueSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ state: v.unknown(), version: v.number() }),
);

export interface PersistedStoreOptions<State> {
  storage: KeyValueStorage;
  key: string;
  version: number;
  schema: v.GenericSchema<unknown, State>;
  initialState: NoInfer<State>;
  /** Converts the state of another version; `schema` validates the result. */
  migrateState?(storedState: unknown, storedVersion: number): unknown;
}

function parseStoredState<State>(
  text: string,
  { schema, version, migrateState }: PersistedStoreOptions<State>,
) {
  const stored = v.parse(StoredValueSchema, text);
  return v.parse(
    schema,
    stored.version === version
      ? stored.state
      : migrateState?.(stored.state, stored.version),
  );
}

/** Refuses to write before a successful read, and copies an invalid value to `<key>.invalid`. */
export function createGuardedStorage<State>(
  options: PersistedStoreOptions<State>,
  canWrite: () => boolean,
): PersistStorage<State> {
  const { storage, version } = options;
  // The Android keychain runs calls on a thread pool, where an older state could finish last.
  const enqueueWrite = createSerialQueue();
  return {
    async getItem(key) {
      const text = await storage.getItem(key);
      if (text === null) {
        return null;
      }
      try {
        return { state: parseStoredState(text, options), version };
      } catch {
        await storage.setItem(`${key}.invalid`, text);
        return null;
      }
    },
    async setItem(key, value) {
      if (canWrite()) {
        await enqueueWrite(() => storage.setItem(key, JSON.stringify(value)));
      }
    },
    removeItem: key => storage.removeItem(key),
  };
}
