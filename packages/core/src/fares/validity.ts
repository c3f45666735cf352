import type { Product } from '../ticketing';
import { addDays, getLocalTime, MINUTE_MS } from '../time';
import {
  getServiceDate,
  getServiceDayEndMs,
  getServiceDayStartMs,
} from './serviceDay';

export const DEFAULT_SINGLE_DURATION_MINUTES = 90;
const MAX_ADVANCE_DAYS = 30;

export type ValidityTerms = Pick<Product, 'kind' | 'durationMinutes'>;

export interface PurchaseTime {
  nowMs: number;
  timeZone: string;
}

export interface ValidityRequest extends PurchaseTime {
  /** The start that the rider chose; null means "now". */
  requestedStartMs: number | null;
}

export interface ValidityPeriod {
  validFromMs: number;
  validToMs: number;
}

export type ValidityStartError =
  'single_starts_now' | 'start_in_past' | 'start_too_far_ahead';

/** The last service date (`YYYY-MM-DD`) on which a ticket bought at `nowMs` may start. */
export function getLastStartDate(nowMs: number, timeZone: string): string {
  return addDays(getLocalTime(nowMs, timeZone).date, MAX_ADVANCE_DAYS);
}

/** A past start within the current service day is allowed and means "now". */
export function findValidityStartError(
  { kind }: ValidityTerms,
  { requestedStartMs, nowMs, timeZone }: ValidityRequest,
): ValidityStartError | null {
  if (requestedStartMs === null) {
    return null;
  }
  if (kind === 'single') {
    return 'single_starts_now';
  }
  const firstDate = getServiceDate(nowMs, timeZone);
  if (requestedStartMs < getServiceDayStartMs(firstDate, timeZone)) {
    return 'start_in_past';
  }
  const limitDate = addDays(getLastStartDate(nowMs, timeZone), 1);
  return requestedStartMs < getServiceDayStartMs(limitDate, timeZone)
    ? null
    : 'start_too_far_ahead';
}

/** The period of a ticket issued at `nowMs`. A start that has passed moves to `nowMs`. */
export function calculateValidity(
  { kind, durationMinutes }: ValidityTerms,
  { requestedStartMs, nowMs, timeZone }: ValidityRequest,
): ValidityPeriod {
  const startMs = Math.max(requestedStartMs ?? nowMs, nowMs);
  if (kind === 'day') {
    const serviceDate = getServiceDate(startMs, timeZone);
    return {
      validFromMs: Math.max(getServiceDayStartMs(serviceDate, timeZone), nowMs),
      validToMs: getServiceDayEndMs(startMs, timeZone),
    };
  }
  const minutes = durationMinutes ?? DEFAULT_SINGLE_DURATION_MINUTES;
  return { validFromMs: startMs, validToMs: startMs + minutes * MINUTE_MS };
}
