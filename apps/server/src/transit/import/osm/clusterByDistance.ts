import { getMetersBetween, type Coordinates } from '@taktline/core';

/** Single linkage: a point joins a cluster if it is within `maxMeters` of any member. */
export function clusterByDistance<Point extends Coordinates>(
  points: Point[],
  maxMeters: number,
): Point[][] {
  const unassignedPoints = new Set(points);
  const clusters: Point[][] = [];
  for (const seed of unassignedPoints) {
    const cluster = [seed];
    unassignedPoints.delete(seed);
    for (const member of cluster) {
      for (const point of unassignedPoints) {
        if (getMetersBetween(member, point) <= maxMeters) {
          unassignedPoints.delete(point);
          cluster.push(point);
        }
      }
    }
    clusters.push(cluster);
  }
  return clusters;
}
