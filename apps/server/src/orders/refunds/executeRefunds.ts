import { randomUUID } from 'node:crypto';
import type { Attributes } from 'sequelize';
import type { RefundRow } from '../../database/models/refundModel';
import { processDueRows, processRowIfDue } from '../../jobs/processDueRows';
import {
  hasResponseStatus,
  type PayPalError,
} from '../../payments/PayPalError';
import type { PaymentContext } from '../OrderContext';
import { syncRefunds } from './syncRefunds';

async function executeRefund(
  { getNow, models, paypal }: PaymentContext,
  refund: RefundRow,
): Promise<void> {
  const updateRefund = (values: Partial<Attributes<RefundRow>>) =>
    models.Refund.update(values, {
      where: { id: refund.id, requestId: refund.requestId, completedAt: null },
    });
  const request = refund.paypalRefundId
    ? paypal.getRefund(refund.paypalRefundId)
    : paypal.refundCapture(refund);
  const { id, status } = await request.catch(async (error: PayPalError) => {
    // PayPal may replay a rejection, so the next attempt needs a new request id.
    const isRejected =
      hasResponseStatus(error, 422) &&
      !error.hasIssue(['PREVIOUS_REQUEST_IN_PROGRESS']);
    await updateRefund({
      lastError: error.message,
      ...(isRejected && { requestId: randomUUID() }),
    });
    throw error;
  });
  if (status === 'FAILED' || status === 'CANCELLED') {
    await updateRefund({
      lastError: `PayPal refund ${id} has status ${status}`,
      paypalRefundId: null,
      requestId: randomUUID(),
    });
    return;
  }
  await updateRefund({
    paypalRefundId: id,
    ...(status === 'COMPLETED' && {
      completedAt: getNow(),
      nextAttemptAt: null,
    }),
  });
}

/** The first attempt, after the refund has been committed. If it fails, `executeDueRefunds` retries. */
export async function executeNewRefund(
  context: PaymentContext,
  refund: RefundRow | null,
): Promise<void> {
  if (refund) {
    await processRowIfDue(context, context.models.Refund, refund, claimedRow =>
      executeRefund(context, claimedRow),
    );
  }
}

export function executeDueRefunds(
  context: PaymentContext,
  signal?: AbortSignal,
): Promise<void> {
  const { Order, Refund } = context.models;
  async function retryRefund(refund: RefundRow): Promise<void> {
    // An earlier attempt may have succeeded under a request id that PayPal no longer keeps.
    const order = await Order.findByPk(refund.orderId, { rejectOnEmpty: true });
    await syncRefunds(context, order);
    await refund.reload();
    if (refund.completedAt === null) {
      await executeRefund(context, refund);
    }
  }
  return processDueRows(context, Refund, retryRefund, signal);
}
