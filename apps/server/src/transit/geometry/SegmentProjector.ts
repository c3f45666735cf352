import {
  getLongitudeScale,
  METERS_PER_DEGREE,
  type Coordinates,
} from '@taktline/core';
import type { PointArrays } from './PointArrays';

/** Projects one position onto many segments without allocating. */
export class SegmentProjector {
  /** Where the last projection met its segment, from 0 (start) to 1 (end). */
  fraction = 0;
  private readonly longitudeScale: number;

  constructor(private readonly position: Coordinates) {
    this.longitudeScale = getLongitudeScale(position.lat);
  }

  /** Returns the distance to the segment in meters and sets `fraction`. */
  projectOntoSegment({ lats, lons }: PointArrays, index: number): number {
    const startX = (lons[index] - this.position.lon) * this.longitudeScale;
    const startY = lats[index] - this.position.lat;
    const deltaX = (lons[index + 1] - lons[index]) * this.longitudeScale;
    const deltaY = lats[index + 1] - lats[index];
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const lineFraction =
      squaredLength && -(startX * deltaX + startY * deltaY) / squaredLength;
    this.fraction = Math.min(1, Math.max(0, lineFraction));
    const x = startX + deltaX * this.fraction;
    const y = startY + deltaY * this.fraction;
    return Math.sqrt(x * x + y * y) * METERS_PER_DEGREE;
  }
}
