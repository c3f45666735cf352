import { createRandom } from '../geography/random';
import { getDistance, offsetPoint, type Point } from '../geography/vector';
import { STATIONS } from '../network/stations';
import { CITY_AREAS, findArea, RESIDENTIAL_AREAS } from './areas';
import type { Street } from './createStreets';

const SETBACK_BLOCKS = 0.1;

export interface House {
  streetName: string;
  houseNumber: number;
  locality: string;
  center: Point;
  outline: Point[];
}

/** Returns the four lots along one block: odd numbers on the left, even ones on the right. */
function listLots(
  previous: Point,
  midpoint: Point,
  next: Point,
  getRandom: () => number,
) {
  return (
    [
      [previous, 1],
      [previous, -1],
      [next, -1],
      [next, 1],
    ] as const
  ).map(([junction, side]) => {
    const start = 0.01 + 0.03 * getRandom();
    const end = getDistance(midpoint, junction) * (0.42 + 0.14 * getRandom());
    const rear = SETBACK_BLOCKS + 0.09 + 0.06 * getRandom();
    const getLotPoint = (along: number, across: number) =>
      offsetPoint(midpoint, junction, along, side * across);
    return {
      center: getLotPoint((start + end) / 2, (SETBACK_BLOCKS + rear) / 2),
      outline: [
        getLotPoint(start, SETBACK_BLOCKS),
        getLotPoint(end, SETBACK_BLOCKS),
        getLotPoint(end, rear),
        getLotPoint(start, rear),
      ],
    };
  });
}

export function createHouses(streets: Street[]): House[] {
  const getRandom = createRandom('houses');
  const lastHouseNumbers = new Map<string, number>();
  const houses: House[] = [];
  for (const { name: streetName, points } of streets.filter(
    street => !street.isBridge,
  )) {
    for (let index = 1; index < points.length; index += 2) {
      const area = findArea(RESIDENTIAL_AREAS, points[index]);
      if (!area || !streetName) {
        continue;
      }
      const { locality } = STATIONS[RESIDENTIAL_AREAS.indexOf(area)];
      const key = `${streetName}, ${locality}`;
      for (const lot of listLots(
        points[index - 1],
        points[index],
        points[index + 1],
        getRandom,
      )) {
        const houseNumber = (lastHouseNumbers.get(key) ?? 0) + 1;
        lastHouseNumbers.set(key, houseNumber);
        houses.push({ streetName, houseNumber, locality, ...lot });
      }
    }
  }
  return houses.filter(({ center }) => !findArea(CITY_AREAS, center));
}
