import { getLocalTime } from '@taktline/core';
import { createReplicas } from './geography/replicas';
import { LINES } from './network/lines';
import { DEMO_TIME_ZONE, REGION_DETAILS } from './regionDetails';

export interface DemoRegionOptions {
  /** The timetable is valid from 7 days before to 90 days after this instant. */
  startTimeMs: number;
  /** The number of copies of the city and its towns. Defaults to 1. */
  scale?: number;
  /** Tiles take the longest to generate. Defaults to false. */
  hasTiles?: boolean;
}

const NETWORK_MAPS = [
  { id: 'day', name: 'Day network', path: 'day-network.pdf' },
  { id: 'night', name: 'Night network', path: 'night-network.pdf' },
];

/**
 * Returns the region file's content and, by file name, a generator for each file that it refers to.
 * The generators load their modules on demand, so a cache hit does not pay for them.
 */
export function describeDemoRegion({
  startTimeMs,
  scale = 1,
  hasTiles,
}: DemoRegionOptions) {
  const { date } = getLocalTime(startTimeMs, DEMO_TIME_ZONE);
  const replicas = createReplicas(scale);
  const regionConfig = {
    ...REGION_DETAILS,
    gtfsSource: `gtfs-${date}.zip`,
    osmPath: 'streets.osm.pbf',
    tilesPath: hasTiles ? 'tiles.pmtiles' : undefined,
    networkMaps: NETWORK_MAPS,
  };
  const generators: Record<string, () => Promise<Uint8Array>> = {
    [regionConfig.gtfsSource]: async () =>
      (await import('./gtfs/createGtfsZip')).createGtfsZip(date, replicas),
    [regionConfig.osmPath]: async () =>
      (await import('./osm/createOsmPbf')).createOsmPbf(replicas),
  };
  for (const { id, name, path } of NETWORK_MAPS) {
    const lines = LINES.filter(
      line => (line.serviceClass === 'nightBus') === (id === 'night'),
    );
    generators[path] = async () =>
      (await import('./diagram/createDiagramPdf')).createDiagramPdf(
        name,
        lines,
      );
  }
  if (regionConfig.tilesPath) {
    generators[regionConfig.tilesPath] = async () =>
      (await import('./tiles/createTileArchive')).createTileArchive(replicas);
  }
  return { regionConfig, generators };
}
