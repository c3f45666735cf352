import { Op } from 'sequelize';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import { isUuid } from '../../database/isUuid';
import type { OrderRow } from '../../database/models/orderModel';
import { OperatorError } from '../../OperatorError';
import { UNRESOLVED_PAYMENT_CONDITION } from '../../orders/unresolvedPayment';

export const MAX_ORDERS_PER_ADDRESS = 10;

/** `text` is an order id, a ticket id, a receipt number, or a PayPal order or capture id. */
export async function getOrderByReference(
  { models }: DatabaseContext,
  text: string,
): Promise<OrderRow> {
  const reference = text.trim().toUpperCase();
  const where = isUuid(reference)
    ? { id: (await models.Ticket.findByPk(reference))?.orderId ?? reference }
    : {
        [Op.or]: {
          receiptNumber: reference,
          paymentId: reference,
          captureId: reference,
        },
      };
  return models.Order.findOne({
    where,
    rejectOnEmpty: new OperatorError(`No order matches "${text}"`),
  });
}

export async function getOrdersByAddress(
  { models }: DatabaseContext,
  address: string,
): Promise<OrderRow[]> {
  const user = await models.User.findOne({
    where: { email: address.trim().toLowerCase() },
    rejectOnEmpty: new OperatorError(`No account has the address "${address}"`),
  });
  return models.Order.findAll({
    where: { userId: user.id },
    order: [['createdAt', 'DESC']],
    limit: MAX_ORDERS_PER_ADDRESS,
  });
}

/** The ids of the orders with an unresolved capture or a pending refund. */
export async function findUnresolvedOrderIds({ models }: DatabaseContext) {
  const orders = await models.Order.findAll({
    where: UNRESOLVED_PAYMENT_CONDITION,
  });
  const refunds = await models.Refund.findAll({ where: { completedAt: null } });
  return [
    ...new Set([
      ...orders.map(order => order.id),
      ...refunds.map(refund => refund.orderId),
    ]),
  ];
}
