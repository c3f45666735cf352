import { OperatorError } from '../../OperatorError';
import type { RegionConfig } from '../../region/regionConfigSchema';
import { readFeedSource } from '../readFeedSource';
import { DOWNLOAD_TIMEOUT_MS, MAX_SOURCE_BYTES } from './importLimits';
import type { ImportSources } from './ImportSources';
import { readZonePolygons } from './zonePolygons';

const READ_OPTIONS = {
  headers: {},
  maxBytes: MAX_SOURCE_BYTES,
  timeoutMs: DOWNLOAD_TIMEOUT_MS,
};

export async function loadImportSources(
  { gtfsSource, osmPath, zonePolygonsPath, modeOverrides }: RegionConfig,
  signal = new AbortController().signal,
): Promise<ImportSources> {
  const readSource = (key: string, source: string) =>
    readFeedSource(source, READ_OPTIONS, signal).catch((error: Error) => {
      throw new OperatorError(`${key}: ${error.message}`);
    });
  return {
    options: {
      modeOverrides,
      zonePolygons: zonePolygonsPath
        ? await readZonePolygons(zonePolygonsPath)
        : null,
    },
    gtfsZip: await readSource('gtfsSource', gtfsSource),
    osmPbf: osmPath ? await readSource('osmPath', osmPath) : null,
  };
}
