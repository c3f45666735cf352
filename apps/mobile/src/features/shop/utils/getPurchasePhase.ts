import type { Order } from '@taktline/core';

export type PurchasePhase =
  | 'confirming'
  | 'unapproved'
  | 'unconfirmed'
  | Exclude<Order['status'], 'pending'>;

/** `order` is undefined while no check has succeeded. */
export function getPurchasePhase(
  order: Order | undefined,
  { isPolling, needsApproval }: { isPolling: boolean; needsApproval: boolean },
): PurchasePhase {
  if (order && order.status !== 'pending') {
    return order.status;
  }
  if (needsApproval) {
    return 'unapproved';
  }
  return isPolling ? 'confirming' : 'unconfirmed';
}
