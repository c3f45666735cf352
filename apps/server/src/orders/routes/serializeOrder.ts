import type { Language, Order, Refund } from '@taktline/core';
import { formatTimestamp } from '../../database/dates';
import type { OrderRow } from '../../database/models/orderModel';
import type { RefundRow } from '../../database/models/refundModel';
import { hasUnresolvedPayment } from '../unresolvedPayment';

export function serializeRefund(refund: RefundRow): Refund {
  return {
    id: refund.id,
    ticketId: refund.ticketId,
    reason: refund.reason,
    amountCents: refund.amountCents,
    currency: refund.currency,
    status: refund.completedAt ? 'completed' : 'pending',
    createdAt: formatTimestamp(refund.createdAt),
  };
}

/** `refunds` may include those of other orders. */
export function serializeOrder(
  order: OrderRow,
  refunds: RefundRow[],
  language: Language,
): Order {
  return {
    id: order.id,
    userId: order.userId ?? '',
    items: order.lines.map(line => ({
      ...line,
      productName: line.productNames[language],
    })),
    voucherCode: order.voucherCode,
    subtotalCents: order.subtotalCents,
    discountCents: order.discountCents,
    totalCents: order.totalCents,
    currency: order.currency,
    status: order.status,
    failureReason: order.failureReason,
    paymentInProgress: hasUnresolvedPayment(order),
    paymentId: order.paymentId,
    receiptNumber: order.receiptNumber,
    refunds: refunds
      .filter(refund => refund.orderId === order.id)
      .map(serializeRefund),
    createdAt: formatTimestamp(order.createdAt),
    paidAt: formatTimestamp(order.paidAt),
  };
}
