import { isUuid } from '../../database/isUuid';
import { createTicketingError } from '../../http/createTicketingError';
import { lockOrder } from '../lockOrder';
import type { PaymentContext } from '../OrderContext';
import { createRefund } from './createRefund';
import { executeNewRefund } from './executeRefunds';

/** Idempotent. The revocation and the pending refund commit before PayPal is called. */
export async function refundTicket(
  context: PaymentContext,
  userId: string,
  ticketId: string,
) {
  const { getNow, models, sequelize } = context;
  const ticket =
    isUuid(ticketId) &&
    (await models.Ticket.findOne({ where: { id: ticketId, userId } }));
  if (!ticket) {
    throw createTicketingError(
      'ticket_not_found',
      'Parameter "id" is not a ticket of this account',
    );
  }
  const newRefund = await sequelize.transaction(async transaction => {
    const order = await lockOrder(context, ticket.orderId, transaction);
    await ticket.reload({ transaction });
    if (ticket.revokedAt) {
      return null;
    }
    const now = getNow();
    if (ticket.validFrom <= now) {
      throw createTicketingError(
        'ticket_not_refundable',
        `The validity of ticket ${ticketId} has started`,
      );
    }
    await ticket.update({ revokedAt: now }, { transaction });
    const reason = 'rider_request';
    return createRefund(context, order, { reason, ticket }, transaction);
  });
  await executeNewRefund(context, newRefund);
  const refund = await models.Refund.findOne({ where: { ticketId } });
  return { ticket, refund };
}
