import { Readable, type TransformCallback } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { KIB } from '../../../byteUnits';
import { OperatorError } from '../../../OperatorError';
import { splitIntoChunks } from '../../snapshot/splitIntoChunks';
import type { OsmElement } from './OsmElement';

/** The parser decodes all blocks of a chunk at once, so the size bounds its memory. */
const CHUNK_BYTES = 64 * KIB;

/** The parser throws from its stream callbacks, which would end the process. */
class OsmParser extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    callback: TransformCallback,
  ): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(error as Error);
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch {
      callback(new Error('unexpected end of file'));
    }
  }
}

export async function readOsmElements(
  pbfBytes: Buffer,
  visitElement: (element: OsmElement) => void,
): Promise<void> {
  await pipeline(
    Readable.from(splitIntoChunks(pbfBytes, CHUNK_BYTES)),
    new OsmParser(),
    async (batches: AsyncIterable<OsmElement[]>) => {
      for await (const batch of batches) {
        batch.forEach(visitElement);
      }
    },
  ).catch((error: Error) => {
    throw new OperatorError(
      `osmPath: not a readable OSM PBF file (${error.message})`,
    );
  });
}
