import { createMemoryStorage } from '../../../../../../dev/fakes/app/createMemoryStorage';
import {
  createSampleOrder,
  createSampleTicket,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { ApiError } from '../../../api/ApiError';
import { getCartItems } from '../../../store/cartLines';
import { createTicketingServices } from '../createTicketingServices';
import { createTicketingStores } from '../createTicketingStores';

export const SINGLE_LINE = {
  productId: 'single-adult',
  quantity: 1,
  validFrom: null,
  direction: null,
};

/** The order endpoints' contract for one user. The browser tests run the same flows against the real server. */
function createOrderServer() {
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

/** An app with one single in its cart. `launchApp` simulates a restart on the same storage. */
export async function createCheckoutFixture() {
  const server = createOrderServer();
  /** `nextRequest` is 'request_lost', 'response_lost' or an error. Writes fail once `remainingWrites` is used up. */
  const faults = { nextRequest: null, remainingWrites: Infinity };
  const sentRequests = [];

  const createEndpoint =
    name =>
    async (...args) => {
      const fault = faults.nextRequest;
      faults.nextRequest = null;
      sentRequests.push({ name, args });
      const response =
        !fault || fault === 'response_lost' ? server[name](...args) : null;
      if (fault) {
        throw fault instanceof Error
          ? fault
          : new ApiError('no_connection', fault);
      }
      return response;
    };
  const orders = Object.fromEntries(
    ['createOrder', 'getOrder', 'cancelOrder'].map(name => [
      name,
      createEndpoint(name),
    ]),
  );

  const memoryStorage = createMemoryStorage();
  const storage = {
    ...memoryStorage,
    setItem: (key, value) =>
      faults.remainingWrites-- > 0
        ? memoryStorage.setItem(key, value)
        : Promise.reject(new Error('Write failed')),
  };

  const fixture = {
    faults,
    sentRequests,
    server,
    nowMs: SAMPLE_TIME_MS,
    async launchApp() {
      faults.remainingWrites = Infinity;
      const stores = createTicketingStores({ storage, secureStorage: storage });
      await Promise.all(Object.values(stores).map(store => store.hydrate()));
      const clock = { getTimeMs: () => fixture.nowMs };
      Object.assign(
        fixture,
        { stores },
        createTicketingServices({ api: { orders }, clock, stores }),
      );
    },
    submitCart() {
      const { lines, voucher } = fixture.stores.cart.getState();
      return fixture.checkout.submitOrder({
        items: getCartItems(lines),
        voucherCode: voucher?.code ?? null,
        expectedTotalCents: 282,
      });
    },
    setCart: cart => fixture.stores.cart.updateState(() => cart),
    getCartLines: () => fixture.stores.cart.getState().lines,
    getTicketIds: () =>
      fixture.stores.tickets.getState().tickets.map(({ id }) => id),
    getOrderStatuses: () => server.getOrders().map(({ status }) => status),
  };
  await fixture.launchApp();
  await fixture.setCart({ lines: [SINGLE_LINE] });
  return fixture;
}
