import type { NetworkMap } from '@taktline/core';
import { hashContent } from '../../hashes';
import type { ServerContext } from '../../ServerContext';
import { formatMapFileUrl } from './formatMapFileUrl';
import { inspectMapFile } from './inspectMapFile';

/** Inspects the network maps and station plans of the region file. A defective file is logged and not served. */
export async function loadOperatorMaps({
  region,
  logger,
}: Pick<ServerContext, 'region' | 'logger'>) {
  const filesByName = new Map<string, { path: string; contentType: string }>();

  async function addFile(key: string, path: string): Promise<string | null> {
    try {
      const { version, extension, contentType } = await inspectMapFile(path);
      const fileName = `${key}.${version}.${extension}`;
      filesByName.set(fileName, { path, contentType });
      return formatMapFileUrl(fileName);
    } catch (error) {
      logger.error(`map file is not served: ${(error as Error).message}`);
      return null;
    }
  }

  const networkMaps: NetworkMap[] = [];
  for (const { id, name, path } of region.networkMaps) {
    // An id can hold any character, and the key becomes a file name on the phone.
    const key = `network-${hashContent([id])}`;
    // A defective map stays listed, so that phones keep showing the version that they have.
    const url =
      (await addFile(key, path)) ?? formatMapFileUrl(`${key}.unavailable`);
    networkMaps.push({ id, name, url });
  }
  const stationPlans: { stopId: string; url: string | null }[] = [];
  for (const { stopId, path } of region.stationPlans) {
    stationPlans.push({
      stopId,
      url: await addFile(`station-${hashContent([stopId])}`, path),
    });
  }
  return { filesByName, networkMaps, stationPlans };
}

export type OperatorMaps = Awaited<ReturnType<typeof loadOperatorMaps>>;
