import type { QueryClient } from '@tanstack/react-query';

/** The most recently viewed stop. */
export function findLatestStopId(queryClient: QueryClient) {
  const [latestQuery] = queryClient
    .getQueryCache()
    .findAll({
      queryKey: ['stop'],
      predicate: query => query.state.data !== undefined,
    })
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    );
  return latestQuery && String(latestQuery.queryKey[1]);
}
