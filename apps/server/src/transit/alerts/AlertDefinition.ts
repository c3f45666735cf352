import type { TripDescriptor } from '../realtime/feedTypes';

export interface Translation {
  text: string;
  /** BCP 47 tag. */
  language?: string;
}

/** Epoch seconds, `end` exclusive; infinite for an open bound. */
export interface Period {
  start: number;
  end: number;
}

/** A GTFS-Realtime `informed_entity`. Its fields combine with AND. */
export interface InformedEntity {
  agencyId?: string;
  routeId?: string;
  routeType?: number;
  directionId?: number;
  trip?: TripDescriptor;
  stopId?: string;
}

/** An alert from the feed or from an operator, in GTFS ids. */
export interface AlertDefinition {
  id: string;
  headers: Translation[];
  descriptions: Translation[];
  /** When service is affected, sorted by `start`. */
  impactPeriods: Period[];
  /** When the alert may be shown. */
  communicationPeriods: Period[];
  informedEntities: InformedEntity[];
  isNoService: boolean;
}

export const UNBOUNDED_PERIOD: Period = { start: -Infinity, end: Infinity };

/** `startTime` and `endTime` are inclusive. */
export function overlapsAnyPeriod(
  periods: Period[],
  startTime: number,
  endTime = startTime,
): boolean {
  return periods.some(({ start, end }) => start <= endTime && startTime < end);
}
