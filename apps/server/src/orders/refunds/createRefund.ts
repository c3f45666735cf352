import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import type { DatabaseContext } from '../../database/createDatabaseContext';
import type { OrderRow } from '../../database/models/orderModel';
import type { RefundRow } from '../../database/models/refundModel';
import type { TicketRow } from '../../database/models/ticketModel';
import { queueMail } from '../../mail/mailQueue';
import { calculateIncludedTaxCents } from '../../tickets/calculateIncludedTaxCents';
import { formatRefundMail } from '../texts/formatRefundMail';

interface RefundTerms {
  reason: RefundRow['reason'];
  ticket?: TicketRow;
  /** Defaults to the ticket's price, or without a ticket to all that is left of the capture. */
  maxCents?: number;
}

async function calculateRefundTaxCents(
  { models }: DatabaseContext,
  order: OrderRow,
  { amountCents, ticket }: { amountCents: number; ticket?: TicketRow },
  transaction: Transaction,
): Promise<number> {
  if (order.status !== 'paid') {
    return 0;
  }
  if (order.refundedCents + amountCents < order.totalCents) {
    return amountCents === ticket?.priceCents
      ? ticket.taxCents
      : calculateIncludedTaxCents(amountCents, order.taxRate);
  }
  // The last refund takes the remainder, so a fully refunded order leaves no tax.
  const refundedTaxCents: number | null = await models.Refund.sum('taxCents', {
    where: { orderId: order.id },
    transaction,
  });
  const taxCents = calculateIncludedTaxCents(order.totalCents, order.taxRate);
  return taxCents - (refundedTaxCents ?? 0);
}

/**
 * Records a pending refund and the mail that announces it. Returns null if
 * there is nothing to refund. The caller holds the order's lock.
 */
export async function createRefund(
  context: DatabaseContext,
  order: OrderRow,
  { reason, ticket, maxCents = ticket?.priceCents ?? Infinity }: RefundTerms,
  transaction: Transaction,
): Promise<RefundRow | null> {
  const { getNow, models } = context;
  const { captureId, capturedCurrency, userId } = order;
  const amountCents = Math.min(
    maxCents,
    order.capturedCents - order.refundedCents,
  );
  if (!captureId || !capturedCurrency || amountCents <= 0) {
    return null;
  }
  const createdAt = getNow();
  const refund = await models.Refund.create(
    {
      id: randomUUID(),
      orderId: order.id,
      captureId,
      ticketId: ticket?.id,
      reason,
      amountCents,
      taxCents: await calculateRefundTaxCents(
        context,
        order,
        { amountCents, ticket },
        transaction,
      ),
      currency: capturedCurrency,
      requestId: randomUUID(),
      createdAt,
      nextAttemptAt: createdAt,
    },
    { transaction },
  );
  const user = userId && (await models.User.findByPk(userId, { transaction }));
  if (user) {
    const mail = formatRefundMail(order, refund);
    await queueMail(context, user.email, mail, transaction);
  }
  return refund;
}
