/** Field numbers are those of `fileformat.proto` and `osmformat.proto` in the OSM PBF format. */
import { deflateSync } from 'node:zlib';
import type { Coordinates } from '@taktline/core';
import { PbfWriter } from 'pbf';

const MAX_BLOCK_ELEMENT_COUNT = 8000;
const UNITS_PER_DEGREE = 1e7;

type Tags = Record<string, string>;
export type OsmNode = Coordinates & { id: number; tags: Tags };
export type OsmWay = { id: number; nodeIds: number[]; tags: Tags };
type InternString = (text: string) => number;

function encodeMessage(writeFields: (writer: PbfWriter) => void): Uint8Array {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeDeltas(values: number[]): number[] {
  return values.map(
    (value, index) => value - (index > 0 ? values[index - 1] : 0),
  );
}

function encodeFileBlock(
  type: 'OSMHeader' | 'OSMData',
  content: Uint8Array,
): Buffer {
  const blob = encodeMessage(writer => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage(writer => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function writeDenseNodes(
  group: PbfWriter,
  nodes: OsmNode[],
  internString: InternString,
): void {
  const encodeDegrees = (axis: keyof Coordinates) =>
    encodeDeltas(nodes.map(node => Math.round(node[axis] * UNITS_PER_DEGREE)));
  const denseNodes = encodeMessage(writer => {
    writer.writePackedSVarint(1, encodeDeltas(nodes.map(({ id }) => id)));
    writer.writePackedSVarint(8, encodeDegrees('lat'));
    writer.writePackedSVarint(9, encodeDegrees('lon'));
    writer.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [
        ...Object.entries(tags).flat().map(internString),
        0,
      ]),
    );
  });
  group.writeBytesField(2, denseNodes);
}

function writeWays(
  group: PbfWriter,
  ways: OsmWay[],
  internString: InternString,
): void {
  for (const { id, nodeIds, tags } of ways) {
    const way = encodeMessage(writer => {
      writer.writeVarintField(1, id);
      writer.writePackedVarint(2, Object.keys(tags).map(internString));
      writer.writePackedVarint(3, Object.values(tags).map(internString));
      writer.writePackedSVarint(8, encodeDeltas(nodeIds));
    });
    group.writeBytesField(3, way);
  }
}

function encodeDataBlocks<Element>(
  elements: Element[],
  writeGroup: (
    group: PbfWriter,
    elements: Element[],
    internString: InternString,
  ) => void,
): Buffer[] {
  return Array.from(
    { length: Math.ceil(elements.length / MAX_BLOCK_ELEMENT_COUNT) },
    (_, blockIndex) => {
      // Index 0 is reserved: it ends a node's tags.
      const stringIndexes = new Map([['', 0]]);
      const internString: InternString = text => {
        const index = stringIndexes.get(text) ?? stringIndexes.size;
        stringIndexes.set(text, index);
        return index;
      };
      const startIndex = blockIndex * MAX_BLOCK_ELEMENT_COUNT;
      const blockElements = elements.slice(
        startIndex,
        startIndex + MAX_BLOCK_ELEMENT_COUNT,
      );
      const group = encodeMessage(writer =>
        writeGroup(writer, blockElements, internString),
      );
      const stringTable = encodeMessage(writer =>
        [...stringIndexes.keys()].forEach(text =>
          writer.writeStringField(1, text),
        ),
      );
      const block = encodeMessage(writer => {
        writer.writeBytesField(1, stringTable);
        writer.writeBytesField(2, group);
      });
      return encodeFileBlock('OSMData', block);
    },
  );
}

export function encodeOsmPbf(nodes: OsmNode[], ways: OsmWay[]): Buffer {
  const header = encodeMessage(writer => {
    writer.writeStringField(4, 'OsmSchema-V0.6');
    writer.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    encodeFileBlock('OSMHeader', header),
    ...encodeDataBlocks(nodes, writeDenseNodes),
    ...encodeDataBlocks(ways, writeWays),
  ]);
}
