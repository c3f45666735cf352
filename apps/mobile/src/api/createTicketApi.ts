import {
  TicketRefundResponseSchema,
  TicketsResponseSchema,
} from '@taktline/core';
import type { ApiClient } from './createApiClient';

export function createTicketApi({ request }: ApiClient) {
  return {
    getTickets: async () =>
      (await request(TicketsResponseSchema, { url: '/tickets' })).tickets,
    refundTicket: async (ticketId: string) =>
      (
        await request(TicketRefundResponseSchema, {
          method: 'POST',
          url: `/tickets/${ticketId}/refund`,
          data: {},
        })
      ).ticket,
  };
}

export type TicketApi = ReturnType<typeof createTicketApi>;
