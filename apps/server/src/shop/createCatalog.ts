import { calculateMobilePriceCents, type Product } from '@taktline/core';
import { formatProductId, type Tariff } from '../region/tariffSchema';

export type Catalog = Map<string, Omit<Product, 'name' | 'topSellerRank'>>;

/** The products by id, in the tariff's order. */
export function createCatalog(tariff: Tariff | undefined): Catalog {
  const products = (tariff?.ticketTypes ?? []).flatMap(ticketType =>
    ticketType.prices.map(price => ({
      id: formatProductId(ticketType.id, price),
      names: ticketType.names,
      kind: ticketType.kind,
      zones: price.zones,
      passenger: price.passenger,
      regularPriceCents: price.regularPriceCents,
      mobilePriceCents: calculateMobilePriceCents(
        price.regularPriceCents,
        price.discountRate ?? ticketType.discountRate,
      ),
      durationMinutes:
        ticketType.kind === 'day' ? null : ticketType.durationMinutes,
    })),
  );
  return new Map(products.map(product => [product.id, product]));
}
