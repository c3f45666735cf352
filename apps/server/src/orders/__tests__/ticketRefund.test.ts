import { expect, test } from 'vitest';
import {
  describeError,
  setUpTicketing,
  UPCOMING_CART,
} from '../../../../../dev/testing/setUpTicketing';
import { createRiderClient } from '../../../../../dev/ticketing/createRiderClient';

const fixture = setUpTicketing();

async function buyUpcomingTickets(voucherCode = null) {
  const rider = await fixture.signInRider();
  const { order, tickets } = await rider.buyTickets({
    ...UPCOMING_CART,
    voucherCode,
  });
  const refundTicket = (index = 0) =>
    rider.sendRequest('POST', `/tickets/${tickets[index].id}/refund`);
  return {
    rider,
    order,
    tickets,
    refundTicket,
    ledgerRefunds: fixture.getCapture(order).refunds,
  };
}

test('parallel requests refund a ticket once, and the ticket list and the revocation list show it', async () => {
  const { rider, tickets, refundTicket, ledgerRefunds } =
    await buyUpcomingTickets();
  const responses = await Promise.all(
    Array.from({ length: 10 }, () => refundTicket()),
  );
  expect(new Set(responses.map(({ body }) => body.refund.id)).size).toBe(1);
  expect(ledgerRefunds).toMatchObject([{ amountCents: 658 }]);

  const secondDevice = createRiderClient(fixture.server, rider.email);
  await secondDevice.signIn('');
  expect(
    (await secondDevice.sendRequest('GET', '/tickets')).body.tickets,
  ).toEqual([
    { ...tickets[0], revokedAt: '2027-01-11T08:00:00Z', barcodePayload: '' },
    tickets[1],
  ]);
  expect(
    (await rider.sendRequest('GET', '/inspection/revocations')).body.ticketIds,
  ).toContain(tickets[0].id);
});

test('the refunds of a discounted order add up to the amount paid', async () => {
  const voucherCode = await fixture.createVoucher({
    type: 'amount',
    value: 101,
  });
  const { refundTicket, ledgerRefunds } = await buyUpcomingTickets(voucherCode);
  await Promise.all([refundTicket(0), refundTicket(1)]);
  expect(ledgerRefunds.map(refund => refund.amountCents).sort()).toEqual([
    607, 608,
  ]);
});

test('a ticket whose validity has started is not refundable', async () => {
  const { tickets, refundTicket, ledgerRefunds } = await buyUpcomingTickets();
  fixture.advanceMinutes(
    (Date.parse(tickets[0].validFrom) - fixture.clock.getTimeMs()) / 60_000,
  );
  expect(await refundTicket()).toMatchObject(
    describeError(409, 'ticket_not_refundable'),
  );
  expect(ledgerRefunds).toEqual([]);
});

test('a ticket that cost nothing is revoked without a refund', async () => {
  const rider = await fixture.signInRider();
  const { tickets } = await rider.createOrder({
    ...UPCOMING_CART,
    voucherCode: 'DEMOFREE',
  });
  const { body } = await rider.sendRequest(
    'POST',
    `/tickets/${tickets[0].id}/refund`,
  );
  expect(body).toMatchObject({ ticket: { barcodePayload: '' }, refund: null });
});

test.each(['server_error', 'server_error_after'])(
  'after a %s the job pays the refund exactly once',
  async fault => {
    const { refundTicket, ledgerRefunds } = await buyUpcomingTickets();
    fixture.server.paypal.faults.interceptNext('refund', () => fault);
    expect((await refundTicket()).body).toMatchObject({
      ticket: { barcodePayload: '' },
      refund: { status: 'pending' },
    });
    // PayPal keeps a request id for a limited time.
    ledgerRefunds.forEach(refund => (refund.requestId = 'expired'));
    await fixture.runJobsAfterMinutes(1);
    expect((await refundTicket()).body.refund.status).toBe('completed');
    expect(ledgerRefunds).toHaveLength(1);
  },
);

test('a refund that is pending at PayPal is not repeated unless it fails', async () => {
  const { refundTicket, ledgerRefunds } = await buyUpcomingTickets();
  fixture.server.paypal.nextRefundStatuses.push('PENDING');
  await refundTicket();
  await fixture.runJobsAfterMinutes(1);
  expect((await refundTicket()).body.refund.status).toBe('pending');
  ledgerRefunds[0].status = 'FAILED';
  await fixture.runJobsAfterMinutes(1);
  await fixture.runJobsAfterMinutes(1);
  expect(ledgerRefunds.map(refund => refund.status)).toEqual([
    'FAILED',
    'COMPLETED',
  ]);
  expect((await refundTicket()).body.refund.status).toBe('completed');
});

test('a pending refund is still paid after the account is deleted', async () => {
  const { rider, refundTicket, ledgerRefunds } = await buyUpcomingTickets();
  fixture.server.paypal.faults.interceptNext('refund', () => 'server_error');
  await refundTicket();
  expect((await rider.sendRequest('DELETE', '/profile')).status).toBe(204);
  await fixture.runJobsAfterMinutes(1);
  expect(ledgerRefunds).toMatchObject([{ amountCents: 658 }]);
});
