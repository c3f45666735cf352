import type { Replica } from '../geography/replicas';
import { formatPointKey, type Point } from '../geography/vector';
import { createHouses } from '../town/createHouses';
import { createStreets } from '../town/createStreets';
import { LANDMARKS } from '../town/landmarks';
import { encodeOsmPbf, type OsmNode, type OsmWay } from './encodeOsmPbf';

export function createOsmPbf(replicas: Replica[]): Buffer {
  const streets = createStreets();
  const houses = createHouses(streets);
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  for (const replica of replicas) {
    const streetNodeIds = new Map<string, number>();
    // Ids count from 1, so `push` returns the new node's id.
    const addNode = (block: Point, tags: OsmNode['tags']) =>
      nodes.push({
        id: nodes.length + 1,
        tags,
        ...replica.projectBlock(block),
      });

    for (const { name, highway, isBridge, points } of streets) {
      const nodeIds = points.map(point => {
        const key = formatPointKey(point);
        const nodeId = streetNodeIds.get(key) ?? addNode(point, {});
        streetNodeIds.set(key, nodeId);
        return nodeId;
      });
      const tags = {
        highway,
        ...(name && { name }),
        ...(isBridge && { bridge: 'yes' }),
      };
      ways.push({ id: ways.length + 1, nodeIds, tags });
    }
    for (const { center, streetName, houseNumber, locality } of houses) {
      addNode(center, {
        'addr:street': streetName,
        'addr:housenumber': String(houseNumber),
        'addr:city': replica.formatName(locality),
      });
    }
    for (const { block, name, key, value } of LANDMARKS) {
      addNode(block, { name: replica.formatName(name), [key]: value });
    }
  }
  return encodeOsmPbf(nodes, ways);
}
