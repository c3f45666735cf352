import type { Timetable } from '../timetable/Timetable';
import type { MatchCounts } from './matching/MatchCounts';

const MAX_PREDICTION_AGE_SECONDS = 300;

/** Times are epoch seconds. */
export interface FeedContext {
  timetable: Timetable;
  currentTime: number;
  /** When the producer created the message. */
  messageTime: number;
  counts: MatchCounts;
  /** A cache: one message names each stop many times. */
  platformIndexesById: Map<string, number>;
}

export function createFeedContext(
  timetable: Timetable,
  currentTime: number,
  messageTime = currentTime,
): FeedContext {
  return {
    timetable,
    currentTime,
    messageTime,
    counts: {},
    platformIndexesById: new Map(),
  };
}

export function isStale(timestamp: number, currentTime: number): boolean {
  return currentTime - timestamp > MAX_PREDICTION_AGE_SECONDS;
}
