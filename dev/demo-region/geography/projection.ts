/**
 * The region has three coordinate systems:
 * - grid: cells of the network diagram, in which the network is defined;
 * - block: the street lattice, which is the grid stretched outside the city;
 * - WGS 84: the lattice, rotated and bent by noise.
 */
import {
  getLongitudeScale,
  METERS_PER_DEGREE,
  type Coordinates,
} from '@taktline/core';
import { createNoise } from './random';
import type { Point } from './vector';

export const BLOCK_METERS = 125;
const CITY_RADIUS_CELLS = 8;
const CITY_BLOCKS_PER_CELL = 4;
const RURAL_BLOCKS_PER_CELL = 16;
const ORIGIN = { lat: 50.5, lon: 10 };
const ROTATION_RADIANS = 0.2;
const WARP_OCTAVES = [
  { wavelengthMeters: 9000, amplitudeMeters: 380 },
  { wavelengthMeters: 2600, amplitudeMeters: 75 },
];
const sampleEastNoise = createNoise('warp-east');
const sampleNorthNoise = createNoise('warp-north');

function stretchAxis(cells: number): number {
  const ruralCells =
    Math.sign(cells) * Math.max(0, Math.abs(cells) - CITY_RADIUS_CELLS);
  return (
    (cells - ruralCells) * CITY_BLOCKS_PER_CELL +
    ruralCells * RURAL_BLOCKS_PER_CELL
  );
}

export function convertGridToBlock([east, north]: Point): Point {
  return [stretchAxis(east), stretchAxis(north)];
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function projectBlock(block: Point): Coordinates {
  const x = block[0] * BLOCK_METERS;
  const y = block[1] * BLOCK_METERS;
  let east = x * Math.cos(ROTATION_RADIANS) - y * Math.sin(ROTATION_RADIANS);
  let north = x * Math.sin(ROTATION_RADIANS) + y * Math.cos(ROTATION_RADIANS);
  for (const { wavelengthMeters, amplitudeMeters } of WARP_OCTAVES) {
    const phase = [x / wavelengthMeters, y / wavelengthMeters] as const;
    east += amplitudeMeters * sampleEastNoise(...phase);
    north += amplitudeMeters * sampleNorthNoise(...phase);
  }
  const longitudeScale = getLongitudeScale(ORIGIN.lat);
  return {
    lat: roundDegrees(ORIGIN.lat + north / METERS_PER_DEGREE),
    lon: roundDegrees(ORIGIN.lon + east / METERS_PER_DEGREE / longitudeScale),
  };
}
