import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import {
  getMapFileName,
  listMapFileUrls,
  RegionSchema,
  TILES_FILE_KEY,
} from '@taktline/core';
import * as v from 'valibot';
import { hashContent } from '../../apps/server/src/hashes';
import { OperatorError } from '../../apps/server/src/OperatorError';
import { createGlyphFiles } from './createGlyphFiles';
import { createSpriteFiles } from './createSpriteFiles';
import { readTileArchive } from './readTileArchive';

export const NATIVE_OUTPUT_DIRECTORY = join(
  import.meta.dirname,
  '../../apps/mobile/generated',
);
/** The native projects package this directory as `region`. */
const ASSET_DIRECTORY = 'assets/region';

type OutputFile = [path: string, content: Uint8Array | string];

async function writeFiles(
  directory: string,
  files: OutputFile[],
): Promise<void> {
  for (const [path, content] of files) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
}

async function downloadFile(url: string): Promise<Buffer> {
  const response = await fetch(url).catch((error: Error) => {
    throw new OperatorError(`${url}: ${error.cause ?? error.message}`);
  });
  if (!response.ok) {
    throw new OperatorError(
      `${url} returned HTTP ${response.status}; the server's log names the cause`,
    );
  }
  return Buffer.from(await response.arrayBuffer());
}

export async function writeStyleAssets(outputDirectory: string): Promise<void> {
  await writeFiles(join(outputDirectory, ASSET_DIRECTORY), [
    ...createSpriteFiles(),
    ...(await createGlyphFiles()),
  ]);
}

async function readTileFile(tilesPath: string): Promise<OutputFile> {
  const archive = await readTileArchive(tilesPath);
  return [`${TILES_FILE_KEY}.${hashContent([archive])}.pmtiles`, archive];
}

interface BundleOptions {
  apiUrl: string;
  tilesPath: string | undefined;
  outputDirectory: string;
  /** When given, a defective map file is reported here and left out. Otherwise it fails the call. */
  onDefectiveFile?(error: Error): void;
}

/** Writes what one build of the app carries of its region. Nothing is written until all input is read. */
export async function bundleRegion({
  apiUrl,
  tilesPath,
  outputDirectory,
  onDefectiveFile,
}: BundleOptions) {
  const region = v.parse(
    RegionSchema,
    JSON.parse(String(await downloadFile(`${apiUrl}/region`))),
  );
  const reads = [
    ...listMapFileUrls(region).map(async (url): Promise<OutputFile> => [
      getMapFileName(url),
      await downloadFile(apiUrl + url),
    ]),
    ...(tilesPath ? [readTileFile(tilesPath)] : []),
  ];
  const results = await Promise.all(
    reads.map(read => read.catch(onDefectiveFile)),
  );
  const mapFiles = results.filter(file => file !== undefined);
  const fileNames = mapFiles.map(([fileName]) => fileName);

  await rm(join(outputDirectory, ASSET_DIRECTORY), {
    recursive: true,
    force: true,
  });
  await writeStyleAssets(outputDirectory);
  await writeFiles(join(outputDirectory, ASSET_DIRECTORY, 'files'), mapFiles);
  await writeFiles(outputDirectory, [
    ['mapFileNames.json', JSON.stringify(fileNames)],
    ['region.json', JSON.stringify(region)],
  ]);
  return { region, fileNames };
}
