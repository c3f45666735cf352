import { expect, test } from 'vitest';
import {
  addCapture,
  addRefund,
} from '../../../../../dev/fakes/paypal/ledgerOperations';
import {
  setUpTicketing,
  SINGLE_CART,
  UPCOMING_CART,
} from '../../../../../dev/testing/setUpTicketing';

const fixture = setUpTicketing();

async function checkOutCart(cart, outcome) {
  const rider = await fixture.signInRider();
  const { order, tickets } = await rider.buyTickets(cart, outcome);
  const payment = fixture.server.paypal.ledger.get(order.paymentId);
  return { rider, order, tickets, payment };
}

/** A concurrent capture request succeeds after the server has seen another one rejected. */
function addPendingCapture(payment) {
  payment.approval = 'pending';
  return addCapture(payment, 'concurrent-request');
}

test('a pending capture of a failed order is polled until it completes, and is then refunded', async () => {
  const { payment } = await checkOutCart(SINGLE_CART, 'refused');
  const capture = addPendingCapture(payment);
  await fixture.runJobsAfterMinutes(20);
  capture.status = 'COMPLETED';
  await fixture.runJobsAfterMinutes(120);
  expect(capture.refunds).toMatchObject([{ amountCents: 282 }]);
});

test('a pending capture that appears after a rejection prevents cancellation', async () => {
  const { rider, order, payment } = await checkOutCart(
    SINGLE_CART,
    'action_required',
  );
  const capture = addPendingCapture(payment);
  await rider.getOrder(order.id);
  expect(
    (await rider.sendRequest('POST', `/orders/${order.id}/cancel`)).body,
  ).toMatchObject({
    order: { status: 'pending', paymentInProgress: true },
    approvalUrl: null,
  });
  capture.status = 'COMPLETED';
  expect((await rider.getOrder(order.id)).tickets).toHaveLength(1);
});

test.each(['REFUNDED', 'REVERSED'])(
  'when PayPal no longer has the order, a %s remainder revokes the last ticket once',
  async eventType => {
    const { rider, order, tickets, payment } =
      await checkOutCart(UPCOMING_CART);
    payment.isArchived = true;
    await rider.sendRequest('POST', `/tickets/${tickets[0].id}/refund`);
    await fixture.deliverWebhook(order);
    expect((await rider.getOrder(order.id)).tickets[1].revokedAt).toBeNull();

    const refund = addRefund(
      payment.capture,
      {},
      { requestId: 'external', status: 'COMPLETED' },
    );
    fixture.server.paypal.webhooks.sendRefundEvent(payment, refund, eventType);
    await fixture.deliverWebhook(order);
    await fixture.deliverWebhook(order);
    const result = await rider.getOrder(order.id);
    expect(result.tickets[1].revokedAt).not.toBeNull();
    expect(result.order.refunds).toMatchObject([
      { amountCents: 658, status: 'completed' },
      { amountCents: 658, status: 'completed' },
    ]);
  },
);
