import type { Closure } from '../timetable/RealtimeOverlay';
import type { Period } from './AlertDefinition';

/** One informed entity of one alert. */
export interface AlertIndexEntry {
  alertId: string;
  /** Its own period is unbounded; `periods` limits it. */
  selector: Closure;
  periods: Period[];
}

/** Plain data, so that `postMessage` can pass it to a routing worker. */
export interface AlertIndex {
  /** The entities that name a stop, by platform. */
  entriesByStop: Map<number, AlertIndexEntry[]>;
  /** All other entities, by line. */
  entriesByLine: Map<number, AlertIndexEntry[]>;
}

export const EMPTY_ALERT_INDEX: AlertIndex = {
  entriesByStop: new Map(),
  entriesByLine: new Map(),
};
