import type { OrderRequest } from '@taktline/core';
import type { Transaction } from 'sequelize';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import type { OrderRow } from '../../database/models/orderModel';
import { hashText } from '../../hashes';
import { createTicketingError } from '../../http/createTicketingError';

/** The schema's output has a fixed key order, so equal requests have equal hashes. */
export function hashOrderRequest(body: OrderRequest): string {
  return hashText(
    JSON.stringify([body.items, body.voucherCode, body.expectedTotalCents]),
  );
}

/**
 * Returns the order that already exists for the request: the one created with its
 * key, or the one to be superseded if that was paid while the rider decided.
 */
export async function findExistingOrder(
  { models }: DatabaseContext,
  checkout: { userId: string; idempotencyKey: string; body: OrderRequest },
  transaction: Transaction,
): Promise<OrderRow | null> {
  const { userId, idempotencyKey, body } = checkout;
  const order = await models.Order.findOne({
    where: { userId, idempotencyKey },
    transaction,
  });
  if (order && order.requestHash !== hashOrderRequest(body)) {
    throw createTicketingError(
      'idempotency_key_reused',
      `Header "Idempotency-Key" was used for order ${order.id} with another body`,
      { orderId: order.id },
    );
  }
  if (order || body.supersededOrderId === undefined) {
    return order;
  }
  return models.Order.findOne({
    where: { userId, id: body.supersededOrderId, status: 'paid' },
    transaction,
  });
}
