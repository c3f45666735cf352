import type { Coordinates } from '@taktline/core';

export function roundCoordinates(
  { lat, lon }: Coordinates,
  fractionDigits: number,
): Coordinates {
  return {
    lat: Number(lat.toFixed(fractionDigits)),
    lon: Number(lon.toFixed(fractionDigits)),
  };
}
