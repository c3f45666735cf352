import { expect, test } from 'vitest';
import {
  describeError,
  setUpTicketing,
  SINGLE_CART,
  SINGLE_ORDER,
  UPCOMING_CART,
} from '../../../../../dev/testing/setUpTicketing';
import {
  createRiderClient,
  submitApproval,
} from '../../../../../dev/ticketing/createRiderClient';

const fixture = setUpTicketing();

test('a paid order has one ticket per unit, stamped at the time of issue', async () => {
  const rider = await fixture.signInRider();
  const checkout = await rider.createOrder({
    items: [...SINGLE_CART.items, ...UPCOMING_CART.items],
  });
  expect(checkout).toMatchObject({
    order: { status: 'pending', totalCents: 1598 },
    tickets: [],
  });
  fixture.advanceMinutes(5);
  const page = await fetch(await submitApproval(checkout));
  expect(await page.text()).toContain('Payment complete');

  const { order, approvalUrl, tickets } = await rider.getOrder(
    checkout.order.id,
  );
  expect([order.status, approvalUrl]).toEqual(['paid', null]);
  expect(
    tickets.map(
      ticket => `${ticket.priceCents} ${ticket.validFrom} ${ticket.validTo}`,
    ),
  ).toEqual([
    '282 2027-01-11T08:05:00Z 2027-01-11T09:35:00Z',
    '658 2027-01-20T02:00:00Z 2027-01-21T02:00:00Z',
    '658 2027-01-20T02:00:00Z 2027-01-21T02:00:00Z',
  ]);
  expect(fixture.getCapture(order)).toMatchObject({
    status: 'COMPLETED',
    amountCents: 1598,
  });
});

test('a ticket keeps its holder name when the profile changes', async () => {
  const rider = await fixture.signInRider('First Name');
  await rider.buyTickets(SINGLE_CART);
  await rider.sendRequest('PATCH', '/profile', { name: 'Second Name' });
  const { body } = await rider.sendRequest('GET', '/tickets');
  expect(body.tickets).toMatchObject([{ holderName: 'First Name' }]);
});

test('20 parallel submissions to two instances create one order and one payment', async () => {
  const secondInstance = await fixture.server.startInstance();
  const addresses = { ...fixture.server };
  const rider = createRiderClient(addresses);
  await rider.signIn();
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => {
      addresses.apiUrl = (index % 2 ? secondInstance : fixture.server).apiUrl;
      return rider.submitOrder(SINGLE_ORDER, 'key');
    }),
  );
  expect(responses.map(response => response.status)).toEqual(
    Array(20).fill(200),
  );
  expect(
    new Set(responses.map(({ body }) => body.order.id + body.approvalUrl)).size,
  ).toBe(1);
  const payments = [...fixture.server.paypal.ledger.values()];
  expect(
    payments.filter(
      payment => payment.invoiceId === responses[0].body.order.id,
    ),
  ).toHaveLength(1);
});

test('a key used with another body is refused with the id of its order', async () => {
  const rider = await fixture.signInRider();
  const { body } = await rider.submitOrder(SINGLE_ORDER, '$key');
  expect(
    await rider.submitOrder({ ...SINGLE_ORDER, voucherCode: 'DEMO10' }, '$key'),
  ).toMatchObject(
    describeError(409, 'idempotency_key_reused', { orderId: body.order.id }),
  );
});

test('a changed price is refused without using up the key or the pending order', async () => {
  const rider = await fixture.signInRider();
  const { order } = await rider.createOrder(SINGLE_CART);
  expect(
    await rider.submitOrder({ ...SINGLE_CART, expectedTotalCents: 281 }, 'key'),
  ).toMatchObject(describeError(409, 'price_changed', { totalCents: 282 }));
  expect((await rider.getOrder(order.id)).order.status).toBe('pending');
  expect((await rider.submitOrder(SINGLE_ORDER, 'key')).status).toBe(200);
});

test('an order needs a name in the profile', async () => {
  const rider = await fixture.signInRider('');
  expect(await rider.submitOrder(SINGLE_ORDER)).toMatchObject(
    describeError(422, 'name_required'),
  );
});

test('a new order replaces the pending one, which is then never captured', async () => {
  const rider = await fixture.signInRider();
  const first = await rider.createOrder(SINGLE_CART);
  await rider.createOrder(SINGLE_CART);
  await fetch(await submitApproval(first));
  expect((await rider.getOrder(first.order.id)).order).toMatchObject({
    status: 'cancelled',
    failureReason: 'replaced',
  });
  expect(fixture.getCapture(first.order)).toBeUndefined();
});

test('the same key continues an order whose PayPal response was lost', async () => {
  const { faults, ledger } = fixture.server.paypal;
  const rider = await fixture.signInRider();
  faults.interceptNext('create', () => 'server_error_after');
  const failure = await rider.submitOrder(SINGLE_ORDER, 'key');
  const paymentCount = ledger.size;
  const { body } = await rider.submitOrder(SINGLE_ORDER, 'key');
  expect(failure).toMatchObject(
    describeError(503, 'payment_unavailable', { orderId: body.order.id }),
  );
  expect(body.approvalUrl).toContain(body.order.paymentId);
  expect(ledger.size).toBe(paymentCount);
});

test('a zero total is paid at once without PayPal', async () => {
  fixture.server.paypal.faults.interceptAll(() => 'server_error');
  const rider = await fixture.signInRider();
  expect(
    await rider.createOrder({ ...SINGLE_CART, voucherCode: 'DEMOFREE' }),
  ).toMatchObject({
    order: { status: 'paid', totalCents: 0, paymentId: null },
    approvalUrl: null,
    tickets: [{ priceCents: 0 }],
  });
});

test("another user's order and ticket are not found", async () => {
  const [owner, otherRider] = [
    await fixture.signInRider(),
    await fixture.signInRider(),
  ];
  const { order, tickets } = await owner.buyTickets(UPCOMING_CART);
  for (const [method, path, code] of [
    ['GET', `/orders/${order.id}`, 'order_not_found'],
    ['GET', `/orders?cursor=${order.id}`, 'order_not_found'],
    ['GET', '/orders/not-a-uuid', 'order_not_found'],
    ['POST', `/orders/${order.id}/cancel`, 'order_not_found'],
    ['POST', `/tickets/${tickets[0].id}/refund`, 'ticket_not_found'],
  ]) {
    expect(await otherRider.sendRequest(method, path)).toMatchObject(
      describeError(404, code),
    );
  }
  expect(
    (await otherRider.sendRequest('GET', '/tickets')).body.tickets,
  ).toEqual([]);
  const { body } = await otherRider.submitOrder({
    ...SINGLE_ORDER,
    supersededOrderId: order.id,
  });
  expect(body.order.id).not.toBe(order.id);
});

test('an account may place 60 orders an hour, and its history pages through them', async () => {
  const rider = await fixture.signInRider();
  const orderIds = [];
  for (let index = 0; index < 60; index++) {
    orderIds.push((await rider.submitOrder(SINGLE_ORDER)).body.order.id);
  }
  expect(await rider.submitOrder(SINGLE_ORDER)).toMatchObject(
    describeError(429, 'rate_limited'),
  );
  fixture.advanceMinutes(60);
  const { order } = await rider.createOrder(SINGLE_CART);

  const { body: firstPage } = await rider.sendRequest('GET', '/orders');
  const { body: lastPage } = await rider.sendRequest(
    'GET',
    `/orders?cursor=${firstPage.nextCursor}`,
  );
  expect([...firstPage.orders, ...lastPage.orders].map(({ id }) => id)).toEqual(
    [order.id, ...orderIds.sort()],
  );
  expect(lastPage.nextCursor).toBeNull();
});
