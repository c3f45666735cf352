import { createRandom } from '../geography/random';
import {
  addScaledVector,
  formatPointKey,
  interpolatePoint,
  listPairs,
  type Point,
} from '../geography/vector';
import { LINES } from '../network/lines';
import { isRailMode } from '../network/serviceClasses';
import { STATIONS } from '../network/stations';
import { CITY_AREAS, findArea, RESIDENTIAL_AREAS } from './areas';
import { isNearRiver } from './river';

const GAP_PROBABILITY = 0.2;
const STEPS_PROBABILITY = 0.02;
const MAX_SETTLEMENT_RADIUS_BLOCKS = 6;
const COUNTRY_ROAD_START_BLOCKS = 23;
const EAST: Point = [1, 0];
const NORTH: Point = [0, 1];

export type Highway =
  'primary' | 'secondary' | 'residential' | 'footway' | 'steps';

/** Joins two neighboring lattice nodes; `from` is the western, or else the southern one. */
export interface StreetEdge {
  from: Point;
  to: Point;
  highway: Highway;
}

export function isMainRoad(highway: Highway): boolean {
  return highway === 'primary' || highway === 'secondary';
}

/** Trams and buses run on main roads. Outside the city, a road also accompanies each railway. */
function listMainEdges(): StreetEdge[] {
  return LINES.flatMap(({ mode, blocks }) => {
    const pairs = isRailMode(mode)
      ? listPairs(blocks.map(block => addScaledVector(block, EAST, -1))).filter(
          ([from]) => Math.abs(from[1]) > COUNTRY_ROAD_START_BLOCKS,
        )
      : listPairs(blocks);
    return pairs.map((pair): StreetEdge => {
      const [from, to] = pair.sort((a, b) => a[0] - b[0] || a[1] - b[1]);
      return { from, to, highway: mode === 'tram' ? 'primary' : 'secondary' };
    });
  });
}

function listResidentialNodes(): Map<string, Point> {
  const offsets = Array.from(
    { length: 2 * MAX_SETTLEMENT_RADIUS_BLOCKS + 1 },
    (_, index) => index - MAX_SETTLEMENT_RADIUS_BLOCKS,
  );
  const candidates = new Map(
    STATIONS.flatMap(({ block }) =>
      offsets.flatMap(east =>
        offsets.map(north => addScaledVector(block, [east, north], 1)),
      ),
    ).map(block => [formatPointKey(block), block]),
  );
  // The margin leaves more than one block between the banks' nodes, so only main roads cross.
  return new Map(
    [...candidates].filter(
      ([, block]) =>
        findArea(RESIDENTIAL_AREAS, block) && !isNearRiver(block, 0.45),
    ),
  );
}

function listMinorEdges(): StreetEdge[] {
  const getRandom = createRandom('streets');
  const nodes = listResidentialNodes();
  const stationKeys = new Set(
    STATIONS.map(({ block }) => formatPointKey(block)),
  );
  return [...nodes.values()]
    .flatMap(from =>
      [EAST, NORTH].map(step => ({ from, to: addScaledVector(from, step, 1) })),
    )
    .filter(({ to }) => nodes.has(formatPointKey(to)))
    .flatMap(({ from, to }): StreetEdge[] => {
      const kind = findArea(CITY_AREAS, interpolatePoint(from, to, 0.5))?.kind;
      const isAtStation = [from, to].some(block =>
        stationKeys.has(formatPointKey(block)),
      );
      const randomValue = isAtStation ? 1 : getRandom();
      if (
        kind === 'lake' ||
        kind === 'airfield' ||
        randomValue < GAP_PROBABILITY
      ) {
        return [];
      }
      const highway = kind ? 'footway' : 'residential';
      return [
        {
          from,
          to,
          highway:
            randomValue < GAP_PROBABILITY + STEPS_PROBABILITY
              ? 'steps'
              : highway,
        },
      ];
    });
}

function keepEdgesReachableFromMainRoads(edges: StreetEdge[]): StreetEdge[] {
  const edgesByNode = new Map<string, StreetEdge[]>();
  const listNodeKeys = ({ from, to }: StreetEdge) =>
    [from, to].map(formatPointKey);
  for (const edge of edges) {
    for (const key of listNodeKeys(edge)) {
      edgesByNode.set(key, [...(edgesByNode.get(key) ?? []), edge]);
    }
  }
  const reachableEdges = new Set(
    edges.filter(({ highway }) => isMainRoad(highway)),
  );
  for (const edge of reachableEdges) {
    for (const key of listNodeKeys(edge)) {
      edgesByNode.get(key)?.forEach(neighbor => reachableEdges.add(neighbor));
    }
  }
  return [...reachableEdges];
}

/** Returns the edges from west to east, then from south to north. */
export function createStreetEdges(): StreetEdge[] {
  // Of two edges between the same nodes, the later one replaces the earlier one.
  const edges = new Map(
    [...listMinorEdges(), ...listMainEdges().reverse()].map(edge => [
      [edge.from, edge.to].join(),
      edge,
    ]),
  );
  return keepEdgesReachableFromMainRoads([...edges.values()]).sort(
    (a, b) => a.from[0] - b.from[0] || a.from[1] - b.from[1],
  );
}
