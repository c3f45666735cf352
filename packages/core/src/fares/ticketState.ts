/** Both ends of the period are valid. A revoked ticket counts as expired. */
export function getTicketState(
  ticket: { validFrom: string; validTo: string; revokedAt: string | null },
  nowMs: number,
): 'upcoming' | 'valid' | 'expired' {
  if (ticket.revokedAt !== null || nowMs > Date.parse(ticket.validTo)) {
    return 'expired';
  }
  return nowMs < Date.parse(ticket.validFrom) ? 'upcoming' : 'valid';
}
