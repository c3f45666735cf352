import type { OrderRow } from '../../database/models/orderModel';
import { PayPalError } from '../../payments/PayPalError';
import type { OrderContext } from '../OrderContext';
import { hasUnresolvedPayment } from '../unresolvedPayment';
import { reconcileOrder } from './reconcileOrder';

/** For a rider's request: while PayPal fails, the response holds the stored order. */
export async function reconcileOpenOrder(
  context: OrderContext,
  order: OrderRow,
): Promise<void> {
  if (order.status === 'pending' || hasUnresolvedPayment(order)) {
    await reconcileOrder(context, order).catch(err => {
      if (!(err instanceof PayPalError)) {
        throw err;
      }
      context.logger.warn({ err, orderId: order.id }, 'order not reconciled');
    });
  }
}
