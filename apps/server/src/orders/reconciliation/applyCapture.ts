import { randomUUID } from 'node:crypto';
import type { Transaction } from 'sequelize';
import type { OrderRow } from '../../database/models/orderModel';
import type { RefundRow } from '../../database/models/refundModel';
import {
  isDeclinedCapture,
  type PayPalCapture,
} from '../../payments/payPalSchemas';
import { closeOrder } from '../closeOrder';
import { lockOrder } from '../lockOrder';
import { markOrderPaid } from '../markOrderPaid';
import type { OrderContext } from '../OrderContext';
import { createRefund } from '../refunds/createRefund';
import { executeNewRefund } from '../refunds/executeRefunds';
import { findRefundReason } from './findRefundReason';

const CHARGED_STATUSES = ['COMPLETED', 'PARTIALLY_REFUNDED', 'REFUNDED'];

/** Records the charge together with either the tickets or a full refund, which it returns. */
async function settleCharge(
  context: OrderContext,
  order: OrderRow,
  capture: PayPalCapture,
  transaction: Transaction,
): Promise<RefundRow | null> {
  const now = context.getNow();
  const reason = findRefundReason(order, capture, now.getTime());
  await order.update(
    {
      captureId: capture.id,
      capturedCents: capture.amount.cents,
      capturedCurrency: capture.amount.currency,
      capturedAt: now,
    },
    { transaction },
  );
  if (reason === null) {
    await markOrderPaid(context, order, transaction);
    return null;
  }
  if (order.status === 'pending') {
    await order.update(
      { status: 'failed', failureReason: reason },
      { transaction },
    );
  }
  context.logger.warn({ orderId: order.id, reason }, 'refunding a capture');
  return createRefund(context, order, { reason }, transaction);
}

/**
 * Keeps the order under reconciliation while PayPal decides. The rejection of a
 * concurrent request may have cleared the marker or closed the order.
 */
function getUndecidedCaptureFields(order: OrderRow, now: Date) {
  const lacksMarker =
    order.status === 'pending' && order.captureRequestId === null;
  return {
    captureAttemptedAt: now,
    nextAttemptAt: order.nextAttemptAt ?? now,
    ...(lacksMarker && {
      captureRequestId: randomUUID(),
      captureStartedAt: order.captureAttemptedAt ?? now,
    }),
  };
}

/** Applies a capture as PayPal reported it. Repeated and stale reports change nothing. */
export async function applyCapture(
  context: OrderContext,
  orderId: string,
  capture: PayPalCapture,
): Promise<void> {
  const refund = await context.sequelize.transaction(async transaction => {
    const order = await lockOrder(context, orderId, transaction);
    if (order.capturedAt) {
      return null;
    }
    if (CHARGED_STATUSES.includes(capture.status)) {
      return settleCharge(context, order, capture, transaction);
    }
    await order.update({ captureId: capture.id }, { transaction });
    if (isDeclinedCapture(capture)) {
      await order.update({ captureRequestId: null }, { transaction });
      await closeOrder(context, orderId, 'payment_refused', transaction);
    } else {
      await order.update(getUndecidedCaptureFields(order, context.getNow()), {
        transaction,
      });
    }
    return null;
  });
  await executeNewRefund(context, refund);
}
