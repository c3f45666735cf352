import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/createFormatter';
import { createTicketLabels } from '../../../utils/ticketLabels';
import type { JourneyFare } from './journeyFare';

/** `Your ticket covers this`, `Your ticket ends 12 min before you arrive`, or null without a matching ticket. */
export function describeCoverage(
  t: TFunction,
  { coverage, isCovered }: JourneyFare,
  formatDuration: (minutes: number) => string,
) {
  if (!coverage) {
    return null;
  }
  return isCovered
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
