import { PASSENGERS, type Ticket } from '../ticketing';
import { MINUTE_MS } from '../time';
import {
  type FareTrip,
  isSameDirection,
  type TravelDirection,
} from './fareTrip';
import { getTicketState } from './ticketState';

export interface TicketCoverage {
  /** The ticket that is valid at boarding. */
  ticket: Ticket;
  /** Minutes on board after validity ends, rounded up; 0 when the trip is covered. */
  uncoveredMinutes: number;
}

interface CoverageRequest {
  trip: FareTrip;
  tickets: readonly Ticket[];
  /** By ticket id: the direction for which a single was bought. */
  directions: Readonly<Record<string, TravelDirection | undefined>>;
  nowMs: number;
}

function isApplicable(
  ticket: Ticket,
  { trip, directions, nowMs }: CoverageRequest,
): boolean {
  const direction = directions[ticket.id];
  return (
    getTicketState(ticket, nowMs) !== 'expired' &&
    ticket.zones >= trip.zones &&
    (ticket.kind !== 'single' ||
      (direction !== undefined && isSameDirection(direction, trip.direction)))
  );
}

/** Tickets whose periods touch or overlap count as one period. */
function findContinuousCoverage(
  tickets: Ticket[],
  { trip, nowMs }: CoverageRequest,
): TicketCoverage | null {
  const boardingMs = Math.min(Math.max(trip.startMs, nowMs), trip.endMs);
  const ticket = tickets.find(
    candidate => getTicketState(candidate, boardingMs) === 'valid',
  );
  if (!ticket) {
    return null;
  }
  const coveredUntilMs = [...tickets]
    .sort(
      (first, second) =>
        Date.parse(first.validFrom) - Date.parse(second.validFrom),
    )
    .reduce(
      (untilMs, { validFrom, validTo }) =>
        Date.parse(validFrom) <= untilMs
          ? Math.max(untilMs, Date.parse(validTo))
          : untilMs,
      boardingMs,
    );
  const uncoveredMs = Math.max(0, trip.endMs - coveredUntilMs);
  return { ticket, uncoveredMinutes: Math.ceil(uncoveredMs / MINUTE_MS) };
}

/** Null when no ticket is valid at boarding. Adult tickets take precedence over child tickets. */
export function findTicketCoverage(
  request: CoverageRequest,
): TicketCoverage | null {
  const tickets = request.tickets.filter(ticket =>
    isApplicable(ticket, request),
  );
  const coverages = PASSENGERS.map(passenger =>
    findContinuousCoverage(
      tickets.filter(ticket => ticket.passenger === passenger),
      request,
    ),
  );
  return coverages.find(coverage => coverage !== null) ?? null;
}
