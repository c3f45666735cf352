import type { RegionConfig } from '../../region/regionConfigSchema';
import type { ZonePolygon } from './zonePolygons';

export interface ImportOptions {
  modeOverrides: RegionConfig['modeOverrides'];
  /** Null to take the zones from `zone_id`. */
  zonePolygons: ZonePolygon[] | null;
}

/** Everything that a snapshot is compiled from. */
export interface ImportSources {
  gtfsZip: Buffer;
  osmPbf: Buffer | null;
  options: ImportOptions;
}
