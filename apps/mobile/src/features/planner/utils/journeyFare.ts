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
import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import { createTicketLabels } from '../../../utils/ticketLabels';

export interface JourneyFare {
  trip: FareTrip;
  hasKnownZones: boolean;
  coverage: TicketCoverage | null;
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
    priceCents: combination?.totalCents ?? null,
    canBuy,
  };
}

/** `Your ticket covers this`, `Your ticket ends 12 min before you arrive`, or null without a matching ticket. */
export function describeCoverage(
  t: TFunction,
  { coverage }: JourneyFare,
  formatDuration: (minutes: number) => string,
) {
  if (!coverage) {
    return null;
  }
  return coverage.uncoveredMinutes === 0
    ? t(`fares.covered.${coverage.ticket.passenger}`)
    : t('fares.endsEarly', {
        duration: formatDuration(coverage.uncoveredMinutes),
      });
}

/** The fare hint for screen readers. */
export function describeFare(
  t: TFunction,
  formatter: Formatter,
  fare: JourneyFare,
) {
  const price =
    fare.priceCents === null ? null : formatter.formatPrice(fare.priceCents);
  const zones = createTicketLabels(t, formatter).describeZones(fare.trip.zones);
  return (
    describeCoverage(t, fare, formatter.formatSpokenDuration) ??
    (price && `${zones}, ${price}`)
  );
}
