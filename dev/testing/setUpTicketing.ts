import { MINUTE_MS, type VoucherTerms } from '@taktline/core';
import * as v from 'valibot';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createRiderClient } from '../ticketing/createRiderClient';
import { startTicketingServer } from '../ticketing/startTicketingServer';

/** 09:00 in Europe/Berlin. */
const START_TIME_MS = Date.parse('2027-01-11T08:00:00Z');

/** Costs 282 cents. */
export const SINGLE_CART = {
  items: [{ productId: 'single-1-adult', quantity: 1, validFrom: null }],
};
export const SINGLE_ORDER = { ...SINGLE_CART, expectedTotalCents: 282 };
/** Two day tickets at 658 cents, nine days ahead. */
export const UPCOMING_CART = {
  items: [
    {
      productId: 'day-1-adult',
      quantity: 2,
      validFrom: '2027-01-20T02:00:00Z',
    },
  ],
};

/** The expected shape of an error response, for `toMatchObject`. */
export function describeError(status: number, code: string, details = {}) {
  return { status, body: { error: { code, ...details } } };
}

/** One server per test file. Each test starts with a stopped clock, no faults and no webhook deliveries. */
export function setUpTicketing(environment?: NodeJS.ProcessEnv) {
  let timeMs = START_TIME_MS;
  let server: Awaited<ReturnType<typeof startTicketingServer>>;
  const clock = { getTimeMs: () => timeMs };
  beforeAll(async () => {
    server = await startTicketingServer(clock, environment);
  });
  afterAll(() => server.close());
  beforeEach(() => {
    timeMs = START_TIME_MS;
    server.mail.setAvailability(true);
    server.paypal.faults.interceptAll();
    server.paypal.webhooks.setDeliveryCount(() => 0);
  });

  return {
    clock,
    get server() {
      return server;
    },
    advanceMinutes(minutes: number): void {
      timeMs += minutes * MINUTE_MS;
    },
    async runJobsAfterMinutes(minutes: number): Promise<void> {
      this.advanceMinutes(minutes);
      await server.runJobs();
    },
    async signInRider(name?: string) {
      const rider = createRiderClient(server);
      await rider.signIn(name);
      return rider;
    },
    async createVoucher(terms: VoucherTerms): Promise<string> {
      const fakesClient = createRiderClient({
        ...server,
        apiUrl: server.fakesUrl,
      });
      const { body } = await fakesClient.sendRequest(
        'POST',
        '/vouchers',
        terms,
      );
      return v.parse(v.object({ code: v.string() }), body).code;
    },
    /** The order's capture in the fake PayPal's ledger. */
    getCapture: (order: { paymentId: string }) =>
      server.paypal.ledger.get(order.paymentId)?.capture,
    /** Delivers the order's latest event and returns the status code. */
    deliverWebhook({ paymentId }: { paymentId: string }): Promise<number> {
      const { deliverEvent, events } = server.paypal.webhooks;
      return deliverEvent(
        String(events.findLast(event => event.orderId === paymentId)?.json),
      );
    },
  };
}
