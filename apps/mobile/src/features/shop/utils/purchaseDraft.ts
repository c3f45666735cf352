import {
  calculateValidity,
  formatInstant,
  getLocalTime,
  getServiceDate,
  getServiceDayEndMs,
  MINUTE_MS,
  type Passenger,
  type Product,
  type PurchaseTime,
  type TravelDirection,
  type TravelPeriod,
  type ValidityPeriod,
} from '@taktline/core';
import type { CartLine } from '../../../store/cartStore';

/** The choices that become one cart line. */
export interface PurchaseDraft {
  product: Product;
  quantity: number;
  /** Null means "now". */
  requestedStartMs: number | null;
}

export function createCartLine(
  { product, quantity, requestedStartMs }: PurchaseDraft,
  direction: TravelDirection | null,
  purchaseTime: PurchaseTime,
): CartLine {
  const { validFromMs } = calculateValidity(product, {
    ...purchaseTime,
    requestedStartMs,
  });
  const validFrom =
    validFromMs > purchaseTime.nowMs ? formatInstant(validFromMs) : null;
  return {
    productId: product.id,
    quantity,
    validFrom,
    direction: product.kind === 'single' ? direction : null,
  };
}

/** The same ticket for `passenger`, if the tariff has one. */
export function findPassengerVariant(
  products: readonly Product[],
  product: Product,
  passenger: Passenger,
) {
  const variants = products.filter(
    other =>
      other.passenger === passenger &&
      other.kind === product.kind &&
      other.zones === product.zones &&
      other.durationMinutes === product.durationMinutes,
  );
  return (
    variants.find(other => other.names.en === product.names.en) ?? variants[0]
  );
}

/** Between midnight and 03:00, the minutes left of the service day; otherwise null. */
export function getRemainingNightMinutes({
  nowMs,
  timeZone,
}: PurchaseTime): number | null {
  const isAfterMidnight =
    getServiceDate(nowMs, timeZone) !== getLocalTime(nowMs, timeZone).date;
  return isAfterMidnight
    ? Math.ceil((getServiceDayEndMs(nowMs, timeZone) - nowMs) / MINUTE_MS)
    : null;
}

export function findTripMismatch(
  { validFromMs, validToMs }: ValidityPeriod,
  trip: TravelPeriod,
  nowMs: number,
) {
  if (validToMs < trip.endMs) {
    return 'endsBeforeArrival';
  }
  return validFromMs > Math.max(trip.startMs, nowMs)
    ? 'startsAfterBoarding'
    : null;
}
