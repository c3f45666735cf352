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
import { submitApproval } from '../../../../../dev/ticketing/createRiderClient';

const fixture = setUpTicketing();

test('only a webhook that PayPal verifies completes an order', async () => {
  const { faults, webhooks } = fixture.server.paypal;
  const rider = await fixture.signInRider();
  const checkout = await rider.createOrder(SINGLE_CART);
  await submitApproval(checkout);
  const { json } = webhooks.events.at(-1);
  const headers = webhooks.createHeaders(json);

  expect(
    await webhooks.deliverEvent(json, { 'content-type': 'application/json' }),
  ).toBe(400);
  expect(
    await webhooks.deliverEvent(json, {
      ...headers,
      'paypal-transmission-sig': 'wrong',
    }),
  ).toBe(400);
  expect(
    await webhooks.deliverEvent(json, {
      ...headers,
      'paypal-cert-url': 'wrong',
    }),
  ).toBe(400);
  expect(await webhooks.deliverEvent(json.replace('WH-', 'XX-'), headers)).toBe(
    400,
  );
  expect(
    await webhooks.deliverEvent(`${json},"webhook_id":"OTHER"`, headers),
  ).toBe(400);
  faults.interceptNext('verify', () => 'server_error');
  expect(await webhooks.deliverEvent(json, headers)).toBe(503);
  expect(fixture.getCapture(checkout.order)).toBeUndefined();

  expect(await webhooks.deliverEvent(json, headers)).toBe(204);
  expect(await webhooks.deliverEvent(json, headers)).toBe(204);
  expect(
    (await rider.sendRequest('GET', '/tickets')).body.tickets,
  ).toHaveLength(1);
});

test('a charge reported for an order that has already failed is refunded', async () => {
  const { ledger, webhooks } = fixture.server.paypal;
  const rider = await fixture.signInRider();
  const { order } = await rider.buyTickets(SINGLE_CART, 'refused');
  await fixture.runJobsAfterMinutes(60);
  const payment = Object.assign(ledger.get(order.paymentId), {
    approval: 'paid',
  });
  const capture = addCapture(payment, 'late-request');
  webhooks.sendOrderEvent(payment);
  await fixture.deliverWebhook(order);
  expect(capture.refunds).toMatchObject([{ amountCents: 282 }]);
  expect(await rider.getOrder(order.id)).toMatchObject({
    order: { status: 'failed' },
    tickets: [],
  });
});

test('a reversal revokes the tickets once and the order stays paid', async () => {
  const rider = await fixture.signInRider();
  const { order } = await rider.buyTickets(SINGLE_CART);
  fixture.server.paypal.reverseCapture(order.paymentId);
  await Promise.all([
    fixture.deliverWebhook(order),
    fixture.deliverWebhook(order),
  ]);
  expect(await rider.getOrder(order.id)).toMatchObject({
    order: {
      status: 'paid',
      refunds: [
        { reason: 'payment_reversed', amountCents: 282, status: 'completed' },
      ],
    },
    tickets: [{ revokedAt: '2027-01-11T08:00:00Z', barcodePayload: '' }],
  });
});

test("the webhook of the server's own refund revokes no other ticket", async () => {
  const rider = await fixture.signInRider();
  const { order, tickets } = await rider.buyTickets(UPCOMING_CART);
  fixture.server.paypal.faults.interceptNext(
    'refund',
    () => 'server_error_after',
  );
  await rider.sendRequest('POST', `/tickets/${tickets[0].id}/refund`);
  await fixture.deliverWebhook(order);
  const result = await rider.getOrder(order.id);
  expect(result.order.refunds).toMatchObject([
    { reason: 'rider_request', status: 'completed' },
  ]);
  expect(result.tickets[1].revokedAt).toBeNull();
});

test('a partial refund made at PayPal keeps the tickets and lowers what can be refunded', async () => {
  const { ledger, webhooks } = fixture.server.paypal;
  const rider = await fixture.signInRider();
  const { order, tickets } = await rider.buyTickets(UPCOMING_CART);
  const payment = ledger.get(order.paymentId);
  const amount = { currency_code: 'EUR', value: '1.00' };
  const refund = addRefund(
    payment.capture,
    { amount },
    { requestId: 'dashboard', status: 'COMPLETED' },
  );
  webhooks.sendRefundEvent(payment, refund, 'REFUNDED');
  await fixture.deliverWebhook(order);
  expect((await rider.getOrder(order.id)).tickets).toEqual(tickets);

  for (const ticket of tickets) {
    await rider.sendRequest('POST', `/tickets/${ticket.id}/refund`);
  }
  expect(payment.capture.refunds.map(({ amountCents }) => amountCents)).toEqual(
    [100, 658, 558],
  );
});
