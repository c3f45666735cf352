import { TicketsResponseSchema } from '@taktline/core';
import { Op } from 'sequelize';
import { getSession } from '../accounts/requireSession';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { getRequestLanguage } from '../http/getRequestLanguage';
import type { HttpServer } from '../http/HttpServer';
import { serializeTicket } from './serializeTicket';

const MAX_EXPIRED_TICKET_COUNT = 100;

async function findUserTickets(
  { getNow, models }: DatabaseContext,
  userId: string,
) {
  const now = getNow();
  const findTickets = (operator: symbol, limit?: number) =>
    models.Ticket.findAll({
      where: { userId, validTo: { [operator]: now } },
      order: [['validTo', 'DESC'], 'orderId', 'unitIndex'],
      limit,
    });
  const ticketLists = await Promise.all([
    findTickets(Op.gte),
    findTickets(Op.lt, MAX_EXPIRED_TICKET_COUNT),
  ]);
  return ticketLists.flat();
}

export function registerTicketRoutes(
  app: HttpServer,
  context: DatabaseContext,
): void {
  app.get(
    '/tickets',
    {
      schema: {
        summary: `All unexpired tickets and the last ${MAX_EXPIRED_TICKET_COUNT} expired ones`,
        response: { 200: TicketsResponseSchema },
      },
    },
    async request => {
      const language = getRequestLanguage(request);
      const rows = await findUserTickets(context, getSession(request).userId);
      return { tickets: rows.map(row => serializeTicket(row, language)) };
    },
  );
}
