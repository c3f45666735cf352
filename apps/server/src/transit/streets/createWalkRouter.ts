import { getMetersBetween, type Coordinates } from '@taktline/core';
import { createPointIndex } from '../geometry/createPointIndex';
import {
  createWalkLocator,
  type WalkEndpoint,
  type WalkLocation,
} from './createWalkLocator';
import { estimateWalkMeters } from './estimateWalkMeters';
import type { StreetNetwork } from './StreetNetwork';
import { StreetSearch } from './StreetSearch';
import { traceShortestPath } from './traceShortestPath';

const MIN_POINT_SPACING_METERS = 0.1;
/** Lengths are rounded to whole meters before they are compared with `maxMeters`. */
const ROUNDING_METERS = 0.5;

interface WalkOptions {
  maxMeters: number;
  avoidSteps: boolean;
}

export interface Walk {
  meters: number;
  /** Null for an estimated walk. */
  hasSteps: boolean | null;
  /** From the origin to the destination, both included. */
  points: Coordinates[];
}

/** Lengths are whole meters, equal in both directions and in both methods. */
export interface WalkRouter {
  /** Visits every stop within `maxMeters` of walking, in no particular order. */
  findStopWalks(
    origin: WalkEndpoint,
    options: WalkOptions,
    visitStop: (stopIndex: number, meters: number) => void,
  ): void;
  findWalk(
    origin: WalkEndpoint,
    destination: WalkEndpoint,
    options: WalkOptions,
  ): Walk | null;
}

/** True outside the extract, and where no way lies between the two locations. */
function isUnmapped(
  origin: WalkLocation,
  destination: WalkLocation,
  straightMeters: number,
): boolean {
  return (
    straightMeters <=
    Math.max(origin.unmappedRadiusMeters, destination.unmappedRadiusMeters)
  );
}

function createWalkPoints(points: Coordinates[]): Coordinates[] {
  return points
    .filter(
      (point, index) =>
        index === 0 ||
        getMetersBetween(points[index - 1], point) > MIN_POINT_SPACING_METERS,
    )
    .map(({ lat, lon }) => ({ lat, lon }));
}

/** The router holds search state, so each thread creates its own. */
export function createWalkRouter(network: StreetNetwork): WalkRouter {
  const search = network.graph && new StreetSearch(network.graph);
  const stopTree = createPointIndex(network.stops);
  const locateWithSteps = createWalkLocator(network, false);
  const locateStepFree = createWalkLocator(network, true);
  const hasPosition = (endpoint: WalkEndpoint) =>
    typeof endpoint !== 'number' || !Number.isNaN(network.stops.lats[endpoint]);

  return {
    findStopWalks(originEndpoint, { maxMeters, avoidSteps }, visitStop) {
      if (!hasPosition(originEndpoint)) {
        return;
      }
      const locateEndpoint = avoidSteps ? locateStepFree : locateWithSteps;
      const origin = locateEndpoint(originEndpoint);
      const radiusMeters = maxMeters + ROUNDING_METERS;
      search?.runSearch(origin, radiusMeters, avoidSteps);
      stopTree.visitPointsWithin(
        origin,
        radiusMeters,
        (stopIndex, straightMeters) => {
          const destination = locateEndpoint(stopIndex);
          const meters = Math.round(
            !search || isUnmapped(origin, destination, straightMeters)
              ? estimateWalkMeters(origin, destination)
              : search.getMetersTo(destination),
          );
          if (meters <= maxMeters) {
            visitStop(stopIndex, meters);
          }
        },
      );
    },

    findWalk(originEndpoint, destinationEndpoint, { maxMeters, avoidSteps }) {
      if (!hasPosition(originEndpoint) || !hasPosition(destinationEndpoint)) {
        return null;
      }
      const locateEndpoint = avoidSteps ? locateStepFree : locateWithSteps;
      const origin = locateEndpoint(originEndpoint);
      const destination = locateEndpoint(destinationEndpoint);
      const straightMeters = getMetersBetween(origin, destination);
      if (!search || isUnmapped(origin, destination, straightMeters)) {
        const meters = estimateWalkMeters(origin, destination);
        return meters <= maxMeters
          ? {
              meters,
              hasSteps: null,
              points: createWalkPoints([origin, destination]),
            }
          : null;
      }
      search.runSearch(
        origin,
        maxMeters + ROUNDING_METERS,
        avoidSteps,
        destination,
      );
      const meters = Math.round(search.getMetersTo(destination));
      if (meters > maxMeters || meters === Infinity) {
        return null;
      }
      const { points, hasSteps } = traceShortestPath(
        search,
        origin,
        destination,
      );
      return {
        meters,
        hasSteps,
        points: createWalkPoints([origin, ...points, destination]),
      };
    },
  };
}
