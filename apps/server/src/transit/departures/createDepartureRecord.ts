import type { Departure } from '@taktline/core';
import { findAlertIds } from '../alerts/findAlertIds';
import type { RealtimeState } from '../realtime/RealtimeState';
import {
  createLineRecord,
  createStopTimeRecord,
  getHeadsign,
} from '../timetable/apiRecords';
import { NO_INDEX } from '../timetable/noIndex';
import {
  readOverlayTrip,
  readPlannedTrip,
} from '../timetable/readTripInstance';
import { formatServiceDate } from '../timetable/serviceDays';
import type { Timetable } from '../timetable/Timetable';
import type { DepartureEvent } from './DepartureEvent';

export function createDepartureRecord(
  timetable: Timetable,
  { overlay, alertIndex }: RealtimeState,
  { overlayTripIndex, tripIndex, serviceDay, position }: DepartureEvent,
): Departure {
  const trip =
    overlayTripIndex === NO_INDEX
      ? readPlannedTrip(timetable, tripIndex, serviceDay)
      : readOverlayTrip(timetable, overlay, overlayTripIndex);
  const stopTime = createStopTimeRecord(timetable, overlay, trip, position);
  return {
    stopId: stopTime.stopId,
    destination: getHeadsign(timetable, trip, position),
    planned: stopTime.plannedDeparture,
    realtime: stopTime.realtimeDeparture,
    platform: stopTime.platform,
    plannedPlatform: stopTime.plannedPlatform,
    cancelled: stopTime.cancelled,
    tripId: trip.tripId,
    serviceDate: formatServiceDate(serviceDay),
    alertIds: findAlertIds(timetable, alertIndex, trip, [position]),
    ...createLineRecord(timetable, trip.lineIndex),
  };
}
