import type { Order } from '@taktline/core';

export type PurchasePhase =
  'confirming' | 'unconfirmed' | Exclude<Order['status'], 'pending'>;

/** `order` is undefined while no check has succeeded. */
export function getPurchasePhase(
  order: Order | undefined,
  isPolling: boolean,
): PurchasePhase {
  if (order && order.status !== 'pending') {
    return order.status;
  }
  return isPolling ? 'confirming' : 'unconfirmed';
}
