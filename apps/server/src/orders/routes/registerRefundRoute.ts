import { TicketRefundResponseSchema } from '@taktline/core';
import * as v from 'valibot';
import { getSession } from '../../accounts/requireSession';
import { getRequestLanguage } from '../../http/getRequestLanguage';
import type { HttpServer } from '../../http/HttpServer';
import { serializeTicket } from '../../tickets/serializeTicket';
import type { OrderContext } from '../OrderContext';
import { refundTicket } from '../refunds/refundTicket';
import { serializeRefund } from './serializeOrder';

export function registerRefundRoute(
  app: HttpServer,
  context: OrderContext,
): void {
  app.post(
    '/tickets/:id/refund',
    {
      schema: {
        summary: 'Revoke an upcoming ticket and refund its price',
        params: v.object({ id: v.string() }),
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
}
