import { BLOCK_METERS } from '../geography/projection';
import {
  formatPointKey,
  getDistance,
  listPairs,
  offsetPoint,
  type Point,
} from '../geography/vector';
import { LINES, type Line } from './lines';
import type { Station } from './stations';

/** `[forward, right]` in meters from the station's center, in the direction of departure. */
const PLATFORM_OFFSETS: Record<Line['mode'], Point> = {
  tram: [28, 6],
  bus: [62, 8],
  suburban: [44, 7],
  regional: [78, 7],
};

export interface Platform {
  id: string;
  code: string;
  station: Station;
  mode: Line['mode'];
  block: Point;
}

/** One direction of a line. */
export interface Pattern {
  line: Line;
  directionId: number;
  blocks: Point[];
  stops: { platform: Platform; distanceMeters: number }[];
}

function createPlatformCode(mode: Line['mode'], siblings: Platform[]): string {
  const busCount = siblings.filter(sibling => sibling.mode === 'bus').length;
  return mode === 'bus'
    ? 'ABCD'[busCount]
    : String(siblings.length - busCount + 1);
}

export function measurePathMeters(blocks: Point[]): number {
  return listPairs(blocks).reduce(
    (sum, pair) => sum + getDistance(...pair) * BLOCK_METERS,
    0,
  );
}

/** Lines of one mode that leave a station in the same direction share a platform. */
export function createPatterns() {
  const platforms = new Map<string, Platform>();

  function assignPlatform(
    station: Station,
    mode: Line['mode'],
    nextBlock: Point,
  ): Platform {
    const key = `${station.id} ${mode} ${formatPointKey(nextBlock)}`;
    const code = createPlatformCode(
      mode,
      [...platforms.values()].filter(other => other.station === station),
    );
    const [forward, right] = PLATFORM_OFFSETS[mode];
    const platform = platforms.get(key) ?? {
      id: `${station.id}-${code}`,
      code,
      station,
      mode,
      block: offsetPoint(
        station.block,
        nextBlock,
        forward / BLOCK_METERS,
        right / BLOCK_METERS,
      ),
    };
    platforms.set(key, platform);
    return platform;
  }

  function createPattern(line: Line, directionId: number): Pattern {
    const blocks = directionId === 0 ? line.blocks : line.blocks.toReversed();
    const stations =
      directionId === 0 ? line.stations : line.stations.toReversed();
    const stops = stations.map(station => {
      const index = blocks.findIndex(
        block => getDistance(block, station.block) === 0,
      );
      return {
        // A trip ends at the platform from which the opposite direction starts.
        platform: assignPlatform(
          station,
          line.mode,
          blocks[index + 1] ?? blocks[index - 1],
        ),
        distanceMeters: measurePathMeters(blocks.slice(0, index + 1)),
      };
    });
    return { line, directionId, blocks, stops };
  }

  const patterns = LINES.flatMap(line => [
    createPattern(line, 0),
    createPattern(line, 1),
  ]);
  return { patterns, platforms: [...platforms.values()] };
}
