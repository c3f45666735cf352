import type { Product } from '../ticketing';
import { MINUTE_MS } from '../time';
import type { TravelPeriod } from './fareTrip';
import {
  calculateValidity,
  findValidityStartError,
  type ValidityTerms,
} from './validity';

/** A time ticket starts this long before boarding, in case the vehicle is early. */
const START_LEAD_MS = 5 * MINUTE_MS;
/** A rider this close to boarding may take an earlier vehicle, so the ticket starts now. */
const IMMEDIATE_START_MS = 30 * MINUTE_MS;

export interface PurchaseTime {
  nowMs: number;
  timeZone: string;
}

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
  const calculateFrom = (requestedStartMs: number) =>
    calculateValidity(product, { ...purchaseTime, requestedStartMs });
  const { nowMs } = purchaseTime;
  if (
    period.startMs - nowMs <= IMMEDIATE_START_MS &&
    calculateFrom(nowMs).validToMs >= period.endMs
  ) {
    return null;
  }
  const withLead = calculateFrom(
    period.startMs - (period.startMs % MINUTE_MS) - START_LEAD_MS,
  );
  const { validFromMs } =
    withLead.validToMs >= period.endMs
      ? withLead
      : calculateFrom(period.startMs);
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
  const coversWhenBoughtAt = (nowMs: number) =>
    calculateValidity(product, { ...request, nowMs }).validToMs >= period.endMs;
  if (!coversWhenBoughtAt(Math.max(period.startMs, purchaseTime.nowMs))) {
    return null;
  }
  const isDeferred =
    !coversWhenBoughtAt(purchaseTime.nowMs) ||
    findValidityStartError(product, request) !== null;
  return { product, requestedStartMs, isDeferred };
}
