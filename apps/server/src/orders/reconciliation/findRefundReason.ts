import { calculateValidity, MINUTE_MS } from '@taktline/core';
import type { OrderLine, OrderRow } from '../../database/models/orderModel';
import type { PayPalCapture } from '../../payments/payPalSchemas';

export const MAX_CAPTURE_DELAY_MS = 30 * MINUTE_MS;

/** Whether the line was to start at once, or its whole period has passed. */
function isObsoleteLine(
  line: OrderLine,
  { createdAt, timeZone }: OrderRow,
  nowMs: number,
): boolean {
  const { validFromMs, validToMs } = calculateValidity(line, {
    requestedStartMs:
      line.validFrom === null ? null : Date.parse(line.validFrom),
    nowMs: createdAt.getTime(),
    timeZone,
  });
  return validFromMs === createdAt.getTime() || validToMs <= nowMs;
}

/** Returns why a capture that has charged the rider is refunded, or null if it pays for the order. */
export function findRefundReason(
  order: OrderRow,
  { amount, status }: PayPalCapture,
  nowMs: number,
): 'superseded' | 'amount_mismatch' | 'confirmed_too_late' | null {
  if (order.failureReason === 'superseded') {
    return 'superseded';
  }
  if (amount.cents !== order.totalCents || amount.currency !== order.currency) {
    return 'amount_mismatch';
  }
  const delayMs = nowMs - (order.captureStartedAt ?? order.createdAt).getTime();
  const isTooLate =
    order.status !== 'pending' ||
    // PayPal refunded the capture before the server read it.
    status !== 'COMPLETED' ||
    (delayMs > MAX_CAPTURE_DELAY_MS &&
      order.lines.some(line => isObsoleteLine(line, order, nowMs)));
  return isTooLate ? 'confirmed_too_late' : null;
}
