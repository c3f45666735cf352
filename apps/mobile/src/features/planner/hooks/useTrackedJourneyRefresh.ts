import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { REFRESH_INTERVAL_MS } from '../../../constants/refresh';
import { useAppServices } from '../../../hooks/useAppServices';
import { refreshTrackedJourney } from '../tracking/refreshTrackedJourney';

/** Keeps the tracked journey current on every screen while the app is in the foreground. */
export function useTrackedJourneyRefresh() {
  const services = useAppServices();
  const journeyId = useStore(
    services.stores.trackedJourney,
    state => state.tracked?.journey.id,
  );
  useQuery({
    queryKey: ['trackedJourneyRefresh', journeyId],
    queryFn: () => refreshTrackedJourney(services).then(() => null),
    enabled: journeyId !== undefined,
    // Tracking also has to expire while the device is offline.
    networkMode: 'always',
    staleTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
    refetchOnReconnect: true,
    notifyOnChangeProps: [],
  });
}
