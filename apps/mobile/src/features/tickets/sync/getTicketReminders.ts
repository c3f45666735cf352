import { DAY_MS, HOUR_MS, MINUTE_MS, type Ticket } from '@taktline/core';

/** In order of preference. A day ticket ends at 03:00, so its reminder comes the evening before. */
function getLeadTimesMs(ticket: Ticket): number[] {
  if (ticket.kind === 'day') {
    return [6 * HOUR_MS, 3 * HOUR_MS, 10 * MINUTE_MS];
  }
  const isLongTerm =
    Date.parse(ticket.validTo) - Date.parse(ticket.validFrom) > 2 * DAY_MS;
  return [isLongTerm ? DAY_MS : 10 * MINUTE_MS];
}

/** The reminders still ahead of `nowMs`, one per end time. `timeMs` is on the server's clock. */
export function getTicketReminders(tickets: readonly Ticket[], nowMs: number) {
  const reminders = tickets.flatMap(ticket => {
    const timeMs = getLeadTimesMs(ticket)
      .map(leadMs => Date.parse(ticket.validTo) - leadMs)
      .find(candidateMs => candidateMs > Date.parse(ticket.validFrom));
    return ticket.revokedAt === null && timeMs && timeMs > nowMs
      ? [{ ticket, timeMs }]
      : [];
  });
  return [
    ...new Map(
      reminders.map(reminder => [reminder.ticket.validTo, reminder]),
    ).values(),
  ];
}
