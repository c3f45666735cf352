import { getMetersBetween, type Coordinates } from '@taktline/core';
import { getPoint } from '../../geometry/PointArrays';
import { getWalkSeconds } from '../../routing/RoutingOptions';
import type { StopWalk } from '../../routing/search/SearchSpace';
import { TransferRules } from '../../routing/TransferRules';
import type { WalkEndpoint } from '../../streets/createWalkLocator';
import { DETOUR_FACTOR } from '../../streets/estimateWalkMeters';
import { getIndexList } from '../../timetable/indexLists';
import { NO_WALK } from '../../timetable/Transfers';
import type { JourneyContext } from '../JourneyContext';

const MAX_ACCESS_SECONDS = 15 * 60;
const NEARBY_STOP_METERS = 500;
export const MAX_STOP_DISTANCE_METERS = 5000;

export interface EndpointWalk extends StopWalk {
  /** The other end of the walk: the position itself, or the station's nearest platform. */
  anchor: WalkEndpoint;
}

function createEndpointWalk(
  { options }: JourneyContext,
  anchor: WalkEndpoint,
  stopIndex: number,
  meters: number,
): EndpointWalk {
  return {
    stopIndex,
    meters,
    seconds: getWalkSeconds(meters, options.walkSpeed),
    anchor,
  };
}

/** The street network lacks platforms without planned trips, but a platform change can move a trip there. */
function addUnlocatedPlatforms(
  { timetable, streets }: JourneyContext,
  walks: EndpointWalk[],
): EndpointWalk[] {
  const { stops, stations } = timetable;
  const addedWalks = new Map<number, EndpointWalk>();
  for (const walk of walks) {
    for (const stopIndex of getIndexList(
      stations.platforms,
      stops.stationIndexes[walk.stopIndex],
    )) {
      if (
        Number.isNaN(streets.stops.lats[stopIndex]) &&
        walk.meters >= (addedWalks.get(stopIndex)?.meters ?? 0)
      ) {
        addedWalks.set(stopIndex, { ...walk, stopIndex });
      }
    }
  }
  return [...walks, ...addedWalks.values()];
}

function findWalksWithin(
  context: JourneyContext,
  position: Coordinates,
  maxMeters: number,
): EndpointWalk[] {
  const walks: EndpointWalk[] = [];
  context.walkRouter.findStopWalks(
    position,
    { maxMeters, avoidSteps: context.options.stepFree },
    (stopIndex, meters) =>
      walks.push(createEndpointWalk(context, position, stopIndex, meters)),
  );
  return addUnlocatedPlatforms(context, walks);
}

/** Lists the stops within 15 minutes or, if there is none, the nearest ones within 5 km. */
export function findPositionWalks(
  context: JourneyContext,
  position: Coordinates,
): EndpointWalk[] {
  const limitMeters = MAX_STOP_DISTANCE_METERS * DETOUR_FACTOR;
  let radiusMeters = MAX_ACCESS_SECONDS * context.options.walkSpeed;
  const nearbyWalks = findWalksWithin(context, position, radiusMeters);
  while (nearbyWalks.length === 0 && radiusMeters < limitMeters) {
    radiusMeters = Math.min(2 * radiusMeters, limitMeters);
    const nearestMeters = Math.min(
      ...findWalksWithin(context, position, radiusMeters).map(
        walk => walk.meters,
      ),
    );
    if (nearestMeters < Infinity) {
      return findWalksWithin(
        context,
        position,
        nearestMeters + NEARBY_STOP_METERS,
      );
    }
  }
  return nearbyWalks;
}

/** Lists the station's platforms, at no distance, and the other stops within 500 m of one. */
export function findStationWalks(
  context: JourneyContext,
  stationIndex: number,
): EndpointWalk[] {
  const { stops, stations, transfers } = context.timetable;
  const position = getPoint(stations, stationIndex);
  // The transfer graph leaves out stations without service.
  if (stations.modeMasks[stationIndex] === 0 && !Number.isNaN(position.lat)) {
    return findWalksWithin(
      context,
      position,
      NEARBY_STOP_METERS * DETOUR_FACTOR,
    );
  }
  const { meters } = new TransferRules(transfers.forward, context.options);
  const { offsets, values: stopIndexes } = transfers.forward.edges;
  const walks = new Map<number, EndpointWalk>();
  for (const platform of getIndexList(stations.platforms, stationIndex)) {
    walks.set(platform, createEndpointWalk(context, platform, platform, 0));
    for (let edge = offsets[platform]; edge < offsets[platform + 1]; edge++) {
      const stopIndex = stopIndexes[edge];
      if (
        meters[edge] < (walks.get(stopIndex)?.meters ?? NO_WALK) &&
        getMetersBetween(
          getPoint(stops, platform),
          getPoint(stops, stopIndex),
        ) <= NEARBY_STOP_METERS
      ) {
        walks.set(
          stopIndex,
          createEndpointWalk(context, platform, stopIndex, meters[edge]),
        );
      }
    }
  }
  return [...walks.values()];
}
