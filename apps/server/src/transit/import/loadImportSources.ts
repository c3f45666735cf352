import { createReadStream } from 'node:fs';
import { OperatorError } from '../../OperatorError';
import {
  isUrlSource,
  type RegionConfig,
} from '../../region/regionConfigSchema';
import { DOWNLOAD_TIMEOUT_MS, MAX_SOURCE_BYTES, MIB } from './importLimits';
import type { ImportSources } from './ImportSources';
import { readZonePolygons } from './zonePolygons';

async function openSource(
  source: string,
  signal: AbortSignal,
): Promise<AsyncIterable<Uint8Array>> {
  if (!isUrlSource(source)) {
    return createReadStream(source, { signal });
  }
  const response = await fetch(source, { signal });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`HTTP status ${response.status}`);
  }
  return response.body;
}

async function readSource(
  key: string,
  source: string,
  signal: AbortSignal,
): Promise<Buffer> {
  try {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of await openSource(source, signal)) {
      byteCount += chunk.length;
      if (byteCount > MAX_SOURCE_BYTES) {
        throw new Error(
          `the size exceeds the limit of ${MAX_SOURCE_BYTES / MIB} MiB`,
        );
      }
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } catch (error) {
    throw new OperatorError(`${key}: ${(error as Error).message}`);
  }
}

export async function loadImportSources(
  region: RegionConfig,
  abortSignal?: AbortSignal,
): Promise<ImportSources> {
  const { gtfsSource, osmPath, zonePolygonsPath, modeOverrides } = region;
  const signals = [
    AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
    abortSignal ?? [],
  ].flat();
  return {
    options: {
      modeOverrides,
      zonePolygons: zonePolygonsPath
        ? await readZonePolygons(zonePolygonsPath)
        : null,
    },
    gtfsZip: await readSource(
      'gtfsSource',
      gtfsSource,
      AbortSignal.any(signals),
    ),
    osmPbf: osmPath
      ? await readSource('osmPath', osmPath, AbortSignal.any(signals))
      : null,
  };
}
