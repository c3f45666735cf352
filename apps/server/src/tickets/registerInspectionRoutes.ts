import { DAY_MS } from '@taktline/core';
import { Op } from 'sequelize';
import type { DatabaseContext } from '../database/createDatabaseContext';
import { addMilliseconds, formatTimestamp } from '../database/dates';
import type { HttpServer } from '../http/HttpServer';
import { PublicKeySetSchema, RevocationListSchema } from './inspectionSchemas';
import { getPublicKeySet } from './signingKeys';

/** A scanner whose clock is slow still finds the revocation. */
const LISTING_AFTER_EXPIRY_MS = DAY_MS;

export function registerInspectionRoutes(
  app: HttpServer,
  context: DatabaseContext,
): void {
  app.get(
    '/inspection/keys',
    {
      schema: {
        summary: 'The public keys that verify ticket barcodes, as a JWKS',
        response: { 200: PublicKeySetSchema },
      },
    },
    () => getPublicKeySet(context),
  );

  app.get(
    '/inspection/revocations',
    {
      schema: {
        summary: 'The ids of revoked tickets',
        response: { 200: RevocationListSchema },
      },
    },
    async () => {
      const now = context.getNow();
      const tickets = await context.models.Ticket.findAll({
        attributes: ['id'],
        where: {
          revokedAt: { [Op.ne]: null },
          validTo: { [Op.gt]: addMilliseconds(now, -LISTING_AFTER_EXPIRY_MS) },
        },
        order: ['id'],
        raw: true,
      });
      return {
        generatedAt: formatTimestamp(now),
        ticketIds: tickets.map(ticket => ticket.id),
      };
    },
  );
}
