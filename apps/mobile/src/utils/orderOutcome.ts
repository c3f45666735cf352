import {
  getTicketState,
  type Order,
  type OrderResponse,
  type Refund,
} from '@taktline/core';

/** The refund of a capture for which no tickets were issued. */
export function findAutomaticRefund(order: Order): Refund | undefined {
  return order.status === 'paid' ? undefined : order.refunds[0];
}

/** A superseded order is cancelled, but its capture can still complete and be refunded. */
export function isOutcomeOpen(order: Order): boolean {
  return (
    order.status === 'pending' ||
    (order.paymentInProgress && !findAutomaticRefund(order))
  );
}

export function hasUsableTickets(
  { tickets }: OrderResponse,
  nowMs: number,
): boolean {
  return tickets.some(ticket => getTicketState(ticket, nowMs) !== 'expired');
}
