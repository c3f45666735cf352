import type { Journey } from '@taktline/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAppServices } from '../../../hooks/useAppServices';
import type { JourneyEndpoint } from '../../../utils/journeyEndpoint';
import type { JourneyEndpoints } from '../../../utils/journeySearch';
import { isTransitLeg } from '../../../utils/transitLeg';
import { createJourneyLink } from '../utils/createJourneyLink';

/** A notification's link turns the current location into a point without a name. */
const canBeRiderPosition = (endpoint: JourneyEndpoint) =>
  endpoint.type === 'currentLocation' || endpoint.name === '';

/**
 * A journey id holds its endpoints' coordinates, so the link replaces the rider's position with the adjacent stop.
 * Null until the server has issued that id, and for a walk, which has no stop.
 */
export function useShareLink(
  detail: { journey: Journey; endpoints: JourneyEndpoints } | undefined,
) {
  const { api } = useAppServices();
  const trimmedEnds = (['from', 'to'] as const).filter(
    end => detail && canBeRiderPosition(detail.endpoints[end]),
  );
  const { data: trimmedId } = useQuery({
    queryKey: ['trimmedJourneyId', detail?.journey.id, trimmedEnds],
    queryFn:
      trimmedEnds.length > 0 && detail?.journey.legs.some(isTransitLeg)
        ? async () =>
            (
              await api.transit.getJourney(detail.journey.id, {
                trim: trimmedEnds.join(),
              })
            ).id
        : skipToken,
    staleTime: Infinity,
  });
  const journeyId = trimmedEnds.length > 0 ? trimmedId : detail?.journey.id;
  return detail && journeyId
    ? createJourneyLink(journeyId, detail.endpoints)
    : null;
}
