import { posix } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { crc32, createInflateRaw } from 'node:zlib';
import yauzl, { type Entry, type ZipFile } from 'yauzl';
import { KIB, MIB } from '../../../byteUnits';
import { OperatorError } from '../../../OperatorError';
import { MAX_UNPACKED_BYTES, MAX_ZIP_ENTRY_COUNT } from '../importLimits';
import type { GtfsFiles } from './GtfsFeed';

/** A zip file ends with this record, whose last field is the length of a comment. */
const END_RECORD_SIGNATURE = 'PK\x05\x06';
const END_RECORD_BYTES = 22;
const DEFLATE_METHOD = 8;
const CHUNK_BYTES = 64 * KIB;

/** yauzl inflates in 16 KiB steps, each a round trip to the thread pool. */
async function openEntry(
  zipFile: ZipFile,
  entry: Entry,
): Promise<AsyncIterable<Buffer>> {
  if (entry.compressionMethod !== DEFLATE_METHOD || entry.isEncrypted()) {
    return zipFile.openReadStreamPromise(entry);
  }
  const deflatedStream = await zipFile.openReadStreamPromise(entry, {
    decodeFileData: false,
  });
  return createInflateRaw({ chunkSize: CHUNK_BYTES }).end(
    await buffer(deflatedStream),
  );
}

async function* readEntry(zipFile: ZipFile, entry: Entry) {
  try {
    let checksum = 0;
    let byteCount = 0;
    for await (const chunk of await openEntry(zipFile, entry)) {
      byteCount += chunk.length;
      if (byteCount > entry.uncompressedSize) {
        throw new Error('larger than its declared size');
      }
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32) {
      throw new Error('checksum mismatch');
    }
  } catch (error) {
    throw new OperatorError(
      `${entry.fileName}: cannot be unpacked (${(error as Error).message})`,
    );
  }
}

/** Some download portals append an HTML page to the zip file, which yauzl rejects. */
function removeTrailingBytes(zipBytes: Buffer): Buffer {
  const recordOffset = zipBytes.lastIndexOf(
    END_RECORD_SIGNATURE,
    -END_RECORD_BYTES,
  );
  const commentOffset = recordOffset + END_RECORD_BYTES;
  return recordOffset < 0
    ? zipBytes
    : zipBytes.subarray(
        0,
        commentOffset + zipBytes.readUInt16LE(commentOffset - 2),
      );
}

async function listTextEntries(zipBytes: Buffer) {
  try {
    const zipFile = await yauzl.fromBufferPromise(
      removeTrailingBytes(zipBytes),
    );
    if (zipFile.entryCount > MAX_ZIP_ENTRY_COUNT) {
      throw new Error(`more than ${MAX_ZIP_ENTRY_COUNT} entries`);
    }
    const entries: Entry[] = [];
    for await (const entry of zipFile.eachEntry()) {
      if (
        /\.txt$/i.test(entry.fileName) &&
        !/(^|\/)(__MACOSX\/|\._)/.test(entry.fileName)
      ) {
        entries.push(entry);
      }
    }
    return { zipFile, entries };
  } catch (error) {
    throw new OperatorError(
      `gtfsSource: not a readable zip file (${(error as Error).message})`,
    );
  }
}

/** The tables may be at the root or in one enclosing directory. */
export async function openGtfsZip(zipBytes: Buffer): Promise<GtfsFiles> {
  const { zipFile, entries } = await listTextEntries(zipBytes);
  const unpackedBytes = entries.reduce(
    (sum, entry) => sum + entry.uncompressedSize,
    0,
  );
  if (unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new OperatorError(
      `gtfsSource: the unpacked size of ${Math.ceil(unpackedBytes / MIB)} MiB exceeds the limit of ${MAX_UNPACKED_BYTES / MIB} MiB`,
    );
  }
  const files = entries.map(entry => ({
    entry,
    directory: posix.dirname(entry.fileName),
    name: posix.basename(entry.fileName).toLowerCase(),
  }));
  const directories = files
    .filter(file => file.name === 'stops.txt')
    .map(file => file.directory);
  if (directories.length > 1 && !directories.includes('.')) {
    throw new OperatorError(
      `gtfsSource: the zip file holds several feeds (${directories.join(', ')}); expected one`,
    );
  }
  const feedDirectory = directories.length === 1 ? directories[0] : '.';
  return new Map(
    files
      .filter(
        file => directories.length === 0 || file.directory === feedDirectory,
      )
      .map(file => [file.name, () => readEntry(zipFile, file.entry)]),
  );
}
