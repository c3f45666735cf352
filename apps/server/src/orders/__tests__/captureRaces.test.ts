import { expect, test, vi } from 'vitest';
import {
  describeError,
  setUpTicketing,
  SINGLE_CART,
  SINGLE_ORDER,
} from '../../../../../dev/testing/setUpTicketing';
import { submitApproval } from '../../../../../dev/ticketing/createRiderClient';
import { reconcileDueOrders } from '../reconciliation/reconcileDueOrders';

const fixture = setUpTicketing();

async function approveOrder() {
  const rider = await fixture.signInRider();
  const { body } = await rider.submitOrder(SINGLE_ORDER, 'key');
  const returnUrl = await submitApproval(body);
  const cancelOrder = async () =>
    (await rider.sendRequest('POST', `/orders/${body.order.id}/cancel`)).body;
  const listTickets = async () =>
    (await rider.sendRequest('GET', '/tickets')).body.tickets;
  return { rider, order: body.order, returnUrl, cancelOrder, listTickets };
}

test('return, webhook and reconciliation at once issue one ticket and one receipt', async () => {
  const { context } = await fixture.server.startInstance();
  for (let round = 0; round < 5; round++) {
    const { rider, order, returnUrl, listTickets } = await approveOrder();
    fixture.advanceMinutes(1);
    const [page, webhookStatus] = await Promise.all([
      fetch(returnUrl),
      fixture.deliverWebhook(order),
      reconcileDueOrders(context),
      rider.getOrder(order.id),
    ]);
    expect(await page.text()).toContain('Payment complete');
    expect(webhookStatus).toBe(204);
    expect(await listTickets()).toHaveLength(1);
    expect(fixture.getCapture(order).refunds).toEqual([]);
    expect(
      await context.models.QueuedMail.count({
        where: { recipient: rider.email },
      }),
    ).toBe(1);
  }
});

test('a capture response that arrives after the order is paid changes nothing', async () => {
  const { rider, order, returnUrl } = await approveOrder();
  fixture.server.paypal.faults.interceptNext('capture', async () => {
    await fetch(returnUrl);
  });
  expect(await rider.getOrder(order.id)).toMatchObject({
    order: { status: 'paid', refunds: [] },
    tickets: [{}],
  });
});

test('a timeout after PayPal charged leaves the order open until the job issues its ticket', async () => {
  const { apiUrl } = await fixture.server.startInstance(0, {
    PAYPAL_TIMEOUT_MS: '2000',
  });
  const { order, listTickets } = await approveOrder();
  fixture.server.paypal.faults.interceptNext('capture', () => 'timeout_after');
  const page = await fetch(`${apiUrl}/payments/${order.id}/return`);
  expect(await page.text()).toContain('Payment not confirmed yet');
  expect(fixture.getCapture(order).status).toBe('COMPLETED');
  expect(await listTickets()).toHaveLength(0);
  await fixture.runJobsAfterMinutes(1);
  expect(await listTickets()).toHaveLength(1);
});

test('a failure while issuing rolls everything back, and the retry issues once', async () => {
  const { rider, order } = await approveOrder();
  vi.spyOn(
    fixture.server.context.models.QueuedMail,
    'create',
  ).mockRejectedValueOnce(new Error('crash'));
  expect((await rider.sendRequest('GET', `/orders/${order.id}`)).status).toBe(
    500,
  );
  expect(await rider.getOrder(order.id)).toMatchObject({
    order: { status: 'paid' },
    tickets: [{}],
  });
});

test('a capture that never reached PayPal is repeated with its stored request id', async () => {
  const { rider, order } = await approveOrder();
  fixture.server.paypal.faults.interceptNext('capture', () => 'server_error');
  expect((await rider.getOrder(order.id)).order.paymentInProgress).toBe(true);
  const { captureRequestId } =
    await fixture.server.context.models.Order.findByPk(order.id);
  expect((await rider.getOrder(order.id)).order.status).toBe('paid');
  expect(fixture.getCapture(order).requestId).toBe(captureRequestId);
});

test('after a long outage an order that PayPal has not charged expires without a charge', async () => {
  const { rider, order } = await approveOrder();
  const { faults } = fixture.server.paypal;
  faults.interceptNext('capture', () => 'server_error');
  await rider.getOrder(order.id);
  faults.interceptAll(() => 'server_error');
  fixture.advanceMinutes(60);
  expect((await rider.getOrder(order.id)).order.status).toBe('pending');
  faults.interceptAll();
  expect((await rider.getOrder(order.id)).order).toMatchObject({
    failureReason: 'expired',
    paymentInProgress: false,
  });
  expect(fixture.getCapture(order)).toBeUndefined();
});

test('a cancellation before the capture starts wins', async () => {
  const { rider, order, cancelOrder } = await approveOrder();
  fixture.server.paypal.faults.interceptNext('read', async () => {
    await cancelOrder();
  });
  expect((await rider.getOrder(order.id)).order.status).toBe('cancelled');
  expect(fixture.getCapture(order)).toBeUndefined();
});

test('a cancellation after the capture has started loses', async () => {
  const { rider, order, cancelOrder } = await approveOrder();
  let cancellation;
  fixture.server.paypal.faults.interceptNext('capture', async () => {
    cancellation = await cancelOrder();
  });
  expect((await rider.getOrder(order.id)).tickets).toHaveLength(1);
  expect(cancellation.order.status).toBe('paid');
});

test('an order that expires while PayPal is read is not captured', async () => {
  const { rider, order } = await approveOrder();
  fixture.server.paypal.faults.interceptNext('read', () =>
    fixture.advanceMinutes(30),
  );
  await rider.getOrder(order.id);
  expect(fixture.getCapture(order)).toBeUndefined();
});

test('a repeated order request after a late capture returns the paid order', async () => {
  const { paypal } = fixture.server;
  const { rider, order } = await approveOrder();
  paypal.faults.interceptNext('capture', () => 'server_error_after');
  expect((await rider.getOrder(order.id)).order.status).toBe('pending');
  const paymentCount = paypal.ledger.size;
  const paidOrder = {
    order: { id: order.id, status: 'paid' },
    approvalUrl: null,
    tickets: [{}],
  };
  expect((await rider.submitOrder(SINGLE_ORDER, 'key')).body).toMatchObject(
    paidOrder,
  );
  expect(
    (await rider.submitOrder({ ...SINGLE_ORDER, supersededOrderId: order.id }))
      .body,
  ).toMatchObject(paidOrder);
  expect(paypal.ledger.size).toBe(paymentCount);
});

test('supersededOrderId supersedes a pending capture, which is refunded when it completes', async () => {
  const rider = await fixture.signInRider();
  const { order } = await rider.buyTickets(SINGLE_CART, 'pending');
  expect(await rider.submitOrder(SINGLE_ORDER, 'key')).toMatchObject(
    describeError(409, 'payment_in_progress', { orderId: order.id }),
  );
  const { body } = await rider.submitOrder(
    { ...SINGLE_ORDER, supersededOrderId: order.id },
    'key',
  );
  await fetch(await submitApproval(body));
  await fixture.runJobsAfterMinutes(20);
  fixture.server.paypal.resolvePendingCaptures('COMPLETED');
  await fixture.runJobsAfterMinutes(5);

  expect(fixture.getCapture(order).refunds).toMatchObject([
    { amountCents: 282 },
  ]);
  expect((await rider.getOrder(order.id)).order).toMatchObject({
    status: 'cancelled',
    failureReason: 'superseded',
    paymentInProgress: false,
    refunds: [{ reason: 'superseded', status: 'completed' }],
  });
  expect(
    (await rider.sendRequest('GET', '/tickets')).body.tickets,
  ).toMatchObject([{ orderId: body.order.id }]);
});

test('a superseded order whose capture never reached PayPal is not charged', async () => {
  const { rider, order } = await approveOrder();
  fixture.server.paypal.faults.interceptNext('capture', () => 'server_error');
  await rider.getOrder(order.id);
  await rider.submitOrder({ ...SINGLE_ORDER, supersededOrderId: order.id });
  expect((await rider.getOrder(order.id)).order.paymentInProgress).toBe(true);
  await fixture.runJobsAfterMinutes(16);
  expect((await rider.getOrder(order.id)).order.paymentInProgress).toBe(false);
  expect(fixture.getCapture(order)).toBeUndefined();
});
