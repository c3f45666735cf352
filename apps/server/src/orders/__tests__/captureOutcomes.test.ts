import { expect, test } from 'vitest';
import {
  setUpTicketing,
  SINGLE_CART,
  UPCOMING_CART,
} from '../../../../../dev/testing/setUpTicketing';
import { submitApproval } from '../../../../../dev/ticketing/createRiderClient';

const fixture = setUpTicketing();

test.each([
  ['a refused capture request', 'refused'],
  ['a completed PayPal order with a declined capture', 'declined'],
])('%s fails the order', async (_name, outcome) => {
  const rider = await fixture.signInRider();
  expect(await rider.buyTickets(SINGLE_CART, outcome)).toMatchObject({
    order: {
      status: 'failed',
      failureReason: 'payment_refused',
      paymentInProgress: false,
      refunds: [],
    },
    tickets: [],
  });
});

test.each([
  ['PAYER_ACCOUNT_LOCKED_OR_CLOSED', 'failed'],
  ['DUPLICATE_INVOICE_ID', 'pending'],
])('the capture issue %s leaves the order %s', async (issue, status) => {
  const rider = await fixture.signInRider();
  const checkout = await rider.createOrder(SINGLE_CART);
  const { id, paymentId } = checkout.order;
  fixture.server.paypal.ledger.get(paymentId).refusalIssue = issue;
  await submitApproval(checkout, 'refused');
  expect((await rider.getOrder(id)).order.status).toBe(status);
});

test.each([
  ['COMPLETED', 'paid', 2],
  ['DECLINED', 'failed', 0],
])(
  'a pending capture is neither ticketed, cancelled nor expired until it is %s',
  async (captureStatus, status, ticketCount) => {
    const rider = await fixture.signInRider();
    const { order } = await rider.buyTickets(UPCOMING_CART, 'pending');
    await fixture.runJobsAfterMinutes(120);
    expect(
      (await rider.sendRequest('POST', `/orders/${order.id}/cancel`)).body,
    ).toMatchObject({
      order: { status: 'pending', paymentInProgress: true },
      approvalUrl: null,
      tickets: [],
    });
    fixture.server.paypal.resolvePendingCaptures(captureStatus);
    await fixture.runJobsAfterMinutes(60);
    expect(
      (await rider.sendRequest('GET', '/orders')).body.orders,
    ).toMatchObject([{ status }]);
    expect(
      (await rider.sendRequest('GET', '/tickets')).body.tickets,
    ).toHaveLength(ticketCount);
  },
);

test('a capture of the wrong amount is refunded in full and announced by mail', async () => {
  const rider = await fixture.signInRider();
  const { order, tickets } = await rider.buyTickets(
    SINGLE_CART,
    'wrong_amount',
  );
  expect(order).toMatchObject({
    status: 'failed',
    failureReason: 'amount_mismatch',
    refunds: [{ amountCents: 382, status: 'completed' }],
  });
  expect(tickets).toEqual([]);
  expect(fixture.getCapture(order).refunds).toMatchObject([
    { amountCents: 382 },
  ]);
  await fixture.runJobsAfterMinutes(0);
  expect(fixture.server.mail.listMails(rider.email)[0].subject).toBe(
    'Your Taktline refund of €3.82',
  );
});

test('a capture in the wrong currency is refunded in that currency', async () => {
  const rider = await fixture.signInRider();
  const checkout = await rider.createOrder(SINGLE_CART);
  fixture.server.paypal.ledger.get(checkout.order.paymentId).currency = 'USD';
  await submitApproval(checkout);
  expect((await rider.getOrder(checkout.order.id)).order).toMatchObject({
    failureReason: 'amount_mismatch',
    refunds: [{ amountCents: 282, currency: 'USD' }],
  });
});

test.each([
  ['"now"', null, 30, 'paid'],
  ['"now"', null, 31, 'failed'],
  ['the current service day', '2027-01-11T02:00:00Z', 31, 'failed'],
  ['a day that has started meanwhile', '2027-01-12T02:00:00Z', 24 * 60, 'paid'],
  ['a day that has ended meanwhile', '2027-01-12T02:00:00Z', 48 * 60, 'failed'],
])(
  'an order for %s (%s) whose capture completes after %i minutes is %s',
  async (_name, validFrom, minutes, status) => {
    const rider = await fixture.signInRider();
    const items = [{ productId: 'day-1-adult', quantity: 1, validFrom }];
    const { order } = await rider.buyTickets({ items }, 'pending');
    fixture.advanceMinutes(minutes);
    fixture.server.paypal.resolvePendingCaptures('COMPLETED');
    const result = await rider.getOrder(order.id);
    const refunds =
      status === 'paid'
        ? []
        : [
            {
              reason: 'confirmed_too_late',
              amountCents: 658,
              status: 'completed',
            },
          ];
    expect(result.order).toMatchObject({ status, refunds });
    expect(result.tickets.map(ticket => Date.parse(ticket.validFrom))).toEqual(
      status === 'paid' ? [fixture.clock.getTimeMs()] : [],
    );
  },
);

test('a capture that needs another payer action reopens the approval page', async () => {
  const rider = await fixture.signInRider();
  const checkout = await rider.buyTickets(SINGLE_CART, 'action_required');
  expect(checkout.order).toMatchObject({
    status: 'pending',
    paymentInProgress: false,
  });
  await submitApproval(checkout);
  expect((await rider.getOrder(checkout.order.id)).order.status).toBe('paid');
});

test('a capture that was reversed before the server saw it issues no ticket', async () => {
  const { paypal } = fixture.server;
  const rider = await fixture.signInRider();
  const { order } = await rider.buyTickets(SINGLE_CART, 'pending');
  paypal.resolvePendingCaptures('COMPLETED');
  paypal.reverseCapture(order.paymentId);
  await fixture.runJobsAfterMinutes(1);
  await fixture.runJobsAfterMinutes(1);
  expect(await rider.getOrder(order.id)).toMatchObject({
    order: { status: 'failed', refunds: [{ status: 'completed' }] },
    tickets: [],
  });
  expect(fixture.getCapture(order).refunds).toHaveLength(1);
});

test('an approval after expiry is never captured', async () => {
  const rider = await fixture.signInRider();
  const checkout = await rider.createOrder(SINGLE_CART);
  fixture.advanceMinutes(30);
  await fetch(await submitApproval(checkout));
  expect(await fixture.deliverWebhook(checkout.order)).toBe(204);
  expect((await rider.getOrder(checkout.order.id)).order).toMatchObject({
    status: 'failed',
    failureReason: 'expired',
  });
  expect(fixture.getCapture(checkout.order)).toBeUndefined();
});

test('the job expires an abandoned order after 30 minutes, even while PayPal is down', async () => {
  const rider = await fixture.signInRider();
  const { order } = await rider.createOrder(SINGLE_CART);
  const getRow = () =>
    fixture.server.context.models.Order.findByPk(order.id, { raw: true });
  fixture.server.paypal.faults.interceptAll(() => 'server_error');
  await fixture.runJobsAfterMinutes(25);
  expect((await getRow()).status).toBe('pending');
  await fixture.runJobsAfterMinutes(5);
  expect(await getRow()).toMatchObject({
    failureReason: 'expired',
    nextAttemptAt: null,
  });
});

test('a return URL opened without paying changes nothing', async () => {
  const rider = await fixture.signInRider();
  const checkout = await rider.createOrder(SINGLE_CART);
  const { id, paymentId } = checkout.order;
  const page = await fetch(
    `${fixture.server.apiUrl}/payments/${id}/return?token=${paymentId}&PayerID=X`,
  );
  expect(await page.text()).toContain('Payment not confirmed yet');
  expect(await rider.getOrder(id)).toEqual(checkout);
});

test("the cancel URL cancels only with PayPal's token", async () => {
  const rider = await fixture.signInRider();
  const checkout = await rider.createOrder(SINGLE_CART);
  const cancelUrl = await submitApproval(checkout, 'cancelled');
  await fetch(cancelUrl.split('?')[0]);
  expect((await rider.getOrder(checkout.order.id)).order.status).toBe(
    'pending',
  );
  await fetch(cancelUrl);
  expect((await rider.getOrder(checkout.order.id)).order).toMatchObject({
    status: 'cancelled',
    failureReason: 'aborted',
  });
});
