import { getMetersBetween } from '@taktline/core';
import type { Endpoint } from '../Endpoint';
import type { JourneyContext } from '../JourneyContext';
import {
  findWalkPath,
  getEndpointCoordinates,
  type WalkPath,
} from './walkPaths';

const MAX_DIRECT_WALK_SECONDS = 20 * 60;

export function findDirectWalk(
  context: JourneyContext,
  from: Endpoint,
  to: Endpoint,
): WalkPath | null {
  const { timetable, options } = context;
  if ([from, to].some(({ place }) => place.lat === 0 && place.lon === 0)) {
    return null;
  }
  const maxMeters = MAX_DIRECT_WALK_SECONDS * options.walkSpeed;
  const origin = from.findNearestAnchor(to.place);
  const originPosition = getEndpointCoordinates(timetable, origin);
  const destination = to.findNearestAnchor(originPosition);
  const straightMeters = getMetersBetween(
    originPosition,
    getEndpointCoordinates(timetable, destination),
  );
  return straightMeters > maxMeters
    ? null
    : findWalkPath(context, origin, destination, maxMeters);
}
