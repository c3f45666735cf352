import { getOrCreate } from '../../../apps/server/src/transit/grouping';
import type { FeedEntity } from '../../../apps/server/src/transit/realtime/feedTypes';
import { getInstanceKey } from '../../../apps/server/src/transit/realtime/getInstanceKey';
import type { TripInstance } from '../../../apps/server/src/transit/timetable/TripInstance';

export const FEED_MODES = ['normal', 'frozen', 'failing', 'corrupt'] as const;

/** A trip that a control has changed. `trip` holds its status, skipped stops and platforms. */
interface TripChange {
  trip: TripInstance;
  delaySeconds?: number;
}

/** What the fake feed currently reports. */
export interface FeedScenario {
  mode: (typeof FEED_MODES)[number];
  hasSeededDelays: boolean;
  hasSeededAlerts: boolean;
  tripChanges: Map<string, TripChange>;
  alerts: FeedEntity[];
}

export function createFeedScenario(
  hasSeededDelays = true,
  hasSeededAlerts = true,
): FeedScenario {
  return {
    mode: 'normal',
    hasSeededDelays,
    hasSeededAlerts,
    tripChanges: new Map(),
    alerts: [],
  };
}

export function getOrAddTripChange(
  { tripChanges }: FeedScenario,
  trip: TripInstance,
): TripChange {
  return getOrCreate(tripChanges, getInstanceKey(trip), () => ({ trip }));
}
