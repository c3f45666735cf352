import { afterAll, beforeAll, expect, test } from 'vitest';
import { startDevServer } from '../../../../dev/startDevServer';
import { SINGLE_CART } from '../../../../dev/testing/setUpTicketing';
import {
  createRiderClient,
  submitApproval,
} from '../../../../dev/ticketing/createRiderClient';

let server;
beforeAll(async () => {
  server = await startDevServer({
    startTimeMs: Date.parse('2027-01-11T08:00:00Z'),
    environment: {
      LOG_LEVEL: 'silent',
      SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '2',
      UNKNOWN_VOUCHERS_PER_IP_PER_HOUR: '1',
    },
  });
});
afterAll(() => server.close());

test('the webhook and the job queue complete a purchase whose rider never returns', async () => {
  const rider = createRiderClient(server);
  await rider.signIn();
  await submitApproval(await rider.createOrder(SINGLE_CART));
  await expect
    .poll(
      async () => (await (await fetch(`${server.fakesUrl}/emails`)).json())[0],
    )
    .toMatchObject({
      to: rider.email,
      subject: 'Your Taktline receipt R-0000001',
    });
  expect(
    (await rider.sendRequest('GET', '/tickets')).body.tickets,
  ).toMatchObject([{ timeZone: 'Europe/Berlin' }]);
});

test.each([
  ['/auth/verify', { email: 'rider@example.org', code: '123456' }],
  ['/cart/quote', { ...SINGLE_CART, voucherCode: 'UNKNOWN' }],
])('%s is limited per IP address', async (path, body) => {
  const { sendRequest } = createRiderClient(server);
  await sendRequest('POST', path, body);
  await sendRequest('POST', path, body);
  expect((await sendRequest('POST', path, body)).status).toBe(429);
});
