import * as v from 'valibot';
import type { HttpServer } from '../../../apps/server/src/http/HttpServer';
import type { FakePayPal } from './createFakePayPal';
import type { LedgerOrder } from './ledger';
import {
  addCapture,
  addOrder,
  addRefund,
  requireResource,
} from './ledgerOperations';
import {
  representCapture,
  representOrder,
  representRefund,
} from './representations';
import {
  CreateOrderSchema,
  RefundRequestSchema,
  RequestIdSchema,
} from './requestSchemas';

/** Orders v2 and Payments v2. A repeated `PayPal-Request-Id` returns the current state of its resource. */
export function registerResourceRoutes(
  app: HttpServer,
  { faults, ledger, nextRefundStatuses, webhooks }: FakePayPal,
): void {
  const params = v.object({ id: v.string() });
  const headers = RequestIdSchema;
  const findOrder = (isMatch: (order: LedgerOrder) => unknown) =>
    [...ledger.values()].findLast(isMatch);
  const getCapture = (captureId: string) => {
    const order = requireResource(
      findOrder(({ capture }) => capture?.id === captureId),
    );
    return { order, capture: requireResource(order.capture) };
  };

  app.post(
    '/v2/checkout/orders',
    { schema: { headers, body: CreateOrderSchema } },
    (request, reply) =>
      faults.runOperation('create', reply, () => {
        const requestId = request.headers['paypal-request-id'];
        const baseUrl = `http://${request.host}`;
        return representOrder(
          findOrder(order => order.requestId === requestId) ??
            addOrder(ledger, request.body, { baseUrl, requestId }),
        );
      }),
  );

  app.get('/v2/checkout/orders/:id', { schema: { params } }, (request, reply) =>
    faults.runOperation('read', reply, () => {
      const order = ledger.get(request.params.id);
      return representOrder(
        requireResource(order?.isArchived ? undefined : order),
      );
    }),
  );

  app.post(
    '/v2/checkout/orders/:id/capture',
    { schema: { headers, params, body: v.strictObject({}) } },
    (request, reply) =>
      faults.runOperation('capture', reply, () => {
        const requestId = request.headers['paypal-request-id'];
        const order = requireResource(ledger.get(request.params.id));
        if (order.capture?.requestId !== requestId) {
          addCapture(order, requestId);
          webhooks.sendOrderEvent(order);
          reply.code(201);
        }
        return representOrder(order);
      }),
  );

  app.get(
    '/v2/payments/captures/:id',
    { schema: { params } },
    (request, reply) =>
      faults.runOperation('read', reply, () => {
        const { order, capture } = getCapture(request.params.id);
        return representCapture(order, capture);
      }),
  );

  app.post(
    '/v2/payments/captures/:id/refund',
    { schema: { headers, params, body: RefundRequestSchema } },
    (request, reply) =>
      faults.runOperation('refund', reply, () => {
        const requestId = request.headers['paypal-request-id'];
        const { order, capture } = getCapture(request.params.id);
        let refund = capture.refunds.find(
          entry => entry.requestId === requestId,
        );
        if (!refund) {
          const status = nextRefundStatuses.shift() ?? 'COMPLETED';
          refund = addRefund(capture, request.body, { requestId, status });
          webhooks.sendRefundEvent(order, refund, 'REFUNDED');
          reply.code(201);
        }
        return representRefund(order, refund);
      }),
  );

  app.get(
    '/v2/payments/refunds/:id',
    { schema: { params } },
    (request, reply) =>
      faults.runOperation('read', reply, () => {
        const findRefund = ({ capture }: LedgerOrder) =>
          capture?.refunds.find(refund => refund.id === request.params.id);
        const order = requireResource(findOrder(findRefund));
        return representRefund(order, requireResource(findRefund(order)));
      }),
  );
}
