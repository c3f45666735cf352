import type { Coordinates } from '@taktline/core';
import { getCentroid } from '../../geometry/getCentroid';
import { hasCoordinates } from '../../geometry/hasCoordinates';
import { appendToGroup } from '../../grouping';
import { GrowableArray } from '../collections/GrowableArray';
import type { OsmTags } from './OsmElement';
import {
  getPointOfInterestCategory,
  getWayFlags,
  isStreet,
  listAliases,
} from './osmTagRules';
import { PositionTable, type NodeLookup } from './PositionTable';
import { readOsmElements } from './readOsmElements';

export interface WalkableWay {
  nodeIndexes: number[];
  flags: number;
}

/** An address, or one way of a street when `houseNumber` is undefined. */
export interface StreetFeature extends Coordinates {
  streetName: string;
  houseNumber?: string;
  city?: string;
}

export interface PointOfInterest extends Coordinates {
  name: string;
  aliases: string[];
  category: string;
  isNotable: boolean;
}

export interface OsmFeatures {
  streetFeatures: StreetFeature[];
  pointsOfInterest: PointOfInterest[];
}

export interface OsmExtract extends OsmFeatures {
  nodes: NodeLookup;
  ways: WalkableWay[];
}

/** Elements may be in any order, so positions are resolved after the last one. */
export async function readOsmExtract(
  pbfBytes: Buffer,
  reportProgress: (message: string) => void,
): Promise<OsmExtract> {
  reportProgress('Reading the OSM extract');
  const positionTable = new PositionTable();
  const ways: { nodeIds: number[]; flags: number }[] = [];
  const streetFeatures: StreetFeature[] = [];
  const pointsOfInterest: PointOfInterest[] = [];
  const unresolvedFeatures: { feature: Coordinates; nodeIds: number[] }[] = [];
  /** Triples of way id, first node id and middle node id, which locate multipolygons. */
  const waySamples = new GrowableArray(Float64Array);
  const relationNodeIdsByWayId = new Map<number, number[][]>();

  function addFeature<Feature extends Coordinates>(
    features: Feature[],
    properties: Omit<Feature, keyof Coordinates>,
    nodeIds: number[],
  ): void {
    const feature = { lat: NaN, lon: NaN, ...properties } as Feature;
    features.push(feature);
    unresolvedFeatures.push({ feature, nodeIds });
  }

  function addTaggedFeatures(tags: OsmTags, nodeIds: number[]): void {
    const streetName = tags['addr:street'] ?? tags['addr:place'];
    for (const text of tags['addr:housenumber']?.split(/[;,]/) ?? []) {
      if (streetName && text.trim()) {
        addFeature(
          streetFeatures,
          { streetName, houseNumber: text.trim(), city: tags['addr:city'] },
          nodeIds,
        );
      }
    }
    const { name } = tags;
    const category =
      name && /\p{L}.|.\p{L}/u.test(name) && getPointOfInterestCategory(tags);
    if (category) {
      addFeature(
        pointsOfInterest,
        {
          name,
          aliases: listAliases(tags),
          category,
          isNotable: Boolean(tags.wikidata ?? tags.wikipedia),
        },
        nodeIds,
      );
    }
  }

  function addWay(id: number, nodeIds: number[], tags: OsmTags): void {
    const middleNodeId = nodeIds[nodeIds.length >> 1];
    [id, nodeIds[0], middleNodeId].forEach(value => waySamples.push(value));
    const flags = getWayFlags(tags);
    if (flags !== undefined) {
      ways.push({ nodeIds, flags });
    }
    if (tags.name && isStreet(tags)) {
      addFeature(streetFeatures, { streetName: tags.name }, [
        nodeIds[(nodeIds.length - 1) >> 1],
        middleNodeId,
      ]);
    }
    addTaggedFeatures(
      tags,
      nodeIds[0] === nodeIds.at(-1) ? nodeIds.slice(1) : nodeIds,
    );
  }

  await readOsmElements(pbfBytes, element => {
    if (element.type === 'node') {
      positionTable.addPosition(element.id, element);
      if (element.tags) {
        addTaggedFeatures(element.tags, [element.id]);
      }
    } else if (element.type === 'way') {
      addWay(element.id, element.refs, element.tags ?? {});
    } else if (
      element.type === 'relation' &&
      element.tags?.type === 'multipolygon'
    ) {
      const nodeIds: number[] = [];
      element.members
        .filter(member => member.type === 'way' && member.role !== 'inner')
        .forEach(({ ref }) =>
          appendToGroup(relationNodeIdsByWayId, ref, nodeIds),
        );
      addTaggedFeatures(element.tags, nodeIds);
    }
  });

  const samples = waySamples.getValues();
  for (let index = 0; index < samples.length; index += 3) {
    relationNodeIdsByWayId
      .get(samples[index])
      ?.forEach(nodeIds =>
        nodeIds.push(samples[index + 1], samples[index + 2]),
      );
  }
  const nodes = positionTable.createLookup();
  for (const { feature, nodeIds } of unresolvedFeatures) {
    Object.assign(
      feature,
      getCentroid(nodes.findNodeIndexes(nodeIds).map(nodes.getPosition)),
    );
  }
  return {
    nodes,
    ways: ways
      .map(({ nodeIds, flags }) => ({
        nodeIndexes: nodes.findNodeIndexes(nodeIds),
        flags,
      }))
      .filter(way => way.nodeIndexes.length > 1),
    streetFeatures: streetFeatures.filter(hasCoordinates),
    pointsOfInterest: pointsOfInterest.filter(hasCoordinates),
  };
}
