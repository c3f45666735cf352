import { notifyNewAlerts } from './features/favorites/utils/notifyNewAlerts';
import { refreshTrackedJourney } from './features/planner/tracking/refreshTrackedJourney';
import { syncAccount } from './features/tickets/sync/syncAccount';
import { syncTicketReminders } from './features/tickets/sync/syncTicketReminders';
import { updateWidget } from './features/widget/updateWidget';
import type { AppServices } from './services/createAppServices';

async function checkFavoriteAlerts(services: AppServices) {
  if (services.stores.alertNotifications.getState().isEnabled) {
    await notifyNewAlerts(services, await services.api.transit.getAlerts());
  }
}

function refreshTickets(services: AppServices) {
  return syncAccount(services).finally(() =>
    Promise.all([syncTicketReminders(services), updateWidget(services)]),
  );
}

/** The work of one background wake-up. It never rejects: the next wake-up repeats a failed task. */
export async function runBackgroundFetch(services: AppServices) {
  await services.hydrateStores();
  await Promise.allSettled([
    checkFavoriteAlerts(services),
    refreshTickets(services),
    refreshTrackedJourney(services),
  ]);
}
