import { getPaymentRedirectPath, PAYMENT_REDIRECTS } from '@taktline/core';
import * as v from 'valibot';
import { isUuid } from '../../database/isUuid';
import { createTicketingError } from '../../http/createTicketingError';
import type { HttpServer } from '../../http/HttpServer';
import { closeOrder } from '../closeOrder';
import type { OrderContext } from '../OrderContext';
import { reconcileOpenOrder } from '../reconciliation/reconcileOpenOrder';
import { renderRedirectPage } from '../texts/renderRedirectPage';

/** The pages have no session and prove nothing: they only trigger a check. */
export function registerRedirectRoutes(
  app: HttpServer,
  context: OrderContext,
): void {
  for (const redirect of PAYMENT_REDIRECTS) {
    app.get(
      getPaymentRedirectPath(':orderId', redirect),
      {
        schema: {
          summary: `The ${redirect} page to which PayPal sends the rider`,
          params: v.object({ orderId: v.string() }),
          querystring: v.object({ token: v.optional(v.string()) }),
        },
      },
      async ({ params: { orderId }, query }, reply) => {
        const order =
          isUuid(orderId) && (await context.models.Order.findByPk(orderId));
        if (!order) {
          throw createTicketingError(
            'order_not_found',
            'Parameter "orderId" is not an order',
          );
        }
        // PayPal appends its order id as `token`. Our order id alone cancels nothing.
        await (redirect === 'cancel' && query.token === order.paymentId
          ? closeOrder(context, orderId, 'aborted', null)
          : reconcileOpenOrder(context, order));
        await order.reload();
        return reply
          .type('text/html; charset=utf-8')
          .send(renderRedirectPage(order.status, order.language));
      },
    );
  }
}
