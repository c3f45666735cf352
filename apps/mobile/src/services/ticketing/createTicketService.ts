import type { OrderResponse, Ticket } from '@taktline/core';
import { mergeTickets } from '../../store/ticketStore';
import { isOutcomeOpen } from '../../utils/orderOutcome';
import type { OrderTracker } from './createOrderTracker';
import type { TicketingContext } from './TicketingContext';

export function createTicketService(
  { api, clock, stores }: TicketingContext,
  tracker: OrderTracker,
) {
  async function storeTickets(tickets: Ticket[]) {
    const nowMs = clock.getTimeMs();
    await stores.tickets.updateState(stored =>
      mergeTickets(stored, tickets, nowMs),
    );
  }

  return {
    syncTickets: async () => storeTickets(await api.tickets.getTickets()),
    refundTicket: async (ticketId: string) =>
      storeTickets([await api.tickets.refundTicket(ticketId)]),
    /** Checks the open orders that are not being polled and resolves to those that now have an outcome. */
    async resolveOpenOrders(): Promise<OrderResponse[]> {
      const { polledOrderId } = tracker.progress.getState();
      const responses = await Promise.all(
        stores.checkout
          .getState()
          .trackedOrders.filter(
            order => isOutcomeOpen(order) && order.id !== polledOrderId,
          )
          .map(order => tracker.checkOrder(order.id).catch(() => [])),
      );
      return responses.flat().filter(({ order }) => !isOutcomeOpen(order));
    },
  };
}
