import { isDeepStrictEqual } from 'node:util';
import { EMPTY_ALERT_INDEX } from '../alerts/AlertIndex';
import type { CompiledAlert } from '../alerts/compileAlert';
import { createAlertIndex } from '../alerts/createAlertIndex';
import { listClosures } from '../alerts/listClosures';
import { indexOverlayDepartures } from '../departures/listOverlayEvents';
import { EMPTY_OVERLAY } from '../timetable/createRealtimeOverlay';
import type { Timetable } from '../timetable/Timetable';
import { isStale } from './FeedContext';
import type { CompiledFeed, RealtimeState } from './RealtimeState';
import type { VehiclePositions } from './vehiclePositions';

/** Combines the sources into one immutable state, which each change replaces as a whole. */
export class RealtimeStore {
  private state: RealtimeState;
  /** `state` without trip updates. */
  private plannedState: RealtimeState;
  private tripUpdatesTime = -Infinity;

  constructor(timetable: Timetable) {
    this.plannedState = {
      overlay: EMPTY_OVERLAY,
      overlayDepartures: indexOverlayDepartures(timetable, EMPTY_OVERLAY),
      alerts: [],
      alertIndex: EMPTY_ALERT_INDEX,
      vehicles: new Map(),
    };
    this.state = this.plannedState;
  }

  /** Staleness is decided here, so predictions expire on time even while a poll hangs. */
  getState(currentTime: number): RealtimeState {
    return isStale(this.tripUpdatesTime, currentTime)
      ? this.plannedState
      : this.state;
  }

  setTripUpdates({ content, messageTime }: CompiledFeed<'tripUpdates'>): void {
    const { closures } = this.state.overlay;
    this.state = {
      ...this.state,
      ...content,
      overlay: { ...content.overlay, closures },
    };
    this.tripUpdatesTime = messageTime;
  }

  setAlerts(alerts: CompiledAlert[]): void {
    if (isDeepStrictEqual(alerts, this.state.alerts)) {
      return;
    }
    const alertIndex = createAlertIndex(alerts);
    const closures = listClosures(alerts);
    this.updateStates(({ overlay }) => ({
      alerts,
      alertIndex,
      overlay: isDeepStrictEqual(closures, overlay.closures)
        ? overlay
        : { ...overlay, closures },
    }));
  }

  setVehicles(vehicles: VehiclePositions): void {
    this.updateStates(() => ({ vehicles }));
  }

  private updateStates(
    getChanges: (state: RealtimeState) => Partial<RealtimeState>,
  ): void {
    this.state = { ...this.state, ...getChanges(this.state) };
    this.plannedState = {
      ...this.plannedState,
      ...getChanges(this.plannedState),
    };
  }
}
