import { lockUser } from '../accounts/lockUser';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { closeOrder } from './closeOrder';
import {
  createPaymentInProgressError,
  hasUnresolvedPayment,
} from './unresolvedPayment';

/** Foreign keys remove the sessions and queued mail, and detach the orders and tickets. */
export function deleteAccount(
  context: DatabaseContext,
  userId: string,
): Promise<void> {
  return context.sequelize.transaction(async transaction => {
    const user = await lockUser(context, userId, transaction);
    const orders = await context.models.Order.findAll({
      where: { userId },
      lock: true,
      transaction,
    });
    for (const order of orders) {
      if (hasUnresolvedPayment(order)) {
        throw createPaymentInProgressError(order);
      }
      if (order.status === 'pending') {
        await closeOrder(context, order.id, 'aborted', transaction);
      }
    }
    await user.destroy({ transaction });
  });
}
