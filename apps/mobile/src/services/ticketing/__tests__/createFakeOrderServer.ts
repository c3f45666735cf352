import {
  createSampleOrder,
  createSampleTicket,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { ApiError } from '../../../api/ApiError';

/** The order endpoints' contract for one user. The browser tests run the same flows against the real server. */
export function createFakeOrderServer() {
  const records = [];
  const findRecord = orderId =>
    records.find(({ order }) => order.id === orderId);
  const createConflict = (code, { order }) =>
    new ApiError(code, code, 409, { orderId: order.id });
  const createResponse = ({ order }) => ({
    order: { ...order },
    approvalUrl:
      order.status === 'pending' && !order.paymentInProgress
        ? `https://paypal.example/${order.id}`
        : null,
    tickets:
      order.status === 'paid'
        ? [createSampleTicket(0, 90, { id: `ticket-of-${order.id}` })]
        : [],
  });

  return {
    getOrders: () => records.map(({ order }) => order),
    updateOrder: (orderId, changes) =>
      Object.assign(
        findRecord(orderId).order,
        { paymentInProgress: false },
        changes,
      ),
    getOrder: orderId => createResponse(findRecord(orderId)),
    cancelOrder(orderId) {
      const { order } = findRecord(orderId);
      if (order.status === 'pending' && !order.paymentInProgress) {
        order.status = 'cancelled';
      }
      return createResponse({ order });
    },
    createOrder(request, key) {
      const body = JSON.stringify(request);
      const keyRecord = records.find(record => record.key === key);
      if (keyRecord && keyRecord.body !== body) {
        throw createConflict('idempotency_key_reused', keyRecord);
      }
      const supersededRecord = findRecord(request.supersededOrderId);
      if (keyRecord || supersededRecord?.order.status === 'paid') {
        return createResponse(keyRecord ?? supersededRecord);
      }
      const pendingRecord = records.find(
        ({ order }) => order.status === 'pending',
      );
      if (
        pendingRecord?.order.paymentInProgress &&
        pendingRecord !== supersededRecord
      ) {
        throw createConflict('payment_in_progress', pendingRecord);
      }
      if (pendingRecord) {
        pendingRecord.order.status = 'cancelled';
      }
      const { voucherCode } = request;
      const items = request.items.map(item => ({
        ...createSampleOrder().items[0],
        ...item,
      }));
      const order = createSampleOrder({
        id: `order-${records.length + 1}`,
        items,
        voucherCode,
      });
      records.push({ key, body, order });
      return createResponse({ order });
    },
  };
}
