import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import {
  createResourceId,
  type LedgerOrder,
  type LedgerRefund,
} from './ledger';
import {
  representCapture,
  representOrder,
  representRefund,
} from './representations';

export const WEBHOOK_ID = 'DEVWEBHOOK';
const DELIVERY_TIMEOUT_MS = 30_000;
const CAPTURE_EVENT_NAMES = {
  COMPLETED: 'COMPLETED',
  DECLINED: 'DENIED',
  PENDING: 'PENDING',
};

/** Deliveries are not retried, so a failed one is a missing webhook. */
export function createWebhookSender(webhookUrl: string) {
  const signingSecret = randomBytes(32);
  const events: { orderId: string; type: string; json: string }[] = [];
  let getDeliveryCount = () => 1;

  const signEvent = (transmissionId: string, webhookId: string, json: string) =>
    createHmac('sha256', signingSecret)
      .update([transmissionId, webhookId, json].join('|'))
      .digest('hex');

  function createHeaders(json: string) {
    const transmissionId = randomUUID();
    return {
      'content-type': 'application/json',
      'paypal-auth-algo': 'SHA256withRSA',
      'paypal-cert-url': 'https://paypal.invalid/certificate',
      'paypal-transmission-id': transmissionId,
      'paypal-transmission-sig': signEvent(transmissionId, WEBHOOK_ID, json),
      'paypal-transmission-time': new Date().toISOString(),
    };
  }

  /** Resolves to the listener's status code. */
  async function deliverEvent(json: string, headers = createHeaders(json)) {
    const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
    const init = { method: 'POST', headers, body: json, signal };
    const response = await fetch(webhookUrl, init);
    await response.arrayBuffer();
    return response.status;
  }

  function sendEvent(
    { id: orderId }: LedgerOrder,
    type: string,
    resource: object,
  ) {
    const json = JSON.stringify({
      id: `WH-${createResourceId()}`,
      create_time: new Date().toISOString(),
      event_type: type,
      resource,
    });
    events.push({ orderId, type, json });
    for (let count = getDeliveryCount(); count > 0; count--) {
      deliverEvent(json).catch(() => {});
    }
  }

  return {
    events,
    createHeaders,
    deliverEvent,
    signEvent,
    /** `getCount` is called for each event: 0 drops it, and 2 repeats it. */
    setDeliveryCount(getCount: () => number): void {
      getDeliveryCount = getCount;
    },
    /** Announces the order's capture or, without one, its approval. */
    sendOrderEvent(order: LedgerOrder): void {
      const { capture } = order;
      if (!capture) {
        return sendEvent(
          order,
          'CHECKOUT.ORDER.APPROVED',
          representOrder(order),
        );
      }
      sendEvent(
        order,
        `PAYMENT.CAPTURE.${CAPTURE_EVENT_NAMES[capture.status]}`,
        {
          ...representCapture(order, capture),
          supplementary_data: { related_ids: { order_id: order.id } },
        },
      );
    },
    sendRefundEvent(
      order: LedgerOrder,
      refund: LedgerRefund,
      name: 'REFUNDED' | 'REVERSED',
    ): void {
      sendEvent(
        order,
        `PAYMENT.CAPTURE.${name}`,
        representRefund(order, refund),
      );
    },
  };
}
