import type { Product, Ticket } from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../../i18n/createFormatter';
import type { WidgetEntry } from '../../platform/widgetService';
import { createDeepLink } from '../../utils/createDeepLink';
import { groupTickets } from '../../utils/groupTickets';
import { createTicketLabels } from '../../utils/ticketLabels';

const MAX_TICKET_COUNT = 2;
const MAX_PRODUCT_COUNT = 3;

interface WidgetInput {
  tickets: readonly Ticket[];
  products: readonly Product[];
  /** The same instant on the server's clock and on the device's. */
  serverTimeMs: number;
  deviceTimeMs: number;
  t: TFunction;
  formatter: Formatter;
}

type WidgetContent = Omit<WidgetEntry, 'startTimeMs'>;

function createTicketContent(
  validTickets: Ticket[],
  { t, formatter }: WidgetInput,
): WidgetContent {
  const labels = createTicketLabels(t, formatter);
  return {
    kind: 'tickets',
    heading: t('widget.validTickets', { count: validTickets.length }),
    items: validTickets.slice(0, MAX_TICKET_COUNT).map(ticket => ({
      title: labels.describeProduct(ticket),
      subtitle: t('widget.until', {
        time: formatter.formatDateAndTime(ticket.validTo),
      }),
      url: createDeepLink('ticket', ticket.id),
    })),
  };
}

function createProductContent({
  products,
  t,
  formatter,
}: WidgetInput): WidgetContent {
  const labels = createTicketLabels(t, formatter);
  const topSellers = products
    .filter(product => product.topSellerRank !== null)
    .sort(
      (first, second) =>
        Number(first.topSellerRank) - Number(second.topSellerRank),
    )
    .slice(0, MAX_PRODUCT_COUNT);
  return {
    kind: 'products',
    heading: t(
      topSellers.length > 0 ? 'widget.topSellers' : 'tickets.empty.valid',
    ),
    items: topSellers.map(product => ({
      title: labels.describeProduct(product),
      subtitle: formatter.formatPrice(product.mobilePriceCents),
      url: createDeepLink('product', product.id),
    })),
  };
}

/** One entry for now and one for each later start or end of validity. */
export function createWidgetTimeline(input: WidgetInput): WidgetEntry[] {
  const { tickets, serverTimeMs, deviceTimeMs } = input;
  const changeTimesMs = tickets
    .filter(ticket => ticket.revokedAt === null)
    // `validTo` itself is still valid.
    .flatMap(ticket => [
      Date.parse(ticket.validFrom),
      Date.parse(ticket.validTo) + 1,
    ])
    .filter(timeMs => timeMs > serverTimeMs)
    .sort((first, second) => first - second);
  return [serverTimeMs, ...new Set(changeTimesMs)].map(timeMs => {
    const { valid } = groupTickets(tickets, timeMs);
    return {
      startTimeMs: deviceTimeMs + timeMs - serverTimeMs,
      ...(valid.length > 0
        ? createTicketContent(valid, input)
        : createProductContent(input)),
    };
  });
}
