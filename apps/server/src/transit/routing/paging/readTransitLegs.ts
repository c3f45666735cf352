import { NO_INDEX } from '../../timetable/noIndex';
import {
  readOverlayTrip,
  readPlannedTrip,
} from '../../timetable/readTripInstance';
import type { RealtimeOverlay } from '../../timetable/RealtimeOverlay';
import type { Timetable } from '../../timetable/Timetable';
import { FORWARD } from '../network/Sign';
import type { TracedLeg } from '../search/JourneyTracer';
import type { TransitLeg } from '../TransitLeg';

/** Converts a trace in either direction to legs in travel order. */
export function readTransitLegs(
  timetable: Timetable,
  overlay: RealtimeOverlay,
  firstLeg: TracedLeg | null,
): TransitLeg[] {
  const legs: TransitLeg[] = [];
  let isInSeatTransfer = false;
  for (let leg = firstLeg; leg; leg = leg.next) {
    const { routes, routeStop, run } = leg.boarding;
    const { overlayTripIndexes, tripIndexes, serviceDays } = routes.table;
    const trip =
      overlayTripIndexes[run] === NO_INDEX
        ? readPlannedTrip(timetable, tripIndexes[run], serviceDays[run])
        : readOverlayTrip(timetable, overlay, overlayTripIndexes[run]);
    const start = routes.getPosition(routeStop);
    const end = routes.getPosition(leg.alightingRouteStop);
    if (routes.sign === FORWARD) {
      legs.push({
        trip,
        fromPosition: start,
        toPosition: end,
        inSeatTransfer: isInSeatTransfer,
      });
    } else {
      legs.unshift({
        trip,
        fromPosition: end,
        toPosition: start,
        inSeatTransfer: leg.continuesInSeat,
      });
    }
    isInSeatTransfer = leg.continuesInSeat;
  }
  return legs;
}
