import { getTicketState, type Ticket } from '@taktline/core';

export type TicketState = ReturnType<typeof getTicketState>;
export type TicketGroups = Record<TicketState, Ticket[]>;

/** Valid tickets ascend by end, upcoming ones by start; expired ones descend by end. Ties put adults first. */
export function groupTickets(
  tickets: readonly Ticket[],
  nowMs: number,
): TicketGroups {
  const selectTickets = (
    state: TicketState,
    getSortKey: (ticket: Ticket) => number,
  ) =>
    tickets
      .filter(ticket => getTicketState(ticket, nowMs) === state)
      .sort(
        (first, second) =>
          getSortKey(first) - getSortKey(second) ||
          Number(first.passenger === 'child') -
            Number(second.passenger === 'child'),
      );
  return {
    valid: selectTickets('valid', ticket => Date.parse(ticket.validTo)),
    upcoming: selectTickets('upcoming', ticket => Date.parse(ticket.validFrom)),
    expired: selectTickets(
      'expired',
      ticket => -Date.parse(ticket.revokedAt ?? ticket.validTo),
    ),
  };
}
