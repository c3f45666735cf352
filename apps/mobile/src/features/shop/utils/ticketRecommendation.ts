import {
  findCheapestTickets,
  type FareTrip,
  type Passenger,
  type Product,
  type PurchaseTime,
  type TicketCombination,
  type TicketCombinationLine,
} from '@taktline/core';
import type { CartLine, DeferredPurchase } from '../../../store/cartStore';
import { createCartLine } from './purchaseDraft';

export interface TravelParty {
  passengerCounts: Record<Passenger, number>;
  /** Null for one way. */
  returnStartMs: number | null;
}

export interface PurchasePlan {
  errorCode: null;
  combination: TicketCombination;
  cartLines: CartLine[];
  cartTotalCents: number;
  deferredPurchases: DeferredPurchase[];
}

export type TicketRecommendation =
  | PurchasePlan
  | { errorCode: 'no_passengers' | 'return_too_early' | 'no_combination' };

function createPurchasePlan(
  combination: TicketCombination,
  { direction, startMs }: FareTrip,
  returnStartMs: number | null,
  purchaseTime: PurchaseTime,
): PurchasePlan {
  const returnDirection = {
    originIds: direction.destinationIds,
    destinationIds: direction.originIds,
  };
  const convertLine = (line: TicketCombinationLine) =>
    createCartLine(
      line,
      line.scope === 'return' ? returnDirection : direction,
      purchaseTime,
    );
  const getBoardingMs = (line: TicketCombinationLine) =>
    line.scope === 'return' ? (returnStartMs ?? startMs) : startMs;
  const immediateLines = combination.lines.filter(line => !line.isDeferred);
  const deferredLines = combination.lines.filter(line => line.isDeferred);
  return {
    errorCode: null,
    combination,
    cartLines: immediateLines.map(convertLine),
    cartTotalCents: immediateLines.reduce(
      (sum, line) => sum + line.product.mobilePriceCents * line.quantity,
      0,
    ),
    deferredPurchases: [...new Set(deferredLines.map(getBoardingMs))].map(
      boardingMs => ({
        startMs: boardingMs,
        lines: deferredLines
          .filter(line => getBoardingMs(line) === boardingMs)
          .map(convertLine),
      }),
    ),
  };
}

/** Assumes that the return trip takes as long as `trip` and crosses as many zones. */
export function getTicketRecommendation(
  trip: FareTrip,
  { passengerCounts, returnStartMs }: TravelParty,
  products: readonly Product[],
  purchaseTime: PurchaseTime,
): TicketRecommendation {
  if (passengerCounts.adult + passengerCounts.child === 0) {
    return { errorCode: 'no_passengers' };
  }
  if (returnStartMs !== null && returnStartMs < trip.endMs) {
    return { errorCode: 'return_too_early' };
  }
  const combination = findCheapestTickets({
    ...purchaseTime,
    products,
    passengerCounts,
    zones: trip.zones,
    outboundPeriod: trip,
    returnPeriod:
      returnStartMs === null
        ? null
        : {
            startMs: returnStartMs,
            endMs: returnStartMs + trip.endMs - trip.startMs,
          },
  });
  return combination
    ? createPurchasePlan(combination, trip, returnStartMs, purchaseTime)
    : { errorCode: 'no_combination' };
}
