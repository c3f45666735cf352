import {
  getLocalTime,
  getServiceDate,
  getServiceDayEndMs,
  MINUTE_MS,
  type PurchaseTime,
  type TravelPeriod,
  type ValidityPeriod,
} from '@taktline/core';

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
