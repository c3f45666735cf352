import {
  getTicketState,
  NETWORK_ZONES,
  type LocalizedText,
  type Passenger,
  type Ticket,
} from '@taktline/core';
import type { TFunction } from 'i18next';
import type { Formatter } from '../i18n/createFormatter';

/** A product, or the copy of one in an order line or a ticket. */
type NamedProduct = { zones: number; passenger: Passenger } & (
  { names: LocalizedText } | { productNames: LocalizedText }
);

export function createTicketLabels(t: TFunction, formatter: Formatter) {
  const getProductName = (product: NamedProduct) =>
    ('names' in product ? product.names : product.productNames)[
      formatter.language
    ];

  const describeZones = (zones: number) =>
    zones === NETWORK_ZONES
      ? t('fares.network')
      : t('fares.zones', { count: zones });

  /** `Day ticket · 2 zones`, with ` · Child` for a child's ticket. */
  function describeProduct(product: NamedProduct) {
    const title = `${getProductName(product)} · ${describeZones(product.zones)}`;
    return product.passenger === 'child'
      ? `${title} · ${t('fares.passengers.child')}`
      : title;
  }

  /** For use inside a sentence: `tomorrow, 03:00` or `Thu 7 Jan, 03:00`. */
  function formatDayAndTime(instant: number | string, nowMs: number) {
    const day = formatter.formatDay(instant, nowMs);
    return `${/\d/.test(day) ? day : day.toLowerCase()}, ${formatter.formatTime(instant)}`;
  }

  return {
    getProductName,
    describeZones,
    describeProduct,
    formatDayAndTime,

    /** `2 × Single · 1 zone`. */
    describeItem: (item: NamedProduct & { quantity: number }) =>
      `${item.quantity} × ${describeProduct(item)}`,
    /** `Valid until tomorrow, 03:00`, `Valid from …`, `Ended …` or `Refunded`. */
    describePeriod(ticket: Ticket, nowMs: number) {
      if (ticket.revokedAt) {
        return t('tickets.refunded');
      }
      const state = getTicketState(ticket, nowMs);
      const instant = state === 'upcoming' ? ticket.validFrom : ticket.validTo;
      return t(`tickets.periods.${state}`, {
        time: formatDayAndTime(instant, nowMs),
      });
    },
  };
}
