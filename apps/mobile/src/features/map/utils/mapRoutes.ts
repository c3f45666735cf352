import polylineCodec from '@mapbox/polyline';
import type { Coordinates, Journey, Leg, Line, Trip } from '@taktline/core';
import { isTransitLeg } from '../../../utils/transitLeg';

type NamedPoint = Coordinates & { name: string };

export interface RouteSegment {
  /** Null for a walk. */
  line: Line | null;
  path: Coordinates[];
  stops: NamedPoint[];
}

/** What the map draws of a journey or a trip. */
export interface MapRoute {
  segments: RouteSegment[];
  origin?: NamedPoint;
  destination?: NamedPoint;
}

function decodePath(polyline: string): Coordinates[] {
  return polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}

/** Has at least two points, as a GeoJSON LineString requires. */
export function getLegPath(leg: Leg): Coordinates[] {
  const path = decodePath(leg.polyline);
  return path.length > 1 ? path : [leg.from, leg.to];
}

export function createJourneyRoute({ legs, from, to }: Journey): MapRoute {
  const segments = legs.map(leg =>
    isTransitLeg(leg)
      ? { line: leg, path: getLegPath(leg), stops: [leg.from, leg.to] }
      : { line: null, path: getLegPath(leg), stops: [] },
  );
  return { segments, origin: from, destination: to };
}

export function createTripRoute(trip: Trip): MapRoute {
  const path = decodePath(trip.polyline);
  return {
    segments: [
      {
        line: trip,
        path: path.length > 1 ? path : trip.stopTimes,
        stops: trip.stopTimes,
      },
    ],
  };
}
