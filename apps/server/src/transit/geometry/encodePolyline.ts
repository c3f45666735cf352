import polylineCodec from '@mapbox/polyline';
import type { Coordinates } from '@taktline/core';

/** Leaves out 0, 0, the position of a stop without coordinates. */
export function encodePolyline(points: Coordinates[]): string {
  return polylineCodec.encode(
    points
      .filter(({ lat, lon }) => lat !== 0 || lon !== 0)
      .map(({ lat, lon }) => [lat, lon]),
  );
}
