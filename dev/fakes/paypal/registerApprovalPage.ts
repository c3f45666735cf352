import * as v from 'valibot';
import type { HttpServer } from '../../../apps/server/src/http/HttpServer';
import type { FakePayPal } from './createFakePayPal';
import { APPROVAL_OUTCOMES } from './ledger';
import { renderApprovalPage } from './renderApprovalPage';
import { APPROVAL_PATH } from './representations';

const UNKNOWN_ORDER_TEXT =
  'This test payment does not exist. The fake PayPal server forgets its orders when it restarts.';

export function registerApprovalPage(
  app: HttpServer,
  { ledger, webhooks }: FakePayPal,
): void {
  const querystring = v.object({ token: v.string() });
  const body = v.object({
    outcome: v.picklist([...APPROVAL_OUTCOMES, 'cancelled']),
  });

  app.get(APPROVAL_PATH, { schema: { querystring } }, ({ query }, reply) => {
    const order = ledger.get(query.token);
    return order
      ? reply.type('text/html; charset=utf-8').send(renderApprovalPage(order))
      : reply.code(404).send(UNKNOWN_ORDER_TEXT);
  });

  app.post(
    APPROVAL_PATH,
    { schema: { querystring, body } },
    (request, reply) => {
      const { outcome } = request.body;
      const order = ledger.get(request.query.token);
      if (!order) {
        return reply.code(404).send(UNKNOWN_ORDER_TEXT);
      }
      const urls = order.request.payment_source.paypal.experience_context;
      if (outcome === 'cancelled') {
        return reply.redirect(`${urls.cancel_url}?token=${order.id}`);
      }
      if (!order.capture) {
        order.approval = outcome;
        webhooks.sendOrderEvent(order);
      }
      return reply.redirect(
        `${urls.return_url}?token=${order.id}&PayerID=TESTPAYER`,
      );
    },
  );
}
