import type { DatabaseContext } from '../../database/createDatabaseContext';
import { formatTimestamp } from '../../database/dates';
import { findOrderDetails } from '../../orders/findOrderDetails';
import { hasUnresolvedPayment } from '../../orders/unresolvedPayment';
import { formatDecimalAmount } from '../../payments/money';
import { formatFields, type Field } from './formatFields';

function joinParts(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(', ');
}

export async function describeOrder(
  context: DatabaseContext,
  orderId: string,
): Promise<string> {
  const { order, refunds, tickets } = await findOrderDetails(context, orderId);
  const user =
    order.userId && (await context.models.User.findByPk(order.userId));
  const formatAmount = (cents: number, currency = order.currency) =>
    `${formatDecimalAmount(cents)} ${currency}`;
  return formatFields([
    ['Order', order.id],
    [
      'Status',
      joinParts(
        order.status,
        order.failureReason,
        hasUnresolvedPayment(order) && 'capture unresolved',
      ),
    ],
    ['Account', user ? user.email : 'erased'],
    ['Created', formatTimestamp(order.createdAt)],
    ['Receipt', order.receiptNumber],
    ...order.lines.map((line): Field => [
      'Item',
      `${line.quantity} x ${line.productId} at ${formatAmount(line.unitPriceCents)}`,
    ]),
    ['Voucher', order.voucherCode],
    ['Total', formatAmount(order.totalCents)],
    ['PayPal order', order.paymentId],
    ['PayPal capture', order.captureId],
    [
      'Captured',
      order.capturedCurrency &&
        formatAmount(order.capturedCents, order.capturedCurrency),
    ],
    ...tickets.map((ticket): Field => [
      'Ticket',
      joinParts(
        ticket.id,
        ticket.productId,
        ticket.holderName,
        `${formatTimestamp(ticket.validFrom)} to ${formatTimestamp(ticket.validTo)}`,
        ticket.revokedAt && 'revoked',
      ),
    ]),
    ...refunds.map((refund): Field => [
      'Refund',
      joinParts(
        formatAmount(refund.amountCents, refund.currency),
        refund.reason,
        refund.completedAt ? 'completed' : 'pending',
        refund.paypalRefundId,
        !refund.completedAt && refund.lastError,
      ),
    ]),
  ]);
}
