import { DAY_MS, MINUTE_MS } from '@taktline/core';
import { Op } from 'sequelize';
import { addMilliseconds } from '../../database/dates';
import type { OrderRow } from '../../database/models/orderModel';
import { closeOrder } from '../closeOrder';
import type { OrderContext } from '../OrderContext';
import { applyCapture } from './applyCapture';
import {
  clearCaptureMarker,
  resumeCapture,
  startCapture,
} from './captureMarker';
import { requestCapture } from './requestCapture';

/** A capture request that PayPal's order does not show after this long has not charged. */
export const CAPTURE_VISIBILITY_TIMEOUT_MS = 15 * MINUTE_MS;
/** The same when PayPal no longer has the order: its webhook retries have ended. */
const WEBHOOK_RETRY_PERIOD_MS = 3 * DAY_MS;

async function expireOrderIfDue(context: OrderContext, order: OrderRow) {
  return (
    order.expiresAt <= context.getNow() &&
    closeOrder(context, order.id, 'expired', null)
  );
}

/**
 * Moves the order as far as PayPal's state allows. It is idempotent, and
 * `order` may be stale, since every write checks its own precondition.
 * Throws `PayPalError` when the outcome of a PayPal request is unknown.
 */
export async function reconcileOrder(
  context: OrderContext,
  order: OrderRow,
): Promise<void> {
  const { getNow, loadSigningKey, paypal } = context;
  const { id, paymentId } = order;
  const isSettled =
    order.capturedAt !== null ||
    (order.status !== 'pending' && order.captureAttemptedAt === null);
  if (isSettled || (await expireOrderIfDue(context, order)) || !paymentId) {
    return;
  }
  if (order.captureId) {
    return applyCapture(context, id, await paypal.getCapture(order.captureId));
  }
  const readAt = getNow();
  const payment = await paypal.getOrder(paymentId);
  if (payment?.capture) {
    return applyCapture(context, id, payment.capture);
  }

  let captureRequestId: string | null = null;
  if (order.captureRequestId) {
    captureRequestId = await resumeCapture(context, order);
  } else if (order.status === 'pending' && payment?.status === 'APPROVED') {
    // An instance that cannot sign tickets must not capture a payment.
    await loadSigningKey(null);
    // The loser of a race with the webhook joins its capture, so the rider sees the result at once.
    captureRequestId =
      (await startCapture(context, order)) ??
      (await resumeCapture(context, await order.reload()));
  }
  if (captureRequestId) {
    return requestCapture(context, { id, paymentId, captureRequestId });
  }
  if (order.captureRequestId) {
    const timeoutMs = payment
      ? CAPTURE_VISIBILITY_TIMEOUT_MS
      : WEBHOOK_RETRY_PERIOD_MS;
    const captureAttemptedAt = { [Op.lt]: addMilliseconds(readAt, -timeoutMs) };
    await clearCaptureMarker(context, { id, captureAttemptedAt }, null);
    await expireOrderIfDue(context, order);
  }
}
