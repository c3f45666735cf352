import {
  findCheapestTickets,
  findTicketCoverage,
  getFareTrip,
  type FareTrip,
  type Journey,
  type Product,
  type PurchaseTime,
  type Ticket,
  type TicketCoverage,
  type TravelDirection,
} from '@taktline/core';

export interface JourneyFare {
  trip: FareTrip;
  hasKnownZones: boolean;
  coverage: TicketCoverage | null;
  /** `coverage` lasts until the arrival. */
  isCovered: boolean;
  /** The cheapest ticket for one adult; null without a zone count or a matching product. */
  priceCents: number | null;
  canBuy: boolean;
}

interface FareContext extends PurchaseTime {
  products: readonly Product[];
  tickets: readonly Ticket[];
  directions: Record<string, TravelDirection>;
}

/** Null for a walk, and when there is neither a matching ticket nor a product. */
export function getJourneyFare(
  journey: Journey,
  context: FareContext,
): JourneyFare | null {
  const trip = getFareTrip(journey);
  const coverage = trip && findTicketCoverage({ ...context, trip });
  const canBuy = context.products.length > 0;
  if (!trip || (!coverage && !canBuy)) {
    return null;
  }
  const hasKnownZones = journey.zones !== null;
  const combination = hasKnownZones
    ? findCheapestTickets({
        ...context,
        zones: trip.zones,
        passengerCounts: { adult: 1, child: 0 },
        outboundPeriod: trip,
        returnPeriod: null,
      })
    : null;
  return {
    trip,
    hasKnownZones,
    coverage,
    isCovered: coverage?.uncoveredMinutes === 0,
    priceCents: combination?.totalCents ?? null,
    canBuy,
  };
}
