import { type Passenger, PASSENGERS, type Product } from '../ticketing';
import type { TravelPeriod } from './fareTrip';
import { createTicketOffer, type TicketOffer } from './ticketOffer';
import type { PurchaseTime } from './validity';

export interface TicketSearch extends PurchaseTime {
  products: readonly Product[];
  zones: number;
  passengerCounts: Record<Passenger, number>;
  outboundPeriod: TravelPeriod;
  /** Null for one way. */
  returnPeriod: TravelPeriod | null;
}

export interface TicketCombinationLine extends TicketOffer {
  quantity: number;
  scope: 'outbound' | 'return' | 'both';
}

export interface TicketCombination {
  lines: TicketCombinationLine[];
  /** Includes deferred lines. */
  totalCents: number;
  /** Against mobile singles for every trip if those cost more, otherwise against the lines' regular prices. */
  saving: { cents: number; baseline: 'singles' | 'regular' };
}

function sumPrices(
  lines: TicketCombinationLine[],
  priceField: 'mobilePriceCents' | 'regularPriceCents' = 'mobilePriceCents',
): number {
  return lines.reduce(
    (sumCents, line) => sumCents + line.product[priceField] * line.quantity,
    0,
  );
}

/** The first of equally priced alternatives wins. */
function selectCheapestLines(
  alternatives: (TicketCombinationLine[] | null)[],
): TicketCombinationLine[] | null {
  return alternatives.reduce(
    (best, lines) =>
      lines && (!best || sumPrices(lines) < sumPrices(best)) ? lines : best,
    null,
  );
}

function findPassengerLines(
  search: TicketSearch,
  passenger: Passenger,
): TicketCombinationLine[] | null {
  const { outboundPeriod, returnPeriod } = search;
  const quantity = search.passengerCounts[passenger];
  const products = search.products.filter(
    product => product.passenger === passenger && product.zones >= search.zones,
  );
  const findLine = (
    scope: TicketCombinationLine['scope'],
    period: TravelPeriod,
  ) =>
    selectCheapestLines(
      products.map(product => {
        const isSingle = product.kind === 'single';
        const offer = createTicketOffer(product, period, search);
        if (!offer || (isSingle && scope === 'both')) {
          return null;
        }
        const isDeferred = offer.isDeferred || (isSingle && scope === 'return');
        return [{ ...offer, isDeferred, quantity, scope }];
      }),
    );

  const outboundLines = findLine('outbound', outboundPeriod);
  if (!returnPeriod) {
    return outboundLines;
  }
  const returnLines = findLine('return', returnPeriod);
  return selectCheapestLines([
    findLine('both', { ...outboundPeriod, endMs: returnPeriod.endMs }),
    outboundLines && returnLines && [...outboundLines, ...returnLines],
  ]);
}

function findLines(search: TicketSearch): TicketCombinationLine[] | null {
  const linesPerPassenger = PASSENGERS.filter(
    passenger => search.passengerCounts[passenger] > 0,
  ).map(passenger => findPassengerLines(search, passenger));
  return linesPerPassenger.every(lines => lines !== null)
    ? linesPerPassenger.flat()
    : null;
}

/**
 * Finds the cheapest products such that every passenger holds one ticket for
 * the whole of each trip. Null when the tariff has no such combination.
 */
export function findCheapestTickets(
  search: TicketSearch,
): TicketCombination | null {
  const lines = findLines(search);
  if (!lines) {
    return null;
  }
  const totalCents = sumPrices(lines);
  const products = search.products.filter(({ kind }) => kind === 'single');
  const singlesCents = sumPrices(findLines({ ...search, products }) ?? []);
  const regularCents = sumPrices(lines, 'regularPriceCents');
  return {
    lines,
    totalCents,
    saving:
      singlesCents > totalCents
        ? { cents: singlesCents - totalCents, baseline: 'singles' }
        : { cents: regularCents - totalCents, baseline: 'regular' },
  };
}
