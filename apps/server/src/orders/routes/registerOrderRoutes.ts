import {
  OrderResponseSchema,
  OrdersResponseSchema,
  TicketRefundResponseSchema,
} from '@taktline/core';
import * as v from 'valibot';
import { getSession } from '../../accounts/requireSession';
import { getRequestLanguage } from '../../http/getRequestLanguage';
import type { HttpServer } from '../../http/HttpServer';
import { serializeTicket } from '../../tickets/serializeTicket';
import { closeOrder } from '../closeOrder';
import { deleteAccount } from '../deleteAccount';
import type { OrderContext } from '../OrderContext';
import { reconcileOpenOrder } from '../reconciliation/reconcileOpenOrder';
import { refundTicket } from '../refunds/refundTicket';
import {
  getOrderHistory,
  getOrderResponse,
  getUserOrder,
} from './orderQueries';
import { serializeRefund } from './serializeOrder';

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

  app.post(
    '/tickets/:id/refund',
    {
      schema: {
        summary: 'Revoke an upcoming ticket and refund its price',
        params,
        response: { 200: TicketRefundResponseSchema },
      },
    },
    async request => {
      const { userId } = getSession(request);
      const result = await refundTicket(context, userId, request.params.id);
      return {
        ticket: serializeTicket(result.ticket, getRequestLanguage(request)),
        refund: result.refund && serializeRefund(result.refund),
      };
    },
  );

  app.delete(
    '/profile',
    { schema: { summary: 'Delete the account and keep its orders' } },
    async (request, reply) => {
      await deleteAccount(context, getSession(request).userId);
      return reply.code(204).send();
    },
  );
}
