import type { Coordinates } from '@taktline/core';
import { getDistanceBetween } from '../geometry/distance';
import { getPoint } from '../geometry/PointArrays';
import { createEdgeFinder, type EdgePosition } from './createEdgeFinder';
import {
  EDGE_IS_SNAPPABLE,
  EDGE_IS_SNAPPABLE_STEP_FREE,
  type StreetNetwork,
} from './StreetNetwork';

/** Converts a straight-line distance to a walking distance where no ways are known. */
export const DETOUR_FACTOR = 1.3;
/** A stop or position farther than this from every way is outside the extract. */
export const MAX_STOP_SNAP_METERS = 150;
const MAX_POSITION_SNAP_METERS = 300;
/** How much farther than the nearest way a step-free way may be. */
const STEP_FREE_SNAP_TOLERANCE_METERS = 15;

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

export function createWalkLocator(
  { graph, stops }: StreetNetwork,
  avoidSteps: boolean,
): (endpoint: WalkEndpoint) => WalkLocation {
  const findEdge = graph && createEdgeFinder(graph);
  const stopLocations = new Array<WalkLocation | undefined>(stops.lats.length);

  function snapPosition(position: Coordinates, maxMeters: number) {
    const link = findEdge?.(position, maxMeters, EDGE_IS_SNAPPABLE);
    if (!link || !avoidSteps) {
      return link;
    }
    const radiusMeters = link.connectorMeters + STEP_FREE_SNAP_TOLERANCE_METERS;
    return (
      findEdge?.(position, radiusMeters, EDGE_IS_SNAPPABLE_STEP_FREE) ?? link
    );
  }

  function locatePosition(
    position: Coordinates,
    maxMeters: number,
  ): WalkLocation {
    const link = snapPosition(position, maxMeters);
    return {
      lat: position.lat,
      lon: position.lon,
      links: link ? [link] : [],
      unmappedRadiusMeters: link?.connectorMeters ?? Infinity,
    };
  }

  function locateStop(stopIndex: number): WalkLocation {
    const { entranceOffsets, entrances } = stops;
    const position = getPoint(stops, stopIndex);
    const links: StreetLink[] = [];
    for (
      let index = entranceOffsets[stopIndex];
      index < entranceOffsets[stopIndex + 1];
      index++
    ) {
      const entrance = getPoint(entrances, index);
      const link = snapPosition(entrance, MAX_STOP_SNAP_METERS);
      if (link) {
        const hasSteps = entrances.hasSteps[index] === 1;
        link.connectorMeters +=
          avoidSteps && hasSteps
            ? Infinity
            : Math.round(
                getDistanceBetween(entrance, position) * DETOUR_FACTOR,
              );
        links.push({ ...link, hasSteps });
      }
    }
    return links.length > 0
      ? { lat: position.lat, lon: position.lon, links, unmappedRadiusMeters: 0 }
      : locatePosition(position, MAX_STOP_SNAP_METERS);
  }

  return endpoint =>
    typeof endpoint === 'number'
      ? (stopLocations[endpoint] ??= locateStop(endpoint))
      : locatePosition(endpoint, MAX_POSITION_SNAP_METERS);
}
