import type { Journey } from '@taktline/core';
import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { getJourneyQuery } from '../../../api/journeyQueries';
import { CachedDataBanner } from '../../../components/common/CachedDataBanner';
import { ConnectionStar } from '../../../components/common/favorites/ConnectionStar';
import { useAppServices } from '../../../hooks/useAppServices';
import { useDataStatus } from '../../../hooks/useDataStatus';
import { useJourneySearch } from '../../../hooks/useJourneySearch';
import { useRegion } from '../../../hooks/useRegion';
import { useServerTime } from '../../../hooks/useServerTime';
import type { ScreenProps } from '../../../navigation/types';
import { DEFAULT_ROUTING_OPTIONS } from '../../../utils/routingOptions';
import { useJourneyFares } from '../hooks/useJourneyFares';
import { useLocationRequest } from '../hooks/useLocationRequest';
import { findLastJourney } from '../utils/findLastJourney';
import { JourneyResultsView } from './JourneyResultsScreen.view';

export function JourneyResultsScreen({
  navigation,
  route,
}: ScreenProps<'JourneyResults'>) {
  const { from, to, time } = route.params;
  const { api, queryClient, stores } = useAppServices();
  const { timeZone } = useRegion();
  const query = useJourneySearch(route.params);
  const status = useDataStatus(query);
  const { errorCode } = status;
  const journeys = query.data;
  const lastJourney =
    journeys && time?.type === 'last'
      ? findLastJourney(journeys, time.timeMs, timeZone)
      : undefined;
  useLocationRequest(errorCode, query.refetch);

  // A ref keeps `openJourney` stable, so that a refresh renders only the changed cards.
  const updatedAtRef = useRef(0);
  useEffect(() => {
    updatedAtRef.current = query.dataUpdatedAt;
  }, [query.dataUpdatedAt]);

  const openJourney = useCallback(
    (journey: Journey) => {
      queryClient.setQueryData(
        getJourneyQuery(api.transit, journey.id).queryKey,
        journey,
        { updatedAt: updatedAtRef.current },
      );
      navigation.navigate('JourneyDetail', { journeyId: journey.id, from, to });
    },
    [api, from, navigation, queryClient, to],
  );

  return (
    <JourneyResultsView
      search={route.params}
      options={useStore(stores.routingOptions)}
      journeys={journeys}
      errorCode={errorCode}
      actions={<ConnectionStar from={from} to={to} journeys={journeys} />}
      cacheNotice={<CachedDataBanner status={status} />}
      nowMs={useServerTime()}
      lastJourneyId={lastJourney?.id}
      previousPage={
        query.hasPreviousPage
          ? {
              isLoading: query.isFetchingPreviousPage,
              onPress: query.fetchPreviousPage,
            }
          : null
      }
      nextPage={
        query.hasNextPage
          ? {
              isLoading: query.isFetchingNextPage,
              onPress: query.fetchNextPage,
            }
          : null
      }
      getFare={useJourneyFares()}
      onOpenJourney={openJourney}
      onResetOptions={() =>
        stores.routingOptions.updateState(() => DEFAULT_ROUTING_OPTIONS)
      }
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
