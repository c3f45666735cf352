import type { Language, Ticket } from '@taktline/core';
import { formatTimestamp } from '../database/dates';
import type { TicketRow } from '../database/models/ticketModel';

export function serializeTicket(ticket: TicketRow, language: Language): Ticket {
  return {
    id: ticket.id,
    orderId: ticket.orderId,
    productId: ticket.productId,
    productName: ticket.productNames[language],
    productNames: ticket.productNames,
    kind: ticket.kind,
    passenger: ticket.passenger,
    zones: ticket.zones,
    holderName: ticket.holderName,
    validFrom: formatTimestamp(ticket.validFrom),
    validTo: formatTimestamp(ticket.validTo),
    barcodePayload: ticket.revokedAt ? '' : ticket.barcodePayload,
    priceCents: ticket.priceCents,
    currency: ticket.currency,
    timeZone: ticket.timeZone,
    issuedAt: formatTimestamp(ticket.issuedAt),
    revokedAt: formatTimestamp(ticket.revokedAt),
  };
}
