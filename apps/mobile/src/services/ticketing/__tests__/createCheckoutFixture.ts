import { createMemoryStorage } from '../../../../../../dev/fakes/app/createMemoryStorage';
import { SAMPLE_TIME_MS } from '../../../../../../dev/fakes/app/samples/sampleTime';
import { ApiError } from '../../../api/ApiError';
import { getCartItems } from '../../../store/cartLines';
import { createTicketingServices } from '../createTicketingServices';
import { createTicketingStores } from '../createTicketingStores';
import { createFakeOrderServer } from './createFakeOrderServer';

export const SINGLE_LINE = {
  productId: 'single-adult',
  quantity: 1,
  validFrom: null,
  direction: null,
};

/** An app with one single in its cart. `launchApp` simulates a restart on the same storage. */
export async function createCheckoutFixture() {
  const server = createFakeOrderServer();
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
