import { lockOrder } from '../lockOrder';
import type { PaymentContext } from '../OrderContext';
import { createRefund } from './createRefund';
import { executeNewRefund } from './executeRefunds';
import { revokeOrderTickets } from './revokeOrderTickets';

/** Revokes every ticket of the order and refunds what is left of its capture. Idempotent. */
export async function refundOrder(
  context: PaymentContext,
  orderId: string,
): Promise<void> {
  const refund = await context.sequelize.transaction(async transaction => {
    const order = await lockOrder(context, orderId, transaction);
    await revokeOrderTickets(context, orderId, transaction);
    const reason = 'operator_request';
    return createRefund(context, order, { reason }, transaction);
  });
  await executeNewRefund(context, refund);
}
