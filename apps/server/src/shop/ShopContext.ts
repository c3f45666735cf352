import type { DatabaseContext } from '../database/createDatabaseContext';
import type { RegionConfig } from '../region/regionConfigSchema';
import type { Catalog } from './createCatalog';
import type { VoucherRateLimiter } from './createVoucherRateLimiter';

export interface ShopContext extends DatabaseContext {
  catalog: Catalog;
  /** The timetable's time zone, in which service days are counted. */
  getTimeZone(): string;
  limitVoucherAttempts: VoucherRateLimiter;
  region: RegionConfig;
}
