import { OrderResponseSchema, OrdersResponseSchema } from '@taktline/core';
import * as v from 'valibot';
import { getSession } from '../../accounts/requireSession';
import { getRequestLanguage } from '../../http/getRequestLanguage';
import type { HttpServer } from '../../http/HttpServer';
import { closeOrder } from '../closeOrder';
import type { OrderContext } from '../OrderContext';
import { reconcileOpenOrder } from '../reconciliation/reconcileOpenOrder';
import {
  getOrderHistory,
  getOrderResponse,
  getUserOrder,
} from './orderQueries';

export function registerOrderRoutes(
  app: HttpServer,
  context: OrderContext,
): void {
  const params = v.object({ id: v.string() });
  const response = { 200: OrderResponseSchema };

  app.get(
    '/orders',
    {
      schema: {
        summary: 'The order history, newest first',
        querystring: v.object({ cursor: v.optional(v.string()) }),
        response: { 200: OrdersResponseSchema },
      },
    },
    request =>
      getOrderHistory(
        context,
        { userId: getSession(request).userId, cursor: request.query.cursor },
        getRequestLanguage(request),
      ),
  );

  app.get(
    '/orders/:id',
    { schema: { summary: 'Check an order against PayPal', params, response } },
    async request => {
      const { userId } = getSession(request);
      const order = await getUserOrder(context, userId, request.params.id);
      await reconcileOpenOrder(context, order);
      return getOrderResponse(context, order.id, getRequestLanguage(request));
    },
  );

  app.post(
    '/orders/:id/cancel',
    {
      schema: {
        summary: 'Cancel an order unless its capture has started',
        params,
        response,
      },
    },
    async request => {
      const { userId } = getSession(request);
      const order = await getUserOrder(context, userId, request.params.id);
      if (!(await closeOrder(context, order.id, 'aborted', null))) {
        await reconcileOpenOrder(context, order);
      }
      return getOrderResponse(context, order.id, getRequestLanguage(request));
    },
  );
}
