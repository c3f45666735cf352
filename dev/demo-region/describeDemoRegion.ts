import { getLocalTime } from '@taktline/core';
import { createReplicas } from './geography/replicas';
import { createGtfsZip } from './gtfs/createGtfsZip';
import { DEMO_TIME_ZONE, REGION_DETAILS } from './regionDetails';

export interface DemoRegionOptions {
  /** The timetable is valid from 7 days before to 90 days after this instant. */
  startTimeMs: number;
  /** The number of copies of the city and its towns. Defaults to 1. */
  scale?: number;
  /** Tiles take the longest to generate. Defaults to false. */
  hasTiles?: boolean;
}

/** Returns the region file's content and, by file name, a generator for each file that it refers to. */
export function describeDemoRegion({
  startTimeMs,
  scale = 1,
}: DemoRegionOptions) {
  const { date } = getLocalTime(startTimeMs, DEMO_TIME_ZONE);
  const replicas = createReplicas(scale);
  const regionConfig = { ...REGION_DETAILS, gtfsSource: `gtfs-${date}.zip` };
  const generators: Record<string, () => Promise<Uint8Array>> = {
    [regionConfig.gtfsSource]: () => createGtfsZip(date, replicas),
  };
  return { regionConfig, generators };
}
