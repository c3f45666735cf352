import {
  TicketSchema,
  TravelDirectionSchema,
  type Ticket,
  type TravelDirection,
} from '@taktline/core';
import * as v from 'valibot';
import type { KeyValueStorage } from '../platform/deviceServices';
import { createLenientArraySchema } from './createLenientArraySchema';
import { createPersistedStore } from './createPersistedStore';

/** Bounds the size of the keychain item. */
const MAX_ENDED_TICKET_COUNT = 50;

const StoredTicketsSchema = v.object({
  /** The account that owns the tickets. */
  userId: v.fallback(v.nullable(v.string()), null),
  tickets: createLenientArraySchema(TicketSchema),
  /** By ticket id: the direction for which a single was bought on this device. */
  directions: v.fallback(v.record(v.string(), TravelDirectionSchema), {}),
});
type StoredTickets = v.InferOutput<typeof StoredTicketsSchema>;

export function createTicketStore(secureStorage: KeyValueStorage) {
  return createPersistedStore<StoredTickets>({
    storage: secureStorage,
    key: 'tickets',
    version: 1,
    schema: StoredTicketsSchema,
    initialState: { userId: null, tickets: [], directions: {} },
  });
}

/** Adds and updates tickets. A missing ticket is kept, and a revocation is never undone. */
export function mergeTickets(
  stored: StoredTickets,
  receivedTickets: Ticket[],
  nowMs: number,
  receivedDirections: Record<string, TravelDirection> = {},
): StoredTickets {
  const ticketsById = new Map(
    stored.tickets.map(ticket => [ticket.id, ticket]),
  );
  for (const ticket of receivedTickets) {
    if (!ticketsById.get(ticket.id)?.revokedAt) {
      ticketsById.set(ticket.id, ticket);
    }
  }
  [...ticketsById.values()]
    .filter(ticket => Date.parse(ticket.validTo) < nowMs)
    .sort(
      (first, second) => Date.parse(second.validTo) - Date.parse(first.validTo),
    )
    .slice(MAX_ENDED_TICKET_COUNT)
    .forEach(ticket => ticketsById.delete(ticket.id));
  const directionEntries = Object.entries({
    ...receivedDirections,
    ...stored.directions,
  });
  return {
    ...stored,
    tickets: [...ticketsById.values()],
    directions: Object.fromEntries(
      directionEntries.filter(([ticketId]) => ticketsById.has(ticketId)),
    ),
  };
}
