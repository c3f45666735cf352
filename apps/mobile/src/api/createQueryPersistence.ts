import { DAY_MS } from '@taktline/core';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../platform/deviceServices';
import { PERSISTED_QUERIES } from './persistedQueries';
import { deserializeQueryCache, serializeQueryCache } from './queryCacheFormat';

function hasNewPersistedData(event: QueryCacheNotifyEvent) {
  return (
    event.type === 'updated' &&
    event.action.type === 'success' &&
    PERSISTED_QUERIES.has(event.query.queryKey[0])
  );
}

/** Keeps the results of `PERSISTED_QUERIES` across restarts, for offline use. */
export function createQueryPersistence(
  queryClient: QueryClient,
  storage: KeyValueStorage,
) {
  const persister = createAsyncStoragePersister({
    // After a failed read the cache starts empty.
    storage: {
      getItem: key => storage.getItem(key).catch(() => null),
      setItem: (key, value) => storage.setItem(key, value),
      removeItem: key => storage.removeItem(key),
    },
    key: 'query-cache',
    serialize: serializeQueryCache,
    deserialize: deserializeQueryCache,
  });
  for (const rootKey of PERSISTED_QUERIES.keys()) {
    queryClient.setQueryDefaults([rootKey], { gcTime: DAY_MS });
  }

  const saveCache = () =>
    persistQueryClientSave({
      queryClient,
      persister,
      // The default filter would drop a result as soon as its refresh fails.
      dehydrateOptions: {
        shouldDehydrateQuery: query => query.state.data !== undefined,
      },
    });

  async function restoreCache() {
    await persistQueryClientRestore({ queryClient, persister });
    queryClient.getQueryCache().subscribe(event => {
      if (hasNewPersistedData(event)) {
        void saveCache();
      }
    });
  }

  let restoration: Promise<void> | undefined;
  return {
    hydrate: () => (restoration ??= restoreCache()),
    clearSearches() {
      queryClient.removeQueries({
        predicate: ({ queryKey }) =>
          PERSISTED_QUERIES.get(queryKey[0])?.isSearch === true,
      });
      return saveCache();
    },
  };
}
