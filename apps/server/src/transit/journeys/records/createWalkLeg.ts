import type { Leg } from '@taktline/core';
import type { WalkEndpoint } from '../../streets/createWalkLocator';
import {
  formatEpochSeconds,
  formatPrediction,
} from '../../timetable/formatEpochSeconds';
import { getStopName } from '../../timetable/stationRecords';
import { getStopTexts } from '../../timetable/getStopTexts';
import type { Timetable } from '../../timetable/Timetable';
import { getEndpointCoordinates, type WalkPath } from '../walks/walkPaths';
import { shiftEvent, type LegEvent } from './legEvents';

export function createLegEndpoint(
  timetable: Timetable,
  endpoint: WalkEndpoint,
): Leg['from'] {
  const { lat, lon } = getEndpointCoordinates(timetable, endpoint);
  return {
    name: typeof endpoint === 'number' ? getStopName(timetable, endpoint) : '',
    lat,
    lon,
  };
}

export function createWalkLeg(
  timetable: Timetable,
  walk: WalkPath,
  start: LegEvent,
): Leg {
  const getStopId = (endpoint: WalkEndpoint) =>
    typeof endpoint === 'number'
      ? getStopTexts(timetable, endpoint).stopId
      : null;
  const end = shiftEvent(start, walk.seconds);
  return {
    mode: 'walk',
    line: null,
    lineId: null,
    lineColor: null,
    lineTextColor: null,
    direction: null,
    tripId: null,
    serviceDate: null,
    from: createLegEndpoint(timetable, walk.from),
    to: createLegEndpoint(timetable, walk.to),
    fromStopId: getStopId(walk.from),
    toStopId: getStopId(walk.to),
    platform: null,
    plannedStart: formatEpochSeconds(start.planned),
    plannedEnd: formatEpochSeconds(end.planned),
    realtimeStart: formatPrediction(start.predicted),
    realtimeEnd: formatPrediction(end.predicted),
    cancelled: false,
    walkMeters: walk.meters,
    inSeatTransfer: false,
    slackSeconds: null,
    stepFree: walk.stepFree,
    alertIds: [],
    stopTimes: [],
    polyline: walk.polyline,
  };
}
