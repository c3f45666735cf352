import * as v from 'valibot';
import type { Settings } from './parseSettings';
import { REALTIME_SETTINGS } from './realtimeSettings';
import {
  AddressRangesSchema,
  defineIntegerSetting,
  defineUrlSetting,
} from './settingSchemas';
import { TICKETING_SETTINGS } from './ticketingSettings';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const MAX_PORT = 65_535;

export const SERVER_SETTINGS = {
  DATABASE_URL: defineUrlSetting('postgres', 'postgresql'),
  QUERY_TIMEOUT_MS: defineIntegerSetting(10_000, 1000, 600_000),
  REGION_FILE: v.string(),
  HOST: v.optional(v.string(), '127.0.0.1'),
  PORT: defineIntegerSetting(3000, 1, MAX_PORT),
  METRICS_HOST: v.optional(v.string(), '127.0.0.1'),
  METRICS_PORT: defineIntegerSetting(9464, 1, MAX_PORT),
  TRUSTED_PROXIES: v.optional(AddressRangesSchema),
  LOG_LEVEL: v.optional(
    v.picklist(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`),
    'info',
  ),
  TIMETABLE_POLL_SECONDS: defineIntegerSetting(10, 1, 3600),
  GTFS_RECHECK_SECONDS: defineIntegerSetting(3600, 1, 604_800),
  ROUTING_WORKERS: defineIntegerSetting(2, 1, 64),
  MAX_PENDING_SEARCHES: defineIntegerSetting(200, 1, 10_000),
  REQUESTS_PER_IP_PER_MINUTE: defineIntegerSetting(1200, 1, 1e9),
  ...REALTIME_SETTINGS,
  ...TICKETING_SETTINGS,
};

export type ServerSettings = Settings<typeof SERVER_SETTINGS>;
