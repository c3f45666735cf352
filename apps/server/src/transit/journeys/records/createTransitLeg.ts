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
import type { TripInstance } from '../../timetable/TripInstance';
import type { JourneyContext } from '../JourneyContext';
import { createLegEndpoint } from './createWalkLeg';
import { getArrival, getDeparture } from './legEvents';

function isStepFree(
  { stops, trips }: Timetable,
  trip: TripInstance,
  usedPositions: number[],
): boolean | null {
  const values = [
    trips.wheelchairAccessible[trip.tripIndex],
    ...usedPositions.map(
      position => stops.wheelchairBoarding[trip.stopTimes[position].stopIndex],
    ),
  ];
  if (values.includes(WHEELCHAIR_NO)) {
    return false;
  }
  return values.every(value => value === WHEELCHAIR_YES) || null;
}

export function createTransitLeg(
  { timetable, overlay, alertIndex }: JourneyContext,
  leg: TransitLeg,
  nextLeg: TransitLeg | undefined,
  slackSeconds: number | null,
): Leg {
  const { trip, fromPosition, toPosition } = leg;
  const stopTimes: Leg['stopTimes'] = [];
  for (let position = fromPosition; position <= toPosition; position++) {
    const event = position === toPosition ? 'arrival' : 'departure';
    stopTimes.push(
      createStopTimeRecord(timetable, overlay, trip, position, event),
    );
  }
  // A rider who stays on board does not use the stop.
  const usedPositions = [
    ...(leg.inSeatTransfer ? [] : [fromPosition]),
    ...(nextLeg?.inSeatTransfer ? [] : [toPosition]),
  ];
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
    cancelled:
      trip.status !== 'running' ||
      usedPositions.some(
        position => stopTimes[position - fromPosition].cancelled,
      ),
    walkMeters: null,
    inSeatTransfer: leg.inSeatTransfer,
    slackSeconds,
    stepFree: isStepFree(timetable, trip, usedPositions),
    alertIds: findAlertIds(timetable, alertIndex, trip, [
      fromPosition,
      toPosition,
    ]),
    stopTimes,
    polyline: encodeTripPolyline(timetable, trip, fromPosition, toPosition),
  };
}
