import { expect, test } from 'vitest';
import {
  describeError,
  setUpTicketing,
  SINGLE_CART,
} from '../../../../../dev/testing/setUpTicketing';
import {
  createRiderClient,
  submitApproval,
} from '../../../../../dev/ticketing/createRiderClient';

const fixture = setUpTicketing({ TRUSTED_PROXIES: '127.0.0.1' });
const CODE_INVALID = describeError(400, 'code_invalid');
const UNAUTHORIZED = describeError(401, 'unauthorized');
const verifyCode = (rider, code, email = rider.email) =>
  rider.sendRequest('POST', '/auth/verify', { email, code });
const requestCode = (rider, headers = {}) =>
  rider.sendRequest('POST', '/auth/request', { email: rider.email }, headers);

function sendWrongCodes(rider, code, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => verifyCode(rider, wrongCode)),
  );
}

test('a pasted address and code sign in, and neither is logged or stored as a secret in clear', async () => {
  const { context, logLines } = fixture.server;
  const rider = createRiderClient(fixture.server, "o'neill+bus@example.org");
  const code = await rider.requestSignInCode();
  expect(
    JSON.stringify(await context.models.SignInCode.findAll()),
  ).not.toContain(code);
  const { body } = await verifyCode(
    rider,
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    " O'Neill+Bus@Example.org ",
  );
  expect(body.profile).toMatchObject({
    email: rider.email,
    name: '',
    birthDate: null,
  });
  expect(JSON.stringify(await context.models.Session.findAll())).not.toContain(
    body.token,
  );
  expect(logLines.join()).not.toMatch(
    new RegExp(`neill|${body.token}|[" ]${code}[" ]`, 'i'),
  );
});

test('a code is used once, even by parallel requests', async () => {
  const rider = createRiderClient(fixture.server);
  const code = await rider.requestSignInCode();
  const responses = await Promise.all(
    Array.from({ length: 4 }, () => verifyCode(rider, code)),
  );
  expect(responses.map(response => response.status).sort()).toEqual([
    200, 400, 400, 400,
  ]);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong attempts the right code gives %i',
  async (attemptCount, status) => {
    const rider = createRiderClient(fixture.server);
    const code = await rider.requestSignInCode();
    await sendWrongCodes(rider, code, attemptCount);
    expect((await verifyCode(rider, code)).status).toBe(status);
  },
);

test('a code is valid for its address only, and for 10 minutes', async () => {
  const rider = createRiderClient(fixture.server);
  const code = await rider.requestSignInCode();
  expect(await verifyCode(rider, code, 'other@example.org')).toMatchObject(
    CODE_INVALID,
  );
  fixture.advanceMinutes(10);
  expect(await verifyCode(rider, code)).toMatchObject(CODE_INVALID);
});

test('a new code replaces the previous one and has its own attempts', async () => {
  const rider = createRiderClient(fixture.server);
  const previousCode = await rider.requestSignInCode();
  await sendWrongCodes(rider, previousCode, 4);
  const code = await rider.requestSignInCode();

  expect(await verifyCode(rider, previousCode)).toMatchObject(CODE_INVALID);
  expect((await verifyCode(rider, code)).status).toBe(200);
});

test('a code that SMTP did not accept is deleted, so an outage allows no further guesses', async () => {
  const { context, mail } = fixture.server;
  const codeCount = await context.models.SignInCode.count();
  mail.setAvailability(false);
  await requestCode(createRiderClient(fixture.server));

  expect(await context.models.SignInCode.count()).toBe(codeCount);
});

test('an address gets 5 codes in 15 minutes, and an SMTP outage uses up none', async () => {
  const { mail } = fixture.server;
  const rider = createRiderClient(fixture.server);
  mail.setAvailability(false);
  expect(await requestCode(rider)).toMatchObject(
    describeError(503, 'mail_unavailable'),
  );
  mail.setAvailability(true);
  await Promise.all(
    Array.from({ length: 7 }, () =>
      requestCode(rider, { 'accept-language': 'de' }),
    ),
  );
  expect(mail.listMails(rider.email)).toMatchObject(
    Array(5).fill({ subject: expect.stringContaining('Anmeldecode') }),
  );
  const refusal = await requestCode(rider);
  expect(refusal).toMatchObject(describeError(429, 'rate_limited'));
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('one client cannot use up the codes of an address, and all clients share a limit', async () => {
  const rider = createRiderClient(fixture.server);
  const mailCounts = [];
  for (const ip of ['192.0.2.1', '192.0.2.2', '192.0.2.3', '192.0.2.4']) {
    await Promise.all(
      Array.from({ length: 16 }, () =>
        requestCode(rider, { 'x-forwarded-for': ip }),
      ),
    );
    mailCounts.push(fixture.server.mail.listMails(rider.email).length);
  }
  expect(mailCounts).toEqual([5, 10, 15, 15]);
});

test('a session expires after 180 days without use', async () => {
  const rider = await fixture.signInRider();
  for (const [dayCount, status] of [
    [179, 200],
    [179, 200],
    [180, 401],
  ]) {
    fixture.advanceMinutes(dayCount * 24 * 60);
    expect((await rider.sendRequest('GET', '/profile')).status).toBe(status);
  }
});

test('signing out revokes only that session', async () => {
  const rider = await fixture.signInRider('Mira Example');
  const secondDevice = createRiderClient(fixture.server, rider.email);
  await secondDevice.signIn('');
  expect((await rider.sendRequest('POST', '/auth/sign-out')).status).toBe(204);
  expect(await rider.sendRequest('GET', '/tickets')).toMatchObject(
    UNAUTHORIZED,
  );
  expect(
    (await secondDevice.sendRequest('GET', '/profile')).body.profile.name,
  ).toBe('Mira Example');
});

test('a profile update changes only the fields that it names and allows', async () => {
  const rider = await fixture.signInRider('Mira Example');
  const updateProfile = changes =>
    rider.sendRequest('PATCH', '/profile', changes);
  expect(
    (
      await updateProfile({
        birthDate: '1996-02-29',
        email: 'other@example.org',
      })
    ).body.profile,
  ).toMatchObject({
    name: 'Mira Example',
    birthDate: '1996-02-29',
    email: rider.email,
  });
  for (const changes of [
    { name: 'A' },
    { birthDate: '1997-02-29' },
    { birthDate: '2027-01-12' },
  ]) {
    expect(await updateProfile(changes)).toMatchObject(
      describeError(400, 'invalid_request'),
    );
  }
  expect(
    (await updateProfile({ birthDate: null })).body.profile.birthDate,
  ).toBeNull();
});

test('deletion waits for an unresolved payment, removes the account and keeps the orders', async () => {
  const { Order, QueuedMail, Ticket, User } = fixture.server.context.models;
  const rider = await fixture.signInRider();
  const { order } = await rider.buyTickets(SINGLE_CART, 'pending');
  expect(await rider.sendRequest('DELETE', '/profile')).toMatchObject(
    describeError(409, 'payment_in_progress', { orderId: order.id }),
  );
  fixture.server.paypal.resolvePendingCaptures('COMPLETED');
  await fixture.deliverWebhook(order);
  const openCheckout = await rider.createOrder(SINGLE_CART);

  expect((await rider.sendRequest('DELETE', '/profile')).status).toBe(204);
  await fetch(await submitApproval(openCheckout));
  expect(fixture.getCapture(openCheckout.order)).toBeUndefined();
  expect(await rider.sendRequest('GET', '/profile')).toMatchObject(
    UNAUTHORIZED,
  );
  expect(await User.count({ where: { email: rider.email } })).toBe(0);
  expect(await QueuedMail.count({ where: { recipient: rider.email } })).toBe(0);
  expect(await Order.findByPk(order.id, { raw: true })).toMatchObject({
    status: 'paid',
    userId: null,
  });
  expect(await Ticket.count({ where: { orderId: order.id } })).toBe(1);

  await rider.signIn();
  expect((await rider.sendRequest('GET', '/orders')).body.orders).toEqual([]);
});
