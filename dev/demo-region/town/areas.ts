import { createNoise, createRandom } from '../geography/random';
import { getDistance, type Point } from '../geography/vector';
import { STATIONS } from '../network/stations';

const OUTLINE_POINT_COUNT = 48;
const WOOD_CANDIDATE_COUNT = 130;
const SETTLEMENT_RADIUS_BLOCKS = { city: 4.4, town: 5.4, village: 2.7 };

/** An ellipse with an irregular edge. Lengths are in blocks. */
export interface Area {
  kind:
    | 'park'
    | 'cemetery'
    | 'hospital'
    | 'lake'
    | 'airfield'
    | 'wood'
    | 'residential';
  name?: string;
  center: Point;
  radii: Point;
}

export const CITY_AREAS: Area[] = (
  [
    ['park', 'North Park', -4, 29.5, 3.4, 3],
    ['park', 'Botanical Garden', -11, 25.5, 2.4, 2],
    ['park', 'Zoo Meadows', -18.5, 27, 2.6, 2.2],
    ['park', 'Castle Gardens', -12.5, -2, 2.4, 1.4],
    ['park', 'Chestnut Park', 4, 15, 2.7, 3],
    ['park', 'Heron Meadow', 20.3, 13.5, 2.6, 3.2],
    ['park', 'Newtown Common', -14, -20, 3.6, 2.3],
    ['park', 'Racecourse Grounds', 5, -27.5, 3.6, 2],
    ['park', 'Vineyard Hill', -20, 6, 2.6, 3.2],
    ['cemetery', 'West Cemetery', -20.5, -4.6, 2.6, 2.3],
    ['hospital', undefined, 12, 5.9, 2, 1.4],
    ['lake', 'Swan Lake', 30.5, 23.8, 4.2, 2.4],
    ['airfield', undefined, 37, -27, 7.5, 2.8],
  ] as const
).map(([kind, name, east, north, ...radii]) => ({
  kind,
  name,
  center: [east, north],
  radii,
}));

export const RESIDENTIAL_AREAS: Area[] = STATIONS.map(
  ({ block, settlement }) => {
    const radius = SETTLEMENT_RADIUS_BLOCKS[settlement];
    return { kind: 'residential', center: block, radii: [radius, radius] };
  },
);

export function createWoods(): Area[] {
  const getRandom = createRandom('woods');
  return Array.from({ length: WOOD_CANDIDATE_COUNT }, (): Area => ({
    kind: 'wood',
    center: [(getRandom() - 0.5) * 270, (getRandom() - 0.5) * 190],
    radii: [4 + getRandom() * 9, 4 + getRandom() * 7],
  })).filter(({ center, radii }) =>
    STATIONS.every(
      ({ block }) => getDistance(block, center) > Math.max(...radii) + 6,
    ),
  );
}

const sampleNoise = createNoise('areas');

function getRadiusFactor({ center, kind }: Area, angle: number): number {
  const roughness = kind === 'wood' ? 0.28 : 0.13;
  return (
    1 +
    roughness *
      sampleNoise(
        center[0] + 0.8 * Math.cos(angle),
        center[1] + 0.8 * Math.sin(angle),
      )
  );
}

export function findArea(areas: Area[], block: Point): Area | undefined {
  return areas.find(area => {
    const east = (block[0] - area.center[0]) / area.radii[0];
    const north = (block[1] - area.center[1]) / area.radii[1];
    const distance = Math.sqrt(east ** 2 + north ** 2);
    return (
      distance < 2 && distance < getRadiusFactor(area, Math.atan2(north, east))
    );
  });
}

export function createOutline(area: Area): Point[] {
  return Array.from({ length: OUTLINE_POINT_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / OUTLINE_POINT_COUNT;
    const factor = getRadiusFactor(area, angle);
    return [
      area.center[0] + factor * area.radii[0] * Math.cos(angle),
      area.center[1] + factor * area.radii[1] * Math.sin(angle),
    ];
  });
}
