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
  problem: null;
  combination: TicketCombination;
  cartLines: CartLine[];
  cartTotalCents: number;
  deferredPurchases: DeferredPurchase[];
}

export type TicketAdvice =
  | PurchasePlan
  | { problem: 'no_passengers' | 'return_too_early' | 'no_combination' };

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
    problem: null,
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
export function getTicketAdvice(
  trip: FareTrip,
  { passengerCounts, returnStartMs }: TravelParty,
  products: readonly Product[],
  purchaseTime: PurchaseTime,
): TicketAdvice {
  if (passengerCounts.adult + passengerCounts.child === 0) {
    return { problem: 'no_passengers' };
  }
  if (returnStartMs !== null && returnStartMs < trip.endMs) {
    return { problem: 'return_too_early' };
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
    : { problem: 'no_combination' };
}
