import type { PayPalRefund } from '../../payments/payPalSchemas';
import { findOrderDetails } from '../findOrderDetails';
import type { PaymentContext } from '../OrderContext';

/** The content of a verified webhook. */
export interface RefundReport {
  refund: PayPalRefund | undefined;
  isReversal: boolean;
}

function mergeRefund(refunds: PayPalRefund[], refund?: PayPalRefund) {
  return refund
    ? [...refunds.filter(({ id }) => id !== refund.id), refund]
    : refunds;
}

function sumCompletedCents(refunds: PayPalRefund[]): number {
  return refunds
    .filter(({ status }) => status === 'COMPLETED')
    .reduce((sumCents, { amount }) => sumCents + amount.cents, 0);
}

/** Without PayPal's order, the stored refunds and the capture's status give a lower bound. */
async function reconstructRefunds(
  context: PaymentContext,
  orderId: string,
  reportedRefund?: PayPalRefund,
) {
  const { order, refunds } = await findOrderDetails(context, orderId);
  const completedRefunds = refunds.flatMap(
    ({ amountCents: cents, completedAt, currency, paypalRefundId: id }) =>
      id && completedAt
        ? [{ id, status: 'COMPLETED', amount: { cents, currency } }]
        : [],
  );
  const paypalRefunds = mergeRefund(completedRefunds, reportedRefund);
  // The capture's status may already count a refund that is pending and can still fail.
  const isFullyRefunded =
    reportedRefund?.status === 'COMPLETED' &&
    refunds.every(refund => refund.completedAt) &&
    order.captureId !== null &&
    (await context.paypal.getCapture(order.captureId)).status === 'REFUNDED';
  return {
    paypalRefunds,
    paypalRefundedCents: isFullyRefunded
      ? order.capturedCents
      : sumCompletedCents(paypalRefunds),
  };
}

/** Returns the refunds that PayPal holds for an order and the sum of the completed ones. */
export async function fetchPayPalRefunds(
  context: PaymentContext,
  { orderId, paymentId }: { orderId: string; paymentId: string | null },
  report?: RefundReport,
) {
  // PayPal's order may not list a reversal.
  const reversal =
    report?.refund && report.isReversal
      ? { ...report.refund, status: 'COMPLETED' }
      : undefined;
  const payment = paymentId && (await context.paypal.getOrder(paymentId));
  if (!payment) {
    return reconstructRefunds(context, orderId, reversal ?? report?.refund);
  }
  const paypalRefunds = mergeRefund(payment.refunds, reversal);
  return {
    paypalRefunds,
    paypalRefundedCents: sumCompletedCents(paypalRefunds),
  };
}
