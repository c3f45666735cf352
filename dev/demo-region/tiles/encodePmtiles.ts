import {
  BufferWriter,
  Compression,
  S2PMTilesWriter,
  TileType,
} from 's2-pmtiles';

const HEADER_BOUNDS_OFFSET = 102;
const WEB_MERCATOR_BOUNDS = [-180, -85, 180, 85];

export interface Tile {
  zoom: number;
  x: number;
  y: number;
  content: Uint8Array;
}

export async function encodePmtiles(
  tiles: Tile[],
  layerNames: string[],
): Promise<Buffer> {
  const output = new BufferWriter();
  const writer = new S2PMTilesWriter(output, TileType.Pbf, Compression.Gzip);
  for (const { zoom, x, y, content } of tiles) {
    await writer.writeTileXYZ(zoom, x, y, content);
  }
  await writer.commit({
    vector_layers: layerNames.map(id => ({ id, fields: {} })),
  });
  const archive = Buffer.from(output.commit());
  // The writer shortens the signature to "PM" and leaves the bounds at zero. MapLibre Native needs both.
  archive.write('PMTiles');
  WEB_MERCATOR_BOUNDS.forEach((degrees, index) =>
    archive.writeInt32LE(degrees * 1e7, HEADER_BOUNDS_OFFSET + 4 * index),
  );
  return archive;
}
