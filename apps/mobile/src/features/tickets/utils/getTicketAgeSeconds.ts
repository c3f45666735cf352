import { SECOND_MS, type Ticket } from '@taktline/core';

const MAX_DISPLAYED_AGE_SECONDS = 120;

/** Seconds since `issuedAt`, which reveal a purchase during an inspection; null from `MAX_DISPLAYED_AGE_SECONDS`. */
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
