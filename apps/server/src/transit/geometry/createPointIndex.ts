import {
  getDistanceMeters,
  getRadiusBounds,
  type Coordinates,
} from '@taktline/core';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import type { PointArrays } from './PointArrays';

interface PointIndex {
  /** Visits the points within `radiusMeters` of `center`, in no particular order. */
  visitPointsWithin(
    center: Coordinates,
    radiusMeters: number,
    visitPoint: (pointIndex: number, meters: number) => void,
  ): void;
  findNearestPoint(
    center: Coordinates,
    radiusMeters: number,
  ): number | undefined;
}

/** Points with a NaN latitude are left out. */
export function createPointIndex({ lats, lons }: PointArrays): PointIndex {
  const pointIndexes = Uint32Array.from(lats, (_lat, index) => index).filter(
    index => !Number.isNaN(lats[index]),
  );
  const tree = new KDBush(pointIndexes.length);
  pointIndexes.forEach(index => tree.add(lons[index], lats[index]));
  tree.finish();
  return {
    findNearestPoint: ({ lat, lon }, radiusMeters) =>
      around(tree, lon, lat, 1, radiusMeters / 1000).map(
        itemIndex => pointIndexes[itemIndex],
      )[0],
    visitPointsWithin(center, radiusMeters, visitPoint) {
      for (const itemIndex of tree.range(
        ...getRadiusBounds(center, radiusMeters),
      )) {
        const index = pointIndexes[itemIndex];
        const meters = getDistanceMeters(
          center.lat,
          center.lon,
          lats[index],
          lons[index],
        );
        if (meters <= radiusMeters) {
          visitPoint(index, meters);
        }
      }
    },
  };
}
