import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { sumRefundedCents } from '../../../../../../dev/fakes/paypal/ledger';
import {
  SINGLE_CART,
  UPCOMING_CART,
} from '../../../../../../dev/testing/setUpTicketing';
import { setUpCommands } from './setUpCommands';

const { fixture, getFilePath, runCommand } = setUpCommands();

async function readReport(from, to) {
  const filePath = getFilePath('sales.csv');
  await runCommand([
    'report',
    'sales',
    '--from',
    from,
    '--to',
    to,
    '--output',
    filePath,
  ]);
  return Papa.parse(await readFile(filePath, 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;
}
const sumColumnCents = (rows, column) =>
  rows.reduce((sumCents, row) => sumCents + Math.round(row[column] * 100), 0);

test('a voucher is valid from its creation until it is revoked', async () => {
  const rider = await fixture.signInRider();
  const codes = (
    await runCommand('voucher create --amount-cents 100 --count 3')
  ).split('\n');
  expect(new Set(codes).size).toBe(3);
  expect(
    await runCommand(
      'voucher create --percent 50 --code open-day --expires 2027-02-01T00:00:00+01:00',
    ),
  ).toBe('OPENDAY');
  const cart = { ...SINGLE_CART, voucherCode: 'Open Day' };
  expect((await rider.quoteCart(cart)).totalCents).toBe(141);
  await runCommand('voucher revoke open-day');
  await expect(rider.quoteCart(cart)).rejects.toThrow('voucher_invalid');
  await rider.buyTickets({ ...SINGLE_CART, voucherCode: codes[0] });

  const list = await runCommand('voucher list');
  expect(list).toContain('OPENDAY\t50%\trevoked\t2027-01-31T23:00:00Z');
  expect(list).toContain(`${codes[0]}\t100 cents\tredeemed`);
});

test.each([
  ['voucher create', '--amount-cents or --percent is required'],
  ['voucher create --percent 5 --code DEMO10', 'DEMO10 already exists'],
  ['voucher create --percent 5 --expires 2020-01-01T00:00:00Z', 'has passed'],
  ['voucher revoke DEMOREDEEMED', 'already redeemed'],
  ['order show R-9999999', 'No order matches'],
  [
    'report sales --from 2027-01-02 --to 2027-01-01 --output unused.csv',
    'is before --from',
  ],
])('"%s" fails with its cause', async (command, message) => {
  await expect(runCommand(command)).rejects.toThrow(message);
});

test('an order is found by each of its references', async () => {
  const rider = await fixture.signInRider();
  const { order, tickets } = await rider.buyTickets(SINGLE_CART);
  const references = [
    order.id,
    order.receiptNumber.toLowerCase(),
    order.paymentId,
    fixture.getCapture(order).id,
    tickets[0].id,
    rider.email,
  ];
  for (const reference of references) {
    expect(await runCommand(`order show ${reference}`)).toContain(
      `Ticket          ${tickets[0].id}`,
    );
  }
});

test('refunding an order revokes its tickets and pays the remainder once', async () => {
  const rider = await fixture.signInRider();
  const { order, tickets } = await rider.buyTickets({
    items: [...UPCOMING_CART.items, ...SINGLE_CART.items],
  });
  await rider.sendRequest('POST', `/tickets/${tickets[0].id}/refund`);
  fixture.server.paypal.faults.interceptNext('refund', () => 'server_error');
  await expect(runCommand(`order refund ${order.id}`)).rejects.toThrow(
    'the server retries',
  );
  expect(await runCommand('order unresolved')).toMatch(
    /9.40 EUR, operator_request, pending, .* returned 500/,
  );
  await fixture.runJobsAfterMinutes(1);
  expect(await runCommand(`order refund ${order.id}`)).toContain(
    '9.40 EUR, operator_request, completed',
  );
  expect(fixture.getCapture(order).refunds).toMatchObject([
    { amountCents: 658 },
    { amountCents: 940 },
  ]);
  expect((await rider.getOrder(order.id)).tickets).toMatchObject(
    Array(3).fill({ barcodePayload: '' }),
  );
});

test("the sales report equals PayPal's ledger to the cent and holds no formula", async () => {
  const { context, paypal } = fixture.server;
  const rider = await fixture.signInRider();
  await rider.buyTickets(SINGLE_CART, 'wrong_amount');
  await rider.buyTickets(SINGLE_CART, 'refused');
  await rider.createOrder({ ...SINGLE_CART, voucherCode: 'DEMOFREE' });
  // 00:30 on 12 January in the region, still 11 January in UTC.
  fixture.advanceMinutes(15.5 * 60);
  const items = [...UPCOMING_CART.items, ...SINGLE_CART.items];
  const { order, tickets } = await rider.buyTickets({
    items,
    voucherCode: 'DEMO10',
  });
  await rider.sendRequest('POST', `/tickets/${tickets[0].id}/refund`);
  await runCommand(`order refund ${order.id}`);
  await context.models.Ticket.update(
    { productNames: { en: '=1+1,"ü"\n' } },
    { where: { orderId: order.id } },
  );

  const ledgerCents = [...paypal.ledger.values()].reduce(
    (sumCents, { capture }) =>
      sumCents +
      (capture ? capture.amountCents - sumRefundedCents(capture) : 0),
    0,
  );
  const rows = await readReport('2027-01-01', '2027-01-31');
  expect(sumColumnCents(rows, 'gross')).toBe(ledgerCents);
  expect(sumColumnCents(rows, 'net') + sumColumnCents(rows, 'tax')).toBe(
    ledgerCents,
  );

  const dayRows = await readReport('2027-01-12', '2027-01-12');
  expect(dayRows.map(row => row.type)).toEqual([
    'sale',
    'sale',
    'sale',
    'refund',
    'refund',
  ]);
  expect(dayRows[0]).toMatchObject({
    time: '2027-01-12 00:30:00',
    product_name: `'=1+1,"ü"\n`,
    gross: '5.92',
    tax: '0.39',
  });
  expect([
    sumColumnCents(dayRows, 'gross'),
    sumColumnCents(dayRows, 'tax'),
  ]).toEqual([0, 0]);
});
