import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { MIB } from '../../byteUnits';
import type { ImportSources } from '../import/ImportSources';
import { SNAPSHOT_FORMAT_VERSION, type Snapshot } from './Snapshot';
import { decodeSnapshot } from './snapshotEncoding';
import type { LockedSnapshotStore, SnapshotStore } from './snapshotModels';
import { splitIntoChunks } from './splitIntoChunks';

const CHUNK_BYTES = MIB;
/** Each format version has its own file, so old and new servers can run side by side. */
const COMPILED_FILE = `compiled-v${SNAPSHOT_FORMAT_VERSION}`;
const SOURCE_FILES = {
  gtfsZip: 'gtfs.zip',
  osmPbf: 'extract.osm.pbf',
  options: 'options.json',
};

async function writeFile(
  { chunkRows, transaction }: LockedSnapshotStore,
  snapshotId: number,
  fileName: string,
  bytes: Buffer,
): Promise<void> {
  // The zip and the PBF are compressed already.
  const level =
    fileName === COMPILED_FILE
      ? constants.Z_BEST_SPEED
      : constants.Z_NO_COMPRESSION;
  for (const [chunkIndex, chunk] of splitIntoChunks(
    bytes,
    CHUNK_BYTES,
  ).entries()) {
    const gzippedBytes = await promisify(gzip)(chunk, { level });
    await chunkRows.create(
      {
        snapshotId,
        fileName,
        chunkIndex,
        fileSize: bytes.length,
        gzippedBytes,
      },
      { transaction, returning: false },
    );
  }
}

/** Returns null if the snapshot has no such file. */
async function readFile(
  { chunkRows, transaction }: SnapshotStore,
  snapshotId: number,
  fileName: string,
) {
  let bytes: Buffer<SharedArrayBuffer> | undefined;
  for (let chunkIndex = 0, offset = 0; offset !== bytes?.length; chunkIndex++) {
    const chunk = await chunkRows.findOne({
      where: { snapshotId, fileName, chunkIndex },
      raw: true,
      transaction,
    });
    if (!chunk) {
      return null;
    }
    bytes ??= Buffer.from(new SharedArrayBuffer(chunk.fileSize));
    offset += (
      await promisify(gunzip)(chunk.gzippedBytes, {
        chunkSize: 2 * CHUNK_BYTES,
      })
    ).copy(bytes, offset);
  }
  return bytes;
}

export function writeCompiledSnapshot(
  store: LockedSnapshotStore,
  snapshotId: number,
  bytes: Buffer,
): Promise<void> {
  return writeFile(store, snapshotId, COMPILED_FILE, bytes);
}

/** Returns null if the snapshot has not been compiled to this server's format version. */
export async function readCompiledSnapshot(
  store: SnapshotStore,
  snapshotId: number,
): Promise<Snapshot | null> {
  const bytes = await readFile(store, snapshotId, COMPILED_FILE);
  return bytes && decodeSnapshot(bytes.buffer);
}

export async function writeSources(
  store: LockedSnapshotStore,
  snapshotId: number,
  sources: ImportSources,
): Promise<void> {
  await writeFile(store, snapshotId, SOURCE_FILES.gtfsZip, sources.gtfsZip);
  await writeFile(
    store,
    snapshotId,
    SOURCE_FILES.options,
    Buffer.from(JSON.stringify(sources.options)),
  );
  if (sources.osmPbf) {
    await writeFile(store, snapshotId, SOURCE_FILES.osmPbf, sources.osmPbf);
  }
}

export async function readSources(
  store: SnapshotStore,
  snapshotId: number,
): Promise<ImportSources> {
  const gtfsZip = await readFile(store, snapshotId, SOURCE_FILES.gtfsZip);
  const optionsJson = await readFile(store, snapshotId, SOURCE_FILES.options);
  if (!gtfsZip || !optionsJson) {
    throw new Error(`Snapshot ${snapshotId} has no source files`);
  }
  return {
    gtfsZip,
    osmPbf: await readFile(store, snapshotId, SOURCE_FILES.osmPbf),
    options: JSON.parse(optionsJson.toString()),
  };
}
