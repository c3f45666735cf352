import type { AlertIndex } from '../alerts/AlertIndex';
import type { CompiledAlert } from '../alerts/compileAlert';
import type { OverlayDepartures } from '../departures/listOverlayEvents';
import type { RealtimeOverlay } from '../timetable/RealtimeOverlay';
import type { MatchCounts } from './matching/MatchCounts';
import type { VehiclePositions } from './vehiclePositions';

export interface CompiledTripUpdates {
  overlay: RealtimeOverlay;
  overlayDepartures: OverlayDepartures;
}

export interface FeedContents {
  tripUpdates: CompiledTripUpdates;
  alerts: CompiledAlert[];
  vehiclePositions: VehiclePositions;
}
export type FeedKind = keyof FeedContents;

export interface CompiledFeed<Kind extends FeedKind> {
  content: FeedContents[Kind];
  /** Epoch seconds. */
  messageTime: number;
  counts: MatchCounts;
}

/** Immutable, and valid for one timetable. A field keeps its identity until its source changes. */
export interface RealtimeState extends CompiledTripUpdates {
  alerts: CompiledAlert[];
  alertIndex: AlertIndex;
  vehicles: VehiclePositions;
}
