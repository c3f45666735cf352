import { readFile } from 'node:fs/promises';
import { bytesToHeader, TileType } from 'pmtiles';
import { OperatorError } from '../../apps/server/src/OperatorError';

const SIGNATURE = 'PMTiles\x03';
const HEADER_BYTES = 127;

function findDefect(archive: Buffer): string | null {
  if (
    archive.length < HEADER_BYTES ||
    archive.toString('latin1', 0, SIGNATURE.length) !== SIGNATURE
  ) {
    return 'expected a PMTiles archive of version 3';
  }
  const header = bytesToHeader(
    Uint8Array.from(archive.subarray(0, HEADER_BYTES)).buffer,
  );
  if (header.tileType !== TileType.Mvt) {
    return 'expected vector tiles';
  }
  return archive.length < header.tileDataOffset + (header.tileDataLength ?? 0)
    ? 'the file is truncated'
    : null;
}

export async function readTileArchive(tilesPath: string): Promise<Buffer> {
  const archive = await readFile(tilesPath).catch((error: Error) => {
    throw new OperatorError(`${tilesPath}: ${error.message}`);
  });
  const defect = findDefect(archive);
  if (defect) {
    throw new OperatorError(`${tilesPath}: ${defect}`);
  }
  return archive;
}
