import { SECOND_MS, type Ticket } from '@taktline/core';

const MAX_DISPLAYED_AGE_SECONDS = 120;

/** Tells an inspector that the ticket was bought just now; null after two minutes. */
export function getTicketAgeSeconds(
  ticket: Ticket,
  nowMs: number,
): number | null {
  const ageSeconds = Math.max(
    0,
    Math.floor((nowMs - Date.parse(ticket.issuedAt)) / SECOND_MS),
  );
  return ageSeconds < MAX_DISPLAYED_AGE_SECONDS ? ageSeconds : null;
}
