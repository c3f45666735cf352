import type { Leg } from '@taktline/core';
import { findAlertIds } from '../../alerts/findAlertIds';
import type { TransitLeg } from '../../routing/TransitLeg';
import {
  createLineRecord,
  createStopTimeRecord,
  getHeadsign,
} from '../../timetable/apiRecords';
import { formatServiceDate } from '../../timetable/serviceDays';
import {
  WHEELCHAIR_NO,
  WHEELCHAIR_YES,
  type Timetable,
} from '../../timetable/Timetable';
import { encodeTripPolyline } from '../../timetable/tripGeometry';
import type { JourneyContext } from '../JourneyContext';
import { createLegEndpoint } from './createWalkLeg';
import { getArrival, getDeparture } from './legEvents';

function isStepFree(
  { stops, trips }: Timetable,
  leg: TransitLeg,
): boolean | null {
  const values = [
    trips.wheelchairAccessible[leg.trip.tripIndex],
    stops.wheelchairBoarding[getDeparture(leg).stopIndex],
    stops.wheelchairBoarding[getArrival(leg).stopIndex],
  ];
  if (values.includes(WHEELCHAIR_NO)) {
    return false;
  }
  return values.every(value => value === WHEELCHAIR_YES) || null;
}

export function createTransitLeg(
  { timetable, overlay, alertIndex }: JourneyContext,
  leg: TransitLeg,
  slackSeconds: number | null,
): Leg {
  const { trip, fromPosition, toPosition } = leg;
  const stopTimes = [];
  for (let position = fromPosition; position <= toPosition; position++) {
    const event = position === toPosition ? 'arrival' : 'departure';
    stopTimes.push(
      createStopTimeRecord(timetable, overlay, trip, position, event),
    );
  }
  const first = stopTimes[0];
  const last = stopTimes[stopTimes.length - 1];
  const { mode, line, lineId, lineColor, lineTextColor } = createLineRecord(
    timetable,
    trip.lineIndex,
  );
  return {
    mode,
    line,
    lineId,
    lineColor,
    lineTextColor,
    direction: getHeadsign(timetable, trip, fromPosition),
    tripId: trip.tripId,
    serviceDate: formatServiceDate(trip.serviceDay),
    from: createLegEndpoint(timetable, getDeparture(leg).stopIndex),
    to: createLegEndpoint(timetable, getArrival(leg).stopIndex),
    fromStopId: first.stopId,
    toStopId: last.stopId,
    platform: first.platform,
    plannedStart: first.plannedDeparture,
    plannedEnd: last.plannedArrival,
    realtimeStart: first.realtimeDeparture,
    realtimeEnd: last.realtimeArrival,
    cancelled: first.cancelled || last.cancelled,
    walkMeters: null,
    inSeatTransfer: leg.inSeatTransfer,
    slackSeconds,
    stepFree: isStepFree(timetable, leg),
    alertIds: findAlertIds(timetable, alertIndex, trip, [
      fromPosition,
      toPosition,
    ]),
    stopTimes,
    polyline: encodeTripPolyline(timetable, trip, fromPosition, toPosition),
  };
}
