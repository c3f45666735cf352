import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createFakeServer } from '../../../../../dev/fakes/createFakeServer';
import { submitApproval } from '../../../../../dev/ticketing/createRiderClient';
import { startTicketingFakes } from '../../../../../dev/ticketing/startTicketingFakes';
import { parseSettings } from '../../settings/parseSettings';
import { PAYPAL_SETTINGS } from '../../settings/ticketingSettings';
import { createPayPalClient } from '../createPayPalClient';
import { PayPalOrderSchema } from '../payPalSchemas';

// The expected shapes follow PayPal's OpenAPI files: Orders 2.32, Payments 2.12 and Webhooks 1.11.

const PAYMENT = {
  orderId: 'order-1',
  items: [{ name: '<b>Single</b>', quantity: 2, unitPriceCents: 282 }],
  subtotalCents: 564,
  discountCents: 64,
  currency: 'EUR',
  brandName: 'Test Transit',
  language: 'de',
  returnUrl: 'https://api.example.org/return',
  cancelUrl: 'https://api.example.org/cancel',
};
const describeEuros = value => ({ currency_code: 'EUR', value });

const exchanges = [];
const fakeServer = await createFakeServer();
fakeServer.addHook(
  'preSerialization',
  async ({ body, headers, method, url }, { statusCode }, response) => {
    exchanges.push({
      operation: `${method} ${url}`,
      headers,
      body,
      statusCode,
      response,
    });
  },
);
const { environment, paypal } = await startTicketingFakes(fakeServer);
paypal.webhooks.setDeliveryCount(() => 0);
const settings = parseSettings(PAYPAL_SETTINGS, environment);
afterAll(() => fakeServer.close());

let client;
let timeMs = 0;
beforeEach(() => {
  client = createPayPalClient(settings, { getTimeMs: () => timeMs });
  exchanges.length = 0;
});
const countTokenRequests = () =>
  exchanges.filter(({ operation }) => operation === 'POST /v1/oauth2/token')
    .length;

async function approvePayment(outcome) {
  const payment = await client.createOrder(PAYMENT, randomUUID());
  expect(await submitApproval(payment, outcome)).toBe(
    `${PAYMENT.returnUrl}?token=${payment.paymentId}&PayerID=TESTPAYER`,
  );
  return payment.paymentId;
}

test('create order has the documented request and response', async () => {
  const { approvalUrl } = await client.createOrder(PAYMENT, 'request-1');
  const { operation, headers, body, response } = exchanges.at(-1);
  expect([operation, headers['paypal-request-id']]).toEqual([
    'POST /v2/checkout/orders',
    'request-1',
  ]);
  expect(body).toEqual({
    intent: 'CAPTURE',
    purchase_units: [
      {
        invoice_id: 'order-1',
        custom_id: 'order-1',
        amount: {
          ...describeEuros('5.00'),
          breakdown: {
            item_total: describeEuros('5.64'),
            discount: describeEuros('0.64'),
          },
        },
        items: [
          {
            name: '<b>Single</b>',
            quantity: '2',
            unit_amount: describeEuros('2.82'),
          },
        ],
      },
    ],
    payment_source: {
      paypal: {
        experience_context: {
          brand_name: 'Test Transit',
          locale: 'de-DE',
          return_url: PAYMENT.returnUrl,
          cancel_url: PAYMENT.cancelUrl,
          user_action: 'PAY_NOW',
          shipping_preference: 'NO_SHIPPING',
          payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
        },
      },
    },
  });
  expect(response).toMatchObject({
    id: expect.stringMatching(/^[A-Z0-9]{1,36}$/),
    status: 'PAYER_ACTION_REQUIRED',
  });
  expect(response.links).toContainEqual({
    rel: 'payer-action',
    href: approvalUrl,
    method: 'GET',
  });
  expect(await (await fetch(approvalUrl)).text()).toContain('&lt;b&gt;Single');
});

test('capture and refund have the documented requests and responses', async () => {
  const paymentId = await approvePayment('paid');
  const { capture } = await client.captureOrder(paymentId, 'capture-1');
  await client.captureOrder(paymentId, 'capture-1');
  const captureExchange = {
    operation: `POST /v2/checkout/orders/${paymentId}/capture`,
    headers: {
      'paypal-request-id': 'capture-1',
      prefer: 'return=representation',
    },
    response: {
      status: 'COMPLETED',
      purchase_units: [
        {
          payments: {
            captures: [
              {
                id: capture.id,
                status: 'COMPLETED',
                amount: describeEuros('5.00'),
              },
            ],
          },
        },
      ],
    },
  };
  await client.refundCapture({
    id: 'refund-1',
    captureId: capture.id,
    amountCents: 5,
    currency: 'EUR',
    requestId: 'request-2',
  });
  const refundMembers = {
    amount: describeEuros('0.05'),
    custom_id: 'refund-1',
  };
  expect(exchanges.slice(-3)).toMatchObject([
    { ...captureExchange, statusCode: 201 },
    { ...captureExchange, statusCode: 200 },
    {
      operation: `POST /v2/payments/captures/${capture.id}/refund`,
      headers: { 'paypal-request-id': 'request-2' },
      body: refundMembers,
      statusCode: 201,
      response: { ...refundMembers, status: 'COMPLETED' },
    },
  ]);
});

test('only a documented refusal counts as one', async () => {
  expect(
    await client.captureOrder(await approvePayment('refused'), 'first'),
  ).toEqual({ outcome: 'refused' });
  expect(exchanges.at(-1)).toMatchObject({
    statusCode: 422,
    response: {
      name: 'UNPROCESSABLE_ENTITY',
      debug_id: expect.any(String),
      details: [{ issue: 'INSTRUMENT_DECLINED' }],
    },
  });
  const paymentId = await approvePayment('paid');
  await client.captureOrder(paymentId, 'first');
  await expect(client.captureOrder(paymentId, 'second')).rejects.toThrow(
    '422 ORDER_ALREADY_CAPTURED',
  );
});

test('a minimal order with an "approve" link is understood', () => {
  const links = [{ rel: 'approve', href: 'https://paypal.example/approve' }];
  expect(
    v.parse(PayPalOrderSchema, { id: 'A1', status: 'CREATED', links }),
  ).toMatchObject({
    approvalUrl: links[0].href,
    capture: undefined,
  });
});

test('concurrent calls share one token until it expires', async () => {
  await Promise.all(
    Array.from({ length: 5 }, () => client.getOrder('UNKNOWN')),
  );
  await client.getOrder('UNKNOWN');
  expect(countTokenRequests()).toBe(1);
  timeMs += 9 * 60 * 60 * 1000;
  await client.getOrder('UNKNOWN');
  expect(countTokenRequests()).toBe(2);
});

test('neither a failed token request nor a revoked token disables the client', async () => {
  paypal.faults.interceptNext('token', () => 'server_error');
  await expect(client.getOrder('UNKNOWN')).rejects.toThrow('returned 500');
  expect(await client.getOrder('UNKNOWN')).toBeNull();
  paypal.accessTokens.clear();
  expect(await client.getOrder('UNKNOWN')).toBeNull();
  expect(countTokenRequests()).toBe(3);
});
