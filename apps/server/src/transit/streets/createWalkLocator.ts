import type { Coordinates } from '@taktline/core';
import { getPoint } from '../geometry/PointArrays';
import { createEdgeFinder, type EdgePosition } from './createEdgeFinder';
import { estimateWalkMeters } from './estimateWalkMeters';
import {
  EDGE_HAS_STEPS,
  EDGE_IS_SNAPPABLE,
  EDGE_IS_SNAPPABLE_STEP_FREE,
  type StreetNetwork,
} from './StreetNetwork';

/** A stop or position farther than this from every way is outside the extract. */
export const MAX_STOP_SNAP_METERS = 150;
const MAX_POSITION_SNAP_METERS = 300;
/** How much farther than the nearest way a step-free way may be. */
const STEP_FREE_SNAP_TOLERANCE_METERS = 25;

/** A stop index or a position. */
export type WalkEndpoint = number | Coordinates;

/** `hasSteps` marks a station entrance that is not step-free. */
type StreetLink = EdgePosition & { hasSteps?: boolean };

export interface WalkLocation extends Coordinates {
  /** Empty outside the extract. */
  links: StreetLink[];
  /** The radius around the location that contains no way. */
  unmappedRadiusMeters: number;
}

function createLocation(
  { lat, lon }: Coordinates,
  links: StreetLink[],
): WalkLocation {
  const usableLink = links.find(link => link.connectorMeters < Infinity);
  const unmappedRadiusMeters =
    links.length === 0 ? Infinity : (usableLink?.connectorMeters ?? 0);
  return { lat, lon, links, unmappedRadiusMeters };
}

export function createWalkLocator(
  { graph, stops }: StreetNetwork,
  avoidSteps: boolean,
): (endpoint: WalkEndpoint) => WalkLocation {
  const findEdges = graph && createEdgeFinder(graph);
  const stopLocations = new Array<WalkLocation | undefined>(stops.lats.length);

  function snapPosition(
    position: Coordinates,
    maxMeters: number,
    isKnownStepFree: boolean,
  ): StreetLink[] {
    if (!findEdges) {
      return [];
    }
    const links = findEdges(position, maxMeters, EDGE_IS_SNAPPABLE);
    if (links.length === 0 || !avoidSteps) {
      return links;
    }
    // OSM often lacks the elevators of a platform that the feed declares accessible.
    const radiusMeters = isKnownStepFree
      ? maxMeters
      : links[0].connectorMeters + STEP_FREE_SNAP_TOLERANCE_METERS;
    const stepFreeLinks = findEdges(
      position,
      radiusMeters,
      EDGE_IS_SNAPPABLE_STEP_FREE,
    );
    return stepFreeLinks.length > 0
      ? stepFreeLinks
      : links.map(link =>
          graph.edges.flags[link.edgeIndex] & EDGE_HAS_STEPS
            ? { ...link, connectorMeters: Infinity }
            : link,
        );
  }

  function locateStop(stopIndex: number): WalkLocation {
    const { entranceOffsets, entrances } = stops;
    const position = getPoint(stops, stopIndex);
    const isKnownStepFree = stops.isWheelchairAccessible[stopIndex] === 1;
    const links: StreetLink[] = [];
    for (
      let index = entranceOffsets[stopIndex];
      index < entranceOffsets[stopIndex + 1];
      index++
    ) {
      const entrance = getPoint(entrances, index);
      const hasSteps = entrances.hasSteps[index] === 1;
      const passageMeters =
        avoidSteps && hasSteps
          ? Infinity
          : estimateWalkMeters(entrance, position);
      for (const link of snapPosition(
        entrance,
        MAX_STOP_SNAP_METERS,
        isKnownStepFree,
      )) {
        links.push({
          ...link,
          connectorMeters: link.connectorMeters + passageMeters,
          hasSteps,
        });
      }
    }
    return links.length > 0
      ? { ...createLocation(position, links), unmappedRadiusMeters: 0 }
      : createLocation(
          position,
          snapPosition(position, MAX_STOP_SNAP_METERS, isKnownStepFree),
        );
  }

  return endpoint =>
    typeof endpoint === 'number'
      ? (stopLocations[endpoint] ??= locateStop(endpoint))
      : createLocation(
          endpoint,
          snapPosition(endpoint, MAX_POSITION_SNAP_METERS, false),
        );
}
