import { randomUUID } from 'node:crypto';
import { createFaultInjector } from './createFaultInjector';
import { createWebhookSender } from './createWebhookSender';
import type { Ledger, LedgerRefund } from './ledger';
import { addRefund, requireResource } from './ledgerOperations';

export const CLIENT_ID = 'dev-client';
export const CLIENT_SECRET = 'dev-client-secret';

/** The fake's state, which lives in memory, and the actions of PayPal's back office. */
export function createFakePayPal(webhookUrl: string) {
  const ledger: Ledger = new Map();
  const webhooks = createWebhookSender(webhookUrl);
  const nextRefundStatuses: LedgerRefund['status'][] = [];
  return {
    ledger,
    webhooks,
    faults: createFaultInjector(),
    accessTokens: new Set<string>(),
    /** Consumed by the next refunds, which otherwise complete. */
    nextRefundStatuses,

    /** Returns how many captures were pending. */
    resolvePendingCaptures(status: 'COMPLETED' | 'DECLINED'): number {
      let captureCount = 0;
      for (const order of ledger.values()) {
        if (order.capture?.status === 'PENDING') {
          order.capture.status = status;
          webhooks.sendOrderEvent(order);
          captureCount++;
        }
      }
      return captureCount;
    },

    /** A chargeback of what is left of the order's capture. */
    reverseCapture(paymentId: string): void {
      const order = requireResource(ledger.get(paymentId));
      const refund = addRefund(
        requireResource(order.capture),
        {},
        { requestId: randomUUID(), status: 'COMPLETED' },
      );
      webhooks.sendRefundEvent(order, refund, 'REVERSED');
    },
  };
}

export type FakePayPal = ReturnType<typeof createFakePayPal>;
