import type { Journey } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import { getJourneyTimes, getLegMinutes } from '../../../utils/journeyTimes';
import { describeLine, joinLabels } from '../../../utils/transitLabels';
import { isTransitLeg } from '../../../utils/transitLeg';

/** `08:04 – 08:31`. */
export function formatTimeRange({ formatTime }: Formatter, journey: Journey) {
  const { departure, arrival } = getJourneyTimes(journey);
  return `${formatTime(departure.timeMs)} – ${formatTime(arrival.timeMs)}`;
}

/** `Direct`, `1 change`, or the distance of a journey on foot. */
export function describeTransfers(
  t: TFunction,
  formatDistance: Formatter['formatDistance'],
  { legs, changes }: Journey,
) {
  if (legs.some(isTransitLeg)) {
    return t('journey.transfers', { count: changes });
  }
  const walkMeters = legs.reduce((sum, leg) => sum + (leg.walkMeters ?? 0), 0);
  return t('journey.walk', { distance: formatDistance(walkMeters) });
}

/** For screen readers: times, duration, transfers and legs. */
export function describeJourney(
  t: TFunction,
  formatter: Formatter,
  journey: Journey,
) {
  const { formatTime, formatSpokenDistance, formatSpokenDuration } = formatter;
  const { departure, arrival, durationMinutes } = getJourneyTimes(journey);
  return joinLabels([
    t('journey.departure', { time: formatTime(departure.timeMs) }),
    t('journey.arrival', { time: formatTime(arrival.timeMs) }),
    formatSpokenDuration(durationMinutes),
    describeTransfers(t, formatSpokenDistance, journey),
    ...journey.legs.map(leg =>
      isTransitLeg(leg)
        ? describeLine(t, leg)
        : t('journey.spokenWalk', {
            duration: formatSpokenDuration(getLegMinutes(leg)),
          }),
    ),
  ]);
}
