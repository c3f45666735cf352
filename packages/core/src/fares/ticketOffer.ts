import type { Product } from '../ticketing';
import { MINUTE_MS } from '../time';
import type { TravelPeriod } from './fareTrip';
import {
  calculateValidity,
  findValidityStartError,
  type PurchaseTime,
  type ValidityTerms,
} from './validity';

/** A time ticket starts this long before boarding, in case the vehicle is early. */
const START_LEAD_MS = 5 * MINUTE_MS;
/** A rider this close to boarding may take an earlier vehicle, so the ticket starts now. */
const IMMEDIATE_START_MS = 30 * MINUTE_MS;

export interface TicketOffer {
  product: Product;
  /** Null means "now". */
  requestedStartMs: number | null;
  /** The ticket covers the period only if it is bought later. */
  isDeferred: boolean;
}

/** The start to request so that `product` covers as much of `period` as it can; null means "now". */
export function getStartForPeriod(
  product: ValidityTerms,
  period: TravelPeriod,
  purchaseTime: PurchaseTime,
): number | null {
  if (product.kind === 'single') {
    return null;
  }
  const calculateValidityFrom = (requestedStartMs: number) =>
    calculateValidity(product, { ...purchaseTime, requestedStartMs });
  const { nowMs } = purchaseTime;
  if (
    period.startMs - nowMs <= IMMEDIATE_START_MS &&
    calculateValidityFrom(nowMs).validToMs >= period.endMs
  ) {
    return null;
  }
  const validityWithLead = calculateValidityFrom(
    period.startMs - (period.startMs % MINUTE_MS) - START_LEAD_MS,
  );
  const { validFromMs } =
    validityWithLead.validToMs >= period.endMs
      ? validityWithLead
      : calculateValidityFrom(period.startMs);
  return validFromMs > nowMs ? validFromMs : null;
}

/** Null when one ticket of `product` cannot cover `period`, whenever it is bought. */
export function createTicketOffer(
  product: Product,
  period: TravelPeriod,
  purchaseTime: PurchaseTime,
): TicketOffer | null {
  const requestedStartMs = getStartForPeriod(product, period, purchaseTime);
  const request = { ...purchaseTime, requestedStartMs };
  const coversPeriodIfBoughtAt = (nowMs: number) =>
    calculateValidity(product, { ...request, nowMs }).validToMs >= period.endMs;
  if (!coversPeriodIfBoughtAt(Math.max(period.startMs, purchaseTime.nowMs))) {
    return null;
  }
  const isDeferred =
    !coversPeriodIfBoughtAt(purchaseTime.nowMs) ||
    findValidityStartError(product, request) !== null;
  return { product, requestedStartMs, isDeferred };
}
