import { closeOrder } from '../closeOrder';
import type { OrderContext } from '../OrderContext';
import { applyCapture } from './applyCapture';
import { clearCaptureMarker } from './captureMarker';

/** Calls PayPal for a committed capture marker, with no transaction open. */
export async function requestCapture(
  context: OrderContext,
  marker: { id: string; paymentId: string; captureRequestId: string },
): Promise<void> {
  const { models, paypal, sequelize } = context;
  const { id, paymentId, captureRequestId } = marker;
  const result = await paypal.captureOrder(paymentId, captureRequestId);
  if (result.outcome === 'created') {
    await applyCapture(context, id, result.capture);
  } else if (result.outcome !== 'unknown') {
    await sequelize.transaction(async transaction => {
      if (!(await clearCaptureMarker(context, marker, transaction))) {
        return;
      }
      if (result.outcome === 'refused') {
        await closeOrder(context, id, 'payment_refused', transaction);
      } else if (result.approvalUrl) {
        await models.Order.update(
          { approvalUrl: result.approvalUrl },
          { where: { id }, transaction },
        );
      }
    });
  }
}
