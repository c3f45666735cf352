import type { Transaction } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import type { OrderRow } from '../database/models/orderModel';

/** Guards the order with its tickets and refunds. A transaction locks a user before an order, never after. */
export function lockOrder(
  { models }: DatabaseContext,
  orderId: string,
  transaction: Transaction,
): Promise<OrderRow> {
  return models.Order.findByPk(orderId, {
    lock: true,
    rejectOnEmpty: true,
    transaction,
  });
}
