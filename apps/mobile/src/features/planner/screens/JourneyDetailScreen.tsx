import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { useAppServices } from '../../../hooks/useAppServices';
import { useServerTime } from '../../../hooks/useServerTime';
import type { ScreenProps } from '../../../navigation/types';
import { getEndpointName } from '../../../utils/journeyEndpoint';
import { useJourneyDetail } from '../hooks/useJourneyDetail';
import { useJourneyTracking } from '../hooks/useJourneyTracking';
import { formatShareText } from '../utils/formatShareText';
import { getAlternativeSearch } from '../utils/interruption';
import { JourneyDetailView } from './JourneyDetailScreen.view';
import { PendingView } from './PendingScreen.view';

export function JourneyDetailScreen({
  navigation,
  route,
}: ScreenProps<'JourneyDetail'>) {
  const { t } = useTranslation();
  const { clock, getFormatter, platform, stores } = useAppServices();
  const { query, detail, isTracked } = useJourneyDetail(route.params);
  const { trackJourney, stopTracking } = useJourneyTracking();
  const { isStepFree } = useStore(stores.routingOptions);
  const nowMs = useServerTime();

  if (!detail) {
    return (
      <PendingView
        title={t('journey.title')}
        errorCode={getQueryErrorCode(query)}
        onRetry={query.refetch}
        onBack={navigation.goBack}
      />
    );
  }
  const { journey, endpoints } = detail;
  const startTracking = () =>
    trackJourney({
      journey,
      ...endpoints,
      updatedAtMs: clock.getTimeMs() - (Date.now() - query.dataUpdatedAt),
    });

  return (
    <JourneyDetailView
      journey={journey}
      fromName={getEndpointName(t, endpoints.from)}
      toName={getEndpointName(t, endpoints.to)}
      nowMs={nowMs}
      isStepFree={isStepFree}
      isTracked={isTracked}
      onToggleTracking={isTracked ? stopTracking : startTracking}
      onShare={() =>
        platform.links.shareText(
          formatShareText(t, getFormatter(), journey, endpoints),
        )
      }
      onShowAlternatives={interruption =>
        navigation.navigate(
          'JourneyResults',
          getAlternativeSearch(journey, interruption, endpoints, nowMs),
        )
      }
      onOpenTrip={({ tripId, serviceDate, fromStopId, toStopId }) =>
        navigation.navigate('Trip', {
          tripId,
          serviceDate,
          fromStopId,
          toStopId,
        })
      }
      onBack={navigation.goBack}
    />
  );
}
