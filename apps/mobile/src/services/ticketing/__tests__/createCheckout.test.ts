import { DAY_MS } from '@taktline/core';
import { ApiError } from '../../../api/ApiError';
import { createCheckoutFixture, SINGLE_LINE } from './createCheckoutFixture';

let app;
beforeEach(async () => {
  app = await createCheckoutFixture();
});

test('a double tap on Pay creates one order', async () => {
  const responses = await Promise.all([app.submitCart(), app.submitCart()]);
  expect(responses.map(({ order }) => order.id)).toEqual([
    'order-1',
    'order-1',
  ]);
});

test('no request is sent unless the idempotency key is persisted', async () => {
  app.faults.remainingWrites = 0;
  await expect(app.submitCart()).rejects.toMatchObject({
    code: 'storage_unavailable',
  });
  expect(app.sentRequests).toEqual([]);
});

test('a lost response and a restart resume the same order', async () => {
  app.faults.nextRequest = 'response_lost';
  await expect(app.submitCart()).rejects.toMatchObject({
    code: 'no_connection',
  });
  await app.launchApp();
  expect((await app.submitCart()).approvalUrl).toContain('order-1');
  expect(app.getOrderStatuses()).toEqual(['pending']);
});

test.each(['price_changed', 'voucher_invalid', 'unauthorized'])(
  '%s reaches the caller, keeps the cart and is not retried',
  async code => {
    app.faults.nextRequest = new ApiError(code, code);
    await expect(app.submitCart()).rejects.toMatchObject({ code });
    expect(app.sentRequests).toHaveLength(1);
    expect(app.getCartLines()).toEqual([SINGLE_LINE]);
  },
);

test('a changed cart cancels the unapproved order and orders with a new key', async () => {
  await app.submitCart();
  await app.setCart({ lines: [{ ...SINGLE_LINE, quantity: 2 }] });
  expect((await app.submitCart()).order.items[0].quantity).toBe(2);
  expect(app.getOrderStatuses()).toEqual(['cancelled', 'pending']);
});

test.each([
  ['submitOrder', () => app.submitCart()],
  ['retryOrder', () => app.checkout.retryOrder('order-1')],
  ['supersedeOrder', () => app.checkout.supersedeOrder('order-1')],
  ['abortPayment', () => app.checkout.abortPayment('order-1')],
])(
  '%s after an unseen success delivers the ticket without a second order',
  async (_action, runAction) => {
    await app.submitCart();
    app.server.updateOrder('order-1', { status: 'paid' });
    expect((await runAction()).order.status).toBe('paid');
    expect(app.getOrderStatuses()).toEqual(['paid']);
    expect(app.getTicketIds()).toEqual(['ticket-of-order-1']);
    expect(app.getCartLines()).toEqual([]);
  },
);

test('submitOrder queued behind abortPayment does not order a paid cart again', async () => {
  await app.submitCart();
  app.server.updateOrder('order-1', { status: 'paid' });
  await Promise.all([app.checkout.abortPayment('order-1'), app.submitCart()]);
  expect(app.getOrderStatuses()).toEqual(['paid']);
  expect(app.stores.checkout.getState().attempt).toBeNull();
});

test('an unseen success whose ticket has expired does not block a new purchase', async () => {
  await app.submitCart();
  app.server.updateOrder('order-1', { status: 'paid' });
  app.nowMs += DAY_MS;
  expect((await app.submitCart()).approvalUrl).toContain('order-2');
  expect(app.getCartLines()).toEqual([SINGLE_LINE]);
});

test('retryOrder after a failed payment orders again and keeps the cart', async () => {
  await app.submitCart();
  app.server.updateOrder('order-1', { status: 'failed' });
  expect((await app.checkout.retryOrder('order-1')).approvalUrl).toContain(
    'order-2',
  );
  expect(app.getCartLines()).toEqual([SINGLE_LINE]);
});

test('retryOrder orders nothing while the first order is unreadable or being captured', async () => {
  await app.submitCart();
  app.server.updateOrder('order-1', { paymentInProgress: true });
  app.faults.nextRequest = 'request_lost';
  await expect(app.checkout.retryOrder('order-1')).rejects.toMatchObject({
    code: 'no_connection',
  });
  expect(
    (await app.checkout.retryOrder('order-1')).order.paymentInProgress,
  ).toBe(true);
  expect(app.getOrderStatuses()).toEqual(['pending']);
});

test("payment_in_progress resumes another device's order", async () => {
  app.server.createOrder({ items: [] }, 'other-device');
  app.server.updateOrder('order-1', { paymentInProgress: true });
  expect((await app.submitCart()).order.id).toBe('order-1');
  expect(app.stores.checkout.getState().trackedOrders).toMatchObject([
    { id: 'order-1' },
  ]);
});

test('supersedeOrder repeated after a lost response creates one new order', async () => {
  await app.submitCart();
  app.server.updateOrder('order-1', { paymentInProgress: true });
  const unsubscribe = app.orderTracker.progress.subscribe(() => {
    app.faults.nextRequest = 'response_lost';
    unsubscribe();
  });
  await expect(app.checkout.supersedeOrder('order-1')).rejects.toMatchObject({
    code: 'no_connection',
  });
  expect((await app.checkout.supersedeOrder('order-1')).approvalUrl).toContain(
    'order-2',
  );
  expect(app.getOrderStatuses()).toEqual(['cancelled', 'pending']);
});

test('the same cart bought after a success is a new order', async () => {
  await app.submitCart();
  app.server.updateOrder('order-1', { status: 'paid' });
  await app.orderTracker.checkOrder('order-1');
  await app.setCart({ lines: [SINGLE_LINE] });
  expect((await app.submitCart()).approvalUrl).toContain('order-2');
});
