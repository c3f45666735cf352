import type { Transaction } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';

const STATUS_BY_REASON = {
  aborted: 'cancelled',
  replaced: 'cancelled',
  expired: 'failed',
  payment_refused: 'failed',
} as const;

/**
 * Returns whether the order was pending with no capture started. `startCapture`
 * updates under the same condition, so exactly one of them succeeds.
 */
export async function closeOrder(
  { models }: DatabaseContext,
  orderId: string,
  failureReason: keyof typeof STATUS_BY_REASON,
  transaction: Transaction | null,
): Promise<boolean> {
  const [rowCount] = await models.Order.update(
    { status: STATUS_BY_REASON[failureReason], failureReason },
    {
      where: { id: orderId, status: 'pending', captureRequestId: null },
      transaction,
    },
  );
  return rowCount === 1;
}
