import { randomUUID } from 'node:crypto';
import { Registry } from 'prom-client';
import { describe, expect, test } from 'vitest';
import {
  setUpTicketing,
  SINGLE_CART,
  SINGLE_ORDER,
  UPCOMING_CART,
} from '../../../../../dev/testing/setUpTicketing';
import { submitApproval } from '../../../../../dev/ticketing/createRiderClient';
import { registerOrderMetrics } from '../registerOrderMetrics';

const fixture = setUpTicketing({ ORDER_RETENTION_DAYS: '30' });

test('while SMTP is down the ticket is issued and the receipt is delayed', async () => {
  const { mail, logLines } = fixture.server;
  const rider = await fixture.signInRider();
  mail.setAvailability(false);
  const { order, tickets } = await rider.buyTickets(SINGLE_CART);
  await fixture.runJobsAfterMinutes(0);
  expect(tickets).toHaveLength(1);
  expect(mail.listMails(rider.email)).toHaveLength(1);
  expect(logLines.join()).toContain('SMTP delivery failed');
  expect(logLines.join()).not.toContain(rider.email);

  mail.setAvailability(true);
  await fixture.runJobsAfterMinutes(1);
  await fixture.runJobsAfterMinutes(1);
  const [receipt, ...earlierMails] = mail.listMails(rider.email);
  expect(earlierMails).toHaveLength(1);
  expect(receipt.subject).toBe(`Your Taktline receipt ${order.receiptNumber}`);
  expect(receipt.text).toContain(
    'Total: €2.82\nNet amount: €2.64\nIncluded VAT (7%): €0.18',
  );
  expect(receipt.text).toContain('Test Transit\nTax ID: DE000000000');
});

test('the receipt is in the language of the checkout and the time zone of the region', async () => {
  const rider = await fixture.signInRider();
  const headers = { 'idempotency-key': 'key', 'accept-language': 'de' };
  const { body } = await rider.sendRequest(
    'POST',
    '/orders',
    SINGLE_ORDER,
    headers,
  );
  await submitApproval(body);
  await fixture.runJobsAfterMinutes(1);
  expect(fixture.server.mail.listMails(rider.email)[0].text).toContain(
    'Einzelticket, 1 Zone, Erwachsene\n11.01.2027, 09:01 – 11.01.2027, 10:31',
  );
});

test('the metric counts unresolved payments', async () => {
  const metrics = new Registry();
  registerOrderMetrics(metrics, fixture.server.context);
  await (await fixture.signInRider()).buyTickets(SINGLE_CART, 'pending');
  expect(await metrics.metrics()).toContain('taktline_unresolved_payments 1');
  fixture.server.paypal.resolvePendingCaptures('COMPLETED');
  await fixture.runJobsAfterMinutes(1);
  expect(await metrics.metrics()).toContain('taktline_unresolved_payments 0');
});

test('the retention job erases personal data, but not of an order with an unexpired ticket', async () => {
  const rider = await fixture.signInRider();
  const single = await rider.buyTickets(SINGLE_CART);
  const monthly = await rider.buyTickets({
    items: [
      {
        productId: '30-days-1-adult',
        quantity: 1,
        validFrom: '2027-02-01T08:00:00Z',
      },
    ],
  });
  await fixture.runJobsAfterMinutes(30 * 24 * 60);
  expect(
    (await rider.sendRequest('GET', '/tickets')).body.tickets,
  ).toHaveLength(2);
  await fixture.runJobsAfterMinutes(1);
  expect((await rider.sendRequest('GET', '/tickets')).body.tickets).toEqual(
    monthly.tickets,
  );
  expect((await rider.sendRequest('GET', '/orders')).body.orders).toEqual([
    monthly.order,
  ]);
  expect(
    await fixture.server.context.models.Ticket.findByPk(single.tickets[0].id, {
      raw: true,
    }),
  ).toMatchObject({
    userId: null,
    holderName: '',
    barcodePayload: '',
    priceCents: 282,
  });
});

describe('the database itself refuses', () => {
  async function createRows() {
    const { Order, Refund, Ticket } = fixture.server.context.models;
    const rider = await fixture.signInRider();
    const { order, tickets } = await rider.buyTickets(UPCOMING_CART);
    const { body } = await rider.sendRequest(
      'POST',
      `/tickets/${tickets[0].id}/refund`,
    );
    const capturing = await rider.buyTickets(SINGLE_CART, 'pending');
    return {
      paidOrder: await Order.findByPk(order.id),
      pendingOrder: await Order.findByPk(capturing.order.id),
      ticket: await Ticket.findByPk(tickets[0].id),
      refund: await Refund.findByPk(body.refund.id),
    };
  }
  const copyRow = (row, changes = {}) =>
    row.constructor.create({ ...row.get(), id: randomUUID(), ...changes });

  test.each([
    [
      'leaving the paid status',
      'is final',
      ({ paidOrder }) => paidOrder.update({ status: 'pending' }),
    ],
    [
      'a paid order without a completed capture',
      'paid_order_has_matching_capture',
      ({ pendingOrder }) =>
        pendingOrder.update({
          status: 'paid',
          paidAt: new Date(0),
          receiptNumber: 'X',
        }),
    ],
    [
      'a paid order with the wrong amount',
      'paid_order_has_matching_capture',
      ({ paidOrder }) => paidOrder.update({ capturedCents: 1315 }),
    ],
    [
      'expiry during a capture',
      'started_capture_prevents_closing',
      ({ pendingOrder }) =>
        pendingOrder.update({ status: 'failed', failureReason: 'expired' }),
    ],
    [
      'a second pending order',
      'one_pending_order_per_user',
      ({ pendingOrder }) =>
        copyRow(pendingOrder, {
          idempotencyKey: 'other',
          paymentId: null,
          captureId: null,
        }),
    ],
    [
      'a ticket of an unpaid order',
      'ticket_has_paid_order',
      ({ ticket, pendingOrder }) =>
        copyRow(ticket, { orderId: pendingOrder.id }),
    ],
    [
      'a second ticket for a unit',
      'one_ticket_per_unit',
      ({ ticket }) => copyRow(ticket),
    ],
    [
      'a second refund of a ticket',
      'one_refund_per_ticket',
      ({ refund }) => copyRow(refund),
    ],
    [
      'refunds above the capture',
      'refunds_are_within_capture',
      ({ refund }) => copyRow(refund, { ticketId: null, amountCents: 659 }),
    ],
  ])('%s', async (_name, constraint, violateInvariant) => {
    await expect(violateInvariant(await createRows())).rejects.toHaveProperty(
      'parent.message',
      expect.stringContaining(constraint),
    );
  });
});
