import { expect, test, vi } from 'vitest';
import {
  describeError,
  setUpTicketing,
  SINGLE_CART,
  SINGLE_ORDER,
} from '../../../../../dev/testing/setUpTicketing';
import {
  createRiderClient,
  submitApproval,
} from '../../../../../dev/ticketing/createRiderClient';

const fixture = setUpTicketing();
const VOUCHER_INVALID = describeError(422, 'voucher_invalid');
const quoteCart = cart =>
  createRiderClient(fixture.server).sendRequest('POST', '/cart/quote', cart);

async function listProducts(language = 'en') {
  const headers = { 'accept-language': language };
  const response = await fetch(`${fixture.server.apiUrl}/products`, {
    headers,
  });
  return (await response.json()).products;
}

test('a product has its mobile price and a name in the preferred language', async () => {
  expect((await listProducts('fr, de-AT;q=0.8, en;q=0.5'))[0]).toMatchObject({
    id: 'single-1-adult',
    name: 'Einzelticket',
    regularPriceCents: 300,
    mobilePriceCents: 282,
    durationMinutes: 90,
  });
  expect((await listProducts('fr'))[0].name).toBe('Single');
});

test("the sales of the last 30 days rank before the tariff's top sellers", async () => {
  const listTopSellers = async () =>
    (await listProducts())
      .filter(product => product.topSellerRank)
      .sort((first, second) => first.topSellerRank - second.topSellerRank)
      .map(product => product.id);
  const tariffRanking = ['single-1-adult', 'day-1-adult', 'single-2-adult'];
  fixture.advanceMinutes(40 * 24 * 60);
  expect(await listTopSellers()).toEqual(tariffRanking);
  await (
    await fixture.signInRider()
  ).buyTickets({
    items: [
      { productId: 'day-3-child', quantity: 1 },
      { productId: 'single-2-adult', quantity: 2 },
    ],
  });
  expect(await listTopSellers()).toEqual([
    'single-2-adult',
    'day-3-child',
    'single-1-adult',
    'day-1-adult',
  ]);
  fixture.advanceMinutes(30 * 24 * 60);
  expect(await listTopSellers()).toEqual(tariffRanking);
});

test('products are listed while the database fails', async () => {
  fixture.advanceMinutes(10);
  const query = vi
    .spyOn(fixture.server.context.models.Ticket, 'findAll')
    .mockRejectedValueOnce(new Error('down'));
  expect(await listProducts()).toHaveLength(60);
  expect(query).toHaveBeenCalledOnce();
});

test.each([
  [' demo–10 ', { voucherCode: 'DEMO10', discountCents: 14, totalCents: 127 }],
  [
    'Demo 200',
    { discountCents: 141, totalCents: 0, forfeitedVoucherCents: 59 },
  ],
  [' ', { voucherCode: null, totalCents: 141 }],
])('a quote applies the voucher "%s"', async (voucherCode, expectedCart) => {
  const items = [{ productId: 'single-1-child', quantity: 1 }];
  expect((await quoteCart({ items, voucherCode })).body.cart).toMatchObject(
    expectedCart,
  );
});

test.each(['DEMOREDEEMED', 'DEMOEXPIRED', 'UNKNOWN', "'\u0000$1"])(
  'the voucher %j is invalid',
  async voucherCode => {
    expect(await quoteCart({ ...SINGLE_CART, voucherCode })).toMatchObject(
      VOUCHER_INVALID,
    );
  },
);

test.each([
  [{ productId: 'constructor' }, 422, 'product_not_found'],
  [
    { productId: 'single-1-adult', validFrom: '2027-01-12T08:00:00Z' },
    422,
    'valid_from_invalid',
  ],
  [{ validFrom: '2027-01-10T08:00:00Z' }, 422, 'valid_from_invalid'],
  [{ validFrom: '2027-02-11T08:00:00Z' }, 422, 'valid_from_invalid'],
  [{ validFrom: '2027-02-30T08:00:00Z' }, 400, 'invalid_request'],
  [{ quantity: 0 }, 400, 'invalid_request'],
  [{ quantity: 10 }, 400, 'invalid_request'],
])('the item %j is refused with %i %s', async (changes, status, code) => {
  const items = [
    ...SINGLE_CART.items,
    { productId: 'day-1-adult', quantity: 1, ...changes },
  ];
  expect(await quoteCart({ items })).toMatchObject(
    describeError(status, code, status === 422 ? { itemIndex: 1 } : {}),
  );
});

test('a cart holds up to 20 lines', async () => {
  const items = Array(21).fill({ productId: '30-days-6-adult', quantity: 9 });
  expect(await quoteCart({ items })).toMatchObject(
    describeError(400, 'invalid_request'),
  );
  const { tickets } = await (
    await fixture.signInRider()
  ).buyTickets({ items: items.slice(1) });
  expect(tickets).toHaveLength(180);
});

test('of 20 users racing for one voucher, one redeems it', async () => {
  const voucherCode = await fixture.createVoucher({
    type: 'amount',
    value: 200,
  });
  const riders = await Promise.all(
    Array.from({ length: 20 }, () => fixture.signInRider()),
  );
  const responses = await Promise.all(
    riders.map(rider =>
      rider.submitOrder({
        ...SINGLE_CART,
        voucherCode,
        expectedTotalCents: 82,
      }),
    ),
  );
  const [accepted, ...refused] = responses.sort(
    (first, second) => first.status - second.status,
  );
  expect(refused).toMatchObject(Array(19).fill(VOUCHER_INVALID));
  await fetch(await submitApproval(accepted.body));
  expect(fixture.getCapture(accepted.body.order).amountCents).toBe(82);
  expect(await quoteCart({ ...SINGLE_CART, voucherCode })).toMatchObject(
    VOUCHER_INVALID,
  );
});

test('a replaced, cancelled, refused or expired order releases its voucher', async () => {
  const cart = {
    ...SINGLE_CART,
    voucherCode: await fixture.createVoucher({ type: 'percent', value: 50 }),
  };
  const [rider, otherRider] = [
    await fixture.signInRider(),
    await fixture.signInRider(),
  ];
  await rider.createOrder(cart);
  const { order } = await rider.createOrder(cart);
  await rider.sendRequest('POST', `/orders/${order.id}/cancel`);
  await otherRider.buyTickets(cart, 'refused');
  await rider.createOrder(cart);
  await fixture.runJobsAfterMinutes(30);
  expect((await otherRider.buyTickets(cart)).order).toMatchObject({
    status: 'paid',
    totalCents: 141,
  });
});

test('after 10 unknown codes an account can try no further code', async () => {
  const rider = await fixture.signInRider();
  for (let index = 0; index < 10; index++) {
    expect(
      await rider.submitOrder({ ...SINGLE_ORDER, voucherCode: `CODE${index}` }),
    ).toMatchObject(VOUCHER_INVALID);
  }
  expect(
    (await rider.submitOrder({ ...SINGLE_ORDER, voucherCode: 'DEMO10' }))
      .status,
  ).toBe(429);
  expect((await rider.submitOrder(SINGLE_ORDER)).status).toBe(200);
});
