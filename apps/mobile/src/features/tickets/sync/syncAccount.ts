import type { AppServices } from '../../../services/createAppServices';
import { announceOrderOutcome } from './announceOrderOutcome';

async function announceResolvedOrders(
  services: AppServices,
  onNotice?: (title: string) => void,
) {
  for (const response of await services.ticketing.tickets.resolveOpenOrders()) {
    const title = await announceOrderOutcome(services, response);
    if (title) {
      onNotice?.(title);
    }
  }
}

/** Updates open orders, tickets and the profile. Does nothing without a session. */
export async function syncAccount(
  services: AppServices,
  onNotice?: (title: string) => void,
) {
  const { stores, ticketing } = services;
  if (stores.session.getState().token) {
    await Promise.all([
      announceResolvedOrders(services, onNotice),
      ticketing.tickets.syncTickets(),
      ticketing.account.syncProfile(),
    ]);
  }
}
