import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { AlertBanner } from '../../../components/common/AlertBanner';
import { CachedDataBanner } from '../../../components/common/CachedDataBanner';
import { JourneyStar } from '../../../components/common/favorites/JourneyStar';
import { MapButton } from '../../../components/common/MapButton';
import { PendingView } from '../../../components/common/PendingScreen.view';
import { useAlertBanner } from '../../../hooks/useAlertBanner';
import { useAppServices } from '../../../hooks/useAppServices';
import { useDataStatus } from '../../../hooks/useDataStatus';
import { useServerTime } from '../../../hooks/useServerTime';
import type { ScreenProps } from '../../../navigation/types';
import { getEndpointName } from '../../../utils/journeyEndpoint';
import { CheapestTicketsLink } from '../components/CheapestTicketsLink';
import { CoverageBanner } from '../components/CoverageBanner';
import { JourneyTicketButton } from '../components/JourneyTicketButton';
import { TransferPlanLink } from '../components/TransferPlanLink';
import { useJourneyDetail } from '../hooks/useJourneyDetail';
import { useJourneyFares } from '../hooks/useJourneyFares';
import { useJourneyTracking } from '../hooks/useJourneyTracking';
import { useShareLink } from '../hooks/useShareLink';
import { formatShareText } from '../utils/formatShareText';
import { getAlternativeSearch } from '../utils/getAlternativeSearch';
import { JourneyDetailView } from './JourneyDetailScreen.view';

export function JourneyDetailScreen({
  navigation,
  route,
}: ScreenProps<'JourneyDetail'>) {
  const { t } = useTranslation();
  const { clock, getFormatter, platform, stores } = useAppServices();
  const { query, detail, isTracked } = useJourneyDetail(route.params);
  const { tracked, trackJourney, stopTracking } = useJourneyTracking();
  const { isStepFree } = useStore(stores.routingOptions);
  const nowMs = useServerTime();
  const status = useDataStatus(query);
  const alertBanner = useAlertBanner(detail?.journey.alertIds);
  const getFare = useJourneyFares();
  const shareLink = useShareLink(detail);

  if (!detail) {
    return (
      <PendingView
        title={t('journey.title')}
        errorCode={status.errorCode}
        onRetry={query.refetch}
        onBack={navigation.goBack}
      />
    );
  }
  const { journey, endpoints } = detail;
  const endpointNames = {
    fromName: getEndpointName(t, endpoints.from),
    toName: getEndpointName(t, endpoints.to),
  };
  const fare = getFare(journey);
  const startTracking = () =>
    trackJourney({
      journey,
      ...endpoints,
      updatedAtMs: clock.getTimeMs() - (Date.now() - query.dataUpdatedAt),
    });

  return (
    <JourneyDetailView
      journey={journey}
      {...endpointNames}
      mapButton={
        <MapButton
          onPress={() =>
            navigation.push('JourneyMap', {
              journeyId: route.params.journeyId,
              ...endpointNames,
            })
          }
        />
      }
      renderTransferAction={nextLeg => (
        <TransferPlanLink journey={journey} nextLeg={nextLeg} />
      )}
      nowMs={nowMs}
      isStepFree={isStepFree}
      isTracked={isTracked}
      trackedDestination={tracked ? getEndpointName(t, tracked.to) : undefined}
      favoriteButton={<JourneyStar {...endpoints} journeys={[journey]} />}
      notices={
        <>
          <CachedDataBanner status={status} />
          <AlertBanner {...alertBanner} />
          {fare && <CoverageBanner fare={fare} />}
        </>
      }
      fareLink={fare && <CheapestTicketsLink fare={fare} />}
      footer={fare && <JourneyTicketButton fare={fare} />}
      onToggleTracking={isTracked ? stopTracking : startTracking}
      onShare={() =>
        platform.links.shareText(
          formatShareText(t, getFormatter(), journey, endpoints, shareLink),
        )
      }
      onShowAlternatives={interruption =>
        navigation.navigate(
          'JourneyResults',
          getAlternativeSearch(journey, interruption, endpoints, nowMs),
        )
      }
      onOpenTrip={({
        tripId,
        serviceDate,
        fromStopId,
        plannedStart,
        toStopId,
      }) =>
        navigation.navigate('Trip', {
          tripId,
          serviceDate,
          fromStopId,
          plannedDeparture: plannedStart,
          toStopId,
        })
      }
      onBack={navigation.goBack}
    />
  );
}
