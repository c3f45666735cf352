import { createStore, type StoreApi } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Unsubscribe } from '../platform/deviceServices';
import {
  createGuardedStorage,
  type PersistedStoreOptions,
} from './createGuardedStorage';

/** Must be pure: it runs again on the stored state if that is read later. */
type StateUpdate<State> = (state: State) => Partial<State>;

export interface PersistedStore<State> extends Omit<
  StoreApi<State>,
  'setState'
> {
  /** Resolves to false when the read fails; a later call reads again. */
  hydrate(): Promise<boolean>;
  /** Applies `update` synchronously and resolves to whether it was written. */
  updateState(update: StateUpdate<State>): Promise<boolean>;
  subscribeToWriteFailures(listener: () => void): Unsubscribe;
}

export function createPersistedStore<State extends object>(
  options: PersistedStoreOptions<State>,
): PersistedStore<State> {
  const { key, version, initialState } = options;
  const pendingUpdates: StateUpdate<State>[] = [];
  const failureListeners = new Set<() => void>();
  let isHydrated = false;
  let hydration: Promise<boolean> | null = null;

  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version,
      storage: createGuardedStorage(options, () => isHydrated),
      skipHydration: true,
      merge(storedState) {
        isHydrated = true;
        return pendingUpdates.reduce(
          (state, update) => ({ ...state, ...update(state) }),
          (storedState ?? initialState) as State,
        );
      },
    }),
  );

  const writeState = (update: StateUpdate<State>) =>
    Promise.resolve(store.setState(update)).then(
      () => true,
      () => false,
    );

  async function readState() {
    await store.persist.rehydrate();
    if (!isHydrated) {
      hydration = null;
    } else if (pendingUpdates.splice(0).length > 0) {
      await writeState(state => state);
    }
    return isHydrated;
  }

  const hydrate = () => (hydration ??= readState());

  async function writeUpdate(update: StateUpdate<State>) {
    if (isHydrated) {
      return writeState(update);
    }
    pendingUpdates.push(update);
    store.setState(update);
    return (await hydrate()) && writeState(state => state);
  }

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    hydrate,
    async updateState(update) {
      const isWritten = await writeUpdate(update);
      if (!isWritten) {
        failureListeners.forEach(listener => listener());
      }
      return isWritten;
    },
    subscribeToWriteFailures(listener) {
      failureListeners.add(listener);
      return () => failureListeners.delete(listener);
    },
  };
}
