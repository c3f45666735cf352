import { Op } from 'sequelize';
import type { OrderRow } from '../database/models/orderModel';
import type { ApiError } from '../http/ApiError';
import { createTicketingError } from '../http/createTicketingError';

/** Whether the order's capture has started and is pending or of unknown outcome. */
export function hasUnresolvedPayment(order: OrderRow): boolean {
  return order.captureRequestId !== null && order.capturedAt === null;
}

/** `hasUnresolvedPayment` as a query condition. */
export const UNRESOLVED_PAYMENT_CONDITION = {
  captureRequestId: { [Op.ne]: null },
  capturedAt: null,
  // Implied by the other two. It selects a partial index.
  nextAttemptAt: { [Op.ne]: null },
};

export function createPaymentInProgressError({ id }: OrderRow): ApiError {
  return createTicketingError(
    'payment_in_progress',
    `The capture of order ${id} has started and is not resolved`,
    { orderId: id },
  );
}
