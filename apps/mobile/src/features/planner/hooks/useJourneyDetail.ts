import type { Journey } from '@taktline/core';
import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { getJourneyQuery } from '../../../api/journeyQueries';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRefreshWhileFocused } from '../../../hooks/useRefreshWhileFocused';
import type { SharedParamList } from '../../../navigation/types';
import type { JourneyEndpoints } from '../../../utils/journeySearch';

export function useJourneyDetail(params: SharedParamList['JourneyDetail']) {
  const { api, clock, stores } = useAppServices();
  // The tracked journey stays readable offline after the query cache has dropped it.
  const tracked = useStore(stores.trackedJourney, state =>
    state.tracked?.journey.id === params.journeyId ? state.tracked : undefined,
  );
  const query = useQuery({
    ...getJourneyQuery(api.transit, params.journeyId),
    ...useRefreshWhileFocused(),
    initialData: tracked?.journey,
    initialDataUpdatedAt: () =>
      tracked && Date.now() - (clock.getTimeMs() - tracked.updatedAtMs),
  });

  const getEndpoints = ({ from, to }: Journey): JourneyEndpoints => ({
    from: params.from ??
      tracked?.from ?? { ...from, name: from.name || (params.fromName ?? '') },
    to: params.to ??
      tracked?.to ?? { ...to, name: to.name || (params.toName ?? '') },
  });

  return {
    query,
    isTracked: tracked !== undefined,
    detail: query.data && {
      journey: query.data,
      endpoints: getEndpoints(query.data),
    },
  };
}
