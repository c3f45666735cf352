import {
  IDEMPOTENCY_KEY_HEADER,
  OrderRequestSchema,
  OrderResponseSchema,
} from '@taktline/core';
import * as v from 'valibot';
import { getSession } from '../../accounts/requireSession';
import { getRequestLanguage } from '../../http/getRequestLanguage';
import type { HttpServer } from '../../http/HttpServer';
import { createOrder } from '../checkout/createOrder';
import { createPayment } from '../checkout/createPayment';
import type { OrderContext } from '../OrderContext';
import { reconcileOpenOrder } from '../reconciliation/reconcileOpenOrder';
import { getOrderResponse } from './orderQueries';

const HeadersSchema = v.looseObject({
  [IDEMPOTENCY_KEY_HEADER]: v.pipe(
    v.string(),
    v.regex(/^[ -~]{1,255}$/, 'Expected 1 to 255 printable ASCII characters'),
  ),
});

export function registerCheckoutRoute(
  app: HttpServer,
  context: OrderContext,
): void {
  app.post(
    '/orders',
    {
      schema: {
        summary: 'Create an order, or return the one created with this key',
        headers: HeadersSchema,
        body: OrderRequestSchema,
        response: { 200: OrderResponseSchema },
      },
    },
    async request => {
      const { body, headers, ip } = request;
      const { userId } = getSession(request);
      const language = getRequestLanguage(request);
      await context.limitVoucherAttempts(body.voucherCode, { ip, userId });
      const order = await createOrder(context, {
        userId,
        idempotencyKey: headers[IDEMPOTENCY_KEY_HEADER],
        language,
        body,
      });
      const needsPayment =
        order.status === 'pending' &&
        order.paymentId === null &&
        order.expiresAt > context.getNow();
      await (needsPayment
        ? createPayment(context, order)
        : reconcileOpenOrder(context, order));
      return getOrderResponse(context, order.id, language);
    },
  );
}
