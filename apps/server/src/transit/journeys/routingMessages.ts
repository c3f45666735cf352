import type { ApiError } from '../../http/ApiError';
import type { JourneyRealtime } from './JourneyContext';
import type { JourneyReference } from './journeyIds';
import type { JourneyQuery } from './JourneyQuery';

export type RoutingRequest =
  | { type: 'prepare'; time: number }
  | { type: 'plan'; query: JourneyQuery }
  | { type: 'refresh'; reference: JourneyReference };

export interface RoutingTask {
  request: RoutingRequest;
  realtimeVersion: number;
  /** Omitted when the worker is expected to hold `realtimeVersion` already. */
  realtime?: JourneyRealtime;
}

export type RoutingResult =
  | { type: 'success'; body: Uint8Array }
  | { type: 'error'; error: ConstructorParameters<typeof ApiError> }
  | { type: 'realtimeMissing' };
