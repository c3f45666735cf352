import type { AlertIndex } from '../alerts/AlertIndex';
import type { TransferOptions } from '../routing/RoutingOptions';
import type { WalkRouter } from '../streets/createWalkRouter';
import type { StreetNetwork } from '../streets/StreetNetwork';
import type { RealtimeOverlay } from '../timetable/RealtimeOverlay';
import type { Timetable } from '../timetable/Timetable';

export interface JourneyRealtime {
  overlay: RealtimeOverlay;
  alertIndex: AlertIndex;
}

/** What one request is answered from. */
export interface JourneyContext extends JourneyRealtime {
  timetable: Timetable;
  streets: StreetNetwork;
  walkRouter: WalkRouter;
  options: TransferOptions;
}
