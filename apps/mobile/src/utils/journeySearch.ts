import type { JourneyEndpoint } from './journeyEndpoint';

export type TimeSelection =
  | { type: 'now' }
  | { type: 'depart' | 'arrive'; timeMs: number }
  /** The last journey of the service day that contains `timeMs`. */
  | { type: 'last'; timeMs: number };

export interface JourneyEndpoints {
  from: JourneyEndpoint;
  to: JourneyEndpoint;
}

export interface JourneySearch extends JourneyEndpoints {
  /** Defaults to now. */
  time?: TimeSelection;
}
