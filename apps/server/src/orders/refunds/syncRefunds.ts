import type { OrderRow } from '../../database/models/orderModel';
import { lockOrder } from '../lockOrder';
import type { PaymentContext } from '../OrderContext';
import { createRefund } from './createRefund';
import { fetchPayPalRefunds, type RefundReport } from './fetchPayPalRefunds';
import { revokeOrderTickets } from './revokeOrderTickets';

/**
 * Records what PayPal has refunded. Whatever exceeds the stored refunds was
 * started at PayPal; comparing sums keeps the webhook of a refund of our own,
 * however early it arrives, from counting as such.
 */
export async function syncRefunds(
  context: PaymentContext,
  { id: orderId, paymentId }: OrderRow,
  report?: RefundReport,
): Promise<void> {
  const { getNow, models, sequelize } = context;
  const { paypalRefunds, paypalRefundedCents } = await fetchPayPalRefunds(
    context,
    { orderId, paymentId },
    report,
  );

  await sequelize.transaction(async transaction => {
    const order = await lockOrder(context, orderId, transaction);
    const isFullyRefunded = paypalRefundedCents >= order.capturedCents;
    const maxCents = paypalRefundedCents - order.refundedCents;
    const externalRefund = await createRefund(
      context,
      order,
      { reason: 'payment_reversed', maxCents },
      transaction,
    );
    if (externalRefund && isFullyRefunded) {
      await revokeOrderTickets(context, orderId, transaction);
    }
    const pendingRefunds = await models.Refund.findAll({
      where: { orderId, completedAt: null },
      transaction,
    });
    for (const refund of pendingRefunds) {
      const match = paypalRefunds.find(
        ({ custom_id: customId, status }) =>
          customId === refund.id && ['COMPLETED', 'PENDING'].includes(status),
      );
      const isCompleted =
        isFullyRefunded ||
        refund.id === externalRefund?.id ||
        match?.status === 'COMPLETED';
      await refund.update(
        {
          ...(match && { paypalRefundId: match.id }),
          ...(isCompleted && { completedAt: getNow(), nextAttemptAt: null }),
        },
        { transaction },
      );
    }
  });
}
