import { loadRegionConfig } from '../region/loadRegionConfig';
import type { RegionConfig } from '../region/regionConfigSchema';
import { parseSettings } from '../settings/parseSettings';
import { SERVER_SETTINGS } from '../settings/serverSettings';
import type { CliContext } from './CliContext';

export function loadCliRegion(
  { environment }: CliContext,
  regionFile?: string,
): Promise<RegionConfig> {
  const { REGION_FILE } = SERVER_SETTINGS;
  return loadRegionConfig(
    regionFile ?? parseSettings({ REGION_FILE }, environment).REGION_FILE,
  );
}
