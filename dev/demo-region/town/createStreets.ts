import { createNoise } from '../geography/random';
import {
  addScaledVector,
  formatPointKey,
  interpolatePoint,
  subtractPoints,
  type Point,
} from '../geography/vector';
import {
  createStreetEdges,
  isMainRoad,
  type Highway,
  type StreetEdge,
} from './createStreetEdges';
import { isNearRiver } from './river';
import {
  createNameSequence,
  MAIN_ROAD_SUFFIXES,
  SIDE_STREET_SUFFIXES,
} from './streetNames';

const MAIN_ROAD_LENGTH_BLOCKS = 16;
const SIDE_STREET_LENGTH_BLOCKS = 11;
const BEND_AMPLITUDE_BLOCKS = 0.3;
const BEND_WAVELENGTH_BLOCKS = 4.3;
const FIXED_NAMES: [string, Point, Point][] = [
  ['Mill Street', [-8, -8], [-8, -7]],
  ['Station Road', [0, 0], [1, 0]],
  ['Market Street', [-8, 0], [-7, 0]],
  ['Hospital Road', [12, 4], [13, 4]],
];

export interface Street {
  name?: string;
  highway: Highway;
  isBridge: boolean;
  /** Junctions at even indexes and the midpoints between them at odd ones, in blocks. */
  points: Point[];
}

/** Edges with one key are collinear, close together and share a name. */
function getStreetKey({ from, to, highway }: StreetEdge): string {
  const [east, north] = subtractPoints(to, from);
  const row = from[1] * east - from[0] * north;
  const position = east === 0 ? from[1] : from[0];
  const section = isMainRoad(highway)
    ? `main ${Math.floor(position / MAIN_ROAD_LENGTH_BLOCKS)}`
    : Math.floor((position + 3 * row) / SIDE_STREET_LENGTH_BLOCKS);
  return [east, north, row, section].join();
}

function createNameLookup() {
  const getMainRoadName = createNameSequence(MAIN_ROAD_SUFFIXES);
  const getSideStreetName = createNameSequence(SIDE_STREET_SUFFIXES);
  const names = new Map(
    FIXED_NAMES.map(([name, from, to]) => [
      getStreetKey({ from, to, highway: 'primary' }),
      name,
    ]),
  );
  return (key: string, highway: Highway) => {
    if (highway === 'footway' || highway === 'steps') {
      return undefined;
    }
    if (!names.has(key)) {
      names.set(
        key,
        isMainRoad(highway) ? getMainRoadName() : getSideStreetName(),
      );
    }
    return names.get(key);
  };
}

const sampleEastNoise = createNoise('bend-east');
const sampleNorthNoise = createNoise('bend-north');

function bendPoint(block: Point): Point {
  const phase = addScaledVector([0, 0], block, 1 / BEND_WAVELENGTH_BLOCKS);
  return addScaledVector(
    block,
    [sampleEastNoise(...phase), sampleNorthNoise(...phase)],
    BEND_AMPLITUDE_BLOCKS,
  );
}

export function createStreets(): Street[] {
  const edges = createStreetEdges();
  const mainRoadNodeKeys = new Set(
    edges
      .filter(edge => isMainRoad(edge.highway))
      .flatMap(({ from, to }) => [from, to].map(formatPointKey)),
  );
  // Main roads stay on the lattice, because the lines' shapes follow it.
  const locateNode = (block: Point) =>
    mainRoadNodeKeys.has(formatPointKey(block)) ? block : bendPoint(block);
  const getName = createNameLookup();
  const streets: Street[] = [];
  const streetsByEnd = new Map<string, Street>();
  for (const edge of edges) {
    const { from, to, highway } = edge;
    const key = getStreetKey(edge);
    const midpoint = interpolatePoint(from, to, 0.5);
    const isBridge = isMainRoad(highway) && isNearRiver(midpoint, 0.5);
    const formatEndKey = (block: Point) =>
      [key, highway, isBridge, block].join();
    let street = streetsByEnd.get(formatEndKey(from));
    if (!street) {
      street = {
        name: getName(key, highway),
        highway,
        isBridge,
        points: [locateNode(from)],
      };
      streets.push(street);
    }
    street.points.push(
      isMainRoad(highway) ? midpoint : bendPoint(midpoint),
      locateNode(to),
    );
    streetsByEnd.set(formatEndKey(to), street);
  }
  return streets;
}
