import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServerTime } from '../../../hooks/useServerTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useJourneyTracking } from '../hooks/useJourneyTracking';
import { hasTrackingExpired } from '../tracking/refreshTrackedJourney';
import { getAlternativeSearch } from '../utils/getAlternativeSearch';
import { TrackedJourneyCardView } from './TrackedJourneyCard.view';

export function TrackedJourneyCard() {
  const navigation = useAppNavigation();
  const { tracked, stopTracking } = useJourneyTracking();
  const nowMs = useServerTime();
  const isOnline = useIsOnline();
  if (!tracked || hasTrackingExpired(tracked, nowMs)) {
    return null;
  }
  const { journey, from, to } = tracked;
  return (
    <TrackedJourneyCardView
      tracked={tracked}
      nowMs={nowMs}
      isOnline={isOnline}
      onOpen={() =>
        navigation.navigate('JourneyDetail', {
          journeyId: journey.id,
          from,
          to,
        })
      }
      onStop={stopTracking}
      onShowAlternatives={interruption =>
        navigation.navigate(
          'JourneyResults',
          getAlternativeSearch(journey, interruption, tracked, nowMs),
        )
      }
    />
  );
}
