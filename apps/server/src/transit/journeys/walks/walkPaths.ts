import type { Coordinates } from '@taktline/core';
import { encodePolyline } from '../../geometry/encodePolyline';
import { getWalkSeconds } from '../../routing/RoutingOptions';
import type { WalkEndpoint } from '../../streets/createWalkLocator';
import type { Walk } from '../../streets/createWalkRouter';
import { estimateWalkMeters } from '../../streets/estimateWalkMeters';
import { getStopCoordinates } from '../../timetable/stationRecords';
import type { Timetable } from '../../timetable/Timetable';
import type { JourneyContext } from '../JourneyContext';

export interface WalkPath {
  from: WalkEndpoint;
  to: WalkEndpoint;
  meters: number;
  seconds: number;
  stepFree: boolean | null;
  polyline: string;
}

export function getEndpointCoordinates(
  timetable: Timetable,
  endpoint: WalkEndpoint,
): Coordinates {
  return typeof endpoint === 'number'
    ? getStopCoordinates(timetable, endpoint)
    : endpoint;
}

function createWalkPath(
  { options }: JourneyContext,
  from: WalkEndpoint,
  to: WalkEndpoint,
  walk: Walk,
): WalkPath {
  return {
    from,
    to,
    meters: walk.meters,
    seconds: getWalkSeconds(walk.meters, options.walkSpeed),
    stepFree: walk.hasSteps === null ? null : !walk.hasSteps,
    polyline: encodePolyline(walk.points),
  };
}

export function findWalkPath(
  context: JourneyContext,
  from: WalkEndpoint,
  to: WalkEndpoint,
  maxMeters: number,
): WalkPath | null {
  const walk = context.walkRouter.findWalk(from, to, {
    maxMeters,
    avoidSteps: context.options.stepFree,
  });
  return walk && createWalkPath(context, from, to, walk);
}

/** A straight line, by default with the usual detour. */
export function estimateWalkPath(
  context: JourneyContext,
  from: WalkEndpoint,
  to: WalkEndpoint,
  meters?: number,
): WalkPath {
  const points = [from, to].map(endpoint =>
    getEndpointCoordinates(context.timetable, endpoint),
  );
  return createWalkPath(context, from, to, {
    meters: meters ?? estimateWalkMeters(points[0], points[1]),
    hasSteps: null,
    points,
  });
}

/** Adds the geometry to a walk of known length. transfers.txt may join stops that no way does. */
export function traceWalkPath(
  context: JourneyContext,
  from: WalkEndpoint,
  to: WalkEndpoint,
  meters: number,
): WalkPath {
  return (
    findWalkPath(context, from, to, meters) ??
    estimateWalkPath(context, from, to, meters)
  );
}
