import { encodeOsmPbf, type OsmNode } from '../demo-region/osm/encodeOsmPbf';
import { createTestPosition } from './createTestTables';

/**
 * Each key lists points as `east,north` in meters, separated by spaces: one point
 * is a node, several are a way. Ways join at equal points; `?` is a missing node.
 */
export function createTestOsmPbf(
  tagsByGeometry: Record<string, Record<string, string>>,
): Buffer {
  const geometries = Object.keys(tagsByGeometry).map(key => key.split(' '));
  const points = [...new Set(geometries.flat())];
  const nodes = points.flatMap((point, index): OsmNode[] => {
    const [eastMeters, northMeters] = point.split(',').map(Number);
    return point === '?'
      ? []
      : [
          {
            id: index + 1,
            ...createTestPosition(eastMeters, northMeters),
            tags: tagsByGeometry[point] ?? {},
          },
        ];
  });
  const ways = geometries
    .filter(geometry => geometry.length > 1)
    .map((geometry, index) => ({
      id: index + 1,
      nodeIds: geometry.map(point => points.indexOf(point) + 1),
      tags: tagsByGeometry[geometry.join(' ')],
    }));
  return encodeOsmPbf(nodes, ways);
}
