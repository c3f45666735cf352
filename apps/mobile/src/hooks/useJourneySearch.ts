import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useEffectEvent, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { getJourneyParameters } from '../api/getJourneyParameters';
import {
  getInitialPage,
  getJourneySearchQuery,
  selectJourneys,
  type JourneyPages,
} from '../api/journeyQueries';
import { fetchPosition } from '../api/locationQueries';
import type { JourneySearch } from '../utils/journeySearch';
import { useAppServices } from './useAppServices';
import { useRefreshWhileFocused } from './useRefreshWhileFocused';
import { useRegion } from './useRegion';

/** The query options for a search with the rider's routing options. */
export function useJourneySearchQuery({
  from,
  to,
  time = { type: 'now' },
}: JourneySearch) {
  const { api, platform, queryClient, stores } = useAppServices();
  return getJourneySearchQuery(
    api.transit,
    () => fetchPosition(platform.location, queryClient),
    { from, to },
    getJourneyParameters(
      time,
      useStore(stores.routingOptions),
      useRegion().modes,
    ),
  );
}

/** `data` holds the journeys of all loaded pages. */
export function useJourneys(query: ReturnType<typeof useJourneySearchQuery>) {
  return useInfiniteQuery({
    ...query,
    ...useRefreshWhileFocused(),
    select: selectJourneys,
  });
}

/** For the screen that pages through the results. */
export function useJourneySearch(search: JourneySearch) {
  const { queryClient } = useAppServices();
  const query = useJourneySearchQuery(search);

  // A refetch starts at the first cached page, so a repeated search would resume at an outdated cursor.
  const dropAdjacentPages = useEffectEvent(() => {
    const state = queryClient.getQueryState<JourneyPages>(query.queryKey);
    const page =
      state?.data && state.data.pages.length > 1 && getInitialPage(state.data);
    if (page) {
      queryClient.setQueryData(
        query.queryKey,
        { pages: [page], pageParams: [null] },
        { updatedAt: state.dataUpdatedAt },
      );
      void queryClient.invalidateQueries({
        queryKey: query.queryKey,
        exact: true,
      });
    }
  });
  const queryHash = hashKey(query.queryKey);
  useLayoutEffect(() => {
    dropAdjacentPages();
    return () => dropAdjacentPages();
  }, [queryHash]);

  return useJourneys(query);
}
