import type { Journey } from '@taktline/core';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { getJourneyQuery } from '../../../api/journeyQueries';
import { CachedDataBanner } from '../../../components/common/CachedDataBanner';
import { JourneyStar } from '../../../components/common/favorites/JourneyStar';
import { showToast } from '../../../components/modals';
import { NO_CONNECTION } from '../../../constants/errorCodes';
import { useAppServices } from '../../../hooks/useAppServices';
import { useDataStatus } from '../../../hooks/useDataStatus';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useJourneySearch } from '../../../hooks/useJourneySearch';
import { useRegion } from '../../../hooks/useRegion';
import { useServerTime } from '../../../hooks/useServerTime';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { openTab } from '../../../navigation/openTab';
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
  const { t } = useTranslation();
  const isOnline = useIsOnline();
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

  // The banner that reports a failure may be scrolled out of view.
  async function loadPage(fetchPage: typeof query.fetchNextPage) {
    const pageErrorCode = isOnline
      ? getQueryErrorCode(await fetchPage())
      : NO_CONNECTION;
    if (pageErrorCode) {
      showToast(getErrorMessage(t, pageErrorCode));
    }
  }

  return (
    <JourneyResultsView
      search={route.params}
      options={useStore(stores.routingOptions)}
      journeys={journeys}
      errorCode={errorCode}
      actions={<JourneyStar from={from} to={to} journeys={journeys} />}
      cacheNotice={<CachedDataBanner status={status} />}
      nowMs={useServerTime()}
      lastJourneyId={lastJourney?.id}
      previousPage={
        query.hasPreviousPage
          ? {
              isLoading: query.isFetchingPreviousPage,
              onPress: () => loadPage(query.fetchPreviousPage),
            }
          : null
      }
      nextPage={
        query.hasNextPage
          ? {
              isLoading: query.isFetchingNextPage,
              onPress: () => loadPage(query.fetchNextPage),
            }
          : null
      }
      getFare={useJourneyFares()}
      onOpenJourney={openJourney}
      onChangeSearch={() => openTab(navigation, 'Planner', { from, to })}
      onResetOptions={() =>
        stores.routingOptions.updateState(() => DEFAULT_ROUTING_OPTIONS)
      }
      onRetry={query.refetch}
      onBack={navigation.goBack}
    />
  );
}
