import { IntegerSchema } from '@taktline/core';
import * as v from 'valibot';
import type { HttpServer } from '../../../apps/server/src/http/HttpServer';
import type { FakePayPal } from './createFakePayPal';
import { FAULTS, OPERATIONS } from './createFaultInjector';

const CountSchema = v.pipe(IntegerSchema, v.minValue(0), v.maxValue(1000));
const FaultSchema = v.object({
  operation: v.picklist(OPERATIONS),
  fault: v.picklist(FAULTS),
  count: v.optional(CountSchema, 1),
});

export function registerPayPalControls(
  app: HttpServer,
  paypal: FakePayPal,
): void {
  app.get('/paypal/ledger', () => [...paypal.ledger.values()]);

  app.post('/paypal/faults', { schema: { body: FaultSchema } }, ({ body }) => {
    for (let index = 0; index < body.count; index++) {
      paypal.faults.interceptNext(body.operation, () => body.fault);
    }
    return body;
  });

  app.delete('/paypal/faults', (_request, reply) => {
    paypal.faults.interceptAll();
    return reply.code(204).send();
  });

  app.post(
    '/paypal/webhooks',
    { schema: { body: v.object({ deliveryCount: CountSchema }) } },
    ({ body }) => {
      paypal.webhooks.setDeliveryCount(() => body.deliveryCount);
      return body;
    },
  );

  app.post(
    '/paypal/pending-captures',
    {
      schema: {
        body: v.object({ status: v.picklist(['COMPLETED', 'DECLINED']) }),
      },
    },
    ({ body }) => ({ count: paypal.resolvePendingCaptures(body.status) }),
  );

  app.post(
    '/paypal/reversals',
    { schema: { body: v.object({ paymentId: v.string() }) } },
    ({ body }) => {
      paypal.reverseCapture(body.paymentId);
      return body;
    },
  );
}
