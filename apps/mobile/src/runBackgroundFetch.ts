import { notifyNewAlerts } from './features/favorites/utils/notifyNewAlerts';
import { refreshTrackedJourney } from './features/planner/tracking/refreshTrackedJourney';
import type { AppServices } from './services/createAppServices';

async function checkFavoriteAlerts(services: AppServices) {
  if (services.stores.alertNotifications.getState().isEnabled) {
    await notifyNewAlerts(services, await services.api.transit.getAlerts());
  }
}

/** The work of one background wake-up. It never rejects: the next wake-up repeats a failed task. */
export async function runBackgroundFetch(services: AppServices) {
  await services.hydrateStores();
  await Promise.allSettled([
    checkFavoriteAlerts(services),
    refreshTrackedJourney(services),
  ]);
}
