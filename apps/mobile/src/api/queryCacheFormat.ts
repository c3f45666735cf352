import type { PersistedClient } from '@tanstack/react-query-persist-client';
import * as v from 'valibot';
import { PERSISTED_QUERIES } from './persistedQueries';

/** In characters. Android cannot read a stored value above 2 MB. */
export const MAX_CACHE_LENGTH = 800_000;

const StoredQuerySchema = v.object({
  queryKey: v.array(v.unknown()),
  queryHash: v.string(),
  queryType: v.optional(v.literal('infinite')),
  data: v.unknown(),
  dataUpdatedAt: v.number(),
});
const StoredCacheSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(StoredQuerySchema),
);

const RESTORED_STATE = {
  status: 'success',
  fetchStatus: 'idle',
  // A restored result is shown at once and fetched again, however recent it is.
  isInvalidated: true,
  dataUpdateCount: 1,
  error: null,
  errorUpdateCount: 0,
  errorUpdatedAt: 0,
  fetchFailureCount: 0,
  fetchFailureReason: null,
  fetchMeta: null,
} as const;

/** Keeps the most recent results within each `maxCount` and `MAX_CACHE_LENGTH`. */
export function serializeQueryCache({ clientState }: PersistedClient): string {
  const counts = new Map<unknown, number>();
  const texts: string[] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  const newestFirst = [...clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  for (const { queryKey, queryHash, queryType, state } of newestFirst) {
    const count = counts.get(queryKey[0]) ?? 0;
    if (count >= (PERSISTED_QUERIES.get(queryKey[0])?.maxCount ?? 0)) {
      continue;
    }
    const { data, dataUpdatedAt } = state;
    const text = JSON.stringify({
      queryKey,
      queryHash,
      queryType,
      data,
      dataUpdatedAt,
    });
    if (text.length < remainingLength) {
      texts.push(text);
      counts.set(queryKey[0], count + 1);
      remainingLength -= text.length + 1;
    }
  }
  return `[${texts.join()}]`;
}

/** Drops a corrupt `text`, and each result that does not match its current schema. */
export function deserializeQueryCache(text: string): PersistedClient {
  const timestamp = Date.now();
  const queries = v
    .parse(v.fallback(StoredCacheSchema, []), text)
    .filter(({ queryKey, data }) =>
      v.is(PERSISTED_QUERIES.get(queryKey[0])?.schema ?? v.never(), data),
    )
    .map(({ data, dataUpdatedAt, ...query }) => ({
      ...query,
      dehydratedAt: timestamp,
      state: { ...RESTORED_STATE, data, dataUpdatedAt },
    }));
  return { timestamp, buster: '', clientState: { queries, mutations: [] } };
}
