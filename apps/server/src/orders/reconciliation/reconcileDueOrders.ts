import { addMilliseconds } from '../../database/dates';
import type { OrderRow } from '../../database/models/orderModel';
import { processDueRows } from '../../jobs/processDueRows';
import type { OrderContext } from '../OrderContext';
import { hasUnresolvedPayment } from '../unresolvedPayment';
import {
  CAPTURE_VISIBILITY_TIMEOUT_MS,
  reconcileOrder,
} from './reconcileOrder';

/** A rejected capture is checked a little longer, since a concurrent request may still have charged. */
function needsReconciliation(order: OrderRow, now: Date): boolean {
  const hasRecentAttempt =
    order.capturedAt === null &&
    order.captureAttemptedAt !== null &&
    addMilliseconds(order.captureAttemptedAt, CAPTURE_VISIBILITY_TIMEOUT_MS) >
      now;
  return (
    order.status === 'pending' ||
    hasUnresolvedPayment(order) ||
    hasRecentAttempt
  );
}

/** Completes or expires the orders that neither a request nor a webhook has reconciled. */
export function reconcileDueOrders(
  context: OrderContext,
  signal?: AbortSignal,
): Promise<void> {
  return processDueRows(
    context,
    context.models.Order,
    async order => {
      await reconcileOrder(context, order);
      await order.reload();
      if (!needsReconciliation(order, context.getNow())) {
        await order.update({ nextAttemptAt: null });
      }
    },
    signal,
  );
}
