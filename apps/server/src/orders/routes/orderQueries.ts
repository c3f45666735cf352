import type { Language, OrderResponse, OrdersResponse } from '@taktline/core';
import { Op } from 'sequelize';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import { isUuid } from '../../database/isUuid';
import type { OrderRow } from '../../database/models/orderModel';
import { createTicketingError } from '../../http/createTicketingError';
import { serializeTicket } from '../../tickets/serializeTicket';
import { findOrderDetails } from '../findOrderDetails';
import { hasUnresolvedPayment } from '../unresolvedPayment';
import { serializeOrder } from './serializeOrder';

const PAGE_SIZE = 50;

/** Another user's order is reported like an unknown one. */
export async function getUserOrder(
  { models }: DatabaseContext,
  userId: string,
  id: string,
): Promise<OrderRow> {
  const order =
    isUuid(id) && (await models.Order.findOne({ where: { id, userId } }));
  if (!order) {
    throw createTicketingError(
      'order_not_found',
      'The id is not an order of this account',
    );
  }
  return order;
}

export async function getOrderResponse(
  context: DatabaseContext,
  orderId: string,
  language: Language,
): Promise<OrderResponse> {
  const { order, refunds, tickets } = await findOrderDetails(context, orderId);
  const needsApproval =
    order.status === 'pending' && !hasUnresolvedPayment(order);
  return {
    order: serializeOrder(order, refunds, language),
    approvalUrl: needsApproval ? order.approvalUrl : null,
    tickets: tickets.map(ticket => serializeTicket(ticket, language)),
  };
}

/** `cursor` is the id of the previous page's last order. */
export async function getOrderHistory(
  context: DatabaseContext,
  { userId, cursor }: { userId: string; cursor?: string },
  language: Language,
): Promise<OrdersResponse> {
  const lastOrder = cursor && (await getUserOrder(context, userId, cursor));
  const rows = await context.models.Order.findAll({
    where: {
      userId,
      ...(lastOrder && {
        [Op.or]: [
          { createdAt: { [Op.lt]: lastOrder.createdAt } },
          { createdAt: lastOrder.createdAt, id: { [Op.gt]: lastOrder.id } },
        ],
      }),
    },
    order: [['createdAt', 'DESC'], 'id'],
    limit: PAGE_SIZE + 1,
  });
  const orders = rows.slice(0, PAGE_SIZE);
  const refunds = await context.models.Refund.findAll({
    where: { orderId: orders.map(order => order.id) },
    order: ['createdAt'],
  });
  return {
    orders: orders.map(order => serializeOrder(order, refunds, language)),
    nextCursor: rows.length > PAGE_SIZE ? orders[PAGE_SIZE - 1].id : null,
  };
}
