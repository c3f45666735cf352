import { NETWORK_ZONES, type Language } from '@taktline/core';
import type { OrderLine } from '../../database/models/orderModel';
import { LOCALES } from '../../locales';

const LABELS = {
  en: {
    zone: 'zone',
    zones: 'zones',
    network: 'whole network',
    adult: 'adult',
    child: 'child',
  },
  de: {
    zone: 'Zone',
    zones: 'Zonen',
    network: 'Gesamtnetz',
    adult: 'Erwachsene',
    child: 'Kind',
  },
};

/** "Day ticket, 2 zones, adult". */
export function formatProductTitle(
  product: Pick<OrderLine, 'passenger' | 'productNames' | 'zones'>,
  language: Language,
): string {
  const labels = LABELS[language];
  const area =
    product.zones === NETWORK_ZONES
      ? labels.network
      : `${product.zones} ${product.zones === 1 ? labels.zone : labels.zones}`;
  return `${product.productNames[language]}, ${area}, ${labels[product.passenger]}`;
}

export function formatMoney(
  cents: number,
  currency: string,
  language: Language,
): string {
  return (cents / 100).toLocaleString(LOCALES[language], {
    style: 'currency',
    currency,
  });
}

export function createTimeFormat(timeZone: string, language: Language) {
  return new Intl.DateTimeFormat(LOCALES[language], {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone,
  });
}
