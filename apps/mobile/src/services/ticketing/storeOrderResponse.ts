import type { OrderResponse } from '@taktline/core';
import { removeOrderedUnits } from '../../store/cartLines';
import { applyOrder } from '../../store/checkoutStore';
import { mergeTickets } from '../../store/ticketStore';
import { hasUsableTickets } from '../../utils/orderOutcome';
import type { TicketingContext } from './TicketingContext';

/** Resolves to whether the tickets were written. */
async function storePurchase(
  { clock, stores }: TicketingContext,
  response: OrderResponse,
): Promise<boolean> {
  const nowMs = clock.getTimeMs();
  const { lines } = stores.cart.getState();
  const directions = Object.fromEntries(
    response.tickets.flatMap(ticket => {
      const direction = lines.find(
        line => line.productId === ticket.productId,
      )?.direction;
      return direction ? [[ticket.id, direction]] : [];
    }),
  );
  const isWritten = await stores.tickets.updateState(stored =>
    mergeTickets(stored, response.tickets, nowMs, directions),
  );
  // Once the tickets have expired, equal lines in the cart belong to a new purchase.
  if (hasUsableTickets(response, nowMs)) {
    await stores.cart.updateState(cart =>
      removeOrderedUnits(cart, response.order),
    );
  }
  return isWritten;
}

/** Writes tickets, then the cart, then the checkout state, so that a crash in between repeats the whole step. */
export async function storeOrderResponse(
  context: TicketingContext,
  response: OrderResponse,
) {
  const { order } = response;
  if (order.status === 'paid' && !(await storePurchase(context, response))) {
    return;
  }
  await context.stores.checkout.updateState(checkout =>
    applyOrder(checkout, order),
  );
}
