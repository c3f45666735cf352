import {
  SAMPLE_FARE_TRIP,
  SAMPLE_REFUNDED_ORDER,
} from '../../../../../../dev/fakes/app/samples/sampleTicketing';
import { createCheckoutFixture, SINGLE_LINE } from './createCheckoutFixture';

let app;
beforeEach(async () => {
  app = await createCheckoutFixture();
});

const countChecks = () =>
  app.sentRequests.filter(({ name }) => name === 'getOrder').length;

test('polling checks every 2 s, continues after a failed check and ends after 60 s', async () => {
  await app.submitCart();
  app.faults.nextRequest = 'request_lost';
  app.orderTracker.startPolling('order-1');
  await jest.advanceTimersByTimeAsync(59_999);
  expect(countChecks()).toBe(30);
  expect(app.orderTracker.progress.getState().polledOrderId).toBe('order-1');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(countChecks()).toBeLessThanOrEqual(31);
  expect(app.orderTracker.progress.getState().polledOrderId).toBeNull();
  expect(app.getCartLines()).toEqual([SINGLE_LINE]);
});

test('polling ends at a final status', async () => {
  await app.submitCart();
  app.orderTracker.startPolling('order-1');
  app.server.updateOrder('order-1', { status: 'paid' });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(countChecks()).toBe(2);
  expect(app.getTicketIds()).toEqual(['ticket-of-order-1']);
});

test('a late success after a restart removes only the ordered units and the voucher, once', async () => {
  const dayLine = { ...SINGLE_LINE, productId: 'day-adult' };
  await app.setCart({ voucher: { code: 'TEN', type: 'percent', value: 10 } });
  await app.submitCart();
  await app.setCart({ lines: [{ ...SINGLE_LINE, quantity: 3 }, dayLine] });
  app.server.updateOrder('order-1', { status: 'paid' });
  await app.launchApp();
  expect(await app.tickets.resolveOpenOrders()).toMatchObject([
    { order: { status: 'paid' } },
  ]);
  await app.orderTracker.checkOrder('order-1');
  expect(app.stores.cart.getState()).toMatchObject({
    lines: [{ ...SINGLE_LINE, quantity: 2 }, dayLine],
    voucher: null,
  });
  expect(await app.tickets.resolveOpenOrders()).toEqual([]);
});

test('a delayed pending response does not reopen a paid order', async () => {
  const pendingResponse = await app.submitCart();
  app.server.updateOrder('order-1', { status: 'paid' });
  await app.orderTracker.checkOrder('order-1');
  expect(
    (await app.orderTracker.recordResponse(pendingResponse)).order.status,
  ).toBe('paid');
  expect(app.stores.checkout.getState()).toEqual({
    attempt: null,
    trackedOrders: [],
  });
});

test('a superseded order is tracked until its refund is reported, once', async () => {
  await app.submitCart();
  app.server.updateOrder('order-1', { paymentInProgress: true });
  await app.checkout.supersedeOrder('order-1');
  expect(await app.tickets.resolveOpenOrders()).toEqual([]);
  app.server.updateOrder('order-1', { refunds: SAMPLE_REFUNDED_ORDER.refunds });
  expect(await app.tickets.resolveOpenOrders()).toMatchObject([
    { order: { id: 'order-1' } },
  ]);
  expect(await app.tickets.resolveOpenOrders()).toEqual([]);
});

test('a single keeps the direction of its cart line', async () => {
  const { direction } = SAMPLE_FARE_TRIP;
  await app.setCart({ lines: [{ ...SINGLE_LINE, direction }] });
  await app.submitCart();
  app.server.updateOrder('order-1', { status: 'paid' });
  await app.orderTracker.checkOrder('order-1');
  await app.launchApp();
  expect(app.stores.tickets.getState().directions).toEqual({
    'ticket-of-order-1': direction,
  });
});
