import type { DatabaseContext } from '../database/createDatabaseContext';

/** Reads the order first, so that a paid order never comes without its tickets. */
export async function findOrderDetails(
  { models }: DatabaseContext,
  orderId: string,
) {
  const order = await models.Order.findByPk(orderId, { rejectOnEmpty: true });
  const where = { orderId };
  const [tickets, refunds] =
    order.status === 'pending'
      ? [[], []]
      : await Promise.all([
          models.Ticket.findAll({ where, order: ['unitIndex'] }),
          models.Refund.findAll({ where, order: ['createdAt'] }),
        ]);
  return { order, tickets, refunds };
}
