import { MINUTE_MS } from '@taktline/core';
import { getJourneyQuery } from '../../../api/journeyQueries';
import type { AppServices } from '../../../services/createAppServices';
import type { TrackedJourney } from '../../../store/trackedJourneyStore';
import { getLegEndMs } from '../../../utils/journeyTimes';
import { syncJourneyNotifications } from './syncJourneyNotifications';

/** Covers a delay that an offline device has not received. */
const RETENTION_AFTER_ARRIVAL_MS = 20 * MINUTE_MS;

/** After a missed transfer, a delayed leg can end later than the last one. */
export function hasTrackingExpired({ journey }: TrackedJourney, nowMs: number) {
  return (
    nowMs >
    Math.max(...journey.legs.map(getLegEndMs)) + RETENTION_AFTER_ARRIVAL_MS
  );
}

/** Updates the tracked journey and its reminders. A failed request keeps the stored journey. */
export async function refreshTrackedJourney(services: AppServices) {
  const { api, clock, queryClient, stores } = services;
  const journeyId = stores.trackedJourney.getState().tracked?.journey.id;
  if (journeyId === undefined) {
    return;
  }
  const journey = await api.transit.getJourney(journeyId).catch(() => null);
  const nowMs = clock.getTimeMs();
  if (journey) {
    queryClient.setQueryData(
      getJourneyQuery(api.transit, journeyId).queryKey,
      journey,
    );
  }
  await stores.trackedJourney.updateState(({ tracked }) => {
    const updated =
      journey && tracked?.journey.id === journeyId
        ? { ...tracked, journey, updatedAtMs: nowMs }
        : tracked;
    return {
      tracked: updated && hasTrackingExpired(updated, nowMs) ? null : updated,
    };
  });
  await syncJourneyNotifications(services);
}
