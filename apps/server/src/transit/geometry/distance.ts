export {
  getDistanceBetween,
  getDistanceMeters,
  getLongitudeScale,
  getRadiusBounds,
  METERS_PER_DEGREE,
} from '@taktline/core';
