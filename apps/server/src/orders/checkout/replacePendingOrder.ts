import type { OrderRequest } from '@taktline/core';
import type { Transaction } from 'sequelize';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import type { OrderRow } from '../../database/models/orderModel';
import { closeOrder } from '../closeOrder';
import { createPaymentInProgressError } from '../unresolvedPayment';

/** Cancels `order`, which the caller has locked. Once its capture has started, that takes the rider's confirmation. */
export async function replacePendingOrder(
  context: DatabaseContext,
  order: OrderRow,
  { supersededOrderId }: OrderRequest,
  transaction: Transaction,
): Promise<void> {
  const reason = order.expiresAt > context.getNow() ? 'replaced' : 'expired';
  if (await closeOrder(context, order.id, reason, transaction)) {
    return;
  }
  if (supersededOrderId !== order.id) {
    throw createPaymentInProgressError(order);
  }
  // The capture marker stays, so reconciliation refunds the capture if it completes.
  await order.update(
    { status: 'cancelled', failureReason: 'superseded' },
    { transaction },
  );
}
